// Makes the README's picture from the running web app. Run `npm run build` first.
import { chromium } from '@playwright/test';
import sharp from 'sharp';
import { PHONE, launchOptions } from '../e2e/testing/browser.js';
import { button, pairDemoCamera } from '../e2e/testing/camera.js';
import { skipOnboarding } from '../e2e/testing/records.js';
import { startThrowawayServer } from '../e2e/testing/server.js';

const TEXT =
  'Summer Walk\nClassic Neg, DR400\nGrain: Strong or Weak, Small\nColor Chrome: Strong, FX Blue: Weak\nWB Auto R+2 B-4\nH -1, S +1, Color +2, Sharp 0, NR -4, Clarity 0';
const GAP = 16;

const server = await startThrowawayServer();
const browser = await chromium.launch(launchOptions);
const page = await browser.newPage({ ...PHONE, baseURL: server.url });
const shots = [];

async function capture() {
  await page.waitForTimeout(1500);
  shots.push(await page.screenshot());
}

await skipOnboarding(page);
await pairDemoCamera(page);
await page.goto('/');
await page.getByRole('radio', { name: 'Grid' }).click();
await capture();

await page.getByRole('tab', { name: 'Palettes' }).click();
await button(page, /^Add/).first().click();
await button(page, /^Load/).first().click();
await button(page, 'Send to the camera').click();
await button(page, 'Undo').waitFor();
await page.goto('/');
await page.getByTestId('recipe-card').nth(1).click();
await capture();
await button(page, 'Send to slot…').click();
await page.getByRole('radio', { name: /^C3/ }).click();
await capture();

await page.goto('/scan');
await button(page, 'Paste text').click();
await page.getByRole('textbox').fill(TEXT);
await button(page, 'Read recipe').click();
await button(page, /^Next to check/).waitFor();
await capture();

await browser.close();
await server.close();

const { width, height } = PHONE.viewport;
const canvas = {
  width: shots.length * (width + GAP) + GAP,
  height: height + 2 * GAP,
  channels: 3,
  background: '#303030',
};
await sharp({ create: canvas })
  .composite(shots.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })))
  .jpeg({ quality: 88 })
  .toFile('docs/screens.jpg');
