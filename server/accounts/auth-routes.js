import {
  normaliseEmail,
  validatePasswordChange,
  validateRegistration,
  validateSignIn,
} from '../../core/account/index.js';
import { Refusal, refuseProblems } from '../errors.js';
import { route } from '../http/route.js';
import { object, text } from '../http/schemas.js';
import { accountSchema, deleteAccount, findAccountByEmail, presentAccount, setPassword } from './accounts.js';
import { hashPassword, passwordMatches } from './passwords.js';

const signedIn = object({ token: text, account: accountSchema });

// A wrong password is a 400: the app takes a 401 to mean that its session has ended.
async function confirmPassword(account, password) {
  if (await passwordMatches(password, account.passwordHash)) return;
  throw new Refusal(400, 'That is not your current password.', 'password');
}

export async function authRoutes(app, { db, sessions, media }) {
  route(app, 'POST /auth/register', {
    summary: 'Make an account and sign in',
    access: 'anyone',
    limit: 'passwords',
    body: object({ email: text, password: text, displayName: text }),
    status: 201,
    response: signedIn,
    async handler({ body }) {
      refuseProblems(validateRegistration(body));
      const account = await db
        .insertInto('accounts')
        .values({
          email: normaliseEmail(body.email),
          passwordHash: await hashPassword(body.password),
          displayName: body.displayName.trim(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returningAll()
        .executeTakeFirstOrThrow(
          () => new Refusal(409, 'That e-mail already has an account. Sign in instead.', 'email'),
        );
      return { token: await sessions.start(account), account: presentAccount(account) };
    },
  });

  route(app, 'POST /auth/sign-in', {
    summary: 'Sign in',
    access: 'anyone',
    limit: 'passwords',
    body: object({ email: text, password: text }),
    response: signedIn,
    async handler({ body }) {
      refuseProblems(validateSignIn(body));
      const account = await findAccountByEmail(db, body.email);
      if (!(await passwordMatches(body.password, account?.passwordHash))) {
        throw new Refusal(400, 'The e-mail or the password is wrong.', 'password');
      }
      return { token: await sessions.start(account), account: presentAccount(account) };
    },
  });

  route(app, 'POST /auth/refresh', {
    summary: 'Extend the session, and get a token with the current role',
    access: 'account',
    response: signedIn,
    handler: async ({ account }) => ({ token: await sessions.renew(account), account: presentAccount(account) }),
  });

  route(app, 'POST /auth/sign-out', {
    summary: 'End this session',
    access: 'account',
    handler: ({ account }) => sessions.end(account),
  });

  route(app, 'POST /auth/change-password', {
    summary: 'Change the password and end every other session',
    access: 'account',
    limit: 'passwords',
    body: object({ password: text, newPassword: text }),
    async handler({ account, body }) {
      refuseProblems(validatePasswordChange(body));
      await confirmPassword(account, body.password);
      await setPassword(db, account, body.newPassword);
    },
  });

  route(app, 'POST /auth/delete-account', {
    summary: 'Delete the account with its published recipes, photos and synced records',
    access: 'account',
    limit: 'passwords',
    body: object({ password: text }),
    async handler({ account, body }) {
      await confirmPassword(account, body.password);
      await deleteAccount(db, account.id);
      await media.purge();
    },
  });
}
