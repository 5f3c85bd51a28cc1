import { lockAccount } from '../accounts/accounts.js';
import { mediaIdsIn } from '../media/addresses.js';
import { prepareChange } from './changes.js';
import { checkHistory, checkpointAt } from './checkpoints.js';
import { clockOf, keyOf, mergeChanges, sizeOf } from './merge.js';
import { presentRecord } from './records.js';

export const SYNC_PAGE = 200;
// A page must come down a slow link within the request's time.
const PAGE_BYTES = 500_000;
const COLUMNS = ['kind', 'id', 'revision', 'data', 'clock'];
// What a client gets that does not say which kinds it knows.
const FIRST_KINDS = ['recipe', 'photo', 'palette', 'plan'];

async function readHistory(trx, accountId, changes) {
  if (changes.length === 0) return { stored: new Map(), receipts: new Map() };
  const sent = (name) => [...new Set(changes.map((change) => change[name]))];
  const records = await trx
    .selectFrom('records')
    .select(COLUMNS)
    .where('accountId', '=', accountId)
    .where('kind', 'in', sent('kind'))
    .where('id', 'in', sent('id'))
    .execute();
  const receipts = await trx
    .selectFrom('syncReceipts')
    .select(['digest', 'revision'])
    .where('accountId', '=', accountId)
    .where('digest', 'in', sent('digest'))
    .execute();
  return {
    stored: new Map(records.map((row) => [keyOf(row), row])),
    receipts: new Map(receipts.map(({ digest, revision }) => [digest, revision])),
  };
}

async function store(trx, accountId, { writes, syncBytes }) {
  const rowOf = ({ kind, id, revision, data, clock }) => ({
    accountId,
    kind,
    id,
    revision,
    data,
    clock,
    mediaIds: mediaIdsIn(data ?? ''),
  });
  await trx
    .insertInto('records')
    .values(writes.map(rowOf))
    .onConflict((conflict) =>
      conflict.columns(['accountId', 'kind', 'id']).doUpdateSet(({ ref }) => ({
        revision: ref('excluded.revision'),
        data: ref('excluded.data'),
        clock: ref('excluded.clock'),
        mediaIds: ref('excluded.mediaIds'),
      })),
    )
    .execute();
  await trx
    .insertInto('syncReceipts')
    .values(writes.map(({ digest, revision }) => ({ accountId, digest, revision })))
    .execute();
  await trx
    .updateTable('accounts')
    .set({ syncBytes, syncRevision: writes.at(-1).revision })
    .where('id', '=', accountId)
    .execute();
}

async function readPage(trx, accountId, since, kinds) {
  const unseen = await trx
    .selectFrom('records')
    .select(COLUMNS)
    .where('accountId', '=', accountId)
    .where('revision', '>', since)
    .where('kind', 'in', kinds)
    .orderBy('revision')
    .limit(SYNC_PAGE + 1)
    .execute();
  const page = [];
  let bytes = 0;
  for (const row of unseen.slice(0, SYNC_PAGE)) {
    if (bytes > PAGE_BYTES) break;
    page.push(row);
    bytes += sizeOf(row);
  }
  return { page, more: page.length < unseen.length };
}

/**
 * Stores a device's changes, then returns a page of what it has not seen. Revisions are counted on the account's row
 * under its lock, so they commit in order: whichever process answers, no device's cursor passes an unseen change.
 */
export function exchange(db, accountId, { since = 0, changes: sent = [], kinds, checkpoint }) {
  const changes = sent.map(prepareChange);
  const present = (row) => ({ ...presentRecord(row), ...(kinds && { clock: clockOf(row) }) });
  return db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, accountId);
    await checkHistory(trx, account, { since, checkpoint });
    const history = await readHistory(
      trx,
      accountId,
      changes.filter(({ refusal }) => !refusal),
    );
    const outcome = mergeChanges(changes, history, account);
    const { accepted, conflicts, refused, writes, overtaken } = outcome;
    // A client that names no kinds knows nothing of `refused`, so its call is all or nothing.
    if (!kinds && refused.length > 0) throw refused[0].refusal;
    if (writes.length > 0) await store(trx, accountId, outcome);

    const { page, more } = await readPage(trx, accountId, since, kinds ?? FIRST_KINDS);
    return {
      accepted,
      conflicts: conflicts.map(present),
      records: [...overtaken.filter(({ revision }) => revision <= since), ...page].map(present),
      cursor: page.at(-1)?.revision ?? since,
      more,
      ...(kinds && {
        refused: refused.map(({ kind, id, refusal }) => ({ kind, id, message: refusal.message })),
        checkpoint: await checkpointAt(trx, accountId, account.syncRevision + writes.length),
      }),
    };
  });
}
