import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { drawCard, wearCard } from '../core/scan/testing/cards.js';
import { seriousFaults } from './testing/accessibility.js';
import { launchOptions } from './testing/browser.js';
import { button, pairDemoCamera, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { jpegFile, pickFiles } from './testing/pictures.js';
import { pasteText, screenshotFile } from './testing/scan.js';

const ROWS = Object.entries({
  'Film Simulation': 'Classic Chrome',
  'Grain Effect': 'Weak, Small',
  'White Balance': 'Daylight',
  'WB Shift': '+2 Red & -4 Blue',
  'Dynamic Range': 'DR200',
  Highlight: '-1.5',
  Shadow: '+1',
  Color: '0',
  'Noise Reduction': '-4',
});
const STATED = {
  baseSim: 'classicChrome',
  grainStrength: 'weak',
  grainSize: 'small',
  wbMode: 'daylight',
  wbShiftR: 2,
  wbShiftB: -4,
  dynamicRange: 'DR200',
  highlight: -1.5,
  shadow: 1,
  color: 0,
  highIsoNR: -4,
};
const TEXT = ROWS.map((row) => row.join(': ')).join('\n');

// Chromium's fake video device plays this file as the camera's view.
const VIEW = join(tmpdir(), `camera-film-recipe-view-${process.pid}.mjpeg`);
test.use({
  launchOptions: {
    ...launchOptions,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${VIEW}`],
  },
});
test.afterAll(() => rm(VIEW, { force: true }));

const pick = (page, files) => pickFiles(page, button(page, 'Screenshots'), files);

async function save(page) {
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Harbour');
  await page.getByRole('textbox', { name: 'Maker' }).fill('A friend');
  await button(page, 'Save').click();
  await expect(button(page, 'Send to slot…')).toBeVisible();
  return readRecords(page, 'recipe');
}

test('pasted text is reviewed, saved and sent to a slot of the virtual camera', async ({ page }) => {
  await pairDemoCamera(page);
  await page.goto('/scan');
  await button(page, 'Paste text').click();
  await pasteText(page, `${TEXT}\nClarity: +8`);
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Next to check (1)').click();
  await expect(page.getByTestId('field-clarity')).toContainText('It says +8');
  await button(page, 'Looks right').click();
  expect(await save(page)).toMatchObject([{ ...STATED, clarity: 5 }]);

  await button(page, 'Send to slot…').click();
  await page.getByRole('radio', { name: /^C3/ }).click();
  await button(page, 'Send to C3').click();
  await expect
    .poll(async () => (await storedDemoBody(page)).getSlots()[2])
    .toMatchObject({ ...STATED, name: 'Harbour', clarity: 5 });
});

test('two overlapping screenshots make one recipe, and a doubt shows its strip of the picture', async ({ page }) => {
  await page.goto('/scan');
  await pick(page, [
    await screenshotFile(ROWS.slice(0, 6), 'Harbour'),
    await screenshotFile([...ROWS.slice(4), ['Clarity', '+8']]),
  ]);
  await expect(page.getByRole('progressbar')).toBeVisible();
  await page.getByTestId('setting-clarity').click();
  await expect(page.getByTestId('field-clarity').locator('img')).toBeVisible();
  await button(page, 'Looks right').click();
  expect(await save(page)).toMatchObject([{ ...STATED, clarity: 5 }]);
});

test('the camera reads a card held at a slant, after a retake', async ({ page, context }) => {
  const card = await drawCard({ title: 'Harbour', rows: ROWS, theme: 'cream' });
  const photo = await wearCard(card, { tilt: -4, yaw: 10, blur: 0.8, shade: 0.3 });
  await writeFile(VIEW, await sharp(photo).resize(960, 1280).jpeg().toBuffer());
  await context.grantPermissions(['camera']);
  await page.goto('/scan');
  await page.getByRole('switch', { name: 'Torch' }).click();
  await expect(page.getByRole('switch', { name: 'Torch' })).toBeChecked();
  expect(await seriousFaults(page)).toEqual([]);
  const hasView = () => document.querySelector('video')?.readyState === 4;
  await page.waitForFunction(hasView);
  await button(page, 'Take photo').click();
  await button(page, 'Retake').click();
  await page.waitForFunction(hasView);
  await button(page, 'Take photo').click();
  await button(page, 'Read recipe').click();
  expect(await save(page)).toMatchObject([{ ...STATED, source: 'scan' }]);
});

test('a denied camera leaves screenshots and text', async ({ page, context }) => {
  await context.grantPermissions([]);
  await page.goto('/scan');
  await expect(page.getByRole('heading', { name: 'Camera access is off' })).toBeVisible();
  await expect(button(page, 'Take photo')).toBeDisabled();
  await expect(button(page, 'Screenshots')).toBeEnabled();
  await expect(button(page, 'Paste text')).toBeEnabled();
});

test('Scan opens on the way last used, so that pasting does not start the camera', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await page.goto('/scan/text');
  await pasteText(page, TEXT);
  await save(page);
  await page.goto('/scan');
  await expect(page.getByRole('textbox', { name: 'Recipe text' })).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);

  await pick(page, [await screenshotFile(ROWS)]);
  await expect(page.getByTestId('source-picture')).toBeVisible();
  await page.goto('/scan');
  await expect(button(page, 'Choose screenshots')).toBeVisible();
  await expect(page.locator('video')).toHaveCount(0);
});

test('text and pictures with no recipe, or past a limit, say so', async ({ page }) => {
  await page.goto('/scan');
  await pick(page, [await jpegFile('teal', { width: 8000, height: 6400 })]);
  await expect(page.getByRole('alert')).toContainText('52 megapixels, and the limit is 50');
  await pick(page, [{ name: 'notes.png', mimeType: 'image/png', buffer: Buffer.from('not a picture') }]);
  await expect(page.getByRole('alert')).toContainText('could not be opened as a picture');
  await pick(page, [await screenshotFile([['Flour', '500 g']], 'Bread')]);
  await expect(page.getByText('No recipe found')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await page.goto('/scan/text');
  await pasteText(page, 'We walked across the bridge at 5.');
  await expect(page.getByText('No recipe in this text.')).toBeVisible();
  await pasteText(page, TEXT.padEnd(5 * 1024 * 1024 + 1));
  await expect(page.getByText('larger than 5 MB')).toBeVisible();
});

test('the text reader is fetched on first use, and again after that fails', async ({
  page,
  context,
  expectedErrors,
}) => {
  expectedErrors.push(/Failed to load resource/);
  const fetched = [];
  context.on('request', (request) => request.url().includes('/ocr/') && fetched.push(request.url()));
  await context.route('**/eng.traineddata.gz', (route) => route.abort());
  await page.goto('/scan');
  await expect(button(page, 'Screenshots')).toBeVisible();
  expect(fetched).toEqual([]);
  await pick(page, [await screenshotFile(ROWS)]);
  await expect(page.getByRole('alert')).toContainText('The text reader could not be loaded');
  await context.unrouteAll();
  await button(page, 'Read recipe').click();
  expect(await save(page)).toMatchObject([STATED]);
});
