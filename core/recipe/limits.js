import { RecipeInputError } from './errors.js';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_TEXT_LENGTH = MAX_FILE_BYTES;
export const MAX_RECIPES = 5000;

/** Refuses a text or a file as soon as it is known to hold too many recipes. */
export function checkCount(count) {
  if (count > MAX_RECIPES)
    throw new RecipeInputError('This holds more than 5,000 recipes. Split it, and bring in one part at a time.');
}
