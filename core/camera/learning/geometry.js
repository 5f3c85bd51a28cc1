// How many records end the file, and how long they are.
import { findChecksums } from './checksum.js';
import { STRIDES } from './known.js';

const SLOT_COUNTS = [4, 5, 6, 7];
const OTHER_STRIDES = [128, 384, 512, 640, 768, 2048];
const LONGEST_SLOT_AREA = 7 * 1024;

/**
 * @typedef {object} Geometry
 * @property {number} stride
 * @property {number} slotCount
 * @property {number} rank Higher when the file is marked for it, and then when the body is listed with its count
 * @property {import('./checksum.js').Checksum[]} checksums The words that have fitted every file so far
 */

const firstSlotAt = (file, { stride, slotCount }) => file.length - stride * slotCount;

/** Both real files have `AA 00` just ahead of C1. Nobody has checked a recent body, so it is not required. */
function isMarked(file, geometry) {
  const at = firstSlotAt(file, geometry);
  return file[at - 2] === 0xaa && file[at - 1] === 0;
}

/** The geometries under which a checksum fits this file too. */
export const narrowGeometries = (geometries, file) =>
  geometries
    .map((geometry) => ({
      ...geometry,
      checksums: findChecksums(file, firstSlotAt(file, geometry), geometry.checksums),
    }))
    .filter(({ checksums }) => checksums.length > 0);

/** The geometries under which a checksum fits. Its gap ends at C1, so each further file rules out those that fit by chance. */
export function findGeometries(file, listedCount) {
  const rankOf = (geometry) => (isMarked(file, geometry) ? 2 : 0) + (geometry.slotCount === listedCount ? 1 : 0);
  const all = SLOT_COUNTS.flatMap((slotCount) => STRIDES.map((stride) => ({ stride, slotCount })));
  return narrowGeometries(
    all.map((geometry) => ({ ...geometry, rank: rankOf(geometry) })),
    file,
  );
}

export function bestRanked(geometries) {
  const best = Math.max(...geometries.map(({ rank }) => rank));
  return geometries.filter(({ rank }) => rank === best);
}

export const hasOtherStride = (file, slotCount) =>
  OTHER_STRIDES.some((stride) => isMarked(file, { stride, slotCount }));

/** The end of a file, with every record in it. */
export const tailOf = (file) => file.slice(-LONGEST_SLOT_AREA);

/** A slot's record, from a file or its tail. */
export function recordOf(tail, { stride, slotCount }, slot) {
  const start = tail.length - (slotCount - slot + 1) * stride;
  return tail.subarray(start, start + stride);
}

export const slotNumbers = ({ slotCount }) => Array.from({ length: slotCount }, (_, index) => index + 1);

export function changedOffsets(before, after) {
  const offsets = [];
  for (let at = 0; at < before.length; at += 1) if (before[at] !== after[at]) offsets.push(at);
  return offsets;
}

/** Each offset at which `record` holds `bytes`. */
export function offsetsOf(record, bytes) {
  const offsets = [];
  for (let at = record.indexOf(bytes[0]); at !== -1; at = record.indexOf(bytes[0], at + 1))
    if (holdsBytes(record, at, bytes)) offsets.push(at);
  return offsets;
}

export const holdsBytes = (record, at, bytes) => bytes.every((byte, index) => record[at + index] === byte);

/** The geometry that best shows the owner's work in the lent slot: by its new name, then by the bytes that changed. */
export function likeliestGeometry(geometries, { slot, before, after, nameBytes }) {
  function scoreOf(geometry) {
    const record = recordOf(after, geometry, slot);
    const changeCount = changedOffsets(recordOf(before, geometry, slot), record).length;
    return changeCount + (offsetsOf(record, nameBytes).length > 0 ? LONGEST_SLOT_AREA : 0);
  }
  // The last long record holds the last short one, and ties with it only when the rest of it lay still.
  return bestRanked(geometries)
    .map((geometry) => ({ geometry, score: scoreOf(geometry) }))
    .sort((a, b) => b.score - a.score || a.geometry.stride - b.geometry.stride)[0].geometry;
}
