import { CameraError } from '../errors.js';
import { closeJournal } from './journal.js';
import { buildReport, isSettled } from './report.js';

// No later try would read these slots either, and the job that waits may be the restore that mends them.
const UNREADABLE = ['layoutChanged', 'unsupported'];

/** Slots that were readable before the write, on this same firmware, were spoilt by it. The entry stays until they are mended. */
function spoilt({ storage, camera, request }, { backupId }, error) {
  const isMending = request.kind === 'restore' && request.whole;
  const copy = storage.backups.get(backupId);
  return error.kind === 'layoutChanged' && !isMending && Boolean(copy?.records) && copy.firmware === camera.firmware;
}

/**
 * The journal holds a write whose outcome nobody saw, because the app was killed or the camera went out of reach.
 * Reads the camera and resolves to that job as it really ended, with the reading, or to null when it cannot tell.
 */
export async function recover(context, entry) {
  const { link, watched } = context;
  const { jobId, request, backupId, targets, whole } = entry;
  const job = { id: jobId, kind: request.kind, request, backupId, recovered: true };
  let snapshot = null;
  try {
    if (targets.length > 0) snapshot = await watched(link.readSlots, { checking: true, cancellable: true });
  } catch (error) {
    if (spoilt(context, entry, error)) return { snapshot, job, error: new CameraError('scrambled', { cause: error }) };
    if (UNREADABLE.includes(error.kind)) return null;
    throw error;
  }
  const report = buildReport({
    body: link.profile.body,
    targets,
    slots: snapshot?.slots,
    isCurrent: true,
    whole: whole && { restored: false },
  });
  await closeJournal(context, entry, report);
  const error = !whole && report.slots.every(isSettled) ? null : new CameraError('interrupted');
  return { snapshot, error, job: { ...job, report } };
}
