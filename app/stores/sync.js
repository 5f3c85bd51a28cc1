import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createLock } from '../../core/lock';
import { SYNCED_KINDS, releaseRecords, sendSubmissions, synchronise } from '../../core/sync';
import { request } from '../data/api';
import { refreshAccountQueries } from '../data/queries';
import { database } from '../data/records';
import { downloadPhotos } from './photos';
import { endSession, useSession } from './session';

const AFTER_CHANGE_MS = 1500;
const FIRST_RETRY_MS = 5000;
const POLL_MS = 60_000;
const THOROUGH_EVERY_MS = 60 * 60_000;

const IDLE = { state: 'idle', error: null, waiting: [], photosLeft: 0 };

/** `state` is idle (a run is due), running, synced, partial (some are `waiting`) or failed (with an `error`). */
export const useSync = create(() => IDLE);

let timer;
let failures = 0;
let thoroughAt = 0;
const withRunLock = createLock();

/** The API client for one account. It stops once that account has left, so that no work goes on under another. */
const requestAs = (accountId) => async (path, options) => {
  const { account, token } = useSession.getState();
  if (token && account.id === accountId) return request(path, { ...options, token });
  throw Object.assign(new Error('Sign in to continue.'), { kind: 'unauthorized' });
};

function showOutcome(waiting) {
  useSync.setState({ state: waiting.length > 0 ? 'partial' : 'synced', waiting, error: null });
  const isFresh = ({ kind, reason }) => reason === 'unsent' && kind !== 'photo';
  syncIn(waiting.some(isFresh) ? AFTER_CHANGE_MS : POLL_MS);
}

async function exchange(accountId) {
  const isThorough = Date.now() - thoroughAt > THOROUGH_EVERY_MS;
  await sendSubmissions(database, accountId, requestAs(accountId));
  refreshAccountQueries();
  const waiting = await synchronise({
    database,
    accountId,
    isThorough,
    request: requestAs(accountId),
    wait: (ms) => new Promise((resolve) => setTimeout(resolve, ms)),
    sha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
    onProgress: (photosLeft) => useSync.setState({ photosLeft }),
    onOutcome: showOutcome,
  });
  // What waits may be a photo that the server lost, which only a thorough run sees again.
  if (isThorough && waiting.every(({ kind }) => kind !== 'photo')) thoroughAt = Date.now();
}

function syncIn(delay) {
  clearTimeout(timer);
  if (useSession.getState().token) timer = setTimeout(() => withRunLock(run), delay);
}

async function run() {
  const { account, token } = useSession.getState();
  if (!token) return;
  clearTimeout(timer);
  useSync.setState({ state: 'running', photosLeft: 0 });
  try {
    await exchange(account.id);
    failures = 0;
  } catch (error) {
    if (useSession.getState().account?.id !== account.id) return;
    useSync.setState({ state: 'failed', error });
    failures += 1;
    syncIn(Math.min(POLL_MS, FIRST_RETRY_MS * failures));
  }
}

/** Resolves once a thorough run that began after this call has ended; `useSync` holds its outcome. */
export const syncNow = () =>
  withRunLock(() => {
    thoroughAt = 0;
    return run();
  });

export async function signOut() {
  const token = await endSession();
  // Offline, the server's session lapses by itself.
  if (token) request('/auth/sign-out', { method: 'POST', token }).catch(() => {});
}

/** Deletes the account on the server. Its records stay on this device. */
export async function deleteAccount(password) {
  const { account } = useSession.getState();
  await syncNow();
  await request('/auth/delete-account', { method: 'POST', body: { password } });
  await endSession();
  await database.locks.withLock('sync', () => releaseRecords(database, account.id));
}

// A run counts what changed while it ran, and asks for the next itself.
function noteChange() {
  const { state } = useSync.getState();
  if (state === 'running') return;
  if (state === 'synced') useSync.setState(IDLE);
  syncIn(AFTER_CHANGE_MS);
}

function noteSession({ account, token }, before) {
  if (account?.id !== before.account?.id) {
    useSync.setState(IDLE);
    thoroughAt = 0;
  }
  if (token !== before.token) syncIn(0);
}

// Signed out, all that can wait is a photo that was saved from Discover offline.
const resume = () => (useSession.getState().token ? syncIn(0) : downloadPhotos());

let isWatching = false;

export function startSync() {
  // After the first cards, since a run reads what start-up does not.
  syncIn(AFTER_CHANGE_MS);
  if (isWatching) return;
  isWatching = true;
  for (const kind of SYNCED_KINDS) database.collections[kind].subscribe(noteChange);
  useSession.subscribe(noteSession);
  AppState.addEventListener('change', (state) => state === 'active' && resume());
}
