// What is stored around a write: a copy of what it replaces, and an entry that stays until its outcome is known.
import { slotDifferences } from '../plan.js';
import { deleteBackup, isUnlisted, lastCopy, saveBackup } from './backups.js';
import { hasChanged, isSettled } from './report.js';

/**
 * Saves the `slots` of a snapshot (null for everything), and resolves to the backup that undo should restore.
 * `left` is what the change is to leave in them, by which an undo can tell that a slot was edited since.
 */
export async function keepCopy({ storage, request, camera, job, backupDetails }, snapshot, slots, left) {
  const cause = request.undo ? 'undo' : request.kind === 'restore' ? 'restore' : 'send';
  const save = (details) => saveBackup(storage, { ...backupDetails(), camera, snapshot, slots, cause, ...details });
  const last = lastCopy(storage.backups.all(), job.cameraId);
  const earlier = storage.backups.get(request.continues);
  const covers = earlier && (earlier.scope === 'full' || slots?.every((slot) => earlier.slots[slot]));
  if (!covers || (last && last.createdAt > earlier.createdAt)) {
    const purpose = request.keepBackup === false ? 'undo' : 'beforeWrite';
    return save({ purpose, left, beforeUndo: Boolean(request.undo) });
  }

  // A retry leaves the first copy alone. Slots that have changed since, by hand or by half a write, get one of their own.
  const differs = (slot) => slotDifferences(snapshot.slots[slot - 1], earlier.slots[slot]).length > 0;
  if (!slots || slots.some(differs)) await save({ purpose: 'beforeWrite', spare: true });
  if (earlier.spare) await storage.backups.save({ ...earlier, spare: false });
  return earlier;
}

async function close(storage, { id: cameraId, backupId, whole, changedEarlier }, report, restored) {
  const backup = storage.backups.get(backupId);
  const changed = whole || changedEarlier || report.slots.some(hasChanged);
  // Matching slots say nothing of a whole restore, whose source may be the only copy of the other settings.
  const complete = report.slots.every(isSettled) && (!whole || restored);
  // Undo goes back one change, so it passes over this copy when nothing changed, or when an undo is still to finish.
  if (backup && (!changed || (backup.beforeUndo && !complete))) await storage.backups.save({ ...backup, spare: true });
  if (changed && complete) {
    const isStale = (other) => other.cameraId === cameraId && isUnlisted(other) && other.id !== backupId;
    for (const stale of storage.backups.all().filter(isStale)) await deleteBackup(storage, stale);
  }
  await storage.journal.remove(cameraId);
}

/** An entry that cannot be closed stays, and the next connection settles it again. `restored` is for a whole restore. */
export const closeJournal = ({ storage, log }, entry, report, { restored = false } = {}) =>
  close(storage, entry, report, restored).catch((failure) => log.note('journal entry kept', failure));
