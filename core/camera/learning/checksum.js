// The checksum, found without writing: a 32-bit word that equals the sum of the payload, less its own four bytes and less
// a gap of running state that ends at C1.
import { readU32, sumOf } from '../bytes.js';
import { HEADER_SIZE } from '../profiles/layout.js';

// Known words lie within 128 bytes of the payload's start, and the longest known gap is 3,436 bytes.
const SEARCHED_BYTES = 512;
const LONGEST_GAP = 4096;

/** @typedef {{ at: number, shortestGap: number, longestGap: number }} Checksum Zeros hide where a gap starts */

/** For each sum that a gap ending at `firstSlotAt` can have, the `[shortest, longest]` gap that has it. */
function gapsBySum(file, firstSlotAt) {
  const gaps = new Map([[0, [0, 0]]]);
  const longest = Math.min(LONGEST_GAP, firstSlotAt - HEADER_SIZE - SEARCHED_BYTES);
  for (let gap = 1, sum = 0; gap <= longest; gap += 1) {
    const byte = file[firstSlotAt - gap];
    sum += byte;
    if (byte === 0) gaps.get(sum)[1] = gap;
    else gaps.set(sum, [gap, gap]);
  }
  return gaps;
}

const EVERY_WORD = Array.from({ length: SEARCHED_BYTES / 4 }, (_, index) => ({
  at: HEADER_SIZE + 4 * index,
  shortestGap: 0,
  longestGap: LONGEST_GAP,
}));

/** Those of `candidates` that fit this file exactly, with a gap that also fitted the files that they came from. */
export function findChecksums(file, firstSlotAt, candidates = EVERY_WORD) {
  if (firstSlotAt < HEADER_SIZE + SEARCHED_BYTES) return [];
  const total = sumOf(file.subarray(HEADER_SIZE));
  const gaps = gapsBySum(file, firstSlotAt);
  return candidates.flatMap(({ at, shortestGap, longestGap }) => {
    const fitting = gaps.get(total - sumOf(file.subarray(at, at + 4)) - readU32(file, at));
    if (!fitting) return [];
    const [shortest, longest] = [Math.max(shortestGap, fitting[0]), Math.min(longestGap, fitting[1])];
    return shortest <= longest ? [{ at, shortestGap: shortest, longestGap: longest }] : [];
  });
}
