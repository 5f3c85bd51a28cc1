import { openDB, unwrap } from 'idb';
import { moveFromLocalStorage } from './moveFromLocalStorage';

const STORE = 'texts';

let opening = null;

async function openStore() {
  const forget = () => (opening = null);
  const connection = await openDB('camera-film-recipe-records', 1, {
    upgrade: (created) => created.createObjectStore(STORE),
    blocking() {
      connection.close();
      forget();
    },
    terminated: forget,
  });
  const port = portOf(async () => connection);
  await moveFromLocalStorage(localStorage, port);
  return connection;
}

function open() {
  opening ??= openStore().catch((error) => {
    opening = null;
    throw error;
  });
  return opening;
}

const rangeOf = (prefix) => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

function portOf(connect) {
  const reader = async () => (await connect()).transaction(STORE).store;
  return {
    keys: async (prefix) => (await reader()).getAllKeys(rangeOf(prefix)),

    async read(keys) {
      const store = await reader();
      return Promise.all(keys.map(async (key) => [key, (await store.get(key)) ?? null]));
    },

    async readPrefix(prefix) {
      const store = await reader();
      const [keys, texts] = await Promise.all([store.getAllKeys(rangeOf(prefix)), store.getAll(rangeOf(prefix))]);
      return keys.map((key, index) => [key, texts[index]]);
    },

    async write(entries) {
      // Strict, so that "Saved" is said only once the disk has it.
      const transaction = (await connect()).transaction(STORE, 'readwrite', { durability: 'strict' });
      // The bare store spares a promise for each entry.
      const store = unwrap(transaction.store);
      try {
        for (const [key, text] of entries) {
          if (text === null) store.delete(key);
          else store.put(text, key);
        }
      } catch (error) {
        transaction.done.catch(() => {});
        transaction.abort();
        throw error;
      }
      await transaction.done;
    },
  };
}

export const storage = portOf(open);

const channel = new BroadcastChannel('records');

export const tabs = {
  announce: () => channel.postMessage(null),
  onAnnouncement: (listener) => channel.addEventListener('message', listener),
  // A page on plain HTTP has no locks. It only says that it needs HTTPS.
  locks: navigator.locks && {
    withLock: (name, work) => navigator.locks.request(name, () => work()),
    ifFree: (name, work) => navigator.locks.request(name, { ifAvailable: true }, (lock) => lock && work()),
    hold: (name) =>
      new Promise((resolve) => navigator.locks.request(name, { mode: 'shared' }, () => new Promise(resolve))),
  },
};

/** Asks the browser not to clear the app's storage when the disk runs low. Firefox puts that to the user. */
export const requestPersistence = () => void navigator.storage?.persist?.().catch(() => {});
