import { create } from 'zustand';
import { connectSession, request } from '../data/api';
import { storing } from '../data/records';
import { deleteSecret, readSecret, writeSecret } from '../device/secrets';
import { getPreference, setPreference } from './preferences';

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
  useSession.setState(
    kind === 'forbidden' ? { account: { ...account, curator: false } } : { token: null, wasRefused: true },
  );
}

connectSession({ token: () => useSession.getState().token, onRefusal });

const post = (path, body) => request(path, { method: 'POST', body });

export async function restoreSession() {
  const account = getPreference('account') ?? null;
  // The keychain outlives an uninstall on iOS, and can be unreadable after a restore on Android: both mean signed out.
  const token = account && (await readSecret(TOKEN).catch(() => null));
  useSession.setState({ account, token });
  refreshSession();
}

/** Extends the session, and learns of a new role or a profile changed elsewhere. Offline, the stored session stands. */
export function refreshSession() {
  const { token } = useSession.getState();
  if (!token) return;
  post('/auth/refresh')
    .then((renewed) => useSession.getState().token === token && begin(renewed))
    .catch(() => {});
}

export const signIn = async ({ email, password }) => begin(await post('/auth/sign-in', { email, password }));
export const register = async (details) => begin(await post('/auth/register', details));
export const changePassword = (passwords) => post('/auth/change-password', passwords);

export const updateProfile = async (changes) =>
  keepAccount(await request('/creators/me', { method: 'PUT', body: changes }));

/** Signs this device out, and resolves to the token that it held. */
export async function endSession() {
  const { token } = useSession.getState();
  await deleteSecret(TOKEN);
  useSession.setState({ token: null });
  await keepAccount(null);
  return token;
}
