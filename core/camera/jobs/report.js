// What became of each slot, worked out from readings of the camera and never from how far a transfer got.
import { formatValue } from '../../recipe/model.js';
import { adviceAfterWrite, slotDifferences } from '../plan.js';

export const SLOT_STATUS = {
  written: 'Written',
  already: 'Already there',
  untouched: 'Not written',
  partial: 'Differs from what was sent',
  unknown: 'Not known yet',
};

export const isSettled = ({ status }) => status === 'written' || status === 'already';
export const hasChanged = ({ status }) => status === 'written' || status === 'partial';
const matches = (slot, recipe) => slotDifferences(slot, recipe).length === 0;

function statusOf({ wanted, before, rewritten }, now, isCurrent) {
  if (now && matches(now, wanted)) {
    if (before && !matches(before, wanted)) return 'written';
    // A restore can change bytes that hold no recipe setting.
    return rewritten ? 'written' : 'already';
  }
  if (!isCurrent) return 'unknown';
  return !now || !before || matches(now, before) ? 'untouched' : 'partial';
}

/** "C1 to C3 and C5" */
export function listSlots(slots) {
  const runs = [];
  for (const slot of slots.map(Number)) {
    if (runs.at(-1)?.at(-1) === slot - 1) runs.at(-1).push(slot);
    else runs.push([slot]);
  }
  const names = runs.flatMap((run) =>
    run.length > 2 ? `C${run[0]} to C${run.at(-1)}` : run.map((slot) => `C${slot}`),
  );
  return names.length > 1 ? `${names.slice(0, -1).join(', ')} and ${names.at(-1)}` : names[0];
}

/** A slot's contents by name, or by simulation when it has none. */
export function nameHeld({ name, baseSim }) {
  if (name) return `“${name}”`;
  return baseSim ? `an unnamed ${formatValue('baseSim', baseSim)} recipe` : 'an unnamed recipe';
}

/** "“Portrait” in C3, whatever is in C4", for a list of `{ slot, held }`. */
export const describeHeld = (slots) =>
  slots.map(({ slot, held }) => `${held ? nameHeld(held) : 'whatever is'} in C${slot}`).join(', ');

const SENTENCES = {
  written: (slots) => `${slots} written and read back.`,
  already: (slots) => `${slots} already matched.`,
  untouched: (slots) => `${slots} not written.`,
  partial: (slots) => `${slots} changed, but not exactly as sent.`,
  unknown: (slots) => `${slots} could not be read back; the next connection will check.`,
};

function summarise(rows) {
  const only = (...statuses) => rows.every(({ status }) => statuses.includes(status));
  if (only('already')) return 'The camera already holds this, so no slot changed.';
  if (only('already', 'untouched')) return 'No slot changed.';
  return Object.entries(SENTENCES)
    .map(([status, sentence]) => [sentence, rows.filter((row) => row.status === status)])
    .filter(([, some]) => some.length > 0)
    .map(([sentence, some]) => sentence(listSlots(some.map(({ slot }) => slot))))
    .join(' ');
}

function summariseWhole(rows, restored) {
  if (restored) return 'The camera’s settings were restored and read back.';
  const others = 'The app cannot tell whether other menu settings changed; restore again to be sure.';
  return rows.length > 0
    ? `${summarise(rows)} ${others}`
    : 'The app cannot tell whether the restore took effect. Restore again to be sure.';
}

/**
 * `targets` are `{ slot, wanted, before, leftOut, byHand, unconfirmed }`, and `slots` the newest reading. Unless that `isCurrent`, a write
 * may have come after it. `whole` is `{ restored }` for a whole-camera restore.
 */
export function buildReport({ body, targets, slots, isCurrent, whole }) {
  const rows = targets.map((target) => {
    const { slot, wanted, leftOut = [], byHand = [], unconfirmed = [] } = target;
    const now = slots?.[slot - 1];
    const status = statusOf(target, now, isCurrent);
    return {
      slot,
      name: wanted.name,
      status,
      leftOut,
      byHand,
      unconfirmed,
      differences: status === 'partial' ? slotDifferences(now, wanted) : [],
    };
  });
  const changed = whole?.restored || rows.some(hasChanged);
  return {
    slots: rows,
    summary: whole ? summariseWhole(rows, whole.restored) : summarise(rows),
    advice: changed ? adviceAfterWrite(body) : [],
  };
}

/** The `report` of a retry, or null, with the `earlier` attempts' rows for the slots that it did not change itself. */
export function withEarlierRows(report, earlier) {
  const bySlot = new Map(earlier.map((row) => [row.slot, row]));
  for (const row of report?.slots ?? []) {
    const isStillPartial = row.status === 'untouched' && bySlot.get(row.slot)?.status === 'partial';
    if (!isStillPartial) bySlot.set(row.slot, row);
  }
  const rows = [...bySlot.values()].sort((a, b) => a.slot - b.slot);
  return { advice: [], ...report, slots: rows, summary: summarise(rows) };
}
