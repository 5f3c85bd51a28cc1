export { findShareCodeInPixels } from './code/qr.js';
export * from './model.js';
export * from './photo/index.js';
export { parseRecipeText, parseRecipeTexts, readLineAs, readRecipeFile, readRecipeText } from './read.js';
export { writeRecipesCsv } from './tables/writeCsv.js';
