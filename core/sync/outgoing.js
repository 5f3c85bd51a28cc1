import { dequal } from 'dequal/lite';
import { KINDS, kindsThatAre, markId, referencesOf } from '../records/index.js';
import { advance } from './clocks.js';
import { blankMark, fromData, matchesBase, splitMarkId, toData, toShared } from './marks.js';

const MAX_BATCH_CHANGES = 200;
// In characters of up to three bytes. A batch must go up a slow link within the request's time.
const MAX_BATCH_SIZE = 150_000;

export const SYNCED_KINDS = kindsThatAre('synced');
export const MAIN_KINDS = SYNCED_KINDS.filter((kind) => !KINDS[kind].attached);

export const markOf = ({ database, accountId }, kind, id) =>
  database.collections.mark.get(markId(kind, id)) ?? blankMark(kind, id, accountId);

const marksByKind = new WeakMap();

/** The marks of one kind, each as `{ id, mark }` with the id of its record. */
export function marksOf({ database }, kind) {
  const marks = database.collections.mark.all();
  if (!marksByKind.has(marks)) {
    const grouped = {};
    for (const mark of marks) {
      const parts = splitMarkId(mark.id);
      (grouped[parts.kind] ??= []).push({ id: parts.id, mark });
    }
    marksByKind.set(marks, grouped);
  }
  return marksByKind.get(marks)[kind] ?? [];
}

/** What the server should hold in place of what it has: a shared record, null to delete it, or undefined for no change. */
export function pendingVersion(context, kind, id) {
  const collection = context.database.collections[kind];
  const mark = markOf(context, kind, id);
  if (mark.held || !collection.isReadable(id)) return undefined;
  const record = collection.get(id);
  if (record) return mark.doubted || !matchesBase(kind, mark, record) ? toShared(record) : undefined;
  const isGone = mark.deleted || mark.base === null;
  return isGone && (mark.doubted || mark.base !== null) ? null : undefined;
}

/** The `{ kind, id }` of each record of a kind that waits to be sent. */
export function findPending(context, kind) {
  const collection = context.database.collections[kind];
  const absent = marksOf(context, kind).filter(({ id }) => !collection.get(id));
  return [...collection.all(), ...absent]
    .filter(({ id }) => pendingVersion(context, kind, id) !== undefined)
    .map(({ id }) => ({ kind, id }));
}

/** The ids of an attached kind that the server's records refer to. Only those belong on the server. */
export const wantedOnServer = (context, attachedKind) =>
  new Set(
    MAIN_KINDS.flatMap((kind) =>
      marksOf(context, kind).flatMap(({ mark }) => (mark.base ? referencesOf(kind, mark.base, attachedKind) : [])),
    ),
  );

/** Notes a change in its mark before it leaves, since its answer may never come. Returns it as `POST /sync` takes it. */
function noteChange(context, transaction, kind, id, shared) {
  const { accountId, deviceId } = context;
  const mark = markOf(context, kind, id);
  const change = { kind, id, baseRevision: mark.revision, data: toData(kind, shared), clock: mark.clock };
  // A version that a restored server lost goes back with the clock that it had.
  if (mark.doubted && mark.sent.length === 0 && dequal(shared, fromData(kind, mark.base))) return change;

  const last = mark.sent.at(-1);
  const isRepeat = last && dequal(last.data, change.data);
  const earliest = (last?.count ?? mark.clock[deviceId] ?? 0) + 1;
  const count = isRepeat ? last.count : Math.max(earliest, Date.parse(transaction.now()));
  if (!isRepeat) transaction.put('mark', { ...mark, sent: [...mark.sent, { count, data: change.data }] });

  const record = transaction.get(kind, id);
  if (record && 'ownerId' in record && record.ownerId !== accountId)
    transaction.put(kind, { ...record, ownerId: accountId });
  return { ...change, clock: advance(mark.clock, deviceId, count) };
}

/** Takes the next batch off a `queue` of `{ kind, id }`. `versionOf(kind, id)` is asked now, as records may have changed. */
export function takeBatch(context, transaction, queue, versionOf) {
  const changes = [];
  let size = 0;
  while (queue.length > 0 && changes.length < MAX_BATCH_CHANGES && size < MAX_BATCH_SIZE) {
    const { kind, id } = queue.pop();
    const shared = versionOf(kind, id);
    if (shared === undefined) continue;
    changes.push(noteChange(context, transaction, kind, id, shared));
    size += JSON.stringify(shared).length;
  }
  return changes;
}
