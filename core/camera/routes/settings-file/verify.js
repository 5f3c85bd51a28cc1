// Whether the file read after an upload shows that the camera took it. Whole files never compare equal.
import { sameBytes } from '../../bytes.js';
import { CameraError } from '../../errors.js';
import { slotDifferences } from '../../plan.js';
import { HEADER_SIZE } from '../../profiles/layout.js';

// Slot records end the file, and no known body has fewer bytes of them than this.
const SMALLEST_SLOT_AREA = 1024;
const KNOWN_STRIDES = [256, 1024];
// Lens data and the like, just ahead of C1.
const STATE_BLOCK = 192;

/** A camera may tidy bytes that we do not know, so this compares every slot's settings and each byte that was changed. */
export const matchesUpload = (after, sent, before) =>
  sent.records.every(
    (record, index) =>
      slotDifferences(after.slots[index], sent.slots[index]).length === 0 &&
      record.every((byte, at) => byte === before.records?.[index][at] || byte === after.records[index][at]),
  );

/** The `[start, end)` of each part of the file that is no setting, or that is known to change by itself. */
function restlessRanges(file, profile) {
  const layout = profile.layout?.size === file.length ? profile.layout : null;
  const slotCount = profile.slotCount ?? 7;
  const firstSlots = (layout ? [layout.stride] : KNOWN_STRIDES).map((stride) => file.length - slotCount * stride);
  const words = layout ? [layout.checksum, ...(layout.counters ?? [])] : [];
  return [[0, HEADER_SIZE], ...firstSlots.map((at) => [at - STATE_BLOCK, at]), ...words.map((at) => [at, at + 4])];
}

// Other bytes may drift too, so one that arrived is proof enough, and none need arrive if none was asked for.
function tookEffect(after, sent, before, profile) {
  const ranges = restlessRanges(sent, profile);
  const wasAskedFor = (at) => sent[at] !== before[at] && !ranges.some(([start, end]) => at >= start && at < end);
  const asked = [...sent.keys()].filter(wasAskedFor);
  return asked.length === 0 || asked.some((at) => after[at] === sent[at]);
}

/** Throws unless the snapshot `after` a whole restore shows that `sent` has replaced what was there `before`. */
export function requireRestored(after, sent, before, profile) {
  if (sent.slots && !after.slots) throw new CameraError(before.slots ? 'scrambled' : 'mismatch');
  const tailOf = ({ file }) => file.subarray(-SMALLEST_SLOT_AREA);
  if (!(sent.slots ? matchesUpload(after, sent, before) : sameBytes(tailOf(after), tailOf(sent))))
    throw new CameraError('mismatch');
  if (!tookEffect(after.file, sent.file, before.file, profile)) throw new CameraError('noEffect');
}
