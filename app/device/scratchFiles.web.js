// Blobs, which the browser keeps outside the page's memory and pages to disk.
import { getDocumentAsync } from 'expo-document-picker';

function describe(blob, name) {
  const uri = URL.createObjectURL(blob);
  const read = async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  return { uri, name, size: blob.size, read, discard: () => URL.revokeObjectURL(uri) };
}

export function createSink(id, name) {
  const pieces = [];
  const type = /\.jpg$/i.test(name) ? 'image/jpeg' : '';
  return { write: (bytes) => pieces.push(new Blob([bytes])), finish: () => describe(new Blob(pieces, { type }), name) };
}

async function pick(type) {
  const { assets } = await getDocumentAsync({ type, base64: false });
  if (!assets) return null;
  URL.revokeObjectURL(assets[0].uri);
  return describe(assets[0].file, assets[0].name);
}

export const pickFile = () => pick('*/*');
export const pickOriginalPhoto = () => pick('image/*');

/** Blobs end with the page. */
export const clearScratch = () => {};
