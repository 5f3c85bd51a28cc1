import { unzlibSync, zlibSync } from 'fflate';
import { sameBytes } from '../../bytes.js';

/** Far above the largest known file, of 70,524 bytes. */
const MAX_FILE_SIZE = 1 << 20;

/** Level 6 gives the `78 9c` stream that the camera itself sends. */
export const compress = (bytes) => zlibSync(bytes, { level: 6 });

/** The `size` bytes that `stream` holds, or null when it is damaged or holds any other number. */
export function expand(stream, size) {
  if (!(size <= MAX_FILE_SIZE)) return null;
  try {
    const bytes = unzlibSync(stream, { out: new Uint8Array(size) });
    // fflate does not check the stream's closing Adler-32, but it does write one.
    const intact = sameBytes(zlibSync(bytes, { level: 0 }).subarray(-4), stream.subarray(-4));
    return intact && bytes.length === size ? bytes : null;
  } catch {
    return null;
  }
}
