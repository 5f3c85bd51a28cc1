// Keeps the automatic backups from growing without limit, without ever dropping the only copy of a slot.
import { slotDifferences } from '../plan.js';
import { deleteBackup, lastCopy, listedBackups } from './backups.js';

/** So many of a camera's newest automatic backups stay whatever they hold. */
export const RECENT_BACKUPS = 20;

const isSameSlot = (a, b) => slotDifferences(a, b).length === 0 && slotDifferences(b, a).length === 0;

/**
 * Deletes a camera's older automatic backups whose slots are all held by a newer backup, or `isInLibrary(held)`.
 * Its first backup stays, and so do whole-camera ones, whose other settings nothing else holds, and those `inUse`.
 */
export async function pruneBackups(storage, cameraId, { isInLibrary, inUse }) {
  const listed = listedBackups(storage.backups.all()).filter((backup) => backup.cameraId === cameraId);
  const automatic = listed.filter(({ purpose }) => purpose !== 'manual');
  const protectedIds = [...inUse, lastCopy(storage.backups.all(), cameraId)?.id, automatic.at(-1)?.id];
  const candidates = new Set(
    automatic.slice(RECENT_BACKUPS).filter(({ id, scope }) => scope !== 'full' && !protectedIds.includes(id)),
  );

  const newer = [];
  const isHeldElsewhere = ([slot, held]) =>
    newer.some(({ slots }) => slots[slot] && isSameSlot(slots[slot], held)) || isInLibrary(held);
  for (const backup of listed) {
    if (candidates.has(backup) && Object.entries(backup.slots).every(isHeldElsewhere))
      await deleteBackup(storage, backup);
    else newer.push(backup);
  }
}
