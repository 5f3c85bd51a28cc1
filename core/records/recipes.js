// Saving, deleting and restoring recipes with their photos.
import { annotationsOf, completeRecipe } from '../recipe/fields.js';
import { validateRecipe } from '../recipe/validate.js';
import { storing } from './errors.js';
import { saveEdit } from './merge.js';
import { withFilesHeld } from './sweep.js';
import { photoPath } from './validity.js';

/**
 * @typedef {object} RecipeOptions Any other key, such as `source`, is stored as it is.
 * @property {string} [id] The recipe to change.
 * @property {object} [opened] The recipe as a form opened it. Only what differs from it is changed.
 * @property {object[]} [photos] All its photos: stored records, temporary pictures (`{ uri }`) or Discover's (`{ remoteUrl }`).
 */

export const blankRecipe = (id, createdAt) => ({
  id,
  ownerId: null,
  source: 'scratch',
  libraryId: null,
  favourite: false,
  tags: [],
  photoIds: [],
  createdAt,
});

function checkedFields(values, photos) {
  const fields = { ...completeRecipe(values), ...annotationsOf(values), ...(values.tags && { tags: values.tags }) };
  const [fault] = Object.values(validateRecipe({ ...fields, photoIds: photos }));
  if (fault) throw new Error(fault);
  return fields;
}

async function storePhotoFile({ files, newId }, recipeId, photo) {
  if (photo.id) return photo;
  const { uri, remoteUrl = null, thumbUrl, ...details } = photo;
  const id = newId();
  if (uri) await storing(async () => files.writeFile(photoPath(id), await files.readUri(uri)));
  return { ...details, id, recipeId, localUri: uri ? photoPath(id) : null, remoteUrl };
}

function putRecipe(transaction, { id, opened, changes, photos }, createdAt) {
  for (const photo of photos ?? []) if (!transaction.get('photo', photo.id)) transaction.put('photo', photo);
  const updatedAt = transaction.now();
  const edit = { ...changes, ...(photos && { photoIds: photos.map((photo) => photo.id) }), updatedAt };
  const newest = transaction.get('recipe', id);
  if (!opened) return transaction.put('recipe', { ...(newest ?? blankRecipe(id, createdAt)), ...edit });

  // The form still shows a photo that was removed elsewhere, so saving it adds that photo again.
  const photoIds = opened.photoIds.filter((photoId) => newest?.photoIds.includes(photoId));
  const base = { ...opened, photoIds };
  const edited = { ...opened, ...edit };
  // A form gives '' for a text that the record lacks, which is no change.
  for (const [key, value] of Object.entries(edit)) if (value === '' && !(key in opened)) delete edited[key];
  return saveEdit(transaction, 'recipe', base, edited);
}

/**
 * Creates or changes recipes in one transaction, and resolves to them.
 * @param {({ values: object } & RecipeOptions)[]} list
 */
export async function saveRecipes(database, list) {
  const prepared = list.map(({ values, opened, id = opened?.id ?? database.newId(), photos, ...details }) => ({
    id,
    opened,
    photos,
    changes: { ...checkedFields(values, photos), ...details },
  }));
  return withFilesHeld(database, async () => {
    for (const item of prepared.filter(({ photos }) => photos)) {
      const given = item.photos;
      item.photos = [];
      for (const photo of given) item.photos.push(await storePhotoFile(database, item.id, photo));
    }
    return database.transact((transaction) => {
      // A millisecond apart, so that "Newest first" shows a batch in its own order.
      const now = Date.parse(transaction.now());
      return prepared.map((item, index) => putRecipe(transaction, item, new Date(now - index).toISOString()));
    });
  });
}

/** Moves recipes to Recently deleted. */
export const deleteRecipes = (database, ids) =>
  database.transact((transaction) => ids.forEach((id) => transaction.remove('recipe', id)));

/** Brings recipes back from Recently deleted. One that is in Mine already stays as it is. */
export const restoreRecipes = (database, ids) =>
  database.transact((transaction) => {
    for (const id of ids) {
      const { deletedAt, ...recipe } = transaction.get('recipe', id) ?? transaction.get('deletedRecipe', id) ?? {};
      if (!recipe.id) throw new Error('That recipe was deleted for good.');
      transaction.put('recipe', recipe);
    }
  });

/** Takes recipes out of Recently deleted. The next sweep frees their photos. */
export const eraseRecipes = (database, ids) =>
  database.transact((transaction) => ids.forEach((id) => transaction.remove('deletedRecipe', id)));
