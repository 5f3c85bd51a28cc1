// One AsyncStorage key for each record, so that one bad record or failed read never costs another.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { UNREAD } from '../../core/records';

// On phones, the cost of a multiGet grows with the square of its keys.
const BATCH = 200;

// Android stores a row of any size, and cannot read back one that overflows its 2 MB cursor window.
const ANDROID_MAX_BYTES = 2_000_000;
const MOST_BYTES_PER_CHARACTER = 3;

const isTooLarge = (text) =>
  Platform.OS === 'android' &&
  text.length * MOST_BYTES_PER_CHARACTER > ANDROID_MAX_BYTES &&
  new TextEncoder().encode(text).length > ANDROID_MAX_BYTES;

// One oversized or corrupt row fails a whole multiGet, so after a failure each key is read alone.
const readBatch = (keys) =>
  AsyncStorage.multiGet(keys).catch(() =>
    Promise.all(keys.map(async (key) => [key, await AsyncStorage.getItem(key).catch(() => UNREAD)])),
  );

async function read(keys) {
  const entries = [];
  for (let at = 0; at < keys.length; at += BATCH) entries.push(...(await readBatch(keys.slice(at, at + BATCH))));
  return entries;
}

// Start-up asks for every kind at once, and they share one listing.
let listing = null;

async function keys(prefix) {
  listing ??= AsyncStorage.getAllKeys().finally(() => (listing = null));
  return (await listing).filter((key) => key.startsWith(prefix));
}

async function write(entries) {
  const stored = entries.filter(([, text]) => text !== null);
  const removed = entries.flatMap(([key, text]) => (text === null ? key : []));
  if (stored.some(([, text]) => isTooLarge(text))) throw new RangeError('A record of over 2 MB is too large to store.');
  if (stored.length > 0) await AsyncStorage.multiSet(stored);
  if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  listing = null;
}

export const storage = { keys, read, write, readPrefix: async (prefix) => read(await keys(prefix)) };

/** A phone runs one copy of the app. */
export const tabs = undefined;

/** A phone never clears an app's documents to make room. */
export const requestPersistence = () => {};
