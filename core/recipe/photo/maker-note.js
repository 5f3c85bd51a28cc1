import { rafPreviewOf, segmentsOf, startsWith, viewOf } from './jpeg.js';

const APP1 = 0xe1;
const EXIF_IFD = 0x8769;
const MAKER_NOTE = 0x927c;
const ENTRY_SIZE = 12;

// By TIFF type. Mono colour is declared as an unsigned byte, yet holds a signed one.
const NUMBER_TYPES = {
  1: { size: 1, getter: 'getInt8' },
  3: { size: 2, getter: 'getUint16' },
  4: { size: 4, getter: 'getUint32' },
  6: { size: 1, getter: 'getInt8' },
  8: { size: 2, getter: 'getInt16' },
  9: { size: 4, getter: 'getInt32' },
};

/** The position of each tag's entry. A directory that runs past its block is refused whole: half a recipe is a wrong one. */
function readDirectory(view, start, little) {
  const count = start + 2 <= view.byteLength ? view.getUint16(start, little) : 0;
  if (start + 2 + count * ENTRY_SIZE > view.byteLength) return new Map();
  const positions = Array.from({ length: count }, (_, index) => start + 2 + index * ENTRY_SIZE);
  return new Map(positions.map((position) => [view.getUint16(position, little), position]));
}

/** The Exif data in the head of a JPEG or RAF, or null. */
export function findTiff(head) {
  for (const { marker, body } of segmentsOf(head.subarray(rafPreviewOf(head)?.offset ?? 0))) {
    if (marker === APP1 && startsWith(body, 'Exif\0\0')) return body.subarray(6);
  }
  return null;
}

function findNote(tiff) {
  const little = startsWith(tiff, 'II');
  if (tiff.length < 8 || !(little || startsWith(tiff, 'MM'))) return null;
  const view = viewOf(tiff);
  const u32 = (position) => view.getUint32(position, little);
  const pointer = readDirectory(view, u32(4), little).get(EXIF_IFD);
  const entry = pointer && readDirectory(view, u32(pointer + 8), little).get(MAKER_NOTE);
  return entry ? tiff.subarray(u32(entry + 8), u32(entry + 8) + u32(entry + 4)) : null;
}

/**
 * `tagValue(tag, index)` for the Fujifilm maker note in some Exif data, or null when there is none.
 * It gives undefined for an absent tag and NaN for one that cannot be read.
 */
export function openMakerNote(tiff) {
  const note = tiff && findNote(tiff);
  if (!note || note.length < 12 || !startsWith(note, 'FUJIFILM')) return null;

  // Little-endian even inside a big-endian file, with offsets that count from the start of the note.
  const view = viewOf(note);
  const entries = readDirectory(view, view.getUint32(8, true), true);
  return function tagValue(tag, index = 0) {
    const entry = entries.get(tag);
    if (entry === undefined) return undefined;
    const type = NUMBER_TYPES[view.getUint16(entry + 2, true)];
    const count = view.getUint32(entry + 4, true);
    if (!type || index >= count) return NaN;
    const position = (count * type.size > 4 ? view.getUint32(entry + 8, true) : entry + 8) + index * type.size;
    return position + type.size <= note.length ? view[type.getter](position, true) : NaN;
  };
}
