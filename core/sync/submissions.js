// Recipes on their way to the curators.
import { isSamplePhoto } from '../account/index.js';
import { photoPath } from '../records/index.js';
import { isRetryable, uploadPicture } from './requests.js';

/**
 * @typedef {object} Submission
 * @property {string} id Also its `requestId`.
 * @property {string} accountId
 * @property {object} recipe
 * @property {string[]} photoIds
 * @property {boolean} anonymous
 * @property {string | null} refusal
 * @property {string} [sentAt] When it last left this device. It may have arrived, even if no answer did.
 * @property {boolean} [cancelled] It is kept only to be withdrawn.
 */

// A request that timed out here can still reach the server.
const IN_TRANSIT_MS = 10 * 60_000;

export const cancelSubmission = (database, id) =>
  database.transact((transaction) => {
    const submission = transaction.get('submission', id);
    if (submission?.sentAt && !submission.refusal) transaction.put('submission', { ...submission, cancelled: true });
    else transaction.remove('submission', id);
  });

async function readPhoto({ collections, files }, request, id) {
  try {
    return await files.readFile(photoPath(id));
  } catch (cause) {
    const { remoteUrl } = collections.photo.get(id) ?? {};
    if (remoteUrl) return request(remoteUrl, { bytes: true });
    throw new Error('One of its photos is not on this device. Remove that photo, and publish it again.', { cause });
  }
}

async function submit(database, request, { id, recipe, photoIds, anonymous }) {
  const submissions = database.collections.submission;
  const isWanted = (submission) => Boolean(submission) && !submission.cancelled;
  const photoUrls = [];
  // Version 0.1 queued illustrations too.
  for (const photoId of photoIds.filter((one) => isSamplePhoto(database.collections.photo.get(one)))) {
    if (!isWanted(submissions.get(id))) return;
    photoUrls.push(await uploadPicture(request, await readPhoto(database, request, photoId)));
  }
  if (!(await submissions.update(id, (newest) => isWanted(newest) && { ...newest, sentAt: database.now() }))) return;
  await request('/recipes', { method: 'POST', body: { requestId: id, recipe, photoUrls, anonymous } });
  await database.transact(({ get, remove }) => isWanted(get('submission', id)) && remove('submission', id));
}

async function withdraw(database, request, { id, sentAt }) {
  const { items } = await request('/creators/me/recipes');
  const entry = items.find(({ requestId }) => requestId === id);
  if (entry) await request(`/recipes/${entry.id}`, { method: 'DELETE' });
  if (entry || Date.parse(database.now()) - Date.parse(sentAt) > IN_TRANSIT_MS)
    await database.collections.submission.remove(id);
}

/** Sends what the account has queued, and withdraws what it cancelled too late. One that fails for now stays queued. */
export const sendSubmissions = (database, accountId, request) =>
  database.locks.withLock('submissions', async () => {
    const submissions = database.collections.submission;
    for (const queued of submissions.all().filter((one) => one.accountId === accountId && !one.refusal)) {
      await submit(database, request, queued).catch((error) =>
        submissions.update(
          queued.id,
          (newest) => newest && !newest.cancelled && !isRetryable(error) && { ...newest, refusal: error.message },
        ),
      );
      const newest = submissions.get(queued.id);
      // A withdrawal that fails is tried again at the next sync.
      if (newest?.cancelled) await withdraw(database, request, newest).catch(() => {});
    }
  });
