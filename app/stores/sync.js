import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { createLock } from '../../core/lock';
import { isValidRecord } from '../../core/records';
import { database } from '../data/records';
import { KINDS, claimRecords, createPrinter, markId, releaseRecords, synchronise } from '../../core/sync';
import { request } from '../data/api';
import { newId } from '../data/ids';
import { isPassing, uploadPicture } from '../data/uploads';
import { readFile } from '../device/files';
import { createCollection } from './collection';
import { downloadPhotos, usePhotos } from './photos';
import { getPreference, setPreference } from './preferences';
import { endSession, useSession } from './session';
import { sendSubmissions } from './submissions';

const AFTER_CHANGE_MS = 1500;
const FIRST_RETRY_MS = 5000;
const POLL_MS = 60_000;

const ledger = createCollection('mark');
const shelves = () =>
  Object.fromEntries(
    KINDS.map((kind) => [kind, { ...database.collections[kind], isWhole: (record) => isValidRecord(kind, record) }]),
  );
const print = createPrinter(async (text) => (await digestStringAsync(CryptoDigestAlgorithm.SHA256, text)).slice(0, 24));

/** `state` is idle, running, synced, partial or failed. */
export const useSync = create(() => ({ state: 'idle', error: null }));

export const useOwnerOf = (recipeId) => ledger((state) => state.byId.get(markId('recipe', recipeId))?.owner);

async function uploadPhoto(photo, token) {
  try {
    const remoteUrl = await uploadPicture(await readFile(photo.localUri), token);
    return await usePhotos.update(photo.id, (newest) => newest && { ...newest, remoteUrl });
  } catch (error) {
    // A file that is gone, or that is no picture, must not hold up everything else.
    if (isPassing(error) || error.status === 413) throw error;
    return null;
  }
}

async function exchange(accountId, token) {
  // Without every mark, records could be claimed from another account.
  if (ledger.getState().status !== 'ready') throw new Error('The sync history could not be read. Reopen the app.');
  await claimRecords({ shelves: shelves(), ledger }, accountId);
  await sendSubmissions(accountId, token);
  const isComplete = await synchronise({
    accountId,
    ledger,
    print,
    newId,
    shelves: shelves(),
    cursor: {
      get: () => getPreference(`cursor-${accountId}`) ?? 0,
      save: (value) => setPreference(`cursor-${accountId}`, value),
    },
    post: (body) => request('/sync', { method: 'POST', body, token }),
    uploadPhoto: (photo) => (photo.localUri ? uploadPhoto(photo, token) : null),
  });
  await downloadPhotos();
  return isComplete;
}

let timer;
let failures = 0;
const inTurn = createLock();

function syncIn(delay) {
  clearTimeout(timer);
  if (useSession.getState().token) timer = setTimeout(syncNow, delay);
}

async function run() {
  const { account, token } = useSession.getState();
  if (!token) return;
  clearTimeout(timer);
  timer = null;
  useSync.setState({ state: 'running' });
  try {
    useSync.setState({ state: (await exchange(account.id, token)) ? 'synced' : 'partial', error: null });
    failures = 0;
  } catch (error) {
    useSync.setState({ state: 'failed', error });
    failures += 1;
  }
  if (failures > 0) syncIn(Math.min(POLL_MS, FIRST_RETRY_MS * failures));
  else if (!timer) syncIn(POLL_MS);
}

/** Resolves once a run that began after this call has ended; `useSync` holds its outcome. */
export const syncNow = () => inTurn(run);

/** Ties the work done so far to the account that is, or last was, signed in. Call it before that account changes. */
export async function settleOwnership() {
  const { account } = useSession.getState();
  if (account) await claimRecords({ shelves: shelves(), ledger }, account.id);
}

export async function signOut() {
  await settleOwnership();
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
  await inTurn(() => releaseRecords(ledger, account.id));
}

let isWatching = false;

export function startSync() {
  syncNow();
  if (isWatching) return;
  isWatching = true;
  for (const shelf of Object.values(shelves())) {
    shelf.subscribe(() => syncIn(AFTER_CHANGE_MS));
  }
  useSession.subscribe(({ token }, before) => token !== before.token && syncIn(0));
  AppState.addEventListener('change', (state) => state === 'active' && syncIn(0));
}
