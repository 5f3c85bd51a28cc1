export { diff, lookKey } from './diff.js';
export * from './fields.js';
export { describeSettings, formatSigned, formatValue } from './format.js';
export { filterRecipes, foldText, searchTextOf, searchWords } from './search.js';
export { SIMULATIONS, isColour, isMono } from './simulations.js';
export { MAX_TEXT_LENGTH, parseRecipeText, parseRecipeTexts } from './text/index.js';
export { isWebAddress, validateRecipe } from './validate.js';
export * from './code/index.js';
export * from './photo/index.js';
