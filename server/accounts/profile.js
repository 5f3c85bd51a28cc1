import { validateProfile } from '../../core/account/index.js';
import { refuseProblems } from '../errors.js';
import { listingOf, lockLibrary } from '../library/listings.js';
import { adoptMedia, discardMedia } from '../media/store.js';
import { lockAccount, presentAccount } from './accounts.js';

async function renameMaker(trx, creatorId, maker) {
  const credited = trx.selectFrom('entries').selectAll().where('creatorId', '=', creatorId);
  for (const entry of await credited.where('anonymous', '=', false).execute()) {
    const recipe = { ...entry.recipe, maker };
    await trx
      .updateTable('entries')
      .set({ recipe: JSON.stringify(recipe) })
      .where('id', '=', entry.id)
      .execute();
    await trx
      .updateTable('listings')
      .set(listingOf(trx, { ...entry, recipe }))
      .where('entryId', '=', entry.id)
      .execute();
  }
}

/** Changes what `changes` names and keeps the rest. Returns the account's new row. */
export async function updateProfile({ db, media }, account, { avatarUrl, ...changes }) {
  refuseProblems(validateProfile({ displayName: account.displayName, ...changes }));
  const changesAvatar = avatarUrl !== undefined && avatarUrl !== presentAccount(account).avatarUrl;
  const uploads = changesAvatar && avatarUrl ? await media.findUploads(account.id, [avatarUrl], 'avatarUrl') : [];

  return media.withCopies(uploads, (copies) =>
    db.transaction().execute(async (trx) => {
      await lockLibrary(trx);
      const before = await lockAccount(trx, account.id);
      const displayName = changes.displayName?.trim() ?? before.displayName;
      if (displayName !== before.displayName) await renameMaker(trx, account.id, displayName);
      if (changesAvatar) {
        await discardMedia(trx).where('id', '=', before.avatarId).execute();
        await adoptMedia(trx, copies, { purpose: 'avatar', ownerId: account.id });
      }
      const avatarId = changesAvatar ? (copies[0]?.id ?? null) : before.avatarId;
      return trx
        .updateTable('accounts')
        .set({ displayName, avatarId, bio: changes.bio?.trim(), anonymousDefault: changes.anonymousDefault })
        .where('id', '=', account.id)
        .returningAll()
        .executeTakeFirstOrThrow();
    }),
  );
}
