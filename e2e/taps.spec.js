// The everyday jobs, counted in taps from launch with 120 recipes in Mine. Nothing is typed or scrolled.
import { cameraJpeg } from '../core/recipe/photo/testing/camera-jpeg.js';
import { button, headline, pairDemoCamera, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { card, countTaps, seedMine, shooterLibrary } from './testing/library.js';

const LIBRARY = shooterLibrary(120);
const SEVEN = LIBRARY.recipe.slice(0, 7);

// Playwright would scroll to a control, which a person has to do by hand.
async function tap(control) {
  await expect(control).toBeInViewport({ ratio: 0.9 });
  await control.click();
}

async function launch(page) {
  const taps = await countTaps(page);
  await page.goto('/');
  return taps;
}

test.beforeEach(({ page }) => seedMine(page, LIBRARY, 'grid'));

test('a recipe is sent in 4 taps, then changed and sent again in 5, and its card says where it is', async ({
  page,
}) => {
  await pairDemoCamera(page);
  const taps = await launch(page);
  await tap(card(page, 'Harbour Evening'));
  await tap(button(page, 'Send to slot…'));
  await tap(page.getByRole('radio', { name: /^C3/ }));
  await tap(button(page, 'Send to C3'));
  await expect(headline(page, 'Sent')).toBeVisible();
  expect(await taps()).toBe(4);
  expect((await storedDemoBody(page)).getSlot(3)).toMatchObject({ name: 'Harbour Evening', shadow: 1 });

  await page.goto('/');
  await expect(card(page, 'Harbour Evening')).toContainText('Demo · C3');
  await tap(card(page, 'Harbour Evening'));
  await tap(button(page, 'Settings'));
  await tap(page.getByTestId('setting-shadow'));
  await tap(button(page, 'Increase Shadow'));
  await tap(button(page, 'Save and update C3'));
  await expect(headline(page, 'Sent')).toBeVisible();
  expect(await taps()).toBe(5);
  expect((await storedDemoBody(page)).getSlot(3)).toMatchObject({ name: 'Harbour Evening', shadow: 1.5 });
  expect(await readRecords(page, 'recipe')).toContainEqual(expect.objectContaining({ id: 'r0', shadow: 1.5 }));
});

const WAYS_TO_A_PALETTE = {
  async 'the library'(page) {
    await tap(button(page, 'Select'));
    for (const { name } of SEVEN) await tap(card(page, name));
    await tap(button(page, 'Palette'));
  },
  async 'the Palettes tab'(page) {
    await tap(page.getByRole('tab', { name: 'Palettes' }));
    await tap(button(page, 'New palette'));
    for (const { name } of SEVEN) await tap(page.getByRole('dialog').getByText(name, { exact: true }));
  },
};

for (const [way, fill] of Object.entries(WAYS_TO_A_PALETTE)) {
  test(`a palette of seven takes 10 taps from ${way}, and shows its recipes' names`, async ({ page }) => {
    const taps = await launch(page);
    await fill(page);
    await tap(button(page, 'Save'));
    await expect(page.getByText('Palette saved')).toBeVisible();
    expect(await taps()).toBe(10);
    expect(await readRecords(page, 'palette')).toMatchObject([{ name: 'Palette 1', slots: SEVEN.map(({ id }) => id) }]);

    await page.goto('/palettes');
    for (const { name } of SEVEN) await expect(page.getByRole('group', { name: 'Palette 1' })).toContainText(name);
  });
}

test('three recipes are compared in 5 taps', async ({ page }) => {
  const taps = await launch(page);
  await tap(button(page, 'Select'));
  for (const { name } of SEVEN.slice(0, 3)) await tap(card(page, name));
  await tap(button(page, 'Compare'));
  await expect(page.getByTestId('difference-baseSim').getByRole('cell')).toHaveText([
    'Classic Chrome',
    'Nostalgic Neg.',
    'Acros +R',
  ]);
  expect(await taps()).toBe(5);
});

test('a card of photos is named in 3 taps, and what the system’s file picker takes', async ({ page }) => {
  const buffer = await cameraJpeg();
  const files = Array.from({ length: 40 }, (_, at) => ({
    name: `DSCF${1000 + at}.JPG`,
    mimeType: 'image/jpeg',
    buffer,
  }));
  const taps = await launch(page);
  await tap(button(page, 'New recipe'));
  await tap(page.getByText('From JPEG'));
  const [picker] = await Promise.all([page.waitForEvent('filechooser'), tap(button(page, 'Choose photos'))]);
  await picker.setFiles(files);
  await expect(page.getByTestId('photo-group')).toContainText('40 photos');
  expect(await taps()).toBe(3);
});
