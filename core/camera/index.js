export { fitRecipe } from './bodies/fit.js';
export { findBody, missingFields, simulationsOf, slotSupport } from './bodies/profile.js';
export { slotName } from './bodies/slot-name.js';
export { BODIES } from './bodies/table.js';
export { realClock } from './clock.js';
export { CameraError, PAIRING_PATH, asCameraError } from './errors.js';
export { planWrite } from './plan.js';
export { DEMO_BODIES, createVirtualBody } from './virtual/body.js';
