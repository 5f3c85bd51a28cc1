import { describeChanges } from './format.js';
import { validateRecipe } from './validate.js';
import { settingsOf } from './versions.js';

/**
 * What a copy of a library recipe keeps as its `original`, to say later how it was tuned.
 * @returns {{ name: string, settings: object }}
 */
export const originalOf = (libraryRecipe) => ({ name: libraryRecipe.name, settings: settingsOf(libraryRecipe) });

/** How a copy differs from its original, in words. An `original` can arrive in anyone's file, so it is checked first. */
export function describeTuning(recipe, original = recipe.original) {
  const isValid = original && Object.keys(validateRecipe({ ...original.settings, name: original.name })).length === 0;
  return isValid ? describeChanges(original.settings, recipe) : [];
}
