import { seedRecords } from './records.js';

/** Starts the app with Pro bought. Call it before the first `page.goto`. */
export const unlock = (page, { expiresAt = '2999-01-01T12:00:00.000Z' } = {}) =>
  seedRecords(page, { receipt: [{ id: 'pro-year', expiresAt, onDevice: true }] });
