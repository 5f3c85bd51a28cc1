// The calls to POST /sync. Each answer is stored in one transaction, together with the place that it reached.
import { dequal } from 'dequal/lite';
import { markId } from '../records/index.js';
import { libraryOwner } from './accounts.js';
import { receiveRecords } from './incoming.js';
import { SYNCED_KINDS, takeBatch } from './outgoing.js';

/** A transaction that fails once another account has this device's library, in this tab or another. */
export const transactAsOwner = ({ database, accountId }, work) =>
  database.transact((transaction) => {
    if (libraryOwner(database) !== accountId) throw new Error('Another account has signed in on this device.');
    return work(transaction);
  });

function storeAnswer(context, changes, { accepted, refused = [], conflicts, records, cursor, checkpoint }) {
  const sent = new Map(changes.map((change) => [markId(change.kind, change.id), change]));
  const stored = accepted.map(({ kind, id, revision }) => {
    const { data, clock } = sent.get(markId(kind, id));
    return { kind, id, revision, data, clock };
  });
  for (const { kind, id, message } of refused) context.failures.set(markId(kind, id), message);
  return transactAsOwner(context, (transaction) => {
    for (const { kind, id } of refused) {
      const mark = transaction.get('mark', markId(kind, id));
      if (mark) transaction.put('mark', { ...mark, sent: mark.sent.slice(0, -1) });
    }
    receiveRecords(context, transaction, [...stored, ...conflicts, ...records]);
    const place = { id: context.accountId, cursor, checkpoint, kinds: SYNCED_KINDS };
    if (!dequal(place, transaction.get('syncPlace', place.id))) transaction.put('syncPlace', place);
  });
}

/** Sends changes, if any, and takes in all that this device has not seen. */
export async function exchange(context, changes = []) {
  for (let batch = changes, more = true; more; batch = []) {
    const place = context.database.collections.syncPlace.get(context.accountId);
    // The records of a kind that this device has only now learned lie behind its cursor.
    const since = dequal(place?.kinds, SYNCED_KINDS) ? place.cursor : 0;
    const body = { since, checkpoint: place?.checkpoint, kinds: SYNCED_KINDS, changes: batch };
    const answer = await context.request('/sync', { method: 'POST', body });
    await storeAnswer(context, batch, answer);
    ({ more } = answer);
  }
}

/** Sends what `versionOf(kind, id)` gives for each `{ kind, id }`, in order, but for those that failed in this run. */
export async function send(context, items, versionOf) {
  const queue = items.filter(({ kind, id }) => !context.failures.has(markId(kind, id))).reverse();
  while (queue.length > 0) {
    const changes = await transactAsOwner(context, (transaction) => takeBatch(context, transaction, queue, versionOf));
    if (changes.length > 0) await exchange(context, changes);
  }
}
