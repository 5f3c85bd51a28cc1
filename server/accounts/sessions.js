import { randomBytes } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';
import { Refusal } from '../errors.js';

const SESSION_MS = 90 * 24 * 60 * 60 * 1000;

export const notSignedIn = () => new Refusal(401, 'Sign in to do that.');

// Made on the first start, and kept in the database so that every process signs alike.
async function loadSigningKey(db) {
  const name = 'token-signing';
  await db
    .insertInto('secrets')
    .values({ name, value: randomBytes(32).toString('base64url') })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { value } = await db.selectFrom('secrets').select('value').where('name', '=', name).executeTakeFirstOrThrow();
  return Buffer.from(value, 'base64url');
}

/** Bearer tokens. Each names a row in `sessions`, and deleting the row revokes it. */
export async function openSessions(db) {
  const key = await loadSigningKey(db);
  const nextExpiry = () => new Date(Date.now() + SESSION_MS);

  async function tokenFor(account, savingQuery) {
    const session = await savingQuery.returning(['id', 'expiresAt']).executeTakeFirstOrThrow(notSignedIn);
    return new SignJWT({ sid: session.id, curator: account.curator })
      .setProtectedHeader({ alg: 'HS256' })
      .setSubject(account.id)
      .setExpirationTime(session.expiresAt)
      .sign(key);
  }

  async function claimsOf(token) {
    try {
      return (await jwtVerify(token, key, { algorithms: ['HS256'] })).payload;
    } catch (error) {
      if (error instanceof errors.JOSEError) return null;
      throw error;
    }
  }

  return {
    /** Starts none if the password was changed, or the account deleted, while the password was being checked. */
    start: (account) =>
      tokenFor(
        account,
        db
          .insertInto('sessions')
          .columns(['accountId', 'expiresAt'])
          .expression(
            db
              .selectFrom('accounts')
              .select((eb) => ['id', eb.val(nextExpiry()).as('expiresAt')])
              .where('id', '=', account.id)
              .where('passwordHash', '=', account.passwordHash)
              .forShare(),
          ),
      ),

    renew: (account) =>
      tokenFor(
        account,
        db.updateTable('sessions').set({ expiresAt: nextExpiry() }).where('id', '=', account.sessionId),
      ),

    end: ({ sessionId }) => db.deleteFrom('sessions').where('id', '=', sessionId).execute(),

    /** The account behind a request's token, or null. To curate takes both the token's claim and the database's word. */
    async identify({ headers }) {
      const claims = await claimsOf(headers.authorization?.match(/^Bearer (\S+)$/i)?.[1] ?? '');
      if (!claims) return null;
      const account = await db
        .selectFrom('sessions')
        .innerJoin('accounts', 'accounts.id', 'accountId')
        .selectAll('accounts')
        .where('sessions.id', '=', claims.sid)
        .executeTakeFirst();
      return account ? { ...account, sessionId: claims.sid, mayCurate: claims.curator && account.curator } : null;
    },
  };
}
