import { findBody } from '../bodies/profile.js';
import { CameraError } from '../errors.js';
import { closeJournal } from './change.js';
import { buildReport, isSettled } from './report.js';

/**
 * The journal holds a write whose outcome nobody saw, because the app was killed or the camera went out of reach.
 * Reads the camera and resolves to that job as it really ended, with the reading.
 */
export async function recover({ link, camera, storage, watched, log }, entry) {
  const { jobId, request, backupId, targets, whole } = entry;
  const snapshot = targets.length > 0 ? await watched(link.readSlots, { checking: true, cancellable: true }) : null;
  const report = buildReport({
    body: findBody(camera.model),
    targets,
    slots: snapshot?.slots,
    isCurrent: true,
    whole: whole && { restored: false },
  });
  await closeJournal(storage, entry, report).catch((failure) => log.note('journal kept', failure));
  const error = !whole && report.slots.every(isSettled) ? null : new CameraError('interrupted');
  return { snapshot, error, job: { id: jobId, kind: request.kind, request, backupId, report, recovered: true } };
}
