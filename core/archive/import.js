import { sameBytes } from '../camera/bytes.js';
import {
  KINDS,
  createTwinFinder,
  kindsThatAre,
  openWithFormat,
  photoPath,
  storing,
  withFilesHeld,
} from '../records/index.js';
import { cleanFile, openArchive } from './container.js';
import { planImport } from './plan.js';
import { asShared, isSharedRecipe } from './shared.js';

// "0b9c6f1e-52aa-4f0c-9d55-1c1f3f6d2a10"
const ID = /^[\w-]{1,80}$/;
const LONGEST_NAME_SHOWN = 80;

const EXPORTED_KINDS = kindsThatAre('exported');

function openRecord(kind, given) {
  const { record } = EXPORTED_KINDS.includes(kind) ? openWithFormat(kind, given) : {};
  if (!record || !ID.test(record.id) || !KINDS[kind].isImportable(record)) return null;
  return { ...record, ...('ownerId' in record && { ownerId: null }), ...KINDS[kind].importedWith };
}

function describeRefused(kind, given) {
  if (!EXPORTED_KINDS.includes(kind)) return { kind: 'record', reason: 'unreadable' };
  const name = given?.[KINDS[kind].nameField];
  return { kind, ...(typeof name === 'string' && { name: name.slice(0, LONGEST_NAME_SHOWN) }), reason: 'unreadable' };
}

/** The manifest's sound records, as a map by id for each kind, and the `refused` ones. */
function openRecords(listed, now) {
  const isShared = isSharedRecipe(listed);
  const records = Object.fromEntries(EXPORTED_KINDS.map((kind) => [kind, new Map()]));
  const refused = [];
  for (const [kind, list] of Object.entries(listed)) {
    for (const given of list) {
      const record = openRecord(kind, given);
      if (record && !records[kind].has(record.id)) records[kind].set(record.id, record);
      // A photo is named later, by the recipe that lists it.
      else if (kind !== 'photo') refused.push(describeRefused(kind, given));
    }
  }
  for (const [id, recipe] of isShared ? records.recipe : [])
    records.recipe.set(id, { ...asShared(recipe), createdAt: now });
  return { records, refused, isShared };
}

async function listDeviceFiles({ files }) {
  const folders = EXPORTED_KINDS.flatMap((kind) => KINDS[kind].files?.folder ?? []);
  return new Set((await Promise.all(folders.map((folder) => files.listFiles(folder)))).flat());
}

async function isAmong({ files }, archive, photo, others) {
  if (photo.fingerprint && others.some(({ fingerprint }) => fingerprint === photo.fingerprint)) return true;
  const alike = others.filter(({ width, height }) => width === photo.width && height === photo.height);
  const bytes =
    alike.length > 0 && archive.hasFile(photoPath(photo.id)) && (await archive.readFile(photoPath(photo.id)));
  for (const path of bytes ? alike.map(({ id }) => photoPath(id)) : []) {
    const stored = await files.readFile(path).catch(() => null);
    if (stored && sameBytes(bytes, cleanFile(path, stored) ?? [])) return true;
  }
  return false;
}

/** The `recipeId/photoId` of each picture that a recipe in Mine has already, under another id. */
async function findRepeatedPhotos(database, archive, records) {
  const { recipe: recipes, photo: photos } = database.collections;
  const findTwin = createTwinFinder(recipes);
  const repeated = new Set();
  for (const recipe of records.recipe.values()) {
    const twin = findTwin(recipe);
    const heldIds = twin?.photoIds.filter((id) => !recipe.photoIds.includes(id)) ?? [];
    const held = heldIds.flatMap((id) => photos.get(id) ?? []);
    for (const id of held.length > 0 ? recipe.photoIds : []) {
      const photo = !twin.photoIds.includes(id) && records.photo.get(id);
      if (photo && (await isAmong(database, archive, photo, held))) repeated.add(`${twin.id}/${id}`);
    }
  }
  return repeated;
}

/** Resolves to the paths that were copied. A damaged file is passed over. */
async function copyFiles({ files }, archive, paths, onProgress) {
  const copied = new Set();
  for (const [index, path] of paths.entries()) {
    const bytes = await archive.readFile(path);
    if (bytes) await storing(() => files.writeFile(path, bytes));
    if (bytes) copied.add(path);
    await onProgress?.((index + 1) / (paths.length + 1));
  }
  return copied;
}

/**
 * Opens a `file` of `{ size, read(offset, length) }` and changes nothing. Resolves to the `summary` of what it would add, and
 * to `run(onProgress)`, which adds all of that or none, and resolves to the summary of what it did.
 */
export async function prepareImport(database, file) {
  const archive = await openArchive(file);
  const incoming = openRecords(archive.records, database.now());

  async function survey() {
    await database.requireLoaded([...EXPORTED_KINDS, 'deletedRecipe']);
    const repeatedPhotos = await findRepeatedPhotos(database, archive, incoming.records);
    const given = { ...incoming, repeatedPhotos, deviceFiles: await listDeviceFiles(database) };
    return (canCopy) => planImport(database, { ...given, canCopy });
  }

  // Planned afresh, and once more under the lock, since a sync or another tab may change the library at any time.
  const run = (onProgress) =>
    withFilesHeld(database, async () => {
      const plan = await survey();
      const copied = await copyFiles(database, archive, plan(archive.hasFile).paths, onProgress);
      return database.transact((transaction) => {
        const { changes, summary } = plan((path) => copied.has(path));
        for (const [kind, record] of changes) transaction.put(kind, record);
        return summary;
      });
    });
  return { summary: (await survey())(archive.hasFile).summary, run };
}
