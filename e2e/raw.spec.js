import { readFile } from 'node:fs/promises';
import sharp from 'sharp';
import { seedCabledDemo } from './testing/cable.js';
import { button } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { jpegFile, pickFiles } from './testing/pictures.js';
import { unlock } from './testing/purchases.js';

const RECIPES = [
  storedRecipe({
    id: 'a',
    name: 'Amber Hour',
    baseSim: 'classicNeg',
    dynamicRange: 'DR400',
    wbShiftR: 5,
    wbShiftB: -6,
  }),
  storedRecipe({ id: 'b', name: 'Bright Field', baseSim: 'velvia', color: 3 }),
  storedRecipe({ id: 'c', name: 'Charcoal', baseSim: 'acrosR', shadow: 3 }),
];

async function open(page, path, { recipes = RECIPES, switches = { cable: true }, model } = {}) {
  await unlock(page);
  await seedRecords(page, { recipe: recipes });
  await seedCabledDemo(page, switches, model);
  await page.goto(path);
}

async function exported(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), ...(await sharp(await readFile(await download.path())).metadata()) };
}

for (const [path, feature, action] of [
  ['/raw-preview?id=a', 'RAW preview', 'Render'],
  ['/bracket', 'Virtual bracket', 'Render all'],
]) {
  test(`${feature} is locked without Pro`, async ({ page }) => {
    await seedRecords(page, { recipe: RECIPES });
    await seedCabledDemo(page, { cable: true });
    await page.goto(path);
    await expect(page.getByText(`${feature} is part of Pro`)).toBeVisible();
    await expect(button(page, action)).toHaveCount(0);
  });

  test(`${feature} asks for the cable`, async ({ page }) => {
    await open(page, path, { switches: {} });
    await expect(page.getByText('Connect USB-C', { exact: true })).toBeVisible();
    await expect(button(page, action)).toBeDisabled();
    await button(page, 'Plug in the demo camera').click();
    await expect(button(page, action)).toBeEnabled();
  });
}

test('a RAW from the card is previewed, guided through both changes of mode', async ({ page }) => {
  await open(page, '/raw-preview?id=a');
  await button(page, 'From card').click();
  await expect(page.getByText(/CONNECTION MODE > USB CARD READER/)).toBeVisible();
  await button(page, 'Change it on the demo camera').click();
  await page.getByRole('button', { name: /DEMO0002\.RAF/ }).click();
  await expect(page.getByText(/CONNECTION MODE > USB RAW CONV/)).toBeVisible();
  await expect(button(page, 'Render')).toBeDisabled();
  await button(page, 'Change it on the demo camera').click();
  await button(page, 'Render').click();

  await expect(page.getByText('The frame was shot at DR200, so this has DR200 in place of DR400.')).toBeVisible();
  expect(await exported(page, button(page, 'Export'))).toMatchObject({ name: 'demo0002-amber-hour.jpg', width: 1920 });
  await button(page, 'Zoom into DEMO0002.RAF in Amber Hour').click();
  await expect(page.getByRole('dialog', { name: 'DEMO0002.RAF in Amber Hour' })).toBeVisible();
});

test('a RAW from Files is rendered, and any other file is refused', async ({ page }) => {
  await open(page, '/raw-preview');
  await pickFiles(page, button(page, 'From Files'), await jpegFile('red'));
  await expect(page.getByText('That is not a Fujifilm RAW file.')).toBeVisible();
  const buffer = Buffer.concat([Buffer.from('FUJIFILMCCD-RAW '), Buffer.alloc(3e6)]);
  await pickFiles(page, button(page, 'From Files'), {
    name: 'DSCF1234.RAF',
    mimeType: 'application/octet-stream',
    buffer,
  });
  await page.getByRole('button', { name: 'Choose a recipe' }).click();
  await page.getByRole('button', { name: /Charcoal/ }).click();
  await button(page, 'Render').click();
  await expect(page.getByRole('img', { name: 'DSCF1234.RAF in Charcoal' })).toBeVisible();
});

test('a bracket renders every recipe, and chosen pictures are kept, attached and exported', async ({ page }) => {
  await open(page, '/bracket');
  await button(page, 'Render all').click();
  await expect(page.getByText(/3 of 3 rendered/)).toBeVisible();
  const choose = (name) => page.getByRole('checkbox', { name }).click();

  await choose('Charcoal');
  await choose('Amber Hour');
  await button(page, 'Keep').click();
  await expect(page.getByText('Kept in the app')).toBeVisible();
  await choose('Bright Field');
  await button(page, 'Attach to recipe').click();
  await expect(page.getByText('Added to the recipe’s photos')).toBeVisible();
  expect(await readRecords(page, 'photo')).toMatchObject([{ recipeId: 'b', illustration: true }]);
  await choose('Bright Field');
  expect(await exported(page, button(page, 'Export'))).toMatchObject({
    name: 'demo-frame-bright-field.jpg',
    width: 960,
  });

  await page.reload();
  expect(await exported(page, button(page, 'Export kept Charcoal'))).toMatchObject({ format: 'jpeg' });
  await button(page, 'Delete kept Charcoal').click();
  await button(page, 'Delete').click();
  await expect.poll(() => readRecords(page, 'render')).toMatchObject([{ recipeName: 'Amber Hour' }]);
});

test('cancelling a bracket keeps the finished renders', async ({ page }) => {
  const recipes = Array.from({ length: 60 }, (_, index) =>
    storedRecipe({ id: `r${index}`, name: `Look ${index + 10}` }),
  );
  await open(page, '/bracket', { recipes });
  await button(page, 'Render all').click();
  await expect(page.getByRole('checkbox', { name: 'Look 11' })).toBeEnabled();
  await button(page, 'Cancel').click();
  await expect(page.getByText(/Cancelled: \d+ of 60 rendered/)).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Look 10' })).toBeEnabled();
});

test('a bracket leaves out unticked recipes, and names a simulation that the body lacks', async ({ page }) => {
  await open(page, '/bracket', { model: 'X-T3' });
  await page.getByRole('button', { name: '3 of 3 in Mine' }).click();
  await page.getByRole('checkbox', { name: /Charcoal/ }).click();
  await button(page, 'Close').click();
  await button(page, 'Render all').click();
  await expect(page.getByText(/1 of 2 rendered/)).toBeVisible();
  await expect(page.getByText(/The X-T3 does not have Classic Neg/)).toBeVisible();
});
