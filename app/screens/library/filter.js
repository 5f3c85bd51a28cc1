import { fitRecipe } from '../../../core/camera';
import { searchRecipes } from '../../../core/recipe';

export const NO_FILTER = { query: '', baseSims: [], tags: [], sort: 'newest', favourites: false, onMyCamera: false };

const collator = new Intl.Collator(undefined, { numeric: true, sensitivity: 'base' });
const dateOf = (recipe) => recipe.createdAt ?? recipe.listing?.publishedAt ?? '';

export const SORTS = [
  { value: 'newest', label: 'Newest first', compare: (a, b) => (dateOf(a) < dateOf(b)) - (dateOf(a) > dateOf(b)) },
  { value: 'name', label: 'By name', compare: (a, b) => collator.compare(a.name, b.name) },
];

export const sortRecipes = (recipes, sort) => [...recipes].sort(SORTS.find(({ value }) => value === sort).compare);

/** Whether the body can hold the look exactly. */
export function worksOn(body, recipe) {
  const { blocked, leftOut, rounded } = fitRecipe(body, recipe);
  return !blocked && leftOut.length === 0 && rounded.length === 0;
}

export const applyFilter = (recipes, filter, body) =>
  searchRecipes(recipes, filter).recipes.filter(
    (recipe) => (!filter.favourites || recipe.favourite) && (!filter.onMyCamera || !body || worksOn(body, recipe)),
  );

export const isNarrowed = ({ query, baseSims, tags, favourites, onMyCamera }) =>
  query !== '' || baseSims.length > 0 || tags.length > 0 || favourites || onMyCamera;

const MOST_TAGS = 60;

/** The tags in use, most used first. */
export function tagsOf(recipes) {
  const counts = new Map();
  for (const tag of recipes.flatMap((recipe) => recipe.tags)) counts.set(tag, (counts.get(tag) ?? 0) + 1);
  return [...counts.keys()].sort((a, b) => counts.get(b) - counts.get(a)).slice(0, MOST_TAGS);
}
