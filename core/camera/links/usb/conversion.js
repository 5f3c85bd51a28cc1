// Develops a RAW file with the camera's own processor.
import { CameraError } from '../../errors.js';
import { download, listHandles, readObjectInfo } from './objects.js';
import { decodeProfile, patchProfile } from './profile.js';
import { ALL_STORAGE, FORMAT, OPERATION, RESPONSE } from '../../ptp/codes.js';
import { encodeObjectInfo } from '../../ptp/datasets.js';

export const CONVERSION = { trigger: 0xd183, profile: 0xd185 };
const RAF_SIGNATURE = 'FUJIFILMCCD-RAW';
const MAX_RAW_BYTES = 256 * 1024 * 1024;
const POLL_MS = 100;
const RENDER_LIMIT_MS = 30_000;

/** Rejects unless `file`, which is `{ size, read(offset, length) }`, could be a RAF. */
export async function checkRaw(file) {
  if (file.size > MAX_RAW_BYTES) throw new CameraError('rawTooLarge');
  const start = await file.read(0, Math.min(file.size, RAF_SIGNATURE.length));
  if (String.fromCharCode(...start) !== RAF_SIGNATURE) throw new CameraError('notRaw');
}

/** Resolves to the as-shot profile, the base of every render until the next upload. */
export async function uploadRaw(session, file, onProgress) {
  await checkRaw(file);
  const info = encodeObjectInfo({ format: FORMAT.rawUpload, size: file.size, name: 'FUP_FILE.dat' });
  await session.run(OPERATION.sendRawInfo, { params: [0, 0, 0], send: info });
  await session.run(OPERATION.sendRaw, { send: file, size: file.size, onProgress });
  const { code, data } = await session.ask(OPERATION.getProperty, { params: [CONVERSION.profile] });
  if (code !== RESPONSE.ok) throw new CameraError('rawRefused');
  decodeProfile(data);
  return data;
}

/** Sets the recipe, and notes which files are there before its render. */
export async function prepareRender(session, asShot, recipe) {
  const { profile, notes } = patchProfile(asShot, recipe);
  await session.run(OPERATION.setProperty, { params: [CONVERSION.profile], send: profile });
  return { notes, earlier: new Set(await listHandles(session, ALL_STORAGE)) };
}

/** Starts the prepared render once, and resolves to its handle. */
export async function render(session, clock, { earlier, fullSize }) {
  await session.set(CONVERSION.trigger, 'u16', fullSize ? 1 : 0);
  const deadline = clock.now() + RENDER_LIMIT_MS;
  while (clock.now() < deadline) {
    await clock.sleep(POLL_MS);
    const handle = (await listHandles(session, ALL_STORAGE)).find((candidate) => !earlier.has(candidate));
    if (handle !== undefined) return handle;
  }
  throw new CameraError('renderHung');
}

/** Fetches a render, then deletes it, and nothing else, from the camera. */
export async function collectRender(session, handle, sink) {
  const { format, size } = await readObjectInfo(session, handle);
  if (format !== FORMAT.jpeg) throw new CameraError('garbled');
  const bytes = await download(session, { handle, size }, { sink });
  await session.ask(OPERATION.deleteObject, { params: [handle] });
  return { size, bytes };
}
