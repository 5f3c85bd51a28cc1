import { seedCabledDemo } from './testing/cable.js';
import { button, demoSlotNames, doubleTap, headline, pairDemoCamera } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { unlock } from './testing/purchases.js';

test.beforeEach(({ page }) =>
  seedRecords(page, { recipe: [storedRecipe({ id: 'dusk', name: 'Dusk', baseSim: 'astia' })] }),
);

test('a double tap on Send, Undo or Start self timer does not cancel what it started', async ({ page }) => {
  await pairDemoCamera(page);
  await page.goto('/send/dusk');
  await page.getByRole('radio', { name: /^C3/ }).click();
  await doubleTap(page, button(page, 'Send to C3'));
  await expect(headline(page, 'Sent')).toBeVisible();
  await doubleTap(page, button(page, 'Undo'));
  await expect(headline(page, 'Restored')).toBeVisible();
  expect((await demoSlotNames(page))[2]).toBe('Portrait');

  await page.goto('/remote');
  await button(page, 'Connect').click();
  await page.getByRole('radio', { name: 'Self timer' }).click();
  await doubleTap(page, button(page, 'Start self timer'));
  await expect(page.getByText('1 of 1 frame taken')).toBeVisible();
});

test('a double tap attaches a render once, and leaves open the sheet that it opens', async ({ page }) => {
  await unlock(page);
  await seedCabledDemo(page, { cable: true });
  await page.goto('/raw-preview?id=dusk');
  await doubleTap(page, button(page, 'Render'));
  await doubleTap(page, button(page, 'Attach to recipe'));
  await expect(page.getByText('Added to the recipe’s photos')).toBeVisible();
  await doubleTap(page, button(page, 'From card'));
  await expect(headline(page, 'RAW files on the card')).toBeVisible();
  expect(await readRecords(page, 'photo')).toHaveLength(1);
});

test('a stepper counts both taps', async ({ page }) => {
  await page.goto('/edit/dusk');
  await doubleTap(page, button(page, 'Increase Sharpness'));
  await expect(page.getByRole('textbox', { name: 'Sharpness' })).toHaveValue(/2$/);
});

test('a double tap on Read recipe opens the review and saves nothing', async ({ page }) => {
  await page.goto('/scan/text');
  await page
    .getByRole('textbox', { name: 'Recipe text' })
    .fill('Name: Quay\nFilm Simulation: Classic Chrome\nHighlight: -1\nShadow: +2');
  await doubleTap(page, button(page, 'Read recipe'));
  await expect(page.getByRole('textbox', { name: 'Name', exact: true })).toBeVisible();
  expect(await readRecords(page, 'recipe')).toHaveLength(1);
});
