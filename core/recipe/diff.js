import { SETTINGS, applies } from './fields.js';

const effective = (field, recipe) => (applies(field.id, recipe) ? (recipe[field.id] ?? field.default) : null);

/** The settings in which two looks differ, as `{ field, from, to }`. A field that does not apply counts as null. */
export function diff(a, b) {
  return SETTINGS.map((field) => ({ field: field.id, from: effective(field, a), to: effective(field, b) })).filter(
    ({ from, to }) => from !== to,
  );
}

/** Equal for two recipes exactly when their `diff` is empty, so that looks can be indexed. */
export const lookKey = (recipe) => SETTINGS.map((field) => effective(field, recipe)).join();
