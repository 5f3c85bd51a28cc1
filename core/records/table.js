// The records of one kind in memory. Every function that reads storage runs under the database's lock.
import { createStore } from 'zustand/vanilla';
import { asideKey, openStoredText, recordKey, splitKey } from './formats.js';
import { KINDS } from './kinds.js';

/** What storage gives in place of the text of a record that it failed to read. */
export const UNREAD = Symbol('unread');

// Past this, one read of the whole kind is quicker, above all when most of the keys are absent.
const MOST_READ_BY_KEY = 500;

/**
 * A new state for each change, at a cost that does not grow with the records: `byId` is a fresh view of the one map, and
 * `list` is made when it is first asked for.
 */
function stateOf(status, records, faults) {
  let list;
  return {
    status,
    problems: [...faults].map(([id, fault]) => ({ id, fault })),
    byId: {
      size: records.size,
      get: (id) => records.get(id),
      has: (id) => records.has(id),
      keys: () => records.keys(),
      values: () => records.values(),
    },
    get list() {
      list ??= [...records.values()];
      return list;
    },
  };
}

/**
 * `status` is idle (a lazy kind that is not read whole), loading, ready or failed. A problem's `fault` is unread (the device
 * failed to read it), newer (from a later release), damaged (still in place) or aside (damaged, now under another key).
 */
export function createTable(kind, storage) {
  const { lazy } = KINDS[kind];
  const records = new Map();
  const faults = new Map();
  const fetchedIds = new Set();
  let status = lazy ? 'idle' : 'loading';
  const store = createStore(() => stateOf(status, records, faults));
  const publish = () => store.setState(stateOf(status, records, faults), true);

  function set(id, record) {
    faults.delete(id);
    if (record) records.set(id, record);
    else records.delete(id);
  }

  async function setAside(id, text) {
    const entries = [
      [asideKey(kind, id), text],
      [recordKey(kind, id), null],
    ];
    await storage.write(entries).then(
      () => faults.set(id, 'aside'),
      () => {},
    );
  }

  async function takeIn(entries) {
    const damaged = [];
    for (const [key, text] of entries) {
      const { id } = splitKey(key);
      const { record, fault } = text === UNREAD ? { fault: 'unread' } : text ? openStoredText(kind, id, text) : {};
      set(id, record);
      if (fault) faults.set(id, fault);
      if (fault === 'damaged') damaged.push([id, text]);
    }
    for (const [id, text] of damaged) await setAside(id, text);
  }

  function clear(nextStatus) {
    [records, faults, fetchedIds].forEach((container) => container.clear());
    status = nextStatus;
  }

  async function readAll() {
    try {
      const entries = await storage.readPrefix(recordKey(kind, ''));
      clear('ready');
      await takeIn(entries);
    } catch {
      status = 'failed';
    }
    publish();
  }

  const isKnown = (id) => status === 'ready' || fetchedIds.has(id);

  async function readSome(ids) {
    if (ids.length === 0) return;
    await takeIn(await storage.read(ids.map((id) => recordKey(kind, id))));
    if (status !== 'ready') ids.forEach((id) => fetchedIds.add(id));
    publish();
  }

  return {
    store,
    set,
    publish,
    readAll,
    isReady: () => status === 'ready',
    get: (id) => records.get(id),
    /** False when a record that is absent here may still be in storage. */
    isReadable: (id) => isKnown(id) && (faults.get(id) ?? 'aside') === 'aside',
    /** Reads those of a lazy kind's records that are not in memory yet. */
    async fetch(ids) {
      if (!lazy) return;
      if (status === 'idle' && ids.length > MOST_READ_BY_KEY) await readAll();
      await readSome(ids.filter((id) => !isKnown(id)));
    },
    /** Reads records again that were changed elsewhere. */
    refresh: (ids) => readSome(ids.filter(isKnown)),
    /** Drops all that memory holds, and reads what start-up reads. */
    async reset() {
      if (!lazy) return readAll();
      clear('idle');
      publish();
    },
  };
}
