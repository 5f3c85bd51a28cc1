import { FIELD, SETTINGS, applies, clampToField } from '../fields.js';
import { heifItemsOf, tiffInExifItem } from './heif.js';
import { rafPreviewOf } from './jpeg.js';
import { findTiff, openMakerNote } from './maker-note.js';
import { TAG_READERS } from './tags.js';

export { MAX_MATCHED_PHOTOS, groupPhotos, isShotWith, shotWithOf } from './groups.js';
export { stripMetadata } from './jpeg.js';

/** The settings, or in a HEIF their address, sit within this many bytes of a file's start. */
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

function exifItemOf(head) {
  const item = heifItemsOf(head).find(({ type }) => type === 'Exif');
  return item && { offset: item.offset, length: Math.min(item.length, PHOTO_HEAD_BYTES) };
}

/** The largest JPEG inside a RAF or a HEIF, which most browsers cannot draw themselves. */
function previewOf(head) {
  const [largest] = heifItemsOf(head)
    .filter(({ type }) => type === 'jpeg')
    .sort((a, b) => b.length - a.length);
  return largest ? { offset: largest.offset, length: largest.length } : rafPreviewOf(head);
}

/** `{ values, uncertain, clamped, evidence }` from a Fujifilm JPEG, HEIF or RAF, or null when it states no film simulation. */
export function readRecipeFromPhoto(bytes) {
  const head = bytes.subarray(0, PHOTO_HEAD_BYTES);
  const item = exifItemOf(head);
  return readExif(item ? tiffInExifItem(bytes.subarray(item.offset, item.offset + item.length)) : findTiff(head));
}

/**
 * The same from a file `{ size, read(offset, length) }`, of which only the head and the Exif data are read.
 * Resolves to `{ result, preview }`. `preview` is the `{ offset, length }` of a JPEG inside the file, or null.
 */
export async function readPhotoFile({ size, read }) {
  const readRange = ({ offset, length }) =>
    offset < size ? read(offset, Math.min(length, size - offset)) : new Uint8Array();
  const start = await readRange({ offset: 0, length: USUAL_HEAD_BYTES });
  const head = findTiff(start) || exifItemOf(start) ? start : await readRange({ offset: 0, length: PHOTO_HEAD_BYTES });
  const item = exifItemOf(head);
  return { result: readExif(item ? tiffInExifItem(await readRange(item)) : findTiff(head)), preview: previewOf(head) };
}
