import { KINDS, kindsThatAre, photoPath, referencesOf, withFilesHeld, withFormat } from '../records/index.js';
import { cleanFile, createArchiveWriter } from './container.js';
import { asShared } from './shared.js';

/**
 * @typedef {object} LeftOut Something that an export or an import does not hold.
 * @property {string} kind
 * @property {string} [name] Its own name, or that of the recipe that it belongs to.
 * @property {'unreadable' | 'notDownloaded' | 'noRoom'} reason
 */

/** The records of an attached kind that these recipes refer to. */
function attachmentsOf({ collections }, kind, recipes) {
  const ids = new Set(recipes.flatMap((recipe) => referencesOf('recipe', recipe, kind)));
  return [...ids].flatMap((id) => collections[kind].get(id) ?? []);
}

/** A record without the account that it belongs to, or the address of that account's upload. */
const asPortable = (record) => ({
  ...record,
  ...('ownerId' in record && { ownerId: null }),
  ...('localUri' in record && { localUri: photoPath(record.id), remoteUrl: null }),
});

/** Adds the files of `records`, one at a time. Resolves to the records whose files could not be read. */
async function addFiles({ files }, archive, records, onProgress) {
  const withFiles = Object.entries(records).flatMap(([kind, list]) =>
    list.flatMap((record) => KINDS[kind].files?.pathsOf(record).map((path) => ({ record, path })) ?? []),
  );
  const lost = new Set();
  for (const [index, { record, path }] of withFiles.entries()) {
    const bytes = await files.readFile(path).then(
      (stored) => cleanFile(path, stored),
      () => null,
    );
    if (bytes) archive.addFile(path, bytes);
    else lost.add(record);
    await onProgress?.((index + 1) / (withFiles.length + 1));
  }
  return lost;
}

/** @returns {Promise<LeftOut[]>} */
async function writeArchive(database, records, { write, onProgress }) {
  const archive = createArchiveWriter(write);
  const lost = await addFiles(database, archive, records, onProgress);
  const kept = Object.fromEntries(
    Object.entries(records).map(([kind, list]) => [
      kind,
      list.filter((record) => !lost.has(record)).map((record) => withFormat(kind, asPortable(record))),
    ]),
  );

  const leftOut = [];
  const keptPhotoIds = new Set(kept.photo.map(({ id }) => id));
  for (const recipe of kept.recipe) {
    for (const id of recipe.photoIds.filter((photoId) => !keptPhotoIds.has(photoId))) {
      const reason = database.collections.photo.get(id)?.localUri ? 'unreadable' : 'notDownloaded';
      leftOut.push({ kind: 'photo', name: recipe.name, reason });
    }
    recipe.photoIds = recipe.photoIds.filter((id) => keptPhotoIds.has(id));
  }
  for (const backup of records.backup ?? [])
    if (lost.has(backup)) leftOut.push({ kind: 'backup', reason: 'unreadable' });
  archive.end(kept);
  return leftOut;
}

/**
 * Writes Mine, with its photos and versions, the palettes, the plans and any `backups` through `write(bytes)`.
 * @returns {Promise<LeftOut[]>}
 */
export const exportLibrary = (database, { backups, ...output }) =>
  withFilesHeld(database, async () => {
    const kinds = kindsThatAre('exported').filter((kind) => KINDS[kind].personal);
    await database.requireLoaded(kinds);
    const recipes = database.collections.recipe.all();
    const recordsOf = (kind) =>
      KINDS[kind].attached ? attachmentsOf(database, kind, recipes) : database.collections[kind].all();
    const records = Object.fromEntries(kinds.map((kind) => [kind, recordsOf(kind)]));
    return writeArchive(database, { ...records, ...(backups && { backup: backups }) }, output);
  });

/** The same for one recipe and its photos, without its notes and versions. */
export const exportSharedRecipe = (database, { notes, ...recipe }, output) =>
  withFilesHeld(database, () =>
    writeArchive(database, { recipe: [asShared(recipe)], photo: attachmentsOf(database, 'photo', [recipe]) }, output),
  );
