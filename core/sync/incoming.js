import { dequal } from 'dequal/lite';
import { KINDS, conflictCopy, markId, mergeRecords } from '../records/index.js';
import { includes, join } from './clocks.js';
import { blankMark, fromData, toLocal, toShared } from './marks.js';

/** An attachment is removed only by the sweep. A photo never changes, but for where the server keeps it. */
function resolveAttachment(kind, ours, theirs) {
  if (!ours || !theirs) return { record: ours ?? theirs };
  return { record: KINDS[kind].union?.(ours, theirs) ?? theirs };
}

/** What this device should hold, as `{ record, copy }`. An edit beats a deletion, and of two that clash both are kept. */
function resolve(kind, { base, ours, theirs, isDeleted }) {
  if (KINDS[kind].attached) return resolveAttachment(kind, ours, theirs);
  if (!ours) return { record: isDeleted && dequal(theirs, base) ? null : theirs };
  if (!theirs) return { record: dequal(ours, base) ? null : ours };
  const merged = mergeRecords(kind, base ?? undefined, ours, theirs);
  return merged ? { record: merged } : { record: theirs, copy: ours };
}

/** The version that both sides grew out of, as the server holds it. Undefined when this device does not have it. */
function findCommonData(mark, incoming, deviceId) {
  const echo = mark.sent.find(({ count }) => count === incoming.clock[deviceId]);
  if (echo) return echo.data;
  if (dequal(incoming.clock, mark.clock)) return incoming.data;
  return !mark.doubted || includes(incoming.clock, mark.clock) ? mark.base : undefined;
}

/** The restored server holds an earlier version than this device has synced. */
const isOutdated = (mark, incoming, local) =>
  mark.doubted &&
  (local || mark.deleted || mark.base !== undefined) &&
  includes(mark.clock, incoming.clock) &&
  !includes(incoming.clock, mark.clock);

function receiveRecord({ accountId, deviceId }, transaction, incoming) {
  const { kind, id, revision, data } = incoming;
  if (!transaction.isReadable('mark', markId(kind, id))) throw new Error('The sync history could not be read.');
  const mark = transaction.get('mark', markId(kind, id)) ?? blankMark(kind, id, accountId);
  if (revision <= mark.revision || revision < mark.held?.revision) return;

  const theirs = fromData(kind, data);
  if (theirs === undefined || (theirs && theirs.id !== id) || !transaction.isReadable(kind, id)) {
    if (!dequal(mark.held, incoming)) transaction.put('mark', { ...mark, held: incoming });
    return;
  }

  const local = transaction.get(kind, id);
  if (isOutdated(mark, incoming, local)) {
    const { held, ...rest } = mark;
    transaction.put('mark', { ...rest, revision });
    return;
  }

  const ours = local && toShared(local);
  const base = fromData(kind, findCommonData(mark, incoming, deviceId));
  const { record, copy } = resolve(kind, { base, ours, theirs, isDeleted: mark.deleted });
  if (copy) transaction.put(kind, toLocal(conflictCopy(kind, copy, transaction.newId()), local, accountId));
  if (!record) transaction.remove(kind, id);
  else if (!dequal(record, ours)) transaction.put(kind, toLocal(record, local, accountId));

  // After a restore the two may have parted ways. Sending the result with both clocks tells other devices that they have met.
  const hasParted = Boolean(mark.doubted) && !includes(incoming.clock, mark.clock);
  transaction.put('mark', {
    ...blankMark(kind, id, accountId),
    revision,
    base: data,
    clock: hasParted ? join(mark.clock, incoming.clock) : incoming.clock,
    deleted: !record,
    ...(hasParted && { doubted: true }),
  });
}

/** Takes in `{ kind, id, revision, data, clock }` from the server. One that cannot be opened is held in its mark. */
export function receiveRecords(context, transaction, records) {
  for (const incoming of [...records].sort((a, b) => a.revision - b.revision))
    receiveRecord(context, transaction, incoming);
}
