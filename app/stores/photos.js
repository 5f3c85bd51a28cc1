import * as sync from '../../core/sync';
import { request } from '../data/api';
import { database } from '../data/records';
import { createCollection } from './collection';

export { photoPath } from '../../core/records';

/**
 * `{ id, recipeId, localUri, remoteUrl, width, height, illustration?, credit?, shotWith?, fingerprint? }`. Both addresses are
 * relative. A photo from a camera has the settings that it was `shotWith`, and a `fingerprint` of its original file.
 */
export const usePhotos = createCollection('photo');

/** Copies each photo that is only on the server into the app's storage, or those among `ids`. One that fails waits for the next call. */
export const downloadPhotos = (options) => sync.downloadPhotos(database, request, options);

/** Takes a photo that is lost for good off the recipes that list it. */
export const dropPhoto = (photoId) =>
  database.transact(({ put, now }) => {
    for (const recipe of database.collections.recipe.all().filter(({ photoIds }) => photoIds.includes(photoId)))
      put('recipe', { ...recipe, photoIds: recipe.photoIds.filter((id) => id !== photoId), updatedAt: now() });
  });
