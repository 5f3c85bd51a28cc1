// A device shows one account's library at a time. A record with a mark is that account's; one with none is nobody's yet.
// The records of other accounts are parked under keys that no collection reads.
import {
  KINDS,
  PARKED_PREFIX,
  conflictCopy,
  kindsThatAre,
  markId,
  mergeRecords,
  openStoredText,
  recordKey,
  referencesOf,
  splitKey,
  toStoredText,
} from '../records/index.js';
import { blankMark, splitMarkId } from './marks.js';

const OWNER_PREFERENCE = 'libraryOwner';

const ATTACHED_KINDS = kindsThatAre('attached');
const OWNED_KINDS = kindsThatAre('personal').filter((kind) => !KINDS[kind].attached);

/** The account that last signed in on this device. */
export const libraryOwner = (database) => database.collections.preference.get(OWNER_PREFERENCE)?.value;

const parkingOf = (accountId) => `${PARKED_PREFIX}${accountId}:`;

/** The `[kind, id]` whose mark says whose a record is. */
function ownedAs(kind, record) {
  const { recipeIdOf } = KINDS[kind];
  return recipeIdOf ? ['recipe', recipeIdOf(record)] : [kind, record.id];
}

const loadPersonal = (database) => database.requireLoaded([...kindsThatAre('personal'), 'mark']);

/** Gives the account every record that is nobody's. Call it before that account leaves, so that its work stays its own. */
export async function claimRecords(database, accountId) {
  await loadPersonal(database);
  await database.transact((transaction) => {
    if ((libraryOwner(database) ?? accountId) !== accountId) return;
    for (const kind of OWNED_KINDS) {
      for (const record of database.collections[kind].all()) {
        const mark = blankMark(...ownedAs(kind, record), accountId);
        if (!transaction.get('mark', mark.id)) transaction.put('mark', mark);
      }
    }
  });
}

/** Frees the records of an account that no longer exists, for the next one to take. */
export async function releaseRecords(database, accountId) {
  await loadPersonal(database);
  await database.transact((transaction) => {
    for (const mark of database.collections.mark.all())
      if (mark.owner === accountId) transaction.remove('mark', mark.id);
    transaction.remove('syncPlace', accountId);
  });
}

const attachmentKeys = (kind, record) =>
  ATTACHED_KINDS.flatMap((attached) => referencesOf(kind, record, attached).map((id) => recordKey(attached, id)));

/** The storage entries that park an account's records. An attachment that a record of nobody's shares also stays. */
async function parkingEntries({ collections, storage }, accountId) {
  const keys = new Set();
  const sharedKeys = new Set();
  for (const mark of collections.mark.all().filter(({ owner }) => owner === accountId)) {
    const { kind, id } = splitMarkId(mark.id);
    keys.add(recordKey(kind, id)).add(recordKey('mark', mark.id));
  }
  for (const kind of OWNED_KINDS) {
    for (const record of collections[kind].all()) {
      const owner = collections.mark.get(markId(...ownedAs(kind, record)))?.owner;
      const target = owner === accountId ? keys : sharedKeys;
      for (const key of [recordKey(kind, record.id), ...attachmentKeys(kind, record)]) target.add(key);
    }
  }
  const stored = (await storage.read([...keys])).filter(([, text]) => typeof text === 'string');
  return [
    ...stored.map(([key, text]) => [parkingOf(accountId) + key, text]),
    ...stored.filter(([key]) => !sharedKeys.has(key)).map(([key]) => [key, null]),
  ];
}

/** The entries that bring one parked record back. Its id may have been taken meanwhile, by an import while signed out. */
function returningEntries({ collections, newId }, key, text) {
  const { kind, id } = splitKey(key);
  const present = collections[kind]?.get(id);
  if (!present || KINDS[kind].attached) return [[key, text]];
  // Parking was cut short, and the record never left.
  if (!KINDS[kind].synced || collections.mark.get(markId(kind, id))) return [];
  const { record: parked } = openStoredText(kind, id, text);
  const merged = parked && mergeRecords(kind, undefined, present, parked);
  if (merged) return [[key, toStoredText(kind, merged)]];
  const copy = conflictCopy(kind, present, newId());
  return [
    [key, text],
    [recordKey(kind, copy.id), toStoredText(kind, copy)],
  ];
}

async function unparkingEntries(database, accountId) {
  const prefix = parkingOf(accountId);
  const parked = (await database.storage.readPrefix(prefix)).filter(([, text]) => typeof text === 'string');
  return parked.flatMap(([key, text]) => [...returningEntries(database, key.slice(prefix.length), text), [key, null]]);
}

async function isDeleted(accountId, request) {
  try {
    await request(`/creators/${accountId}`);
    return false;
  } catch (error) {
    if (error.kind === 'missing' && error.field === 'id') return true;
    throw error;
  }
}

/** Puts other accounts' records out of reach, and brings back this one's. Those of a deleted account stay, as nobody's. */
export async function openLibrary(database, accountId, request) {
  await loadPersonal(database);
  const otherOwners = () =>
    new Set(database.collections.mark.all().flatMap(({ owner }) => (owner === accountId ? [] : owner)));
  for (const owner of otherOwners()) if (await isDeleted(owner, request)) await releaseRecords(database, owner);

  await database.rewrite(async () => {
    const owner = { id: OWNER_PREFERENCE, value: accountId };
    const parkings = await Promise.all([...otherOwners()].map((other) => parkingEntries(database, other)));
    return [...parkings.flat(), [recordKey('preference', owner.id), toStoredText('preference', owner)]];
  });
  await database.rewrite(() => (libraryOwner(database) === accountId ? unparkingEntries(database, accountId) : []));
}
