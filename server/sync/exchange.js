import { lockAccount } from '../accounts/accounts.js';
import { Refusal } from '../errors.js';
import { mediaIdsIn } from '../media/addresses.js';
import { digestOf, keyOf, mergeChanges } from './merge.js';
import { presentRecord } from './records.js';

export const SYNC_PAGE = 200;
const MAX_RECORD_KB = 64;
const MAX_DEPTH = 16;
const QUOTA_MB = 50;
// What a row costs beside its data, so that deletion markers count too.
const ROW_BYTES = 200;

const sizeOf = (row) => (row ? ROW_BYTES + Buffer.byteLength(row.data ?? '') : 0);

const nestsBeyond = (value, depth) =>
  value instanceof Object && (depth === 0 || Object.values(value).some((inner) => nestsBeyond(inner, depth - 1)));

function prepare({ kind, id, baseRevision, data: record }, index, all) {
  const refuse = (status, problem, field) =>
    new Refusal(status, `This ${kind} ${problem}.`, `changes.${index}.${field}`);
  if (all.findIndex((other) => other.kind === kind && other.id === id) < index)
    throw refuse(400, 'is sent twice', 'id');
  if (nestsBeyond(record, MAX_DEPTH)) throw refuse(400, `nests deeper than ${MAX_DEPTH} levels`, 'data');
  const change = { kind, id, baseRevision, data: record && JSON.stringify(record) };
  if (sizeOf(change) > ROW_BYTES + MAX_RECORD_KB * 1024)
    throw refuse(413, `is too large to sync (over ${MAX_RECORD_KB} KB)`, 'data');
  return { ...change, digest: digestOf(change) };
}

async function readHistory(trx, accountId, changes) {
  if (changes.length === 0) return { stored: new Map(), receipts: new Map() };
  const sent = (name) => [...new Set(changes.map((change) => change[name]))];
  const records = await trx
    .selectFrom('records')
    .select(['kind', 'id', 'revision', 'data'])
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

async function store(trx, { id: accountId, syncBytes: bytesBefore }, writes, stored) {
  const syncBytes = writes.reduce((sum, write) => sum + sizeOf(write) - sizeOf(stored.get(keyOf(write))), bytesBefore);
  if (syncBytes > QUOTA_MB * 1e6) {
    throw new Refusal(413, `An account can sync at most ${QUOTA_MB} MB of records. Delete some first.`, 'changes');
  }
  const rowOf = ({ kind, id, revision, data }) => ({
    accountId,
    kind,
    id,
    revision,
    data,
    mediaIds: mediaIdsIn(data ?? ''),
  });
  await trx
    .insertInto('records')
    .values(writes.map(rowOf))
    .onConflict((conflict) =>
      conflict.columns(['accountId', 'kind', 'id']).doUpdateSet(({ ref }) => ({
        revision: ref('excluded.revision'),
        data: ref('excluded.data'),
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

/**
 * Stores a device's changes, then returns a page of what it has not seen. Revisions are counted on the account's row
 * under its lock, so they commit in order: whichever process answers, no device's cursor passes an unseen change.
 */
export function exchange(db, accountId, { since = 0, changes: sent = [] }) {
  const changes = sent.map(prepare);
  return db.transaction().execute(async (trx) => {
    const account = await lockAccount(trx, accountId);
    if (since > account.syncRevision) {
      throw new Refusal(409, 'The server holds less than this device has seen. Sync everything again from 0.', 'since');
    }
    const history = await readHistory(trx, accountId, changes);
    const { accepted, conflicts, writes, overtaken } = mergeChanges(changes, {
      ...history,
      lastRevision: account.syncRevision,
    });
    if (writes.length > 0) await store(trx, account, writes, history.stored);

    const unseen = await trx
      .selectFrom('records')
      .select(['kind', 'id', 'revision', 'data'])
      .where('accountId', '=', accountId)
      .where('revision', '>', since)
      .orderBy('revision')
      .limit(SYNC_PAGE + 1)
      .execute();
    const page = unseen.slice(0, SYNC_PAGE);
    return {
      accepted,
      conflicts: conflicts.map(presentRecord),
      records: [...overtaken.filter(({ revision }) => revision <= since), ...page].map(presentRecord),
      cursor: page.at(-1)?.revision ?? since,
      more: unseen.length > SYNC_PAGE,
    };
  });
}
