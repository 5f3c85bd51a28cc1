// From the steps of a set-up to what each says of one setting.
import { paddedText } from '../bytes.js';
import { changedOffsets, likeliestGeometry, recordOf, slotNumbers } from './geometry.js';
import { SHIFT_FIELDS, applyChanges } from './rounds.js';

// A count of saves or of changes rises by little more than the changes asked for. A check byte seldom keeps that up.
const UNASKED_CHANGES = 8;

/**
 * @typedef {object} Step One request to the owner, and the file that followed it
 * @property {object} asked
 * @property {number} round Which screen of values it belongs to, from 1
 * @property {string[]} repeated The settings that it asked for again, after a slip
 * @property {Uint8Array} tail
 * @property {object} shown What the menu then showed for the settings in doubt; null for one that it lacks
 *
 * @typedef {object} Observation A stretch of records that must all hold one value. Record 0 is the original
 * @property {string | number} value
 * @property {string} [wbMode] The mode that a shift belongs to
 * @property {number} before The last record from before it was asked for
 * @property {number} first
 * @property {number} last
 * @property {boolean} isConfirmed
 */

export const nameBytesOf = (name) => [...paddedText(name, name.length + 1)];

function observe(steps, valuesByStep, id) {
  const observations = [];
  steps.forEach(({ asked, shown }, before) => {
    const values = valuesByStep[before];
    if (!(id in values)) return;
    const index = before + 1;
    const wbMode = SHIFT_FIELDS.includes(id) ? values.wbMode : undefined;
    const isConfirmed = shown[id] === values[id];
    const latest = observations.at(-1);
    const continues = latest?.last === before && latest.value === values[id] && latest.wbMode === wbMode;
    if (!continues) observations.push({ value: values[id], wbMode, before, first: index, last: index, isConfirmed });
    // Asking again, or looking at the menu, means that the records in between may hold a slip.
    else if (id in asked || isConfirmed) Object.assign(latest, { first: index, last: index, isConfirmed });
    else latest.last = index;
  });
  // The menu is looked at only when the bytes disagree. It showed this value to be right, so an earlier one may be a slip.
  const lastConfirmed = observations.findLastIndex(({ isConfirmed }) => isConfirmed);
  return observations.filter(({ isConfirmed }, index) => isConfirmed || index > lastConfirmed);
}

/** The offsets that rose with every save, and the bytes that they carried into. */
function findRising(records, steps) {
  const saves = steps
    .map(({ asked }, index) => ({
      before: records[index],
      after: records[index + 1],
      count: Object.keys(asked).length,
    }))
    .filter(({ before, after }) => changedOffsets(before, after).length > 0);
  if (saves.length === 0) return [];
  const rises = (at) =>
    saves.every(({ before, after, count }) => {
      const rise = (after[at] - before[at] + 256) % 256;
      return rise > 0 && rise <= count + UNASKED_CHANGES;
    });
  const hasCarried = (at) => saves.some(({ before, after }) => after[at] < before[at]);
  return changedOffsets(saves[0].before, saves[0].after)
    .filter(rises)
    .flatMap((at) => (hasCarried(at) ? [at, at + 1] : [at]));
}

export function geometryOf({ geometries, slot, original, steps }) {
  const nameBytes = nameBytesOf(steps[0].asked.name);
  return likeliestGeometry(geometries, { slot, before: original, after: steps.at(-1).tail, nameBytes });
}

/** The offsets of the lent record that differed between the first two downloads, with nothing changed. */
export const driftOf = ({ slot, original, unchanged }, geometry) =>
  changedOffsets(recordOf(unchanged, geometry, slot), recordOf(original, geometry, slot));

/**
 * @typedef {object} Evidence
 * @property {Uint8Array[]} records The lent record: the original, then after each step
 * @property {Uint8Array[]} originals Every slot's record, as it was
 * @property {object} values What the slot should hold now
 * @property {Record<string, Observation[]>} observations
 * @property {number[]} drifting Offsets that move with nothing changed
 * @property {number[]} rising Offsets that rose with every save, as a counter would
 */
export function gatherEvidence(session, geometry, fieldIds) {
  const { steps, slot, original } = session;
  const records = [original, ...steps.map(({ tail }) => tail)].map((tail) => recordOf(tail, geometry, slot));
  const valuesByStep = [];
  for (const { asked } of steps) valuesByStep.push(applyChanges(valuesByStep.at(-1) ?? {}, asked));
  return {
    records,
    originals: slotNumbers(geometry).map((one) => recordOf(original, geometry, one)),
    values: valuesByStep.at(-1),
    observations: Object.fromEntries(['name', ...fieldIds].map((id) => [id, observe(steps, valuesByStep, id)])),
    drifting: driftOf(session, geometry),
    rising: findRising(records, steps),
  };
}

export const distinctValues = (observations) => [...new Set(observations.map(({ value }) => value))];
