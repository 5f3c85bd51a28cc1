import { defineConfig } from '@playwright/test';
import { PHONE, launchOptions } from './e2e/testing/browser.js';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  workers: '50%',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  // Only offline.spec.js has each of its tests download the whole app.
  use: { ...PHONE, launchOptions, serviceWorkers: 'block', actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
