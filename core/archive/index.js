export { exportLibrary, exportSharedRecipe } from './write.js';
export { prepareImport } from './import.js';
