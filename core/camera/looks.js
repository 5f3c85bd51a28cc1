// From what a slot holds back to recipes.
import { SETTINGS, clampToField, completeRecipe, lookKey } from '../recipe/model.js';
import { fitRecipe } from './profiles/fit.js';
import { slotName } from './profiles/slot-name.js';

/** The first of `recipes` that would put the `held` settings in a slot of this body, preferring one of the same name. */
export function findLook(body, held, recipes) {
  const key = lookKey(held);
  const matches = recipes
    .filter(({ baseSim }) => baseSim === held.baseSim)
    .map((recipe) => ({ recipe, sent: fitRecipe(body, recipe).recipe }))
    .filter(({ sent }) => lookKey(sent) === key);
  return (matches.find(({ sent }) => sent.name === held.name) ?? matches[0])?.recipe;
}

/** The first of `recipes` that is what the slot holds: the same settings with nothing rounded or left out, and its name. */
export function findExactRecipe(body, held, recipes) {
  if (held.unknown) return undefined;
  const key = lookKey(held);
  return recipes.find(
    (recipe) => recipe.baseSim === held.baseSim && lookKey(recipe) === key && slotName(recipe.name, body) === held.name,
  );
}

/** A slot as a recipe, and the settings that were `clamped` on the way, as `{ field, from, to }`. */
export function recipeOfSlot(held, slot) {
  const recipe = completeRecipe({ ...held, name: held.name.trim() || `C${slot}` });
  const clamped = SETTINGS.filter(({ id, kind }) => kind === 'number' && recipe[id] !== null)
    .map(({ id }) => ({ field: id, from: recipe[id], to: clampToField(id, recipe[id]) }))
    .filter(({ from, to }) => from !== to);
  for (const { field, to } of clamped) recipe[field] = to;
  return { recipe, clamped };
}
