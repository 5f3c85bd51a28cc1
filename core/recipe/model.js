// A recipe's own rules. The readers are far larger, so the first screen and the server import only this.
export { closestRecipes } from './closest.js';
export { RecipeInputError } from './errors.js';
export { MAX_COMPARED, compareRecipes, diff, hasSameSettings, lookKey } from './diff.js';
export * from './fields.js';
export { NOT_NARROWED, NO_FILTER, SORTS, isNarrowed, sortRecipes } from './filter.js';
export { prepareSearch, searchRecipes } from './find.js';
export { describeChanges, describeSettings, formatSigned, formatValue } from './format.js';
export { LIGHTS, lightsOf } from './lights.js';
export { describeTuning, originalOf } from './original.js';
export { writeRecipeText } from './plainText.js';
export { foldText, searchTextOf, searchWords } from './search.js';
export { SIMULATIONS, isColour, isMono } from './simulations.js';
export { MAX_FILE_BYTES, MAX_RECIPES, MAX_TEXT_LENGTH } from './limits.js';
export { readTags, tagsOf } from './tags.js';
export { isWebAddress, validateRecipe } from './validate.js';
export { MAX_VERSIONS, isValidHistory, mergeHistories, settingsOf, versionsOf, withVersion } from './versions.js';
export * from './code/index.js';
