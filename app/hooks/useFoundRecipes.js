import { useEffect, useMemo } from 'react';
import { fitRecipe } from '../../core/camera';
import { prepareSearch, searchRecipes, sortRecipes } from '../../core/recipe';

/** Whether the body can hold the recipe exactly. */
export function worksOn(body, recipe) {
  const { blocked, leftOut, rounded } = fitRecipe(body, recipe);
  return !blocked && leftOut.length === 0 && rounded.length === 0;
}

// Each slice is done well within a frame, and the first waits until the list has been drawn.
const SLICE = 400;
const FIRST_SLICE_MS = 300;

function usePreparedSearch(recipes) {
  useEffect(() => {
    let timer;
    const prepareFrom = (start) => {
      prepareSearch(recipes.slice(start, start + SLICE));
      if (start + SLICE < recipes.length) timer = setTimeout(() => prepareFrom(start + SLICE));
    };
    timer = setTimeout(() => prepareFrom(0), FIRST_SLICE_MS);
    return () => clearTimeout(timer);
  }, [recipes]);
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
    () => sorted.filter((recipe) => (!favourites || recipe.favourite) && (!wantedBody || worksOn(wantedBody, recipe))),
    [sorted, favourites, wantedBody],
  );
  usePreparedSearch(sorted);
  return useMemo(() => searchRecipes(candidates, filter), [candidates, filter]);
}
