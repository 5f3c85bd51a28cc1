import { sql } from 'kysely';
import { byEngine } from './database/engines.js';
import { discardMedia } from './media/store.js';

const HOUR_MS = 60 * 60 * 1000;

const daysAgo = (days) => new Date(Date.now() - days * 24 * HOUR_MS);

function discardUnusedUploads(db) {
  const mediaIds = byEngine(db, { postgres: sql`unnest(media_ids) as value`, sqlite: sql`json_each(media_ids)` });
  const isOld = sql`purpose = 'upload' and touched_at < ${daysAgo(30)}`;
  const unused = sql`(
    select id from (
      select owner_id, id from media where ${isOld} except select account_id, value from records, ${mediaIds}
    ) as unused
  )`;
  // Asked again of each row, since it may have been uploaded anew in the meantime.
  return discardMedia(db).where('id', 'in', unused).where(isOld).execute();
}

/** Deletes what has expired, and whatever a killed process left half done. */
export async function tidyUp({ db, media }) {
  await db.deleteFrom('sessions').where('expiresAt', '<', new Date()).execute();
  await db.deleteFrom('syncReceipts').where('createdAt', '<', daysAgo(90)).execute();
  await discardMedia(db).where('purpose', '=', 'draft').where('touchedAt', '<', daysAgo(1)).execute();
  await discardUnusedUploads(db);
  await media.purge();
}

/** Tidies now and every hour, one round at a time. Returns the function that stops it. */
export function startHousekeeping(services, log) {
  let round = Promise.resolve();
  function queueRound() {
    round = round.then(() => tidyUp(services)).catch((err) => log.error({ err }, 'Housekeeping failed'));
  }
  queueRound();
  const timer = setInterval(queueRound, HOUR_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}
