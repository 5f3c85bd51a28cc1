import { randomUUID } from 'node:crypto';
import { ANONYMOUS, validatePublicWords } from '../../core/account/index.js';
import { lookKey } from '../../core/recipe/diff.js';
import { TEXTS, completeRecipe } from '../../core/recipe/fields.js';
import { validateRecipe } from '../../core/recipe/validate.js';
import { lockAccount } from '../accounts/accounts.js';
import { NEXT_IN_QUEUE, leaveQueue } from '../curation/queue.js';
import { Refusal, refuseProblems } from '../errors.js';
import { findEntry, noSuchEntry } from '../library/entries.js';
import { lockLibrary, unlistEntries } from '../library/listings.js';
import { presentPhoto } from '../media/addresses.js';
import { adoptMedia, discardMedia } from '../media/store.js';
import { checkPhotoQuota } from '../media/uploads.js';
import { refuseCopy, refuseKnownLook } from './originality.js';

const MAX_PENDING = 20;

const tidy = (text) => text.toWellFormed().replace(/\s+/g, ' ').trim();
// Filters list tags with commas between them.
const tidyTag = (tag) => tidy(tag.replaceAll(',', ' ')).normalize('NFC').toLowerCase();

/** The fields alone: the ids and dates of the creator's own copy could give an anonymous creator away. */
function snapshotOf(values, maker) {
  const recipe = completeRecipe({ ...values, maker });
  for (const { id } of TEXTS) recipe[id] = tidy(recipe[id]);
  return { ...recipe, tags: [...new Set((values.tags ?? []).map(tidyTag).filter(Boolean))] };
}

async function findEarlier(db, creatorId, requestId) {
  const own = db.selectFrom('entries').selectAll().where('creatorId', '=', creatorId);
  const earlier = await own.where('requestId', '=', requestId).executeTakeFirst();
  if (earlier?.status === 'withdrawn') throw new Refusal(409, 'That submission was withdrawn.', 'requestId');
  return earlier;
}

async function refuseLongQueue(trx, creatorId) {
  const pending = trx.selectFrom('entries').select('id').where('creatorId', '=', creatorId);
  if ((await pending.where('status', '=', 'pending').execute()).length < MAX_PENDING) return;
  throw new Refusal(409, `You have ${MAX_PENDING} recipes waiting for review. Wait for a curator, or withdraw one.`);
}

/** Makes a pending entry. A `requestId` that was seen before returns the entry that it made then. */
export async function submit({ db, media }, creatorId, { requestId = randomUUID(), recipe, photoUrls, anonymous }) {
  const earlier = await findEarlier(db, creatorId, requestId);
  if (earlier) return earlier;
  refuseProblems(validateRecipe(recipe), 'recipe.');
  refuseProblems(validatePublicWords(recipe), 'recipe.');
  if (photoUrls.length === 0) throw new Refusal(400, 'Add at least one photo shot with this recipe.', 'photoUrls');

  return media.withCopies(await media.findUploads(creatorId, photoUrls, 'photoUrls'), (copies) =>
    db.transaction().execute(async (trx) => {
      await lockLibrary(trx);
      const account = await lockAccount(trx, creatorId);
      const overtook = await findEarlier(trx, creatorId, requestId);
      if (overtook) return overtook;

      const identity = { id: randomUUID(), creatorId, lookKey: lookKey(recipe) };
      await refuseCopy(trx, account, recipe);
      await refuseKnownLook(trx, identity);
      await refuseLongQueue(trx, creatorId);
      await checkPhotoQuota(trx, creatorId, copies, 'photoUrls');

      const hidden = anonymous ?? account.anonymousDefault;
      const entry = await trx
        .insertInto('entries')
        .values({
          ...identity,
          requestId,
          anonymous: hidden,
          status: 'pending',
          recipe: JSON.stringify(snapshotOf(recipe, hidden ? ANONYMOUS : account.displayName)),
          photos: JSON.stringify(copies.map((copy) => ({ ...presentPhoto(copy), illustration: false, credit: null }))),
          queuePosition: NEXT_IN_QUEUE,
        })
        .returningAll()
        .executeTakeFirstOrThrow();
      await adoptMedia(trx, copies, { purpose: 'entry', ownerId: creatorId, entryId: entry.id });
      return entry;
    }),
  );
}

/** The row stays, without its photos, so that a late retry of the submission does not bring it back. */
export async function withdraw({ db, media }, creatorId, id) {
  await db.transaction().execute(async (trx) => {
    await lockLibrary(trx);
    if ((await findEntry(trx, id))?.creatorId !== creatorId) throw noSuchEntry();
    await unlistEntries(trx, { id });
    await leaveQueue(trx, id, { status: 'withdrawn', photos: '[]' });
    await discardMedia(trx).where('entryId', '=', id).execute();
  });
  await media.purge();
}
