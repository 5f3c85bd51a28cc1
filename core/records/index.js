export { markId } from './consequences.js';
export { createDatabase } from './database.js';
export { storing } from './errors.js';
export {
  PARKED_PREFIX,
  openStoredText,
  openWithFormat,
  recordKey,
  splitKey,
  toStoredText,
  withFormat,
} from './formats.js';
export { recipeKey } from './identity.js';
export { KINDS, describeRecord, isValidRecord, kindsThatAre, referencesOf } from './kinds.js';
export { conflictCopy, createTwinFinder, mergeRecords, saveEdit } from './merge.js';
export { blankRecipe, deleteRecipes, eraseRecipes, restoreRecipes, saveRecipes } from './recipes.js';
export { DAYS_IN_RECENTLY_DELETED, daysLeft, holdFiles, sweep, sweepFile, withFilesHeld } from './sweep.js';
export { UNREAD } from './table.js';
export { PALETTE_POSITIONS, photoPath } from './validity.js';
