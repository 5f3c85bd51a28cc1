import { completeRecipe, lookKey, validateRecipe } from '../../core/recipe';
import { newId } from '../data/ids';
import { createCollection } from './collection';
import { addPhoto, deletePhotoFile, downloadPhotos, removePhoto, usePhotos } from './photos';

const isWhole = (recipe) =>
  Array.isArray(recipe.tags) && Array.isArray(recipe.photoIds) && Object.keys(validateRecipe(recipe)).length === 0;

/** Mine. */
export const useRecipes = createCollection('recipe', { personal: true, isWhole });

/** Those of the photos that no recipe lists. The two sides of a sync conflict share theirs. */
function unlistedPhotos(ids) {
  const listed = new Set(ids.length > 0 ? useRecipes.all().flatMap((recipe) => recipe.photoIds) : []);
  return ids.flatMap((id) => (listed.has(id) ? [] : (usePhotos.get(id) ?? [])));
}

/** A recipe in Mine with the same settings, other than the one with `exceptId`. */
export function findSameLook(recipe, exceptId) {
  const key = lookKey(recipe);
  return useRecipes.all().find((other) => other.id !== exceptId && lookKey(other) === key);
}

/**
 * Creates a recipe, or changes the one with `id`, and resolves to it.
 * `photos` replaces its photos: stored ones keep their `id`, and others are as `addPhoto` takes them.
 */
export async function saveRecipe(values, { id = newId(), photos, ...details } = {}) {
  const fields = { ...completeRecipe(values), tags: values.tags ?? [] };
  const [fault] = Object.values(validateRecipe({ ...fields, photoIds: photos }));
  if (fault) throw new Error(fault);

  const now = new Date().toISOString();
  const blank = {
    id,
    ownerId: null,
    source: 'scratch',
    libraryId: null,
    favourite: false,
    photoIds: [],
    createdAt: now,
  };
  const before = useRecipes.get(id)?.photoIds ?? [];
  const photoIds = [];
  try {
    for (const photo of photos ?? []) photoIds.push(photo.id ?? (await addPhoto(id, photo)).id);
    return await useRecipes.update(id, (old = blank) => ({
      ...old,
      ...fields,
      ...details,
      ...(photos && { photoIds }),
      updatedAt: now,
    }));
  } finally {
    // Photos that were taken out, or stored for a save that then failed. Leaving one behind costs only space.
    await Promise.allSettled(unlistedPhotos([...before, ...photoIds]).map(removePhoto));
  }
}

/** The copy of a Discover recipe among `recipes`, unless its settings were changed since. */
export const copyAmong = (recipes, recipe) =>
  recipes.find((copy) => copy.libraryId === recipe.id && lookKey(copy) === lookKey(recipe));

/** The recipe itself when it is in Mine; for one from Discover, its copy, which keeps the maker and the photos. */
export async function keepInMine(recipe) {
  const kept = useRecipes.get(recipe.id) ?? copyAmong(useRecipes.all(), recipe);
  if (kept) return kept;
  const copy = await saveRecipe(recipe, { source: 'library', libraryId: recipe.id, photos: recipe.photos });
  downloadPhotos();
  return copy;
}

export const setFavourite = (id, favourite) =>
  useRecipes.update(id, (recipe) => recipe && { ...recipe, favourite, updatedAt: new Date().toISOString() });

/** Resolves to `undo`, and to `finish`, which frees the photo files unless the deletion was undone. */
export async function deleteRecipe(recipe) {
  await useRecipes.remove(recipe.id);
  const photos = unlistedPhotos(recipe.photoIds);
  for (const photo of photos) await usePhotos.remove(photo.id);
  return {
    async undo() {
      await usePhotos.saveMany(photos);
      await useRecipes.save(recipe);
    },
    finish: () => Promise.allSettled(photos.map(deletePhotoFile)),
  };
}
