import { createHash } from 'node:crypto';
import { sql } from 'kysely';
import { lockAccount } from '../accounts/accounts.js';
import { Refusal } from '../errors.js';
import { encodePhoto } from './encode.js';
import { adoptMedia } from './store.js';

const QUOTA = { gigabytes: 2, photos: 20_000 };

/** Refuses drafts that would take an account past its share of the media folder. Hold the account's lock. */
export async function checkPhotoQuota(trx, ownerId, drafts, field) {
  const used = await trx
    .selectFrom('media')
    .select([sql`cast(count(*) as integer)`.as('photos'), sql`cast(coalesce(sum(bytes), 0) as float)`.as('bytes')])
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  const bytes = drafts.reduce((sum, draft) => sum + draft.bytes, used.bytes);
  if (used.photos + drafts.length <= QUOTA.photos && bytes <= QUOTA.gigabytes * 1e9) return;
  throw new Refusal(
    413,
    `An account can keep at most ${QUOTA.photos} photos or ${QUOTA.gigabytes} GB on the server.`,
    field,
  );
}

/** Stores a private photo. The same bytes sent again give the same photo, and put back its files if they are lost. */
export async function storeUpload({ db, media }, ownerId, bytes) {
  const digest = createHash('sha256').update(bytes).digest('base64url');
  const touchEarlier = (executor) =>
    executor
      .updateTable('media')
      .set({ touchedAt: new Date() })
      .where('ownerId', '=', ownerId)
      .where('digest', '=', digest)
      .returningAll()
      .executeTakeFirst();

  const earlier = await touchEarlier(db);
  if (earlier) {
    await media.restore(earlier, () => encodePhoto(bytes));
    return earlier;
  }
  return media.withDrafts([await encodePhoto(bytes)], (drafts) =>
    db.transaction().execute(async (trx) => {
      await lockAccount(trx, ownerId);
      const overtook = await touchEarlier(trx);
      if (overtook) return overtook;
      await checkPhotoQuota(trx, ownerId, drafts, 'file');
      await adoptMedia(trx, drafts, { purpose: 'upload', ownerId, digest });
      return drafts[0];
    }),
  );
}
