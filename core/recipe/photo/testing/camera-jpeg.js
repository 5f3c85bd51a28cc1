// Builds the Exif segment that a Fujifilm body writes, so that tests need no real photograph.
import sharp from 'sharp';

export const SERIAL_NUMBER = 'FF02B0000000 TESTBODY';

const numbers =
  (type, size) =>
  (...values) => {
    const data = Buffer.alloc(values.length * size);
    values.forEach((value, index) => data[value < 0 ? 'writeIntLE' : 'writeUIntLE'](value, index * size, size));
    return { type, count: values.length, data };
  };
export const [byte, u16, s32] = [numbers(1, 1), numbers(3, 2), numbers(9, 4)];
const raw = (type, data) => ({ type, count: data.length, data });

/** A directory that sits at `start`, followed by the values that do not fit in their entries. */
function directory(tags, start, order = 'LE') {
  const entries = Object.entries(tags).filter(([, value]) => value);
  const table = Buffer.alloc(2 + entries.length * 12 + 4);
  const parts = [table];
  table[`writeUInt16${order}`](entries.length);
  entries.forEach(([tag, { type, count, data, pointer }], index) => {
    const at = 2 + index * 12;
    table[`writeUInt16${order}`](Number(tag), at);
    table[`writeUInt16${order}`](type, at + 2);
    table[`writeUInt32${order}`](count, at + 4);
    if (data?.length <= 4) data.copy(table, at + 8);
    else table[`writeUInt32${order}`](pointer ?? start + Buffer.concat(parts).length, at + 8);
    if (data?.length > 4) parts.push(data);
  });
  return Buffer.concat(parts);
}

/** Classic Neg. with strong, large grain, from a body that has no clarity. */
export const CLASSIC_NEG_TAGS = {
  0x0010: raw(2, Buffer.from(SERIAL_NUMBER)),
  0x1001: u16(0x82),
  0x1002: u16(0x100),
  0x1003: u16(0x100),
  0x100a: s32(60, -100),
  0x100e: u16(0x2e0),
  0x1040: s32(-32),
  0x1041: s32(8),
  0x1047: s32(64),
  0x1048: s32(32),
  0x104c: u16(32),
  0x104e: s32(0),
  0x1401: u16(0x800),
  0x1402: u16(1),
  0x1403: u16(400),
};

export function exifSegment(tags, order = 'LE') {
  const note = Buffer.concat([Buffer.from('FUJIFILM\x0c\0\0\0'), directory(tags, 12)]);
  const exifAt = 8 + 18;
  const body = Buffer.concat([
    Buffer.from(order === 'LE' ? 'Exif\0\0II*\0\x08\0\0\0' : 'Exif\0\0MM\0*\0\0\0\x08'),
    directory({ 0x8769: { type: 4, count: 1, pointer: exifAt } }, 8, order),
    directory({ 0x927c: raw(7, note) }, exifAt, order),
  ]);
  return Buffer.concat([Buffer.of(0xff, 0xe1, (body.length + 2) >> 8, (body.length + 2) & 0xff), body]);
}

export const plainJpeg = (width = 96, height = 64) =>
  sharp({ create: { width, height, channels: 3, background: 'steelblue' } })
    .jpeg()
    .toBuffer();

export const withSegments = (jpeg, ...segments) => Buffer.concat([jpeg.subarray(0, 2), ...segments, jpeg.subarray(2)]);

export const cameraJpeg = async (tags = CLASSIC_NEG_TAGS) => withSegments(await plainJpeg(900, 600), exifSegment(tags));

export function rafAround(jpeg) {
  const header = Buffer.alloc(148);
  header.write('FUJIFILMCCD-RAW ');
  header.writeUInt32BE(header.length, 84);
  header.writeUInt32BE(jpeg.length, 88);
  return Buffer.concat([header, jpeg, Buffer.alloc(1000)]);
}

const bigEndian = (size, value) => Buffer.from(value.toString(16).padStart(2 * size, '0'), 'hex');
const box = (type, ...parts) => {
  const body = Buffer.concat(parts);
  return Buffer.concat([bigEndian(4, body.length + 8), Buffer.from(type), body]);
};
const versioned = (type, version, ...parts) => box(type, Buffer.of(version, 0, 0, 0), ...parts);

/** The Exif item of a HEIF: the distance to the TIFF block, and then what a JPEG's segment holds. */
export const exifItem = (tags) => Buffer.concat([bigEndian(4, 6), exifSegment(tags).subarray(4)]);

const largeBox = (type, body) =>
  Buffer.concat([bigEndian(4, 1), Buffer.from(type), bigEndian(8, body.length + 16), body]);

/**
 * A HEIF of the cameras' brand, with `items` of `[type, bytes]`. `version` is that of its `iloc` box. Each item lies in
 * `extents` pieces, in an `mdat` box that may have a 64-bit size, and may come before the `meta` box.
 */
export function heifOf(items, { version = 1, offsetSize = 4, extents = 1, isLarge = false, isMetaLast = false } = {}) {
  const idSize = version < 2 ? 2 : 4;
  const ftyp = box('ftyp', Buffer.from('heix\0\0\0\0mif1heix'));
  const entries = items.map(([type], at) =>
    versioned('infe', version < 2 ? 2 : 3, bigEndian(idSize, at + 1), bigEndian(2, 0), Buffer.from(`${type}\0`)),
  );
  function metaFor(start) {
    let offset = start;
    const places = items.flatMap(([, { length }], at) => {
      const cutAt = (piece) => Math.floor((length * piece) / extents);
      const pieces = Array.from({ length: extents }, (_, piece) => [
        bigEndian(offsetSize, offset + cutAt(piece)),
        bigEndian(4, cutAt(piece + 1) - cutAt(piece)),
      ]);
      offset += length;
      const methodAndReference = Buffer.alloc(version > 0 ? 4 : 2);
      return [bigEndian(idSize, at + 1), methodAndReference, bigEndian(2, extents), ...pieces.flat()];
    });
    const iloc = versioned(
      'iloc',
      version,
      Buffer.of((offsetSize << 4) | 4, 0),
      bigEndian(idSize, items.length),
      ...places,
    );
    return versioned('meta', 0, versioned('iinf', 0, bigEndian(2, items.length), ...entries), iloc);
  }
  const data = Buffer.concat(items.map(([, bytes]) => bytes));
  const mdat = (isLarge ? largeBox : box)('mdat', data);
  const dataStart = ftyp.length + mdat.length - data.length;
  return Buffer.concat(
    isMetaLast ? [ftyp, mdat, metaFor(dataStart)] : [ftyp, metaFor(dataStart + metaFor(0).length), mdat],
  );
}
