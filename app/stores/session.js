import { create } from 'zustand';
import { claimRecords, libraryOwner, openLibrary, uploadPicture } from '../../core/sync';
import { connectSession, request } from '../data/api';
import { database, storing } from '../data/records';
import { readUri } from '../device/files';
import { deleteSecret, readSecret, watchSecret, writeSecret } from '../device/secrets';
import { getPreference, setPreference, watchPreferences } from './preferences';

const TOKEN = 'token';

/** An `account` with no `token` is a session that the server ended: its work waits for the next sign-in. */
export const useSession = create(() => ({ account: null, token: null, wasRefused: false }));

export const useAccount = () => useSession(({ account, token }) => (token ? account : null));
export const useIsCurator = () => Boolean(useAccount()?.curator);

async function keepAccount(account) {
  await setPreference('account', account);
  useSession.setState({ account });
}

async function begin({ token, account }) {
  // The old token goes first, so that a kill in between never pairs it with the new account.
  if (account.id !== useSession.getState().account?.id) await deleteSecret(TOKEN);
  await setPreference('account', account);
  await storing(() => writeSecret(TOKEN, token));
  useSession.setState({ account, token, wasRefused: false });
}

function onRefusal({ kind }, refusedToken) {
  const { account, token } = useSession.getState();
  if (refusedToken !== token) return;
  if (kind === 'forbidden') return void keepAccount({ ...account, curator: false }).catch(() => {});
  useSession.setState({ token: null, wasRefused: true });
  // Or every start would open at sign-in. Another tab may have stored a newer one.
  readSecret(TOKEN)
    .then((stored) => stored === refusedToken && deleteSecret(TOKEN))
    .catch(() => {});
}

connectSession({ token: () => useSession.getState().token, onRefusal });

const post = (path, body) => request(path, { method: 'POST', body });

async function readSession() {
  const stored = getPreference('account');
  // A sign-in that was cut short may have given the library to another account.
  const account = stored && (libraryOwner(database) ?? stored.id) === stored.id ? stored : null;
  // The keychain outlives an uninstall on iOS, and can be unreadable after a restore on Android: both mean signed out.
  const token = account && (await readSecret(TOKEN).catch(() => null));
  useSession.setState({ account, token });
}

export async function restoreSession() {
  await readSession();
  refreshSession();
}

// Another tab has signed in or out, or changed the profile.
watchSecret(TOKEN, () => database.catchUp().then(readSession));
watchPreferences(() => {
  const stored = getPreference('account');
  const { account } = useSession.getState();
  if (stored && stored.id === account?.id && stored !== account) useSession.setState({ account: stored });
});

/** Extends the session, and learns of a new role or a profile changed elsewhere. Offline, the stored session stands. */
export function refreshSession() {
  const { token } = useSession.getState();
  if (!token) return;
  post('/auth/refresh')
    .then((renewed) => useSession.getState().token === token && begin(renewed))
    .catch(() => {});
}

/** Ties the work done so far to the account that is signed in, or whose session has ended. */
async function claimForPresentAccount() {
  const { account } = useSession.getState();
  if (account) await claimRecords(database, account.id);
}

async function enter(session) {
  const { account, token } = session;
  if (useSession.getState().account?.id !== account.id) await claimForPresentAccount();
  await openLibrary(database, account.id, (path) => request(path, { token }));
  await begin(session);
}

export const signIn = async ({ email, password }) => enter(await post('/auth/sign-in', { email, password }));
export const register = async (details) => enter(await post('/auth/register', details));
export const changePassword = (passwords) => post('/auth/change-password', passwords);

/** Changes only what `changes` names. `avatar` is a temporary picture (`{ uri }`), or null to remove it. */
export async function updateProfile({ avatar, ...changes }) {
  const avatarUrl = avatar && (await uploadPicture(request, await readUri(avatar.uri)));
  await keepAccount(await request('/creators/me', { method: 'PUT', body: { ...changes, avatarUrl } }));
}

/** Signs this device out, and resolves to the token that it held. */
export async function endSession() {
  const { token } = useSession.getState();
  await claimForPresentAccount();
  await deleteSecret(TOKEN);
  useSession.setState({ token: null });
  await keepAccount(null);
  return token;
}
