import { FIELD, SETTINGS, applies, clampToField } from '../fields.js';
import { isHeif, readHeifItems, tiffInExifItem } from './heif.js';
import { rafPreviewOf } from './jpeg.js';
import { findTiff, openMakerNote } from './maker-note.js';
import { TAG_READERS } from './tags.js';

export { MAX_MATCHED_PHOTOS, groupPhotos, isShotWith, shotWithOf } from './groups.js';
export { stripMetadata } from './jpeg.js';

/** The settings of a JPEG or a RAF sit within this many bytes of its start. */
export const PHOTO_HEAD_BYTES = 256 * 1024;
// A camera puts its Exif segment first, and a segment holds at most 64 KB.
const USUAL_HEAD_BYTES = 66 * 1024;

const unknownReason = (code) =>
  Number.isNaN(code)
    ? 'The file’s entry for this cannot be read. Choose it yourself.'
    : `The file holds a value that this app does not know (0x${(code >>> 0).toString(16).toUpperCase()}). Choose it yourself.`;

// Cameras keep a temperature and a mono colour while these are not in use, and the colour tag doubles as the mono simulation.
function isMeaningful(id, values) {
  if (id === 'color') return !values.baseSim || applies(id, values);
  return !FIELD[id].nullable || applies(id, values);
}

function addNumber(result, id, stated) {
  const value = clampToField(id, stated);
  result.values[id] = value;
  if (value === stated) return;
  if (stated < FIELD[id].min || stated > FIELD[id].max) {
    result.clamped.push(id);
    result.evidence[id] = { original: stated };
  } else {
    result.uncertain.push(id);
    result.evidence[id] = { reason: `The file holds ${stated}, which is between two steps.` };
  }
}

function readExif(tiff) {
  const tagValue = openMakerNote(tiff);
  if (!tagValue || !TAG_READERS.baseSim(tagValue)) return null;

  const result = { values: {}, uncertain: [], clamped: [], evidence: {} };
  for (const { id, kind } of SETTINGS) {
    const reading = isMeaningful(id, result.values) && TAG_READERS[id](tagValue);
    if (!reading) continue;
    if ('unknown' in reading) {
      result.uncertain.push(id);
      result.evidence[id] = { reason: unknownReason(reading.unknown) };
    } else if (kind === 'number') addNumber(result, id, reading.value);
    else result.values[id] = reading.value;
  }
  return result;
}

function* readHeif(size) {
  const items = yield* readHeifItems(size);
  let exif = new Uint8Array();
  for (const { offset, length } of items.find(({ type }) => type === 'Exif')?.extents ?? []) {
    const piece = yield { offset, length: Math.min(length, PHOTO_HEAD_BYTES - exif.length) };
    const joined = new Uint8Array(exif.length + piece.length);
    joined.set(exif);
    joined.set(piece, exif.length);
    exif = joined;
  }
  const [preview = null] = items
    .flatMap(({ type, extents }) => (type === 'jpeg' && extents.length === 1 ? extents : []))
    .sort((a, b) => b.length - a.length);
  return { result: readExif(tiffInExifItem(exif)), preview, isRaw: false };
}

/** Yields each `{ offset, length }` of the file that it needs, so that bytes in memory and a file on a card read alike. */
function* readPhoto(size) {
  const head = yield { offset: 0, length: USUAL_HEAD_BYTES };
  if (isHeif(head)) return yield* readHeif(size);
  const tiff = findTiff(head) ?? findTiff(yield { offset: 0, length: PHOTO_HEAD_BYTES });
  const preview = rafPreviewOf(head);
  return { result: readExif(tiff), preview, isRaw: preview !== null };
}

/** `{ values, uncertain, clamped, evidence }` from a Fujifilm JPEG, HEIF or RAF, or null when it states no film simulation. */
export function readRecipeFromPhoto(bytes) {
  const reader = readPhoto(bytes.length);
  let step = reader.next();
  while (!step.done) step = reader.next(bytes.subarray(step.value.offset, step.value.offset + step.value.length));
  return step.value.result;
}

/**
 * The same from a file `{ size, read(offset, length) }`, of which only the head and the Exif data are read. Resolves to
 * `{ result, preview, isRaw }`. `preview` is the range of the largest JPEG inside a RAF or a HEIF, or null.
 */
export async function readPhotoFile({ size, read }) {
  let head = null;
  async function readRange({ offset, length }) {
    const end = Math.min(offset + length, size);
    if (offset >= end) return new Uint8Array();
    if (head && end <= head.length) return head.subarray(offset, end);
    const bytes = await read(offset, end - offset);
    head ??= bytes;
    return bytes;
  }
  const reader = readPhoto(size);
  let step = reader.next();
  while (!step.done) step = reader.next(await readRange(step.value));
  return step.value;
}
