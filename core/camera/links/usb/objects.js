// Files on the camera: those of the card, and the renders that a conversion leaves.
import { throwIfCancelled } from '../../clock.js';
import { CameraError } from '../../errors.js';
import { OPERATION, RESPONSE } from '../../ptp/codes.js';
import { decodeObjectInfo } from '../../ptp/datasets.js';
import { createReader } from '../../ptp/wire.js';

const readList = async (session, operation, params) =>
  createReader((await session.run(operation, { params })).data).array('u32');

export const listHandles = (session, storage) => readList(session, OPERATION.getObjectHandles, [storage, 0, 0]);

export const readObjectInfo = async (session, handle) =>
  decodeObjectInfo((await session.run(OPERATION.getObjectInfo, { params: [handle] })).data);

/** Into `sink` when there is one; otherwise resolves to the bytes. */
export async function download(session, { handle, size }, { sink, onProgress } = {}) {
  const answer = await session.run(OPERATION.getObject, { params: [handle], size, sink, onProgress });
  if (answer.size !== size) throw new CameraError('garbled');
  return answer.data;
}

/** The card's RAW files as `{ handle, name, size, capturedAt }`, newest first. Format codes vary, so names decide. */
export async function listRaws(session, { signal, onProgress } = {}) {
  const lists = [];
  for (const storage of await readList(session, OPERATION.getStorageIds)) {
    // An empty card slot is listed too, with no volume in the low half of its id.
    if (storage & 0xffff) lists.push(await listHandles(session, storage));
  }
  const handles = lists.flat();
  const raws = [];
  for (const [index, handle] of handles.entries()) {
    throwIfCancelled(signal);
    const { name, size, capturedAt } = await readObjectInfo(session, handle);
    if (/\.RAF$/i.test(name)) raws.push({ handle, name, size, capturedAt });
    onProgress?.((index + 1) / handles.length);
  }
  return raws.sort((a, b) => (a.capturedAt < b.capturedAt) - (a.capturedAt > b.capturedAt) || b.handle - a.handle);
}

/** A small JPEG, or null when the camera has none for that file. */
export async function readThumbnail(session, handle) {
  const { code, data } = await session.ask(OPERATION.getThumb, { params: [handle] });
  return code === RESPONSE.ok ? data : null;
}
