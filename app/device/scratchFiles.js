// Files on their way into or out of the app. They can be too large for memory, so they live in the cache and move a piece
// at a time. A file is `{ uri, name, size, read(offset, length), discard() }`.
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { UIImagePickerPreferredAssetRepresentationMode, launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

const scratch = () => new Directory(Paths.cache, 'scratch');

function describe(file, name) {
  function read(offset, length) {
    const handle = file.open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  }
  return { uri: file.uri, name, size: file.size, read, discard: () => file.exists && file.delete() };
}

/** An empty file, whose `name` must be safe in a path, to fill through `write` or natively through `uri`. `finish()` gives the file. */
export function createSink(id, name) {
  const file = new File(scratch(), id, name);
  file.create({ intermediates: true, overwrite: true });
  return { uri: file.uri, write: (bytes) => file.write(bytes, { append: true }), finish: () => describe(file, name) };
}

/** A copy of the file that the user chose, or null. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  return assets ? describe(new File(assets[0].uri), assets[0].name) : null;
}

/** Copies of the files that the user chose. */
export async function pickFiles() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true, multiple: true });
  return (assets ?? []).map(({ uri, name }) => describe(new File(uri), name));
}

/** A copy of a file that another app lent to this one. */
export async function copyToScratch(id, uri) {
  const lent = new File(uri);
  const copy = new File(scratch(), id, lent.name);
  copy.parentDirectory.create({ intermediates: true, idempotent: true });
  await lent.copy(copy);
  return describe(copy, lent.name);
}

/** The files that the user chose, left where they are on Android: a card of photos would not fit in the cache. */
export async function pickLargeFiles() {
  const isCopy = Platform.OS !== 'android';
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: isCopy, multiple: true });
  return (assets ?? []).map(({ uri, name }) => ({
    ...describe(new File(uri), name),
    ...(!isCopy && { discard() {} }),
  }));
}

/** Copies of photos from the photo library. With any other options the picker encodes them anew and loses their maker notes. */
export async function pickOriginalPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsEditing: false,
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
    quality: 1,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
  });
  return (assets ?? []).map(({ uri, fileName }) => describe(new File(uri), fileName ?? 'Photo'));
}

export const pickOriginalPhoto = async () => (await pickOriginalPhotos(1))[0] ?? null;

/** Deletes what an earlier run of the app left behind. */
export function clearScratch() {
  if (scratch().exists) scratch().delete();
}
