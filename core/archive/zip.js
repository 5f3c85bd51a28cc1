// An export can be larger than a phone's memory, so its directory is read here and each file is fetched when it is needed.
// fflate reads a ZIP only whole or front to back. zip.js and unzipit can seek, but hold an import() that Hermes cannot compile.
// Offsets are those of PKWARE's APPNOTE.TXT, sections 4.3 and 4.5.3.
import { Inflate, ZipPassThrough } from 'fflate';
import { readU16, readU32 } from '../camera/bytes.js';
import { ArchiveError, MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from './errors.js';

const FILE_HEADER = { signature: 0x04034b50, size: 30 };
const ENTRY = { signature: 0x02014b50, size: 46 };
const END = { signature: 0x06054b50, size: 22 };
const LOCATOR_64 = { signature: 0x07064b50, size: 20 };
const END_64 = { signature: 0x06064b50, size: 56 };
const EXTRA_64 = 1;
// A size or offset with this value is in the ZIP64 extra field.
const SEE_EXTRA_64 = 0xffffffff;
const LONGEST_COMMENT = 0xffff;
const STORED = 0;
const INFLATE_STEP = 16 * 1024;

const isAt = (bytes, at, { signature, size }) =>
  at >= 0 && at + size <= bytes.length && readU32(bytes, at) === signature;

const readU64 = (bytes, at) => readU32(bytes, at) + readU32(bytes, at + 4) * 2 ** 32;

async function readExactly(file, offset, length) {
  if (offset + length > file.size) throw new ArchiveError('damaged');
  return length > 0 ? file.read(offset, length) : new Uint8Array();
}

function crc32(bytes) {
  const stream = new ZipPassThrough('');
  stream.ondata = () => {};
  stream.push(bytes, true);
  return stream.crc >>> 0;
}

/** In steps, so that data which swells past its stated size is stopped at once. */
function inflate(packed, size) {
  const bytes = new Uint8Array(size);
  let length = 0;
  const stream = new Inflate((piece) => {
    bytes.set(piece, length);
    length += piece.length;
  });
  try {
    for (let at = 0; at < packed.length; at += INFLATE_STEP) {
      stream.push(packed.subarray(at, at + INFLATE_STEP), at + INFLATE_STEP >= packed.length);
    }
  } catch (cause) {
    throw new ArchiveError('damaged', cause);
  }
  return bytes;
}

/** Where the directory is, as `{ count, size, offset }`. */
async function findDirectory(file) {
  const tailSize = Math.min(file.size, LOCATOR_64.size + END.size + LONGEST_COMMENT);
  const tail = await readExactly(file, file.size - tailSize, tailSize);
  let end = tail.length - END.size;
  while (end >= 0 && !isAt(tail, end, END)) end--;
  if (end < 0) throw new ArchiveError('damaged');
  const locator = end - LOCATOR_64.size;
  if (!isAt(tail, locator, LOCATOR_64))
    return { count: readU16(tail, end + 10), size: readU32(tail, end + 12), offset: readU32(tail, end + 16) };

  const end64 = await readExactly(file, readU64(tail, locator + 8), END_64.size);
  if (!isAt(end64, 0, END_64)) throw new ArchiveError('damaged');
  return { count: readU64(end64, 32), size: readU64(end64, 40), offset: readU64(end64, 48) };
}

/** An entry's `[size, packedSize, offset]`, with each that stands in its `extra` fields taken from there. */
function widen(numbers, extra) {
  let at = 0;
  while (at + 4 <= extra.length && readU16(extra, at) !== EXTRA_64) at += 4 + readU16(extra, at + 2);
  at += 4;
  return numbers.map((number) => {
    if (number !== SEE_EXTRA_64) return number;
    at += 8;
    if (at > extra.length) throw new ArchiveError('damaged');
    return readU64(extra, at - 8);
  });
}

/** A map from each path in a ZIP `file` (`{ size, read(offset, length) }`) to its entry. */
export async function listEntries(file) {
  if (file.size < FILE_HEADER.size || !isAt(await file.read(0, FILE_HEADER.size), 0, FILE_HEADER)) {
    throw new ArchiveError('notArchive');
  }
  if (file.size > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
  const directory = await findDirectory(file);
  if (directory.size > MAX_FILE_BYTES) throw new ArchiveError('tooLarge');
  const bytes = await readExactly(file, directory.offset, directory.size);
  const decoder = new TextDecoder();
  const entries = new Map();
  let total = 0;
  for (let at = 0, index = 0; index < directory.count; index++) {
    if (!isAt(bytes, at, ENTRY)) throw new ArchiveError('damaged');
    const [crc, ...numbers] = [16, 24, 20, 42].map((field) => readU32(bytes, at + field));
    const [method, nameSize, extraSize, commentSize] = [10, 28, 30, 32].map((field) => readU16(bytes, at + field));
    const extraAt = at + ENTRY.size + nameSize;
    const [size, packedSize, offset] = widen(numbers, bytes.subarray(extraAt, extraAt + extraSize));
    // Windows PowerShell writes paths with backslashes.
    const path = decoder.decode(bytes.subarray(at + ENTRY.size, extraAt)).replace(/\\/g, '/');
    entries.set(path, { method, crc, packedSize, size, offset });
    at = extraAt + extraSize + commentSize;
    total += Math.max(size, packedSize);
  }
  if (total > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
  return entries;
}

export async function readEntry(file, { method, crc, packedSize, size, offset }, maxBytes) {
  if (Math.max(size, packedSize) > maxBytes) throw new ArchiveError('tooLarge');
  const header = await readExactly(file, offset, FILE_HEADER.size);
  const start = offset + FILE_HEADER.size + readU16(header, 26) + readU16(header, 28);
  const packed = await readExactly(file, start, packedSize);
  const bytes = method === STORED ? packed : inflate(packed, size);
  if (crc32(bytes) !== crc) throw new ArchiveError('damaged');
  return bytes;
}
