import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const LONG_EDGE = 1600;

/** The pictures that the user chose, as expo-image-picker assets; none when they cancel. */
export async function pickPictures(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  return assets ?? [];
}

/** A temporary JPEG of at most 1,600 pixels, as `{ uri, width, height }`. Encoding it anew drops GPS and serial numbers. */
export async function shrinkPicture(uri) {
  try {
    let picture = await ImageManipulator.manipulate(uri).renderAsync();
    if (Math.max(picture.width, picture.height) > LONG_EDGE) {
      const size = picture.width > picture.height ? { width: LONG_EDGE } : { height: LONG_EDGE };
      picture = await ImageManipulator.manipulate(picture).resize(size).renderAsync();
    }
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } catch (cause) {
    throw new Error('That file could not be opened as a picture. Choose a JPEG or PNG.', { cause });
  }
}
