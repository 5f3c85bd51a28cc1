import { SETTINGS } from './fields.js';

/** The value that a camera would use: null where the field does not apply. */
export const effectiveValue = (field, recipe) =>
  !field.applies || field.applies(recipe) ? (recipe[field.id] ?? field.default) : null;

/** The settings in which two recipes differ, as `{ field, from, to }`. A field that does not apply counts as null. */
export function diff(a, b) {
  return SETTINGS.map((field) => ({
    field: field.id,
    from: effectiveValue(field, a),
    to: effectiveValue(field, b),
  })).filter(({ from, to }) => from !== to);
}

/** Whether the `diff` is empty. It stops at the first difference, so it suits a pass over a whole library. */
export const hasSameSettings = (a, b) =>
  SETTINGS.every((field) => effectiveValue(field, a) === effectiveValue(field, b));

/** Equal for two recipes exactly when their `diff` is empty, so that recipes can be indexed by their settings. */
export const lookKey = (recipe) => SETTINGS.map((field) => effectiveValue(field, recipe)).join();

export const MAX_COMPARED = 4;

/**
 * The settings on which `recipes` do not all agree, in menu order, as `{ field, values }` with a value for each recipe.
 * A zero does not differ from a setting that does not apply: neither changes the picture.
 */
export function compareRecipes(recipes) {
  return SETTINGS.map((field) => ({
    field: field.id,
    values: recipes.map((recipe) => effectiveValue(field, recipe)),
  })).filter(({ values }) => new Set(values.map((value) => value ?? 0)).size > 1);
}
