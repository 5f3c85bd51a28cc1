// The everyday jobs, counted in taps from launch with 120 recipes in Mine. Nothing is typed.
import { button, headline, openTab, pairDemoCamera, sendTo, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { card, countTaps, seedMine, shooterLibrary, stepUp } from './testing/library.js';

const LIBRARY = shooterLibrary(120);
const SEVEN = LIBRARY.recipe.slice(0, 7);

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
  await card(page, 'Harbour Evening').click();
  await button(page, 'Send to slot…').click();
  await sendTo(page, 3);
  await expect(headline(page, 'Sent')).toBeVisible();
  expect(await taps()).toBe(4);
  expect((await storedDemoBody(page)).getSlot(3)).toMatchObject({ name: 'Harbour Evening', shadow: 1 });

  await page.goto('/');
  await expect(card(page, 'Harbour Evening')).toContainText('Demo · C3');
  await card(page, 'Harbour Evening').click();
  await stepUp(page, 'Shadow');
  await expect(page.getByTestId('on-camera')).toContainText('X-T50 · C3other settings');
  await button(page, 'Update C3').click();
  await expect(headline(page, 'Sent')).toBeVisible();
  expect(await taps()).toBe(5);
  expect((await storedDemoBody(page)).getSlot(3)).toMatchObject({ name: 'Harbour Evening', shadow: 1.5 });
});

const WAYS_TO_A_PALETTE = {
  async 'the library'(page) {
    await button(page, 'Select').click();
    for (const { name } of SEVEN) await card(page, name).click();
    await button(page, 'Palette').click();
  },
  async 'the Palettes tab'(page) {
    await openTab(page, 'Palettes');
    await button(page, 'New palette').click();
    for (const { name } of SEVEN) await page.getByRole('dialog').getByText(name, { exact: true }).click();
  },
};

for (const [way, fill] of Object.entries(WAYS_TO_A_PALETTE)) {
  test(`a palette of seven takes 10 taps from ${way}, and shows its recipes' names`, async ({ page }) => {
    const taps = await launch(page);
    await fill(page);
    await button(page, 'Save').click();
    await expect(page.getByText('Palette saved')).toBeVisible();
    expect(await taps()).toBe(10);
    expect(await readRecords(page, 'palette')).toMatchObject([{ name: 'Palette 1', slots: SEVEN.map(({ id }) => id) }]);

    await page.goto('/palettes');
    for (const { name } of SEVEN) await expect(page.getByRole('group', { name: 'Palette 1' })).toContainText(name);
  });
}

test('three recipes are compared in 5 taps', async ({ page }) => {
  const taps = await launch(page);
  await button(page, 'Select').click();
  for (const { name } of SEVEN.slice(0, 3)) await card(page, name).click();
  await button(page, 'Compare').click();
  await expect(page.getByTestId('difference-baseSim').getByRole('cell')).toHaveText([
    'Classic Chrome',
    'Nostalgic Neg.',
    'Acros +R',
  ]);
  expect(await taps()).toBe(5);
});
