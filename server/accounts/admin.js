import { randomBytes } from 'node:crypto';
import { SetupError } from '../errors.js';
import { findAccountByEmail, setPassword } from './accounts.js';

async function requireAccount(db, email) {
  const account = await findAccountByEmail(db, email);
  if (!account) throw new SetupError(`No account has the e-mail ${email}. Its owner registers in the app first.`);
  return account;
}

export async function setCurator(db, email, curator) {
  const { id } = await requireAccount(db, email);
  await db.updateTable('accounts').set({ curator }).where('id', '=', id).execute();
}

/** Returns a new random password, so that none has to be typed on a command line. */
export async function resetPassword(db, email) {
  const password = randomBytes(12).toString('base64url');
  await setPassword(db, await requireAccount(db, email), password);
  return password;
}
