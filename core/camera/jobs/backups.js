// A backup is a small record and a file of bytes. The bytes hold the serial number and Wi-Fi password, and stay private.
import { joinBytes } from '../bytes.js';
import { CameraError } from '../errors.js';
import { compress, expand } from '../routes/settings-file/compression.js';
import { listSlots } from './report.js';

const slotNumbersOf = (backup) => Object.keys(backup.slots).map(Number);
const newestFirst = (backups) =>
  [...backups].reverse().sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));

/** Kept only for undo, at the user's wish. Version 0.1.0 gave no `cause`, and also hid what a restore replaced. */
export const isUnlisted = ({ purpose, cause }) => purpose === 'undo' && Boolean(cause);

export const listedBackups = (backups) => newestFirst(backups.filter((backup) => !isUnlisted(backup)));

export const describeScope = (backup) => (backup.scope === 'full' ? 'Whole camera' : listSlots(slotNumbersOf(backup)));

/** What restoring one `slot` of a backup puts back; with no slot, the backup itself. */
export const partOfBackup = (backup, slot) =>
  slot ? { ...backup, scope: 'slot', slot, slots: { [slot]: backup.slots[slot] } } : backup;

/** The copy made before this camera's last change. `spare` ones stand for no change. */
export const lastCopy = (backups, cameraId) =>
  newestFirst(backups).find((backup) => backup.cameraId === cameraId && backup.purpose !== 'manual' && !backup.spare);

/** The request that puts back what this camera's last send or restore replaced, or null. */
export function undoRequest(backups, cameraId) {
  const last = lastCopy(backups, cameraId);
  return last && !last.beforeUndo && !last.isOvertaken ? { kind: 'restore', backupId: last.id, undo: true } : null;
}

/** Now, or just after this camera's newest backup if the clock was set back, since their order decides what is undone. */
export function nextBackupTime(backups, cameraId, now) {
  const newest = newestFirst(backups).find((backup) => backup.cameraId === cameraId);
  return new Date(newest ? Math.max(now, Date.parse(newest.createdAt) + 1) : now).toISOString();
}

/** `refusal` is a CameraError when the backup cannot go on this camera, and `warnings` are to be read before it does. */
export function checkRestore(backup, camera) {
  const refuse = (kind, details) => ({ refusal: new CameraError(kind, details), warnings: [] });
  if (backup.demo && !camera.demo) return refuse('demoBackup');
  if (backup.model !== camera.model) return refuse('otherModel', { from: backup.model, to: camera.model });
  const whole = backup.scope === 'full';
  const warnings = [
    backup.firmware !== camera.firmware &&
      `This backup was made on firmware ${backup.firmware ?? 'unknown'}, and the camera has ${camera.firmware ?? 'unknown'}.`,
    backup.serial &&
      camera.serial &&
      backup.serial !== camera.serial &&
      `This backup is from another ${backup.model} body.`,
    whole && 'Every menu setting goes back to what it was, not only the slots.',
    whole &&
      slotNumbersOf(backup).length === 0 &&
      `The app cannot read this body’s settings file, so it can check only part of the result.`,
  ];
  return { refusal: null, warnings: warnings.filter(Boolean) };
}

/** Stores the `slots` of a snapshot, or all of it when `slots` is null. The file goes first, so no record lacks one. */
export async function saveBackup(storage, { camera, snapshot, slots, ...details }) {
  const numbers = slots ?? (snapshot.slots ?? []).map((_, index) => index + 1);
  // An upload replaces every setting, so the copy made before one keeps the whole file. Either way, the records come last.
  const { records } = snapshot;
  const keepsFile = !slots || (records && details.purpose !== 'manual');
  const payload = keepsFile ? snapshot.file : joinBytes(records ?? []);
  const backup = {
    ...details,
    model: camera.model,
    firmware: camera.firmware ?? null,
    serial: camera.serial ?? null,
    demo: Boolean(camera.demo),
    scope: slots ? 'slot' : 'full',
    slot: slots?.length === 1 ? slots[0] : null,
    slots: Object.fromEntries(numbers.map((slot) => [slot, snapshot.slots[slot - 1]])),
    path: `backups/${details.id}.zlib`,
    size: payload.length,
    records: records ? { count: records.length, size: records[0].length } : null,
  };
  await storage.files.writeFile(backup.path, compress(payload));
  try {
    await storage.backups.save(backup);
  } catch (error) {
    // With no record, nobody could ever delete these private bytes.
    await storage.files.deleteFile(backup.path);
    throw error;
  }
  return backup;
}

export async function deleteBackup(storage, backup) {
  const all = storage.backups.all();
  if (lastCopy(all, backup.cameraId)?.id === backup.id) {
    // The copy before it becomes the newest, but its change is not the last one.
    const previous = lastCopy(
      all.filter(({ id }) => id !== backup.id),
      backup.cameraId,
    );
    if (previous) await storage.backups.save({ ...previous, isOvertaken: true });
  }
  await storage.backups.remove(backup.id);
  await storage.files.deleteFile(backup.path);
}

/** For a camera that is forgotten: no later send will replace its unlisted copies, so the user must be able to delete them. */
export async function listUndoCopies(storage, cameraId) {
  const unlisted = storage.backups.all().filter((backup) => backup.cameraId === cameraId && isUnlisted(backup));
  for (const backup of unlisted) await storage.backups.save({ ...backup, purpose: 'beforeWrite' });
}

export async function readPayload(storage, backup) {
  if (backup.size === 0) return new Uint8Array();
  const stored = await storage.files.readFile(backup.path).catch((cause) => {
    throw new CameraError('backupDamaged', { cause });
  });
  const payload = stored && expand(stored, backup.size);
  if (!payload) throw new CameraError('backupDamaged');
  return payload;
}

/** A slot backup as `restoreSlots` takes it. Another firmware may use the unmapped bytes differently, so it gets none. */
export function savedSlots(backup, payload, camera) {
  const exact = backup.records && backup.firmware === camera.firmware;
  function recordOf(slot) {
    const start = payload.length - (backup.records.count - slot + 1) * backup.records.size;
    return payload.slice(start, start + backup.records.size);
  }
  // A setting that could not be read goes back only as its bytes.
  if (!exact && Object.values(backup.slots).some(({ unknown }) => unknown)) throw new CameraError('backupUnreadable');
  const saved = (slot) => ({ recipe: backup.slots[slot], ...(exact && { record: recordOf(slot) }) });
  return Object.fromEntries(slotNumbersOf(backup).map((slot) => [slot, saved(slot)]));
}
