import { sql } from 'kysely';
import { discardMedia } from './media/store.js';

const olderThan = (days) => sql`now() - make_interval(days => ${days})`;

/** Deletes what has expired, and whatever a killed process left half done. */
export async function tidyUp({ db, media }) {
  await db
    .deleteFrom('sessions')
    .where('expiresAt', '<', sql`now()`)
    .execute();
  await db.deleteFrom('syncReceipts').where('createdAt', '<', olderThan(90)).execute();
  await discardMedia(db).where('purpose', '=', 'draft').where('touchedAt', '<', olderThan(1)).execute();
  await discardMedia(db)
    .where('purpose', '=', 'upload')
    .where('touchedAt', '<', olderThan(30))
    .where(sql`not exists (select from records where media_ids @> array[media.id] and account_id = media.owner_id)`)
    .execute();
  await media.purge();
}
