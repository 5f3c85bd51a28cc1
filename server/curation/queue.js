import { sql } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { Refusal } from '../errors.js';
import { PAGE_SIZE } from '../http/cursor.js';
import { findEntry, isPublic, noSuchEntry } from '../library/entries.js';
import { lockLibrary } from '../library/listings.js';

const MAX_OPEN_REQUESTS = 50;

export const NEXT_IN_QUEUE = sql`nextval('queue_positions')`;

/** One page of what waits for a curator, oldest first, and one row more. */
export const readQueue = (db, after) =>
  db
    .selectFrom('entries')
    .selectAll()
    .select((eb) => [
      'queuePosition as position',
      jsonArrayFrom(
        eb
          .selectFrom('removalRequests')
          .select(['reason', 'contact'])
          .whereRef('entryId', '=', 'entries.id')
          .orderBy('id'),
      ).as('removalRequests'),
    ])
    .where('queuePosition', '>', after?.position ?? 0)
    .orderBy('queuePosition')
    .limit(PAGE_SIZE + 1)
    .execute();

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
