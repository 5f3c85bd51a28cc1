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

// A run asks these several times, and mostly of the same marks. Marks and their lists are replaced, never changed.
const entries = new WeakMap();
const indexes = new WeakMap();

function indexOf({ database }) {
  const marks = database.collections.mark.all();
  if (!indexes.has(marks)) {
    const byKind = {};
    for (const mark of marks) {
      if (!entries.has(mark)) entries.set(mark, { ...splitMarkId(mark.id), mark });
      const entry = entries.get(mark);
      (byKind[entry.kind] ??= []).push(entry);
    }
    indexes.set(marks, { byKind, wanted: {} });
  }
  return indexes.get(marks);
}

/** The marks of one kind, each as `{ id, mark }` with the id of its record. */
export const marksOf = (context, kind) => indexOf(context).byKind[kind] ?? [];

/** What the server should hold in place of what it has: a shared record, null to delete it, or undefined for no change. */
export function pendingVersion(context, kind, id, mark = markOf(context, kind, id)) {
  const collection = context.database.collections[kind];
  if (mark.held || !collection.isReadable(id)) return undefined;
  const record = collection.get(id);
  if (record) return mark.doubted || !matchesBase(kind, mark, record) ? toShared(record) : undefined;
  const isGone = mark.deleted || mark.base === null;
  return isGone && (mark.doubted || mark.base !== null) ? null : undefined;
}

/** The `{ kind, id }` of each record of a kind that waits to be sent. */
export function findPending(context, kind) {
  const collection = context.database.collections[kind];
  const marked = marksOf(context, kind);
  const changed = marked.filter(({ id, mark }) => pendingVersion(context, kind, id, mark) !== undefined);
  const areAllMarked = marked.filter(({ id }) => collection.get(id)).length === collection.all().length;
  const markedIds = areAllMarked ? null : new Set(marked.map(({ id }) => id));
  const unmarked = markedIds ? collection.all().filter(({ id }) => !markedIds.has(id)) : [];
  return [...changed, ...unmarked].map(({ id }) => ({ kind, id }));
}

/** The ids of an attached kind that the server's records refer to. Only those belong on the server. */
export function wantedOnServer(context, attachedKind) {
  const { wanted } = indexOf(context);
  if (!wanted[attachedKind]) {
    const ids = new Set();
    for (const kind of MAIN_KINDS)
      for (const { mark } of marksOf(context, kind))
        if (mark.base) referencesOf(kind, mark.base, attachedKind).forEach((id) => ids.add(id));
    wanted[attachedKind] = ids;
  }
  return wanted[attachedKind];
}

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
