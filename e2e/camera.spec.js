import { createVirtualBody } from '../core/camera/index.js';
import { seriousFaults } from './testing/accessibility.js';
import { attachOverWebUsb } from './testing/cable.js';
import { button, headline, pairDemoCamera } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

test.describe('on a first run', () => {
  test.use({ freshInstall: true });

  test('onboarding gives the menu path and both notices, pairs, and leads to the library once', async ({ page }) => {
    await page.goto('/');
    await button(page, 'Pair a camera').click();
    for (const text of ['PAIRING REGISTRATION', 'replaces XApp’s registration', 'outside its warranty'])
      await expect(page.getByText(text)).toBeVisible();
    await button(page, 'Try the demo camera').click();
    await expect(page.getByText('Demo camera (X-T50) · firmware 1.32 · 7 slots')).toBeVisible();
    await expect(page.getByText('Bluetooth: confirmed by others')).toBeVisible();
    await button(page, 'Done').click();
    await expect(page.getByText('Harbour Evening')).toBeVisible();
    await page.goto('/');
    await expect(page.getByText('Harbour Evening')).toBeVisible();
    await expect(button(page, 'Skip')).toBeHidden();
  });
});

test('slots are matched to the library by their settings, and saved to Mine or as a palette', async ({ page }) => {
  const vivid = storedRecipe({ id: 'vivid', name: 'Vivid', baseSim: 'velvia', wbMode: 'daylight', color: 1 });
  await seedRecords(page, { recipe: [vivid] });
  await pairDemoCamera(page);
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'C2 Landscape').click();
  await expect(page.getByText('These are the settings of “Vivid”, in Mine.')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'C4 Street Mono').click();
  await button(page, 'Save to Mine').click();
  await expect(page.getByText('Saved “Street Mono” to Mine')).toBeVisible();

  await button(page, 'Save all as a palette').click();
  await expect(button(page, 'C2 Landscape')).toBeVisible();
  const recipes = await readRecords(page, 'recipe');
  expect(recipes.filter(({ name }) => name === 'Street Mono')).toMatchObject([{ baseSim: 'acrosR', shadow: 2 }]);
});

test('cameras are switched and forgotten', async ({ page }) => {
  await pairDemoCamera(page, 'X-H2');
  await expect(page.getByText('Bluetooth: needs a set-up')).toBeVisible();
  await button(page, 'Your cameras').click();
  await page.getByRole('radio', { name: /X-T50/ }).click();
  await expect(page.getByText('A simulated X-T50', { exact: true })).toBeVisible();
  await button(page, 'Your cameras').click();
  await button(page, 'Forget Demo camera (X-T50)').click();
  await button(page, 'Forget').click();
  await expect(page.getByText('A simulated X-H2', { exact: true })).toBeVisible();
  expect(await readRecords(page, 'camera')).toMatchObject([{ model: 'X-H2' }]);
});

test('a camera on the cable needs no pairing', async ({ page }) => {
  await attachOverWebUsb(page, createVirtualBody({ model: 'X-H2' }));
  await page.goto('/camera');
  await button(page, 'Pair a camera').click();
  await button(page, 'Use a USB-C cable').click();
  await button(page, 'Find camera on USB').click();
  await expect(headline(page, 'Connected')).toBeVisible();
  await button(page, 'Done').click();
  await button(page, 'Read now').click();
  await expect(button(page, 'C3 Portrait')).toBeVisible();
});
