// When two records are the same one, whatever their ids.
import { lookKey } from '../recipe/diff.js';
import { TEXTS } from '../recipe/fields.js';

const BOOKKEEPING = ['id', 'ownerId', 'createdAt', 'updatedAt'];

// Records are replaced, never changed, so each one's key is made once.
const recipeKeys = new WeakMap();

/** Equal for two recipes that agree in name, maker, advice and every setting that applies. */
export function recipeKey(recipe) {
  if (!recipeKeys.has(recipe))
    recipeKeys.set(recipe, JSON.stringify([...TEXTS.map(({ id }) => recipe[id] ?? ''), lookKey(recipe)]));
  return recipeKeys.get(recipe);
}

/** Equal for two records that agree in all but their bookkeeping. */
export const contentKey = (record) =>
  JSON.stringify(
    Object.entries(record)
      .filter(([key]) => !BOOKKEEPING.includes(key))
      .sort(([a], [b]) => (a < b ? -1 : 1)),
  );
