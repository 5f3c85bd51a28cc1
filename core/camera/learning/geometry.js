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
 * @property {import('./checksum.js').Checksum[]} checksums The words that have fitted every file so far
 */

const firstSlotAt = (file, { stride, slotCount }) => file.length - stride * slotCount;

/** Both real files have `AA 00` just ahead of C1. Nobody has checked a recent body, so it is not required. */
function isMarked(file, geometry) {
  const at = firstSlotAt(file, geometry);
  return file[at - 2] === 0xaa && file[at - 1] === 0;
}

/** The `{ stride, slotCount }` that this file may have, on a body that is listed with `listedCount` slots. */
export function possibleGeometries(file, listedCount) {
  const listed = STRIDES.map((stride) => ({ stride, slotCount: listedCount }));
  const marked = (geometries) => geometries.filter((geometry) => isMarked(file, geometry));
  if (marked(listed).length > 0) return marked(listed);
  const otherCounts = marked(STRIDES.flatMap((stride) => SLOT_COUNTS.map((slotCount) => ({ stride, slotCount }))));
  const otherStrides = marked(OTHER_STRIDES.map((stride) => ({ stride, slotCount: listedCount })));
  return otherStrides.length > 0 ? [] : [...otherCounts, ...listed];
}

/** The geometries under which a checksum fits this file too. */
export const narrowGeometries = (geometries, file) =>
  geometries
    .map((geometry) => ({
      ...geometry,
      checksums: findChecksums(file, firstSlotAt(file, geometry), geometry.checksums),
    }))
    .filter(({ checksums }) => checksums.length > 0);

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
  return geometries
    .map((geometry) => ({ geometry, score: scoreOf(geometry) }))
    .sort((a, b) => b.score - a.score || a.geometry.stride - b.geometry.stride)[0].geometry;
}
