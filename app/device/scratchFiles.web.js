// Blobs, which the browser keeps outside the page's memory and pages to disk.
import { getDocumentAsync } from 'expo-document-picker';

/** A blob, or a `File` with its own name, as a scratch file. */
export function describeBlob(blob, name = blob.name, uri = URL.createObjectURL(blob)) {
  const read = async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return { uri, name, size: blob.size, read, discard: () => URL.revokeObjectURL(uri) };
}

export function createSink(id, name) {
  const pieces = [];
  const type = /\.jpg$/i.test(name) ? 'image/jpeg' : '';
  return {
    write: (bytes) => pieces.push(new Blob([bytes])),
    finish: () => describeBlob(new Blob(pieces, { type }), name),
  };
}

async function pick(options) {
  const { assets } = await getDocumentAsync({ ...options, base64: false });
  return (assets ?? []).map(({ file, uri }) => describeBlob(file, file.name, uri));
}

export const pickFile = async () => (await pick())[0] ?? null;
export const pickFiles = () => pick({ multiple: true });
export const pickLargeFiles = pickFiles;
export const pickOriginalPhotos = (limit) => pick({ type: 'image/*', multiple: limit > 1 });
export const pickOriginalPhoto = async () => (await pickOriginalPhotos(1))[0] ?? null;

/** Blobs end with the page. */
export const clearScratch = () => {};
