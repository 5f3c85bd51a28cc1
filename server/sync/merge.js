import { createHash } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { advance, clockOfRevision } from '../../core/sync/clocks.js';
import { Refusal } from '../errors.js';

const QUOTA_MB = 50;
// What a row costs beside its data, so that deletion markers count too.
const ROW_BYTES = 200;

export const keyOf = ({ kind, id }) => `${kind}/${id}`;

export const sizeOf = (row) => (row ? ROW_BYTES + Buffer.byteLength(row.data ?? '') : 0);

export const clockOf = (row) => (row.clock ? JSON.parse(row.clock) : clockOfRevision(row.revision));

/** Names a change by its content, so that the app needs no id for it and cannot reuse one. */
export const digestOf = ({ kind, id, baseRevision, data, clock }) =>
  createHash('sha256')
    .update(JSON.stringify([kind, id, baseRevision, data, ...(clock ? [clock] : [])]))
    .digest('base64url');

const isStored = (change, row) =>
  row?.data === change.data && (!change.clock || isDeepStrictEqual({ ...change.clock }, clockOf(row)));

const overQuota = () =>
  new Refusal(413, `An account can sync at most ${QUOTA_MB} MB of records. Delete some first.`, 'changes');

/**
 * Decides each change, given the `stored` rows by key and the `receipts` of earlier changes by digest. `writes` are the
 * changes to store. `overtaken` are rows that have moved on since a repeated change.
 */
export function mergeChanges(changes, { stored, receipts }, { syncRevision, syncBytes }) {
  const result = { accepted: [], conflicts: [], refused: [], writes: [], overtaken: [], syncBytes };
  for (const change of changes) {
    const current = stored.get(keyOf(change));
    const receipt = receipts.get(change.digest);
    const growth = sizeOf(change) - sizeOf(current);
    if (change.refusal) {
      result.refused.push(change);
    } else if (isStored(change, current)) {
      result.accepted.push(current);
    } else if (receipt) {
      result.accepted.push({ ...change, revision: receipt });
      result.overtaken.push(current);
    } else if (current && current.revision !== change.baseRevision) {
      result.conflicts.push(current);
    } else if (growth > 0 && result.syncBytes + growth > QUOTA_MB * 1e6) {
      result.refused.push({ ...change, refusal: overQuota() });
    } else {
      const revision = syncRevision + result.writes.length + 1;
      const clock = change.clock ?? advance(current ? clockOf(current) : {}, 'server', revision);
      const write = { ...change, revision, clock: JSON.stringify(clock) };
      result.syncBytes += growth;
      result.writes.push(write);
      result.accepted.push(write);
    }
  }
  return result;
}
