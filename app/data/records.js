// One AsyncStorage key for each record, so that one bad record or failed read never costs another.
import AsyncStorage from '@react-native-async-storage/async-storage';

const FORMAT = 1;
const keyOf = (kind, id) => `record:${kind}:${id}`;
const asideKeyOf = (kind, id) => `damaged:${kind}:${id}`;

class StorageError extends Error {
  constructor(cause) {
    const full = /quota|full|no space|ENOSPC/i.test(`${cause?.name} ${cause?.message}`);
    super(
      full
        ? 'Not saved: storage is full. Free some space and try again.'
        : 'Not saved: this device refused to store it. Try again.',
      { cause },
    );
  }
}

/** Runs a write, and words its failure for the user. */
export async function storing(write) {
  try {
    return await write();
  } catch (cause) {
    throw new StorageError(cause);
  }
}

const UNREAD = Symbol('unread');

// One oversized or corrupt row fails a whole multiGet, so after a failure each key is read alone.
const readBatch = (keys) =>
  AsyncStorage.multiGet(keys).catch(() =>
    Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => UNREAD)])),
  );

// On phones, the cost of a multiGet grows with the square of its keys.
const BATCH = 200;

async function readTexts(keys) {
  const texts = [];
  for (let at = 0; at < keys.length; at += BATCH) texts.push(...(await readBatch(keys.slice(at, at + BATCH))));
  return texts;
}

function openRecord(id, text, isWhole) {
  if (text === UNREAD) return { fault: 'unread' };
  try {
    const { format, data } = JSON.parse(text);
    if (format > FORMAT) return { fault: 'newer' };
    return format === FORMAT && data.id === id && isWhole(data) ? { data } : { fault: 'damaged' };
  } catch {
    return { fault: 'damaged' };
  }
}

async function setAside(kind, id, text) {
  await AsyncStorage.setItem(asideKeyOf(kind, id), text);
  await AsyncStorage.removeItem(keyOf(kind, id));
}

/**
 * Every record of a kind, and `problems`, each `{ id, fault }`: unread (the device failed to read it), newer (written by a
 * later release), damaged (still in place) or aside (damaged, and now kept under another key).
 */
export async function readRecords(kind, isWhole) {
  const prefix = keyOf(kind, '');
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
  const records = [];
  const problems = [];
  for (const [key, text] of await readTexts(keys)) {
    const id = key.slice(prefix.length);
    const { data, fault } = openRecord(id, text, isWhole);
    if (data) records.push(data);
    else if (fault !== 'damaged') problems.push({ id, fault });
    else
      problems.push({
        id,
        fault: await setAside(kind, id, text).then(
          () => 'aside',
          () => fault,
        ),
      });
  }
  return { records, problems };
}

export const writeRecord = (kind, record) =>
  storing(() => AsyncStorage.setItem(keyOf(kind, record.id), JSON.stringify({ format: FORMAT, data: record })));

export const removeRecord = (kind, id) => storing(() => AsyncStorage.removeItem(keyOf(kind, id)));
