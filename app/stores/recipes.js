import { createLock } from '../../core/lock';
import { hasSameSettings, originalOf } from '../../core/recipe/model';
import * as records from '../../core/records';
import { database } from '../data/records';
import { requestPersistence } from '../data/storage';
import { createCollection } from './collection';
import { downloadPhotos } from './photos';

/** Mine. */
export const useRecipes = createCollection('recipe');

/** Each recipe's earlier settings, under its id. Lazy: call `loadOne(id)` or `ensureLoaded()` first. */
export const useHistories = createCollection('history');

/** Recipes as they were when deleted, with `deletedAt`. */
export const useDeletedRecipes = createCollection('deletedRecipe');

/** A recipe in Mine with the same settings, other than the one with `exceptId`. */
export const findSameLook = (recipe, exceptId) =>
  useRecipes.all().find((other) => other.id !== exceptId && hasSameSettings(other, recipe));

/** Saves each `{ values, ...options }` as `saveRecipe` would, all or none. Resolves to the recipes. */
export async function saveRecipes(list) {
  const saved = await records.saveRecipes(database, list);
  requestPersistence();
  return saved;
}

/** Creates or changes a recipe, and resolves to it. The options are the `RecipeOptions` of core/records/recipes.js. */
export const saveRecipe = async (values, options) => (await saveRecipes([{ ...options, values }]))[0];

/** The copy of a Discover recipe among `recipes`, unless its settings were changed since. */
export const copyAmong = (recipes, recipe) =>
  recipes.find((copy) => copy.libraryId === recipe.id && hasSameSettings(copy, recipe));

// Two quick taps must make one copy.
const withCopyLock = createLock();

/** The recipe itself when it is in Mine; for one from Discover, its copy, which keeps the maker and the photos. */
export const keepInMine = (recipe) =>
  withCopyLock(async () => {
    const kept = useRecipes.get(recipe.id) ?? copyAmong(useRecipes.all(), recipe);
    if (kept) return kept;
    const copy = await saveRecipe(recipe, {
      source: 'library',
      libraryId: recipe.id,
      original: originalOf(recipe),
      photos: recipe.photos,
    });
    downloadPhotos();
    return copy;
  });

export const setFavourite = (id, favourite) =>
  useRecipes.update(id, (recipe) => recipe && { ...recipe, favourite, updatedAt: database.now() });

export const restoreRecipes = (ids) => records.restoreRecipes(database, ids);

/** Moves recipes to Recently deleted in one transaction. Resolves to `{ undo }`. */
export async function deleteRecipes(ids) {
  await records.deleteRecipes(database, ids);
  return { undo: () => restoreRecipes(ids) };
}

/** Deletes recipes of Recently deleted for good, with their photos. */
export async function eraseRecipes(ids) {
  await records.eraseRecipes(database, ids);
  await records.sweep(database);
}
