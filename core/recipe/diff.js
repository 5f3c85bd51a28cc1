import { SETTINGS, applies } from './fields.js';

/** The value that a camera would use: null where the field does not apply. */
export const effectiveValue = (field, recipe) =>
  applies(field.id, recipe) ? (recipe[field.id] ?? field.default) : null;

/** The settings in which two recipes differ, as `{ field, from, to }`. A field that does not apply counts as null. */
export function diff(a, b) {
  return SETTINGS.map((field) => ({
    field: field.id,
    from: effectiveValue(field, a),
    to: effectiveValue(field, b),
  })).filter(({ from, to }) => from !== to);
}

/** Equal for two recipes exactly when their `diff` is empty, so that recipes can be indexed by their settings. */
export const lookKey = (recipe) => SETTINGS.map((field) => effectiveValue(field, recipe)).join();

export const MAX_COMPARED = 4;

/** The settings on which `recipes` do not all agree, in menu order, as `{ field, values }` with a value for each recipe. */
export function compareRecipes(recipes) {
  const differing = new Set(recipes.flatMap((recipe) => diff(recipes[0], recipe).map(({ field }) => field)));
  return SETTINGS.filter(({ id }) => differing.has(id)).map((field) => ({
    field: field.id,
    values: recipes.map((recipe) => effectiveValue(field, recipe)),
  }));
}
