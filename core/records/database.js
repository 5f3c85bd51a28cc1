import { createChangeLog } from './changeLog.js';
import { addConsequences } from './consequences.js';
import { storing } from './errors.js';
import { PARKED_PREFIX, recordKey, splitKey } from './formats.js';
import { KINDS } from './kinds.js';
import { createLocks } from './locks.js';
import { createTable } from './table.js';
import { createTransaction, entryOf } from './transaction.js';

/**
 * @typedef {object} Storage Texts by key.
 * @property {(prefix: string) => Promise<string[]>} keys
 * @property {(keys: string[]) => Promise<[string, string | null][]>} read
 * @property {(prefix: string) => Promise<[string, string][]>} readPrefix
 * @property {(entries: [string, string | null][]) => Promise} write Null removes. No removal is stored before the texts are.
 *
 * @typedef {object} Tabs What the tabs of one browser share.
 * @property {import('./locks.js').Locks} locks
 * @property {() => void} announce Tells the others that something was stored.
 * @property {(listener: Function) => void} onAnnouncement
 */

/** A zustand store of `{ status, byId, list, problems }` over one kind, with the ways to read and change it. */
function createCollection(kind, table, { transact, withLock }) {
  const change = (ids, work) =>
    transact(async (transaction) => {
      await transaction.fetch(kind, ids);
      return work(transaction);
    });
  return {
    ...table.store,
    kind,
    get: table.get,
    all: () => table.store.getState().list,
    isReadable: table.isReadable,
    /** Reads the whole kind from storage again. */
    load: () => withLock(table.readAll),
    /** Reads the whole kind, unless that has been done. */
    ensureLoaded: async () => table.isReady() || withLock(() => table.isReady() || table.readAll()),
    loadOne: (id) => withLock(() => table.fetch([id])).then(() => table.get(id)),
    save: (record) => change([record.id], ({ put }) => put(kind, record)),
    saveMany: (records) =>
      change(
        records.map(({ id }) => id),
        ({ put }) => records.forEach((record) => put(kind, record)),
      ),
    /** Saves what `revise` makes of the newest record (undefined when there is none). A falsy result changes nothing. */
    update: (id, revise) =>
      change([id], ({ get, put }) => {
        const revised = revise(get(kind, id));
        return revised && put(kind, revised);
      }),
    remove: (id) => change([id], ({ remove }) => remove(kind, id)),
    /** Puts `next` (null to remove) in place of each record that is still `expected`. Resolves to the ids that were not. */
    swap: (swaps) =>
      change(
        swaps.map(({ id }) => id),
        ({ get, put, remove }) =>
          swaps.flatMap(({ id, expected, next }) => {
            if (get(kind, id) !== expected) return id;
            if (next) put(kind, next);
            else remove(kind, id);
            return [];
          }),
      ),
  };
}

/**
 * Every stored record of a device. Memory changes only after storage has, and a failure rejects with a message for the user.
 * `files` is `{ readFile, writeFile, deleteFile, listFiles }`, and `now()` gives an ISO time.
 * @param {{ storage: Storage, tabs?: Tabs, files: object, newId: () => string, now?: () => string }} device
 */
export function createDatabase({ storage, tabs, files, newId, now = () => new Date().toISOString() }) {
  const locks = tabs?.locks ?? createLocks();
  const changeLog = tabs && createChangeLog(storage);
  const tables = Object.fromEntries(Object.keys(KINDS).map((kind) => [kind, createTable(kind, storage)]));
  const eachTable = (work) => Promise.all(Object.entries(tables).map(([kind, table]) => work(table, kind)));

  function refresh(keys) {
    const idsOf = (kind) => keys.flatMap((key) => (key.startsWith(recordKey(kind, '')) ? splitKey(key).id : []));
    return eachTable((table, kind) => table.refresh(idsOf(kind)));
  }

  async function readUnseen() {
    try {
      const keys = await changeLog.unseenKeys();
      if (keys) return await refresh(keys);
    } catch {
      // What changed is not known, so everything is read again.
    }
    await eachTable((table) => (table.isReady() ? table.readAll() : table.reset()));
  }

  /** Work under this lock sees what is stored now, whichever tab stored it. */
  const withLock = (work) =>
    locks.withLock('records', async () => {
      if (changeLog) await readUnseen();
      return work();
    });

  async function write(entries) {
    if (entries.length === 0) return;
    await storing(() => (changeLog ?? storage).write(entries));
    tabs?.announce();
  }

  /** A form can stay open while another person signs in, and what it holds must not reach their account. */
  async function refuseParked(keys) {
    const parkedKeys = keys.size > 0 ? await storage.keys(PARKED_PREFIX) : [];
    if (parkedKeys.some((parked) => keys.has(parked.slice(parked.indexOf('record:')))))
      throw new Error('Not saved: this belongs to another account. Sign in to that one first.');
  }

  /** Runs `work(transaction)`, stores its changes as one, and resolves to its result. */
  const transact = (work) =>
    withLock(async () => {
      await eachTable((table, kind) => KINDS[kind].lazy || table.isReady() || table.readAll());
      const transaction = createTransaction(tables, { newId, now });
      const result = await work(transaction);
      await refuseParked(transaction.revivedKeys);
      await addConsequences(transaction);
      const changes = transaction.changes();
      await write(changes.map(entryOf));
      for (const { kind, id, after } of changes) tables[kind].set(id, after);
      for (const kind of new Set(changes.map((change) => change.kind))) tables[kind].publish();
      return result;
    });

  const catchUp = () => withLock(() => {});
  tabs?.onAnnouncement(catchUp);

  return {
    catchUp,
    files,
    locks,
    newId,
    now,
    storage,
    transact,
    collections: Object.fromEntries(
      Object.entries(tables).map(([kind, table]) => [kind, createCollection(kind, table, { transact, withLock })]),
    ),
    /** Reads what start-up needs. */
    load: () => withLock(() => eachTable((table) => table.reset())),
    /** Reads each of these kinds whole, unless that has been done, and rejects when one cannot be read. */
    async requireLoaded(kinds) {
      for (const table of kinds.map((kind) => tables[kind])) {
        if (!table.isReady()) await withLock(() => table.isReady() || table.readAll());
        if (!table.isReady()) throw new Error('This device’s storage could not be read. Reopen the app and try again.');
      }
    },
    /** Stores the `[key, text or null]` that `work` resolves to, as they are. */
    rewrite: (work) =>
      withLock(async () => {
        const entries = await work();
        await write(entries);
        await refresh(entries.map(([key]) => key));
      }),
  };
}
