import { launchImageLibraryAsync } from 'expo-image-picker';
import { Image } from 'react-native';
import { encodeJpeg } from './encodeJpeg';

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

/**
 * A temporary JPEG no longer than `longEdge`, as `{ uri, width, height }`. Encoding it anew drops GPS and serial numbers.
 * `crop` keeps only a part, given in fractions of the picture.
 */
export async function shrinkPicture(uri, longEdge = LONG_EDGE, crop = undefined) {
  try {
    return await encodeJpeg(uri, { longEdge, quality: 0.85, crop });
  } catch (cause) {
    throw new Error('That file could not be opened as a picture. Choose a JPEG or PNG.', { cause });
  }
}

export const cropPicture = (uri, crop) => shrinkPicture(uri, LONG_EDGE, crop);

/** A picture's `{ width, height }`, which are zero for a file that is none. */
export const measurePicture = (uri) =>
  new Promise((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      () => resolve({ width: 0, height: 0 }),
    ),
  );
