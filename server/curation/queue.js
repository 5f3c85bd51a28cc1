import { sql } from 'kysely';
import { Refusal } from '../errors.js';
import { PAGE_SIZE } from '../http/cursor.js';
import { findEntry, isPublic, noSuchEntry } from '../library/entries.js';
import { lockLibrary } from '../library/listings.js';

const MAX_OPEN_REQUESTS = 50;

/** Hold the library's lock. */
export const NEXT_IN_QUEUE = sql`(
  select coalesce(max(queue_position), 0) + 1 from entries where queue_position is not null
)`;

/** One page of what waits for a curator, oldest first, and one row more. */
export async function readQueue(db, after) {
  const entries = await db
    .selectFrom('entries')
    .selectAll()
    .select('queuePosition as position')
    .where('queuePosition', '>', after?.position ?? 0)
    .orderBy('queuePosition')
    .limit(PAGE_SIZE + 1)
    .execute();
  const requestsFor = ({ id }) =>
    db.selectFrom('removalRequests').select(['reason', 'contact']).where('entryId', '=', id).orderBy('id').execute();
  return Promise.all(entries.map(async (entry) => ({ ...entry, removalRequests: await requestsFor(entry) })));
}

/** Settles all that waited on an entry, and saves `changes` to it. Returns its new row. */
export async function leaveQueue(trx, id, changes) {
  await trx.deleteFrom('removalRequests').where('entryId', '=', id).execute();
  const update = trx.updateTable('entries').set({ ...changes, queuePosition: null });
  return update.where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}

/** The same request sent again adds nothing. */
export const requestRemoval = (db, entryId, { reason, contact }) =>
  db.transaction().execute(async (trx) => {
    await lockLibrary(trx);
    const entry = await findEntry(trx, entryId);
    if (!entry || !isPublic(entry)) throw noSuchEntry();
    const open = await trx.selectFrom('removalRequests').select('id').where('entryId', '=', entryId).execute();
    if (open.length >= MAX_OPEN_REQUESTS) {
      throw new Refusal(409, 'This recipe already has many removal requests waiting for a curator.');
    }
    await trx
      .insertInto('removalRequests')
      .values({ entryId, reason: reason.trim(), contact: contact?.trim() ?? '' })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    const queuePosition = entry.queuePosition ?? NEXT_IN_QUEUE;
    await trx.updateTable('entries').set({ queuePosition }).where('id', '=', entryId).execute();
  });
