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

// Each run is done within a frame, on a slow phone too, and the first waits until the list has been drawn.
const SLICE = 50;
const LONGEST_RUN_MS = 10;
const FIRST_RUN_MS = 300;

/** Indexes the recipes, and then fits them to the body, so that no key or chip has to. It yields after each slice. */
function* prepare(recipes, body) {
  for (const work of [prepareSearch, (slice) => recipesThatWorkOn(body, slice)]) {
    for (let start = 0; start < recipes.length; start += SLICE) yield work(recipes.slice(start, start + SLICE));
  }
}

function usePreparedSearch(recipes, body) {
  useEffect(() => {
    const slices = prepare(recipes, body);
    let timer;
    function runForAWhile() {
      const deadline = Date.now() + LONGEST_RUN_MS;
      while (Date.now() < deadline) if (slices.next().done) return;
      timer = setTimeout(runForAWhile);
    }
    timer = setTimeout(runForAWhile, FIRST_RUN_MS);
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
