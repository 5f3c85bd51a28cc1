// The one place where files are deleted.
import { dequal } from 'dequal/lite';
import { markId } from './consequences.js';
import { ASIDE_PREFIX, PARKED_PREFIX, recordKey, splitKey } from './formats.js';
import { KINDS, kindsThatAre, referencesOf } from './kinds.js';

const DAY_MS = 24 * 60 * 60 * 1000;
export const DAYS_IN_RECENTLY_DELETED = 30;

const FILES_LOCK = 'files';

// "photos/0b9c6f1e.jpg" gives "0b9c6f1e"
const ID_IN_PATH = /\/([^/.]*)[^/]*$/;

/** Keeps the sweep from running in any tab until the result is called: for an open draft, or files that await their records. */
export const holdFiles = (database) => database.locks.hold(FILES_LOCK);

export async function withFilesHeld(database, work) {
  const release = await holdFiles(database);
  try {
    return await work();
  } finally {
    release();
  }
}

export const daysLeft = ({ deletedAt }, now) =>
  Math.ceil(DAYS_IN_RECENTLY_DELETED - (Date.parse(now) - Date.parse(deletedAt)) / DAY_MS);

const REFERRING_KINDS = Object.keys(KINDS).filter((kind) =>
  Object.values(KINDS[kind].references).some((target) => KINDS[target].attached),
);
const SWEPT_KINDS = [...new Set([...REFERRING_KINDS, ...kindsThatAre('files'), 'mark'])];

function isReadWhole(collection) {
  const { status, problems } = collection.getState();
  return status === 'ready' && problems.every(({ fault }) => fault === 'aside');
}

/** The ids of records that were set aside or parked. What is theirs is kept, though they are not in memory. */
async function readSparedIds({ storage }) {
  const aside = (await storage.keys(ASIDE_PREFIX)).map((key) => splitKey(key).id);
  const parked = (await storage.keys(PARKED_PREFIX)).map((key) => key.slice(key.lastIndexOf(':') + 1));
  return { asideIds: new Set(aside), parkedIds: new Set(parked) };
}

/** Those of `keys` that every sweep has found for more than `days`. The preference remembers since when. */
function foundForLong(transaction, preference, keys, days) {
  const now = transaction.now();
  const before = transaction.get('preference', preference)?.value ?? {};
  const isOld = (key) => Date.parse(now) - Date.parse(before[key]) > days * DAY_MS;
  const waiting = Object.fromEntries(keys.filter((key) => !isOld(key)).map((key) => [key, before[key] ?? now]));
  if (!dequal(before, waiting)) transaction.put('preference', { id: preference, value: waiting });
  return keys.filter(isOld);
}

/** The records of an attached kind that nothing refers to, and that nothing can come to refer to. */
async function findUnwanted({ collections, storage }, transaction, attachedKind, asideIds) {
  const { recipeIdOf, lazy } = KINDS[attachedKind];
  const remaining = (kind) => collections[kind].all().filter(({ id }) => transaction.get(kind, id));
  const wantedIds = new Set(
    REFERRING_KINDS.flatMap((kind) => remaining(kind).flatMap((record) => referencesOf(kind, record, attachedKind))),
  );
  // Histories are many times the library's size, so only those that may go are read.
  if (lazy) {
    const storedIds = (await storage.keys(recordKey(attachedKind, ''))).map((key) => splitKey(key).id);
    await transaction.fetch(
      attachedKind,
      storedIds.filter((id) => !wantedIds.has(id)),
    );
  }
  const unlisted = remaining(attachedKind).filter(
    (record) => !wantedIds.has(record.id) && !asideIds.has(recipeIdOf(record)),
  );

  // Another device's version of a synced recipe may still list a photo that was taken off it here.
  const isOfSyncedRecipe = (id) =>
    transaction.get('mark', markId('recipe', id)) &&
    (transaction.get('recipe', id) || transaction.get('deletedRecipe', id));
  const spared = new Set(unlisted.filter((record) => isOfSyncedRecipe(recipeIdOf(record))).map(({ id }) => id));
  for (const id of foundForLong(transaction, `unlisted-${attachedKind}`, [...spared], DAYS_IN_RECENTLY_DELETED))
    spared.delete(id);
  return unlisted.filter(({ id }) => !spared.has(id));
}

/** Removes expired recipes and unwanted attachments. Returns the paths of their files. */
async function removeUnwantedRecords(database, transaction, asideIds) {
  const now = transaction.now();
  for (const deleted of database.collections.deletedRecipe.all())
    if (daysLeft(deleted, now) <= 0) transaction.remove('deletedRecipe', deleted.id);

  const paths = [];
  for (const kind of kindsThatAre('attached')) {
    for (const record of await findUnwanted(database, transaction, kind, asideIds)) {
      transaction.forget(kind, record.id);
      paths.push(...(KINDS[kind].files?.pathsOf(record) ?? []));
    }
  }
  return paths;
}

const namedPaths = ({ collections }) =>
  new Set(kindsThatAre('files').flatMap((kind) => collections[kind].all().flatMap(KINDS[kind].files.pathsOf)));

/** The files that no record names. */
async function findStrays(database, { asideIds, parkedIds }) {
  const { files } = database;
  const named = namedPaths(database);
  const folders = new Set(kindsThatAre('files').map((kind) => KINDS[kind].files.folder));
  const paths = (await Promise.all([...folders].map((folder) => files.listFiles(folder)))).flat();
  return paths.filter((path) => {
    const [, id] = path.match(ID_IN_PATH);
    return !named.has(path) && !asideIds.has(id) && !parkedIds.has(id);
  });
}

async function sweepNow(database) {
  const { collections, files } = database;
  for (const kind of SWEPT_KINDS) await collections[kind].ensureLoaded();
  const spared = await readSparedIds(database);
  // What a record that cannot be read refers to is unknown.
  const canTell = () => SWEPT_KINDS.every((kind) => isReadWhole(collections[kind]));
  const freed = new Set(
    await database.transact((transaction) =>
      canTell() ? removeUnwantedRecords(database, transaction, spared.asideIds) : [],
    ),
  );

  await database.transact(async (transaction) => {
    if (!canTell()) return;
    const strays = await findStrays(database, spared);
    // A file is written before its record, so one whose record was never seen gets a day.
    const unknown = strays.filter((path) => !freed.has(path));
    const abandoned = foundForLong(transaction, 'strayFiles', unknown, 1);
    for (const path of [...strays.filter((stray) => freed.has(stray)), ...abandoned]) await files.deleteFile(path);
  });
}

/** Deletes what nothing refers to: no record, recently deleted recipe, queued submission or open draft. */
export const sweep = (database) => database.locks.ifFree(FILES_LOCK, () => sweepNow(database));

/** The sweep of one file whose record was just removed, for bytes that should not wait: a backup holds a password. */
export const sweepFile = (database, path) =>
  database.transact(async () => {
    if (!namedPaths(database).has(path)) await database.files.deleteFile(path);
  });
