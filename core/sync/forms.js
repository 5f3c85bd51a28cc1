// The form in which a record travels, and how two versions of it are told apart.
const DEVICE_ONLY = ['ownerId', 'localUri'];
const CONFLICT_SUFFIX = ' (conflict)';
const NAME_ROOM = 40 - CONFLICT_SUFFIX.length;

const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

const blankDeviceFields = (record, valueOf) =>
  Object.fromEntries(DEVICE_ONLY.filter((key) => key in record).map((key) => [key, valueOf(key) ?? null]));

const sharedText = (record) => JSON.stringify({ ...record, ...blankDeviceFields(record, () => null) }, sortKeys);

export const toShared = (record) => JSON.parse(sharedText(record));

/** A record from the server, with what only this device knows carried over from its `local` version. */
export const toLocal = (data, local, ownerId) => ({
  ...data,
  ...blankDeviceFields(data, (key) => (key === 'ownerId' ? ownerId : local?.[key])),
});

/** A function from a record to its fingerprint, or to null when there is no record. */
export function createPrinter(digest) {
  // Records are replaced, never changed, so each is hashed once.
  const prints = new WeakMap();
  return (record) => {
    if (record && !prints.has(record)) prints.set(record, digest(sharedText(record)));
    return record ? prints.get(record) : null;
  };
}

/** This device's side of a conflict, as a record of its own. */
export function conflictCopy(record, id) {
  const key = 'title' in record ? 'title' : 'name';
  return { ...record, id, [key]: [...record[key]].slice(0, NAME_ROOM).join('') + CONFLICT_SUFFIX };
}
