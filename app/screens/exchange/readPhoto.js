import { PHOTO_HEAD_BYTES, rafPreviewOf, readRecipeFromPhoto } from '../../../core/recipe';
import { newId } from '../../data/ids';
import { shrinkPicture } from '../../device/pictures';
import { createSink } from '../../device/scratchFiles';

const LARGEST_PREVIEW = 32 * 2 ** 20;

async function pictureOf(file, head) {
  const range = rafPreviewOf(head);
  if (!range) return shrinkPicture(file.uri);
  const sink = createSink(newId(), 'preview.jpg');
  sink.write(await file.read(range.offset, Math.min(range.length, LARGEST_PREVIEW)));
  const preview = sink.finish();
  return shrinkPicture(preview.uri).finally(preview.discard);
}

/** The settings in a picked file and its picture, each null when the file has none. */
export async function readPhoto(file) {
  try {
    const head = await file.read(0, Math.min(file.size, PHOTO_HEAD_BYTES));
    const result = readRecipeFromPhoto(head);
    return { result, photo: result && (await pictureOf(file, head).catch(() => null)) };
  } catch (cause) {
    throw new Error('That file could not be read. Choose it again.', { cause });
  } finally {
    file.discard();
  }
}
