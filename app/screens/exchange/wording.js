const NOUNS = { backup: 'camera backup', plan: 'shoot plan' };

export const counted = (count, noun) => `${count.toLocaleString('en')}\u00a0${noun}${count === 1 ? '' : 's'}`;

/** "2 recipes, 1 photo" for `{ kind: [record] }`; empty when there are none. */
export const describeRecords = (records) =>
  Object.entries(records)
    .filter(([, list]) => list.length > 0)
    .map(([kind, list]) => counted(list.length, NOUNS[kind] ?? kind))
    .join(', ');

export const describeLost = (count) => `Left out: ${counted(count, 'file')} that this device could not read.`;

export const describeSkipped = ({ duplicates, unreadable }) =>
  [
    duplicates > 0 && `Skipped: ${counted(duplicates, 'item')} that you already have.`,
    unreadable > 0 && `Left out: ${counted(unreadable, 'item')} that could not be read.`,
  ]
    .filter(Boolean)
    .join(' ');
