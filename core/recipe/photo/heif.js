// The items of a HEIF file, such as a camera's .HIF. The boxes are those of ISO/IEC 14496-12.
import { startsWith, viewOf } from './jpeg.js';

const BOX_HEADER = 8;
const VERSION_AND_FLAGS = 4;
// How `iloc` places an item: by its offset in the file, or in the `idat` box.
const IN_FILE = 0;
const IN_IDAT = 1;

const textAt = (bytes, at) => String.fromCharCode(...bytes.subarray(at, at + 4));

/** The whole boxes from `start` to `end`, as `{ type, start, end }` of their bodies. */
function boxesIn(bytes, start, end) {
  const boxes = [];
  for (let at = start; at + BOX_HEADER <= end;) {
    const size = viewOf(bytes).getUint32(at);
    if (size < BOX_HEADER || at + size > end) break;
    boxes.push({ type: textAt(bytes, at + 4), start: at + BOX_HEADER, end: at + size });
    at += size;
  }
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

function readPlaces(bytes, iloc, idat) {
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
    const base = next(baseSize) + { [IN_FILE]: 0, [IN_IDAT]: idat?.start }[method];
    const extents = next(2);
    if (Number.isNaN(extents)) break;
    if (extents !== 1) {
      next(extents * (indexSize + offsetSize + lengthSize));
      continue;
    }
    next(indexSize);
    const place = { id, offset: base + next(offsetSize), length: next(lengthSize) };
    if (isInThisFile && place.offset >= 0 && place.length > 0) places.push(place);
  }
  return places;
}

/** The items that lie in one piece, as `{ type, offset, length }`. None for a file that is no HEIF. */
export function heifItemsOf(head) {
  if (!startsWith(head.subarray(4), 'ftyp')) return [];
  const meta = boxesIn(head, 0, head.length).find(({ type }) => type === 'meta');
  const boxes = meta ? boxesIn(head, meta.start + VERSION_AND_FLAGS, meta.end) : [];
  const [iinf, iloc, idat] = ['iinf', 'iloc', 'idat'].map((name) => boxes.find(({ type }) => type === name));
  if (!iinf || !iloc) return [];
  const types = readTypes(head, iinf);
  return readPlaces(head, iloc, idat).map(({ id, ...range }) => ({ type: types.get(id), ...range }));
}

/** An Exif item starts with the distance to its TIFF block. */
export const tiffInExifItem = (item) => (item.length < 4 ? null : item.subarray(4 + viewOf(item).getUint32(0)));
