import { create } from 'zustand';
import { createLock } from '../../core/lock';
import { conflictCopy } from '../../core/sync';
import { newId } from '../data/ids';
import { readRecords, removeRecord, writeRecord } from '../data/records';

/** Every collection, so that start-up can load them and the library can report their faults. */
export const collections = [];

export const loadCollections = () => Promise.all(collections.map((collection) => collection.load()));

/**
 * A zustand store over the stored records of one kind: `{ status, byId, list, problems }`.
 * State changes only after the device has stored the change; a failure rejects with a message for the user.
 * `personal` records belong in sync and export. `noun` names one record in messages.
 */
export function createCollection(kind, { noun = kind, personal = false, isWhole = () => true } = {}) {
  const store = create(() => ({ status: 'loading', byId: new Map(), list: [], problems: [] }));
  const publish = (byId, rest) => store.setState({ byId, list: [...byId.values()], ...rest });

  // Reads and writes take turns, so that a slow read cannot undo a later save.
  const inTurn = createLock();

  async function read() {
    try {
      const { records, problems } = await readRecords(kind, isWhole);
      publish(new Map(records.map((record) => [record.id, record])), { status: 'ready', problems });
    } catch {
      store.setState({ status: 'failed' });
    }
  }

  function isReadable(id) {
    const { status, problems } = store.getState();
    return status === 'ready' && !problems.some((problem) => problem.id === id && problem.fault !== 'aside');
  }

  const change = (apply) =>
    inTurn(async () => {
      if (store.getState().status !== 'ready') await read();
      const byId = new Map(store.getState().byId);
      try {
        return await apply(byId);
      } finally {
        publish(byId);
      }
    });

  async function put(byId, record) {
    if (!isReadable(record.id)) {
      throw new Error(
        `Not saved: the stored ${noun} could not be read, and saving might replace it. Reopen the app and try again.`,
      );
    }
    await writeRecord(kind, record);
    byId.set(record.id, record);
    return record;
  }

  async function drop(byId, id) {
    await removeRecord(kind, id);
    byId.delete(id);
  }

  const removalListeners = [];
  const collection = Object.assign(store, {
    kind,
    noun,
    personal,
    isWhole,
    isReadable,
    load: () => inTurn(read),
    get: (id) => store.getState().byId.get(id),
    all: () => store.getState().list,
    save: (record) => change((byId) => put(byId, record)),
    saveMany: (records) =>
      change(async (byId) => {
        for (const record of records) await put(byId, record);
      }),
    /** Saves what `revise` makes of the newest record (undefined when there is none). A falsy result changes nothing. */
    update: (id, revise) =>
      change((byId) => {
        const revised = revise(byId.get(id));
        return revised && put(byId, revised);
      }),
    async remove(id) {
      await change((byId) => drop(byId, id));
      await Promise.all(removalListeners.map((listener) => listener(id)));
    },
    /** Call before saving an editor: if another device changed the record since it was `opened`, that version is kept too. */
    keepUnseenEdit: (opened) =>
      change((byId) => {
        const newest = byId.get(opened?.id);
        return newest && newest.updatedAt !== opened.updatedAt && put(byId, conflictCopy(newest, newId()));
      }),
    onRemove: (listener) => removalListeners.push(listener),
    /** Puts `next` (null to remove) in place of each record that is still `expected`. Resolves to the ids that were not. */
    swap: (swaps) =>
      change(async (byId) => {
        const overtaken = [];
        for (const { id, expected, next } of swaps) {
          if (byId.get(id) !== expected) overtaken.push(id);
          else await (next ? put(byId, next) : drop(byId, id));
        }
        return overtaken;
      }),
  });
  collections.push(collection);
  return collection;
}
