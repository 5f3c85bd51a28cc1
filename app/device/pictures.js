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

/** A temporary JPEG no longer than `longEdge`, as `{ uri, width, height }`. Encoding it anew drops GPS and serial numbers. */
export async function shrinkPicture(uri, longEdge = LONG_EDGE) {
  // A 40 MP photo holds 160 MB outside JavaScript, which the collector may not free before the next one is opened.
  const held = [];
  async function render(context) {
    held.push(context);
    held.push(await context.renderAsync());
    return held.at(-1);
  }
  try {
    let picture = await render(ImageManipulator.manipulate(uri));
    if (Math.max(picture.width, picture.height) > longEdge) {
      const size = picture.width > picture.height ? { width: longEdge } : { height: longEdge };
      picture = await render(ImageManipulator.manipulate(picture).resize(size));
    }
    const saved = await picture.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    return { uri: saved.uri, width: saved.width, height: saved.height };
  } catch (cause) {
    throw new Error('That file could not be opened as a picture. Choose a JPEG or PNG.', { cause });
  } finally {
    held.forEach((object) => object.release());
  }
}
