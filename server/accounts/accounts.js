import { normaliseEmail } from '../../core/account/index.js';
import { boolean, described, object, orNull, text, uuid } from '../http/schemas.js';
import { lockLibrary, unlistEntries } from '../library/listings.js';
import { mediaUrl } from '../media/addresses.js';
import { discardMedia } from '../media/store.js';
import { hashPassword } from './passwords.js';
import { notSignedIn } from './sessions.js';

const creatorProperties = { id: uuid, displayName: text, bio: text, avatarUrl: orNull(text) };
export const creatorSchema = object(creatorProperties);
export const accountSchema = object({
  ...creatorProperties,
  email: text,
  anonymousDefault: boolean,
  curator: described(boolean, 'After it turns true, POST /auth/refresh gives a token with the claim'),
});

export const presentAccount = (row) => ({ ...row, avatarUrl: row.avatarId && mediaUrl(row.avatarId) });

export const findAccountByEmail = (db, email) =>
  db.selectFrom('accounts').selectAll().where('email', '=', normaliseEmail(email)).executeTakeFirst();

/** Makes one account's writes take turns across processes, until the transaction ends. Returns its current row. */
export const lockAccount = (trx, id) =>
  trx.selectFrom('accounts').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow(notSignedIn);

/** Also signs out every device but that of `sessionId`. */
export async function setPassword(db, { id, sessionId = null }, password) {
  const passwordHash = await hashPassword(password);
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('accounts').set({ passwordHash }).where('id', '=', id).execute();
    await trx.deleteFrom('sessions').where('accountId', '=', id).where('id', 'is distinct from', sessionId).execute();
  });
}

/** Everything of the account's goes with it, its published recipes too. */
export const deleteAccount = (db, id) =>
  db.transaction().execute(async (trx) => {
    await lockLibrary(trx);
    await lockAccount(trx, id);
    await unlistEntries(trx, { creatorId: id });
    await discardMedia(trx).where('ownerId', '=', id).execute();
    await trx.deleteFrom('accounts').where('id', '=', id).execute();
  });
