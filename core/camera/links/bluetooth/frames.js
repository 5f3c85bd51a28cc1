// How the compressed settings file is cut up for FILE_DATA.
import { joinBytes, paddedText, readU16, readU32, sumOf, u16, u32 } from '../../bytes.js';
import { CameraError } from '../../errors.js';

export const CHUNK_SIZE = 120;
const LAST = 0xffff;
const CHUNK_HEADER = 6;
const NAME_FIELD = 40;

/** FILE_INFO for an upload gives the compressed length, though a download's gives the inflated one. */
export const fileInfo = (stream) => joinBytes([paddedText('backup.dat', NAME_FIELD), u32(stream.length)]);
export const sizeInInfo = (info) => (info.length >= NAME_FIELD + 4 ? readU32(info, NAME_FIELD) : NaN);

/** The last frame holds 1 to 120 bytes and then the stream's sum, which its trailer repeats. */
export function framesOf(stream) {
  const count = Math.ceil(stream.length / CHUNK_SIZE);
  const sum = u16(sumOf(stream));
  return Array.from({ length: count }, (_, index) => {
    const data = stream.subarray(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE);
    return index < count - 1
      ? joinBytes([u16(index), u32(data.length), data, u16(0)])
      : joinBytes([u16(LAST), u32(data.length + 2), data, sum, sum]);
  });
}

/** Chunk number `expected`, or the last one. Reads come back padded, so only the length field can be trusted. */
export function readChunk(bytes, expected) {
  if (bytes.length < CHUNK_HEADER) throw new CameraError('garbled');
  const sequence = readU16(bytes);
  const end = CHUNK_HEADER + readU32(bytes, 2);
  if (end > bytes.length || (sequence !== expected && sequence !== LAST)) throw new CameraError('garbled');
  return { last: sequence === LAST, data: Uint8Array.from(bytes.subarray(CHUNK_HEADER, end)) };
}

/** Some bodies send the sum as a chunk of its own and some after the last data, so the chunks are joined first. */
export function streamOf(chunks) {
  const joined = joinBytes(chunks);
  const stream = joined.subarray(0, -2);
  if (joined.length <= 2 || sumOf(stream) % 0x10000 !== readU16(joined, stream.length))
    throw new CameraError('garbled');
  return stream;
}
