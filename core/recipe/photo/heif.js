// The items of a HEIF file, such as a camera's .HIF. The boxes are those of ISO/IEC 14496-12.
import { startsWith, viewOf } from './jpeg.js';

const BOX_HEADER = 8;
const LARGE_BOX_HEADER = 16;
const SIZE_FOLLOWS = 1;
const VERSION_AND_FLAGS = 4;
// How `iloc` places an item: by its offset in the file, or in the `idat` box.
const IN_FILE = 0;
const IN_IDAT = 1;
// Far above what any camera writes. They keep a damaged file from being read whole.
const MOST_TOP_BOXES = 32;
const MOST_EXTENTS = 16;
const LARGEST_META = 2 ** 20;

const textAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** The box at `at`, as `{ type, start, end }` of its body, or null. One of size 0 runs to `limit`. */
function boxAt(bytes, at, limit) {
  const next = cursorIn(bytes, { start: at, end: bytes.length });
  const shortSize = next(4);
  next(4);
  const isLarge = shortSize === SIZE_FOLLOWS;
  const start = at + (isLarge ? LARGE_BOX_HEADER : BOX_HEADER);
  const end = shortSize === 0 ? limit : at + (isLarge ? next(8) : shortSize);
  return start <= end && end <= limit ? { type: textAt(bytes, at + 4), start, end } : null;
}

function boxesIn(bytes, start, end) {
  const boxes = [];
  for (let box = boxAt(bytes, start, end); box; box = boxAt(bytes, box.end, end)) boxes.push(box);
  return boxes;
}

/** Reads a box's big-endian numbers in turn. Past its end they are NaN, which ends every loop. */
function cursorIn(bytes, { start, end }) {
  let at = start;
  return function next(size) {
    at += size;
    return at > end ? NaN : bytes.subarray(at - size, at).reduce((number, byte) => number * 256 + byte, 0);
  };
}

function readTypes(bytes, iinf) {
  const countSize = bytes[iinf.start] === 0 ? 2 : 4;
  const entries = boxesIn(bytes, iinf.start + VERSION_AND_FLAGS + countSize, iinf.end);
  const typed = entries.filter(({ type, start }) => type === 'infe' && bytes[start] >= 2);
  return new Map(
    typed.map(({ start, end }) => {
      const idSize = bytes[start] === 2 ? 2 : 4;
      const id = cursorIn(bytes, { start: start + VERSION_AND_FLAGS, end })(idSize);
      return [id, textAt(bytes, start + VERSION_AND_FLAGS + idSize + 2)];
    }),
  );
}

function readPlaces(bytes, iloc, idatOffset, fileSize) {
  const next = cursorIn(bytes, iloc);
  const version = next(VERSION_AND_FLAGS) >>> 24;
  const sizes = next(2);
  const [offsetSize, lengthSize, baseSize] = [12, 8, 4].map((shift) => (sizes >> shift) & 0xf);
  const indexSize = version > 0 ? sizes & 0xf : 0;
  const idSize = version < 2 ? 2 : 4;
  const places = [];
  for (let left = next(idSize); left > 0; left--) {
    const id = next(idSize);
    const method = version > 0 ? next(2) & 0xf : IN_FILE;
    const isInThisFile = next(2) === 0;
    const base = next(baseSize) + { [IN_FILE]: 0, [IN_IDAT]: idatOffset }[method];
    const count = next(2);
    if (Number.isNaN(count)) break;
    if (count > MOST_EXTENTS) {
      next(count * (indexSize + offsetSize + lengthSize));
      continue;
    }
    const extents = Array.from({ length: count }, () => {
      next(indexSize);
      const offset = base + next(offsetSize);
      const length = next(lengthSize);
      // A length of 0 means the rest of the file.
      return { offset, length: length === 0 ? fileSize - offset : length };
    });
    const isSound = count > 0 && extents.every(({ offset, length }) => offset >= 0 && length > 0);
    if (isInThisFile && isSound) places.push({ id, extents });
  }
  return places;
}

export const isHeif = (head) => startsWith(head.subarray(4), 'ftyp');

/** The `meta` box usually comes second, but may follow the picture data. */
function* findMeta(fileSize) {
  for (let offset = 0, count = 0; count < MOST_TOP_BOXES; count++) {
    const box = boxAt(yield { offset, length: LARGE_BOX_HEADER }, 0, fileSize - offset);
    if (!box) break;
    if (box.type === 'meta') return { offset: offset + box.start, length: Math.min(box.end - box.start, LARGEST_META) };
    offset += box.end;
  }
  return null;
}

/** Returns a HEIF's items, as `{ type, extents }`. It yields each `{ offset, length }` that it needs, and is given the bytes. */
export function* readHeifItems(fileSize) {
  const range = yield* findMeta(fileSize);
  if (!range) return [];
  const meta = yield range;
  const boxes = boxesIn(meta, VERSION_AND_FLAGS, meta.length);
  const [iinf, iloc, idat] = ['iinf', 'iloc', 'idat'].map((name) => boxes.find(({ type }) => type === name));
  if (!iinf || !iloc) return [];
  const types = readTypes(meta, iinf);
  const places = readPlaces(meta, iloc, range.offset + idat?.start, fileSize);
  return places.map(({ id, extents }) => ({ type: types.get(id), extents }));
}

/** An Exif item starts with the distance to its TIFF block. */
export const tiffInExifItem = (item) => (item.length < 4 ? null : item.subarray(4 + viewOf(item).getUint32(0)));
