export { runBracket } from '../../jobs/bracket.js';
export { CONTROLS } from './controls.js';
export { checkRaw } from './conversion.js';
export { createUsbLink, tetherProblem } from './link.js';
export { modeSteps } from './modes.js';
export { createBulkConnection } from '../../ptp/bulk.js';
export { FUJIFILM_VENDOR_ID } from '../../ptp/codes.js';
export { createCommandConnection } from '../../ptp/commands.js';
