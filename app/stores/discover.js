import { create } from 'zustand';
import { request } from '../data/api';
import { createCollection } from './collection';

const CACHE_SIZE = 200;
const CACHE_ID = 'newest';

/** The start of the unfiltered listing, as the server last gave it. */
const useCache = createCollection('discover');
const NONE = [];

export const useCachedRecipes = () => useCache((state) => state.byId.get(CACHE_ID)?.recipes ?? NONE);

/** Every library recipe seen since start-up, by id. Null marks one that the server no longer has. */
export const useSeen = create(() => ({}));

/** Counts the recipes that this device has added to the library, so that open listings load again. */
export const useEdition = create(() => 0);

export const noteLibraryAddition = () => useEdition.setState((edition) => edition + 1);

/** A library entry in the shape that cards, the detail screen and sending share with Mine. */
export function recipeOfEntry({ id, recipe, photos, ...listing }) {
  return { ...recipe, id, listing, photos: photos.map(({ url, ...photo }) => ({ ...photo, remoteUrl: url })) };
}

// The cache only saves a wait, so a failure to store it is not the user's concern.
const reviseCache = (revise) =>
  useCache
    .update(CACHE_ID, (cache) => ({ id: CACHE_ID, recipes: revise(cache?.recipes ?? []).slice(0, CACHE_SIZE) }))
    .catch(() => {});

const remember = (recipes) => useSeen.setState(Object.fromEntries(recipes.map((recipe) => [recipe.id, recipe])));

/** One page of the library, as `{ recipes, cursor }`. `filter` holds the query parameters of `GET /recipes`. */
export async function fetchPage(filter, after) {
  const { items, cursor } = await request('/recipes', { query: { ...filter, cursor: after } });
  const recipes = items.map(recipeOfEntry);
  remember(recipes);
  // A first page replaces the cache, so that a recipe that was taken down leaves it.
  if (!Object.values(filter).some(Boolean)) {
    reviseCache((cached) =>
      after ? [...new Map([...cached, ...recipes].map((recipe) => [recipe.id, recipe])).values()] : recipes,
    );
  }
  return { recipes, cursor };
}

export function forgetLibraryRecipe(id) {
  useSeen.setState({ [id]: null });
  return reviseCache((cached) => cached.filter((recipe) => recipe.id !== id));
}

export async function fetchLibraryRecipe(id) {
  try {
    remember([recipeOfEntry(await request(`/recipes/${encodeURIComponent(id)}`))]);
  } catch (error) {
    if (!['missing', 'refused'].includes(error.kind) || error.status === 429) throw error;
    await forgetLibraryRecipe(id);
  }
}

export const fetchTags = async () => (await request('/tags')).items;
