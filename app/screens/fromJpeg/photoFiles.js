import { nextTurn } from '../../../core/nextTurn';
import { createLock } from '../../../core/lock';
import { readPhotoFile, shotWithOf } from '../../../core/recipe';
import { newId } from '../../data/ids';
import { shrinkPicture } from '../../device/pictures';
import { createSink } from '../../device/scratchFiles';

/**
 * @typedef {object} CameraPhoto
 * @property {object} file A scratch file.
 * @property {object} result Its settings, as `readRecipeFromPhoto` gives them.
 * @property {{ offset: number, length: number } | null} preview The JPEG inside a RAF or a HEIF.
 * @property {boolean} isRaw
 * @property {string} fingerprint The same whenever this file is picked.
 */

const LARGEST_PREVIEW = 32 * 2 ** 20;
const THUMBNAIL_EDGE = 720;
// The JPEG inside a HEIF may be only a thumbnail, which would make a blurred cover.
const SMALLEST_SAMPLE_EDGE = 480;
const READ_AT_ONCE = 50;

// A camera's 40 megapixels take 160 MB to decode.
const withDecoder = createLock();
const thumbnails = new WeakMap();

// A camera numbers its files, and two with one number are hardly ever of one size.
const fingerprintOf = ({ name, size }) => `${/\d{4}(?=\.\w+$)/.exec(name)?.[0] ?? ''}-${size}`;

async function readOne(file) {
  try {
    return { file, fingerprint: fingerprintOf(file), ...(await readPhotoFile(file)) };
  } catch {
    return { file, isUnreadable: true };
  }
}

/** Resolves to `{ photos, withoutRecipe, unreadable }`: the CameraPhotos, and the names of the other files. */
export async function readPhotos(files, onProgress) {
  const read = [];
  for (let at = 0; at < files.length; at += READ_AT_ONCE) {
    onProgress(at / files.length);
    // A phone reads synchronously, and would never draw the progress.
    await nextTurn();
    read.push(...(await Promise.all(files.slice(at, at + READ_AT_ONCE).map(readOne))));
  }
  const namesOf = (test) => read.filter(test).map(({ file }) => file.name);
  return {
    photos: read.filter(({ result }) => result),
    withoutRecipe: namesOf(({ result }) => result === null),
    unreadable: namesOf(({ isUnreadable }) => isUnreadable),
  };
}

async function decodePreview({ file, preview }, longEdge) {
  const sink = createSink(newId(), 'preview.jpg');
  sink.write(await file.read(preview.offset, Math.min(preview.length, LARGEST_PREVIEW)));
  const inner = sink.finish();
  return shrinkPicture(inner.uri, longEdge).finally(inner.discard);
}

async function decode(photo, longEdge) {
  // A phone would develop a RAF in its own way, without the recipe.
  if (photo.isRaw) return decodePreview(photo, longEdge);
  try {
    return await shrinkPicture(photo.file.uri, longEdge);
  } catch (error) {
    // Few browsers draw a HEIF.
    if (photo.preview) return decodePreview(photo, longEdge);
    throw error;
  }
}

/** A photo as a recipe stores it, or null when this device cannot draw it. */
export async function sampleOf(photo) {
  const picture = await withDecoder(() => decode(photo)).catch(() => null);
  const shotWith = shotWithOf(photo.result);
  if (!picture || Math.max(picture.width, picture.height) < SMALLEST_SAMPLE_EDGE) return null;
  return { ...picture, fingerprint: photo.fingerprint, ...(shotWith && { shotWith }) };
}

/** A small picture, or null. It is not made if `isWanted()` no longer holds when its turn comes. */
export const thumbnailOf = (photo, isWanted) =>
  withDecoder(async () => {
    if (!thumbnails.has(photo) && isWanted())
      thumbnails.set(photo, await decode(photo, THUMBNAIL_EDGE).catch(() => null));
    return thumbnails.get(photo) ?? null;
  });
