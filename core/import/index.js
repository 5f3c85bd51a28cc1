export { withPages, withText } from './addPage.js';
export * from './checklist.js';
export { padded, regionOfLine, regionOfList } from './regions.js';
export * from './review.js';
export { readSources } from './sources.js';
export { findShareCodes } from './texts.js';
