import { useEffect, useMemo } from 'react';
import { fitRecipe } from '../../core/camera/profiles/fit';
import { prepareSearch, searchRecipes, sortRecipes } from '../../core/recipe/model';

// Records are replaced, never changed, so each is fitted to a body once. Bodies are compared by what they say.
let fitted = { bodyText: null, verdicts: null };

/** Those of the recipes that the body can hold exactly; with no body, all of them. */
export function recipesThatWorkOn(body, recipes) {
  if (!body) return recipes;
  const bodyText = JSON.stringify(body);
  if (fitted.bodyText !== bodyText) fitted = { bodyText, verdicts: new WeakMap() };
  const { verdicts } = fitted;
  return recipes.filter((recipe) => {
    if (!verdicts.has(recipe)) {
      const { blocked, leftOut, rounded } = fitRecipe(body, recipe);
      verdicts.set(recipe, !blocked && leftOut.length === 0 && rounded.length === 0);
    }
    return verdicts.get(recipe);
  });
}

// Each slice is done well within a frame, and the first waits until the list has been drawn.
const SLICE = 300;
const FIRST_SLICE_MS = 300;

/** Indexes the recipes and fits them to the body while the app is idle, so that no key or chip has to. */
function usePreparedSearch(recipes, body) {
  useEffect(() => {
    let timer;
    const prepareFrom = (start) => {
      const slice = recipes.slice(start, start + SLICE);
      prepareSearch(slice);
      recipesThatWorkOn(body, slice);
      if (start + SLICE < recipes.length) timer = setTimeout(() => prepareFrom(start + SLICE));
    };
    timer = setTimeout(() => prepareFrom(0), FIRST_SLICE_MS);
    return () => clearTimeout(timer);
  }, [recipes, body]);
}

/**
 * What `searchRecipes` finds for a RecipeFilter; `body` is the paired camera's, or null.
 * Each stage is kept apart, so that a key in the search box neither sorts nor fits recipes again.
 */
export default function useFoundRecipes(recipes, filter, body) {
  const { sort, favourites, onMyCamera } = filter;
  const sorted = useMemo(() => sortRecipes(recipes, sort), [recipes, sort]);
  const wantedBody = onMyCamera ? body : null;
  const candidates = useMemo(
    () => recipesThatWorkOn(wantedBody, favourites ? sorted.filter((recipe) => recipe.favourite) : sorted),
    [sorted, favourites, wantedBody],
  );
  usePreparedSearch(sorted, body);
  return useMemo(() => searchRecipes(candidates, filter), [candidates, filter]);
}
