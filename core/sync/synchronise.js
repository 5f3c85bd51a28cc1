import { KINDS } from '../records/index.js';
import { libraryOwner, openLibrary } from './accounts.js';
import { exchange, send, transactAsOwner } from './exchange.js';
import { receiveRecords } from './incoming.js';
import { doubt, fromData, recoverBase, splitMarkId, toLocal } from './marks.js';
import { MAIN_KINDS, SYNCED_KINDS, findPending, marksOf, pendingVersion, wantedOnServer } from './outgoing.js';
import { syncPhotoFiles } from './photos.js';
import { pace } from './requests.js';
import { findWaiting } from './survey.js';

// A change that meets another device's is merged and sent again. What is left after this many rounds waits for the next run.
const MAX_ROUNDS = 4;
const ATTACHED_KINDS = SYNCED_KINDS.filter((kind) => KINDS[kind].attached);

async function loadAll({ collections, requireLoaded }) {
  await requireLoaded([...SYNCED_KINDS, 'mark', 'syncPlace']);
  if (collections.mark.getState().problems.some(({ fault }) => fault !== 'aside'))
    throw new Error('The sync history could not be read. Reopen the app.');
}

async function readDeviceId({ collections: { preference }, newId }) {
  await preference.update('deviceId', (stored) => !stored && { id: 'deviceId', value: newId().slice(-12) });
  return preference.get('deviceId').value;
}

/** Forgets where the server stood, so that every record is compared with it again. */
const startOver = (context) =>
  transactAsOwner(context, async (transaction) => {
    for (const mark of context.database.collections.mark.all()) {
      const { kind, id } = splitMarkId(mark.id);
      const known = mark.hash ? await recoverBase(mark, transaction.get(kind, id), context.sha256) : mark;
      transaction.put('mark', doubt(known));
    }
    transaction.remove('syncPlace', context.accountId);
  });

const retryHeld = (context) =>
  transactAsOwner(context, (transaction) => {
    const held = SYNCED_KINDS.flatMap((kind) => marksOf(context, kind).flatMap(({ mark }) => mark.held ?? []));
    receiveRecords(context, transaction, held);
  });

/** Puts back, from its last synced copy, each record that is absent though nobody deleted it. */
const restoreLost = (context, kind, isWanted) =>
  transactAsOwner(context, (transaction) => {
    const collection = context.database.collections[kind];
    for (const { id, mark } of marksOf(context, kind)) {
      if (collection.get(id) || !transaction.isReadable(kind, id) || !isWanted(id, mark)) continue;
      const shared = fromData(kind, mark.base);
      if (shared) transaction.put(kind, toLocal(shared, undefined, context.accountId));
    }
  });

async function sendUntilSettled(context, findItems) {
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const items = findItems();
    if (items.length === 0) return;
    await send(context, items, (kind, id) => pendingVersion(context, kind, id));
  }
}

const knowsAllReferences = (context) =>
  MAIN_KINDS.every((kind) => marksOf(context, kind).every(({ mark }) => !mark.held && !mark.doubted));

/** Sends the attachments that the server's records refer to, and deletes the others there. */
async function syncAttachments(context, kind) {
  const wanted = wantedOnServer(context, kind);
  await restoreLost(context, kind, (id) => wanted.has(id));
  if (kind === 'photo') await syncPhotoFiles(context, wanted);
  else await sendUntilSettled(context, () => findPending(context, kind).filter(({ id }) => wanted.has(id)));

  if (!knowsAllReferences(context)) return;
  const stillWanted = wantedOnServer(context, kind);
  const unwanted = marksOf(context, kind).filter(({ id, mark }) => mark.base && !mark.held && !stillWanted.has(id));
  await send(
    context,
    unwanted.map(({ id }) => ({ kind, id })),
    () => null,
  );
}

async function run(context) {
  await retryHeld(context);
  await exchange(context);
  for (const kind of MAIN_KINDS) await restoreLost(context, kind, (id, mark) => !mark.deleted);
  await sendUntilSettled(context, () => MAIN_KINDS.flatMap((kind) => findPending(context, kind)));
  for (const kind of ATTACHED_KINDS) await syncAttachments(context, kind);
  // Under the lock, so that what other tabs have stored is counted, and nothing changes before it is reported.
  return transactAsOwner(context, () => {
    const waiting = findWaiting(context);
    context.onOutcome?.(waiting);
    return waiting;
  });
}

/**
 * Brings one account's records and photos level with the server. Resolves to what still waits, or rejects when the link fails.
 * @param {object} options
 * @param {object} options.database
 * @param {string} options.accountId
 * @param {Function} options.request The API client, with this account's token.
 * @param {(ms: number) => Promise} options.wait
 * @param {(text: string) => Promise<string>} options.sha256
 * @param {boolean} [options.isThorough] Also has the server check that it still holds every photo's file.
 * @param {(photosLeft: number) => void} [options.onProgress]
 * @param {(waiting: object[]) => void} [options.onOutcome] Has the result before any later change is stored.
 * @returns {Promise<import('./survey.js').Waiting[]>}
 */
export const synchronise = ({ request, wait, ...options }) =>
  options.database.locks.withLock('sync', async () => {
    const { database, accountId } = options;
    await loadAll(database);
    // Release 0.1.0 left the records of every account side by side.
    if (!libraryOwner(database)) await openLibrary(database, accountId, request);
    const context = {
      ...options,
      request: pace(request, wait),
      deviceId: await readDeviceId(database),
      failures: new Map(),
      lostUrls: new Set(),
    };
    if (database.collections.syncPlace.get(accountId)) {
      try {
        return await run(context);
      } catch (error) {
        // The server was restored from a backup.
        if (error.field !== 'since') throw error;
      }
    }
    await startOver(context);
    return run({ ...context, isThorough: true });
  });
