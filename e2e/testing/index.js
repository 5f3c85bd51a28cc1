import { test as base, expect } from '@playwright/test';
import { skipOnboarding } from './records.js';
import { serverFixture } from './server.js';

export { readRecords, seedRecords, storedRecipe } from './records.js';
export { expect };

/** Every test gets the real server, and fails on a console error or on a request to any other host. */
export const test = base.extend({
  // `test.use({ freshInstall: true })` starts at onboarding.
  freshInstall: [false, { option: true }],

  workerServer: serverFixture(),
  server: ({ workerServer }, use) => use(workerServer),

  baseURL: ({ server }, use) => use(server.url),

  // Push a pattern for each console error that a test provokes, such as /status of 401/.
  expectedErrors: ({}, use) => use([]),

  async page({ page, server, freshInstall, expectedErrors }, use) {
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.context().on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== new URL(server.url).origin) faults.push(`Request to ${origin}`);
    });
    if (!freshInstall) await skipOnboarding(page);
    await use(page);
    expect(faults.filter((fault) => !expectedErrors.some((pattern) => pattern.test(fault)))).toEqual([]);
  },
});
