import { createHash } from 'node:crypto';

export const keyOf = ({ kind, id }) => `${kind}/${id}`;

/** Names a change by its content, so that the app needs no id for it and cannot reuse one. */
export const digestOf = ({ kind, id, baseRevision, data }) =>
  createHash('sha256')
    .update(JSON.stringify([kind, id, baseRevision, data]))
    .digest('base64url');

/**
 * Decides each change, given the `stored` rows by key, the `receipts` of earlier changes by digest, and the account's
 * last revision. `writes` are the changes to store. `overtaken` are rows that have moved on since a repeated change.
 */
export function mergeChanges(changes, { stored, receipts, lastRevision }) {
  const result = { accepted: [], conflicts: [], writes: [], overtaken: [] };
  for (const change of changes) {
    const current = stored.get(keyOf(change));
    const receipt = receipts.get(change.digest);
    if (current && current.data === change.data) {
      result.accepted.push(current);
    } else if (receipt) {
      result.accepted.push({ ...change, revision: receipt });
      result.overtaken.push(current);
    } else if (current && current.revision !== change.baseRevision) {
      result.conflicts.push(current);
    } else {
      const write = { ...change, revision: lastRevision + result.writes.length + 1 };
      result.writes.push(write);
      result.accepted.push(write);
    }
  }
  return result;
}
