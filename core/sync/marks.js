// What waits to be sent is whatever differs from its mark, so the queue is on disk without being written twice.
import { dequal } from 'dequal/lite';
import { KINDS, markId, openWithFormat, withFormat } from '../records/index.js';

/**
 * @typedef {object} Mark What this device knows of one record's life on the server.
 * @property {string} id `kind/id`
 * @property {string} owner The account.
 * @property {number} revision The server's, as last seen; 0 when it has none.
 * @property {object | null} [base] The last synced copy; null when deleted or never synced, and absent when unknown.
 * @property {import('./clocks.js').Clock} clock That of `base`.
 * @property {{ count: number, data: object | null }[]} sent Changes whose answers never came.
 * @property {boolean} deleted The user deleted the record here.
 * @property {boolean} [doubted] The server was restored, and may have lost `base`.
 * @property {object} [held] The server's record, which this release or this device cannot take in yet.
 * @property {string} [hash] What release 0.1.0 kept in place of `base`.
 */

export const blankMark = (kind, id, owner) => ({
  id: markId(kind, id),
  owner,
  revision: 0,
  base: null,
  clock: {},
  sent: [],
  deleted: false,
});

export function splitMarkId(text) {
  const slash = text.indexOf('/');
  return { kind: text.slice(0, slash), id: text.slice(slash + 1) };
}

/** A record without what only this device knows. */
export const toShared = (record) => ({
  ...record,
  ...('ownerId' in record && { ownerId: null }),
  ...('localUri' in record && { localUri: null }),
});

/** A shared record, with what only this device knows carried over from its `local` version. */
export const toLocal = (shared, local, ownerId) => ({
  ...shared,
  ...('ownerId' in shared && { ownerId }),
  ...('localUri' in shared && { localUri: local?.localUri ?? null }),
});

export const toData = (kind, shared) => shared && withFormat(kind, shared);

/** The shared record in what the server holds: null for a deletion, and undefined when it is unknown or cannot be opened. */
export function fromData(kind, data) {
  if (!data) return data;
  const { record } = openWithFormat(kind, data);
  return record && toShared(record);
}

// Marks and records are replaced, never changed, so each pair is compared once.
const matchedRecords = new WeakMap();

export function matchesBase(kind, mark, record) {
  if (matchedRecords.get(mark) === record) return true;
  const isMatch = dequal(toShared(record), fromData(kind, mark.base));
  if (isMatch) matchedRecords.set(mark, record);
  return isMatch;
}

/** A mark after the server has lost some of its history. An attachment's is simply started again. */
export function doubt(mark) {
  const { kind, id } = splitMarkId(mark.id);
  if (KINDS[kind]?.attached) return blankMark(kind, id, mark.owner);
  const { held, ...rest } = mark;
  return { ...rest, revision: 0, doubted: Object.keys(mark.clock).length > 0 };
}

const sortKeys = (_, value) =>
  value?.constructor === Object
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** Gives a mark of release 0.1.0 its base, if the record is unchanged since. `sha256(text)` resolves to hexadecimal. */
export async function recoverBase({ hash, ...mark }, record, sha256) {
  const shared = record && toShared(record);
  const isUnchanged = shared && (await sha256(JSON.stringify(shared, sortKeys))).startsWith(hash);
  return isUnchanged ? { ...mark, base: toData(splitMarkId(mark.id).kind, shared) } : mark;
}
