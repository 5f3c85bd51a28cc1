import { recordKey, toStoredText } from './formats.js';
import { KINDS, isValidRecord } from './kinds.js';

/**
 * @typedef {object} Change
 * @property {string} kind
 * @property {string} id
 * @property {object} [before]
 * @property {object} [after]
 * @property {boolean} isQuiet It has no consequences: no deletion is synced, and no copy or version is kept.
 */

/** Changes that are stored together or not at all. Reads see the changes made so far. */
export function createTransaction(tables, { newId, now }) {
  const changes = new Map();
  const revivedKeys = new Set();

  function note(kind, id, after, isQuiet = false) {
    const { noun } = KINDS[kind];
    if (!tables[kind].isReadable(id)) {
      throw new Error(
        `Not saved: the stored ${noun} could not be read, and saving might replace it. Reopen the app and try again.`,
      );
    }
    if (after && !isValidRecord(kind, after)) throw new Error(`Not saved: this ${noun} is incomplete.`);
    changes.set(recordKey(kind, id), { kind, id, before: tables[kind].get(id), after, isQuiet });
    return after;
  }

  function get(kind, id) {
    const change = changes.get(recordKey(kind, id));
    return change ? change.after : tables[kind].get(id);
  }

  // A synced record is compared with its copy from the server, so memory must hold exactly what JSON can.
  const put = (kind, record) => note(kind, record.id, KINDS[kind].synced ? JSON.parse(JSON.stringify(record)) : record);

  return {
    newId,
    now,
    get,
    isReadable: (kind, id) => tables[kind].isReadable(id),
    /** Needed before a lazy kind's records are read or changed. */
    fetch: (kind, ids) => tables[kind].fetch(ids),
    put,
    /** Puts back a record that went while a form held it. */
    revive(kind, record) {
      revivedKeys.add(recordKey(kind, record.id));
      return put(kind, record);
    },
    revivedKeys,
    remove: (kind, id) => void note(kind, id, undefined),
    /** Removes a record from this device only. */
    forget: (kind, id) => void note(kind, id, undefined, true),
    /** @returns {Change[]} */
    changes: () => [...changes.values()].filter(({ before, after }) => before || after),
  };
}

/** The `[key, text or null]` that stores a change. */
export const entryOf = ({ kind, id, after }) => [recordKey(kind, id), after ? toStoredText(kind, after) : null];
