export { openArchive, writeArchive } from './container.js';
export { importArchive, planImport } from './import.js';
export { countRecords } from './kinds.js';
