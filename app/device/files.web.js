import { createStore, del, get, promisifyRequest, set } from 'idb-keyval';

const store = createStore('camera-film-recipe', 'files');
const objectUrls = new Map();

function forgetUrl(path) {
  URL.revokeObjectURL(objectUrls.get(path));
  objectUrls.delete(path);
}

export async function writeFile(path, bytes) {
  await set(path, new Blob([bytes]), store);
  forgetUrl(path);
}

export async function readFile(path) {
  const blob = await get(path, store);
  if (!blob) throw new Error(`The file ${path} is missing.`);
  return new Uint8Array(await blob.arrayBuffer());
}

export async function deleteFile(path) {
  await del(path, store);
  forgetUrl(path);
}

export const listFiles = (folder) =>
  store('readonly', (files) => promisifyRequest(files.getAllKeys(IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`))));

export async function fileUri(path) {
  if (objectUrls.has(path)) return objectUrls.get(path);
  const blob = await get(path, store);
  if (!blob) return null;
  if (!objectUrls.has(path)) objectUrls.set(path, URL.createObjectURL(blob));
  return objectUrls.get(path);
}

export const readUri = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
