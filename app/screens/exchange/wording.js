import { counted } from '../../../core/counted';
import { KINDS, describeRecord } from '../../../core/records';

const NAMES_SHOWN = 8;

// In the order that they are listed.
const NOUNS = {
  ...Object.fromEntries(['recipe', 'photo', 'palette', 'plan', 'backup'].map((kind) => [kind, KINDS[kind].noun])),
  version: 'earlier version',
  tag: 'tag',
  note: 'note',
  link: 'source link',
};

const REASONS = {
  unreadable: 'could not be read',
  notDownloaded: 'is not on this device yet. Connect, and export again',
  noRoom: 'does not fit, as the recipe is full',
};

/** "2 recipes, 1 photo" for an import's `counts`; empty when there are none. */
export const describeCounts = (counts) =>
  Object.entries(NOUNS)
    .flatMap(([key, noun]) => (counts[key] ? counted(counts[key], noun) : []))
    .join(', ');

export function listNames(names) {
  const rest = names.length > NAMES_SHOWN ? [`and ${counted(names.length - NAMES_SHOWN, 'other')}`] : [];
  return [...names.slice(0, NAMES_SHOWN), ...rest].join(', ');
}

/** A line for each of the first things that an export or an import left out. */
export function describeLeftOut(leftOut) {
  const lines = leftOut.slice(0, NAMES_SHOWN).map((item) => `${describeRecord(item)} ${REASONS[item.reason]}.`);
  const rest = leftOut.length > NAMES_SHOWN ? [`And ${counted(leftOut.length - NAMES_SHOWN, 'other')}.`] : [];
  return [...lines, ...rest].join('\n');
}

export const describeDuplicates = (count) =>
  count > 0 ? `Skipped: ${counted(count, 'item')} that you already have.` : '';
