import { seriousFaults } from './testing/accessibility.js';
import { button, headline, pairDemoCamera, sendTo, storedDemoBody } from './testing/camera.js';
import { expect, readRecords, storedRecipe, test } from './testing/index.js';
import { card, seedMine, stepUp } from './testing/library.js';

const HARBOUR = storedRecipe({ id: 'a', name: 'Harbour', shadow: 2, notes: 'At dusk.' });

async function openSetting(page, id) {
  await page.goto('/recipe/a');
  await button(page, 'Settings').click();
  await page.getByTestId(`setting-${id}`).click();
}

async function sendHarbour(page, slot) {
  await page.goto('/send/a');
  await sendTo(page, slot);
  await expect(headline(page, 'Sent')).toBeVisible();
}

test.beforeEach(({ page }) => seedMine(page, { recipe: [HARBOUR] }));

test('a setting is changed from the page, with what it brings into use, and a wrong value cannot be saved', async ({
  page,
}) => {
  await openSetting(page, 'wbMode');
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('radio', { name: 'Kelvin' }).click();
  await page.getByRole('textbox', { name: 'Color temperature' }).fill('12000');
  await expect(page.getByRole('alert')).toHaveText(/must be from 2500 K to 10000 K/);
  await expect(button(page, 'Save')).toBeDisabled();
  await page.getByRole('textbox', { name: 'Color temperature' }).fill('4300');
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Save').dblclick();
  await expect(button(page, /^Versions · 2/)).toBeVisible();
  expect(await readRecords(page, 'recipe')).toMatchObject([{ wbMode: 'kelvin', wbKelvin: 4300, notes: 'At dusk.' }]);
});

test('a change made in another tab while a setting is open is kept', async ({ page, context }) => {
  await openSetting(page, 'shadow');
  await button(page, 'Increase Shadow').click();
  const other = await context.newPage();
  await other.goto('/recipe/a');
  await stepUp(other, 'Clarity');
  await button(page, 'Save').click();
  await expect.poll(() => readRecords(page, 'recipe')).toMatchObject([{ shadow: 2.5, clarity: 1 }]);
});

test('with two bodies, a card names the one in use, and each slot is updated on its own', async ({ page }) => {
  await pairDemoCamera(page);
  await sendHarbour(page, 3);
  await page.goto('/demo');
  await page.getByRole('radio', { name: 'X100VI', exact: true }).click();
  await expect(page.getByRole('radio', { name: 'X100VI', exact: true })).toBeChecked();
  await sendHarbour(page, 5);
  await page.goto('/');
  await expect(card(page, 'Harbour')).toContainText('Demo X100VI · C5 +1');

  await openSetting(page, 'shadow');
  await button(page, 'Increase Shadow').click();
  await button(page, 'Save and update C3 on the X-T50').click();
  await expect(headline(page, 'Sent')).toBeVisible();
  expect((await storedDemoBody(page)).getSlot(3).shadow).toBe(2.5);
  expect((await storedDemoBody(page, 'X100VI')).getSlot(5).shadow).toBe(2);

  await page.goto('/recipe/a');
  await expect(page.getByTestId('on-camera').filter({ hasText: 'X100VI' })).toContainText('C5other settings');
  await button(page, 'Update C5 on the X100VI').click();
  await expect(headline(page, 'Sent')).toBeVisible();
  expect((await storedDemoBody(page, 'X100VI')).getSlot(5).shadow).toBe(2.5);
});
