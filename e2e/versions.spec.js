import { seriousFaults } from './testing/accessibility.js';
import { button } from './testing/camera.js';
import { expect, readRecords, storedRecipe, test } from './testing/index.js';
import { card, seedMine, stepUp } from './testing/library.js';

const HARBOUR = storedRecipe({ id: 'a', name: 'Harbour', shadow: 2, notes: 'At dusk.', tags: ['sea'] });

test('each change of settings keeps a dated version, which Restore brings back without losing the newer one', async ({
  page,
}) => {
  await seedMine(page, { recipe: [HARBOUR] });
  await page.goto('/recipe/a');
  await page.getByRole('checkbox', { name: 'Favourite' }).click();
  await expect(page.getByRole('checkbox', { name: 'Favourite' })).toBeChecked();
  expect(await readRecords(page, 'history')).toEqual([]);
  await stepUp(page, 'Shadow');
  await stepUp(page, 'Clarity');

  await page.reload();
  await button(page, /^Versions · 3/).click();
  const changes = page.getByTestId('version-changes');
  await expect(changes).toHaveText(['Clarity 0 → +1', 'Shadow +2 → +2.5']);
  expect(await seriousFaults(page)).toEqual([]);
  await page
    .getByRole('button', { name: /^\d+ \w+ \d{4}, / })
    .last()
    .click();
  await expect(page.getByTestId('setting-shadow')).toHaveText(/\+2Now \+2\.5$/);
  await page.getByRole('dialog').getByRole('button', { name: 'Restore' }).click();

  await button(page, /^Versions · 4/).click();
  await expect(changes.first()).toHaveText('Shadow +2.5 → +2 Clarity +1 → 0');
  await expect(page.getByText('Same as now')).toBeVisible();
  expect(await readRecords(page, 'recipe')).toMatchObject([{ shadow: 2, clarity: 0, favourite: true, tags: ['sea'] }]);
});

test('a duplicate has the settings, notes and tags, under a name of its own', async ({ page }) => {
  await seedMine(page, { recipe: [HARBOUR] });
  await page.goto('/recipe/a');
  for (const name of ['Harbour 2', 'Harbour 3']) {
    await button(page, 'More').click();
    await button(page, 'Duplicate').click();
    await expect(page.getByRole('heading', { name })).toBeVisible();
  }
  const copy = { shadow: 2, notes: 'At dusk.', tags: ['sea'] };
  expect(await readRecords(page, 'recipe')).toMatchObject([copy, copy, copy]);
});

test('a tuned copy of a library recipe says so, and what changed', async ({ page }) => {
  await page.goto('/');
  await card(page, 'Harbour Evening').click();
  await button(page, 'Save to Mine').click();
  await button(page, /^Already in Mine/).click();
  await expect(page.getByTestId('tuned-from')).toHaveCount(0);
  await stepUp(page, 'Color');
  await expect(page.getByTestId('tuned-from')).toContainText('Tuned from “Harbour Evening”Color +2 → +3');

  await page.goto('/?shelf=mine');
  await expect(card(page, 'Harbour Evening')).toContainText('Camera Film Recipe, tuned');
});
