export { describePoint, readDegrees, readPoint } from './coordinates.js';
export { lightAcrossDay, lightPhases } from './phases.js';
export { describeLight } from './describe.js';
export * from './plan.js';
export { describeZone, instantAt, isKnownZone, wallClock } from './zones.js';
