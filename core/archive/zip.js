// fflate reads a ZIP whole or front to back, and checks no CRC. An export can be larger than a phone's memory, so its
// directory is read here and each file is fetched when it is needed.
import { Inflate, ZipPassThrough } from 'fflate';
import { readU16, readU32 } from '../camera/bytes.js';
import { ArchiveError, MAX_ARCHIVE_BYTES, MAX_FILE_BYTES } from './errors.js';

const FILE_HEADER = { signature: 0x04034b50, size: 30 };
const ENTRY = { signature: 0x02014b50, size: 46 };
const END = { signature: 0x06054b50, size: 22 };
const LONGEST_COMMENT = 0xffff;
const STORED = 0;
const INFLATE_STEP = 16 * 1024;

const isAt = (bytes, at, { signature, size }) => at + size <= bytes.length && readU32(bytes, at) === signature;

async function readExactly(file, offset, length) {
  if (length > MAX_FILE_BYTES) throw new ArchiveError('tooLarge');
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

async function findDirectory(file) {
  const tailSize = Math.min(file.size, END.size + LONGEST_COMMENT);
  const tail = await readExactly(file, file.size - tailSize, tailSize);
  let end = tail.length - END.size;
  while (end >= 0 && !isAt(tail, end, END)) end--;
  if (end < 0) throw new ArchiveError('damaged');
  return {
    count: readU16(tail, end + 10),
    bytes: await readExactly(file, readU32(tail, end + 16), readU32(tail, end + 12)),
  };
}

/** A map from each name in a ZIP `file` (`{ size, read(offset, length) }`) to its entry. */
export async function listEntries(file) {
  if (file.size < FILE_HEADER.size || !isAt(await file.read(0, FILE_HEADER.size), 0, FILE_HEADER)) {
    throw new ArchiveError('notArchive');
  }
  if (file.size > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
  const { count, bytes } = await findDirectory(file);
  const decoder = new TextDecoder();
  const entries = new Map();
  let total = 0;
  for (let at = 0, index = 0; index < count; index++) {
    if (!isAt(bytes, at, ENTRY)) throw new ArchiveError('damaged');
    const [crc, packedSize, size, offset] = [16, 20, 24, 42].map((field) => readU32(bytes, at + field));
    const [method, nameSize, extraSize, commentSize] = [10, 28, 30, 32].map((field) => readU16(bytes, at + field));
    at += ENTRY.size;
    entries.set(decoder.decode(bytes.subarray(at, at + nameSize)), { method, crc, packedSize, size, offset });
    at += nameSize + extraSize + commentSize;
    total += Math.max(size, packedSize);
  }
  if (total > MAX_ARCHIVE_BYTES) throw new ArchiveError('tooLarge');
  return entries;
}

export async function readEntry(file, { method, crc, packedSize, size, offset }) {
  if (size > MAX_FILE_BYTES) throw new ArchiveError('tooLarge');
  const header = await readExactly(file, offset, FILE_HEADER.size);
  const start = offset + FILE_HEADER.size + readU16(header, 26) + readU16(header, 28);
  const packed = await readExactly(file, start, packedSize);
  const bytes = method === STORED ? packed : inflate(packed, size);
  if (crc32(bytes) !== crc) throw new ArchiveError('damaged');
  return bytes;
}
