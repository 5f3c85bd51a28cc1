/**
 * @typedef {object} RecipeFilter What narrows and orders a list of recipes.
 * @property {string} query
 * @property {string[]} baseSims
 * @property {string[]} tags
 * @property {string | null} light A `LIGHTS` value.
 * @property {boolean} favourites
 * @property {boolean} onMyCamera
 * @property {string} sort A `SORTS` value.
 */

/** Spread over a filter, this clears it and keeps its order. */
export const NOT_NARROWED = { query: '', baseSims: [], tags: [], light: null, favourites: false, onMyCamera: false };

/** @type {RecipeFilter} */
export const NO_FILTER = { ...NOT_NARROWED, sort: 'newest' };

export const isNarrowed = ({ query, baseSims, tags, light, favourites, onMyCamera }) =>
  query !== '' || baseSims.length > 0 || tags.length > 0 || light !== null || favourites || onMyCamera;

const dateOf = (recipe) => recipe.createdAt ?? recipe.listing?.publishedAt ?? '';

function sortByDate(recipes) {
  return recipes
    .map((recipe) => ({ recipe, time: Date.parse(dateOf(recipe)) || 0 }))
    .sort((a, b) => b.time - a.time)
    .map(({ recipe }) => recipe);
}

function sortByName(recipes) {
  const { compare } = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
  return [...recipes].sort((a, b) => compare(a.name, b.name));
}

export const SORTS = [
  { value: 'newest', label: 'Newest first', sort: sortByDate },
  { value: 'name', label: 'By name', sort: sortByName },
];

// A store's list is replaced, never changed, so the library and every picker share one sorted copy.
const sortedLists = new WeakMap();

export function sortRecipes(recipes, sort) {
  if (!sortedLists.has(recipes)) sortedLists.set(recipes, {});
  return (sortedLists.get(recipes)[sort] ??= SORTS.find(({ value }) => value === sort).sort(recipes));
}
