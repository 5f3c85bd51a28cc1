// What an ended job means for the rest of what is stored.
import { bodyOf } from '../cameras.js';
import { findExactRecipe } from '../looks.js';
import { withOrigins } from '../slot-origins.js';
import { changesSlots } from './kinds.js';
import { pruneBackups } from './prune.js';
import { filledSlots, isSend, settleKeptSends } from './sends.js';

function noteOrigins({ cameras }, job) {
  const sources = filledSlots(job).map((slot) => [slot, job.request.sources?.[slot]]);
  const known = Object.fromEntries(sources.filter(([, source]) => source));
  return cameras.update(job.cameraId, (camera) => camera && withOrigins(camera, known));
}

function prune(storage, cameraId, activeJobs) {
  const body = bodyOf(storage.cameras.get(cameraId));
  const requests = [...activeJobs, ...storage.keptSends.all()].map(({ request }) => request);
  return pruneBackups(storage, cameraId, {
    isInLibrary: (held) => Boolean(findExactRecipe(body, held, storage.recipes.all())),
    inUse: [
      storage.journal.get(cameraId)?.backupId,
      ...requests.flatMap(({ backupId, continues }) => [backupId, continues]),
    ],
  });
}

/** Comes before the outcome is shown, so that a restart right after "Sent" neither forgets the send nor makes it again. */
export async function settleSend(storage, job) {
  if (!isSend(job) || !job.report) return;
  await settleKeptSends(storage.keptSends, job);
  await noteOrigins(storage, job);
}

/** `activeJobs` are the camera's other jobs, whose backups must stay. */
export async function tidyAfter(storage, job, activeJobs) {
  if (job.state === 'done' && changesSlots(job)) await prune(storage, job.cameraId, activeJobs);
}
