// The library when things change under it: in another tab, or many at once.
import { button, doubleTap } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { card, search, seedMine, shooterLibrary } from './testing/library.js';

const confirmDelete = (page) => page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

async function deleteInAnotherTab(context, id, { isInPalette = false } = {}) {
  const other = await context.newPage();
  await other.goto(`/recipe/${id}`);
  await button(other, 'More').click();
  await button(other, 'Delete').click();
  if (isInPalette) await confirmDelete(other);
  await expect(other.getByText(/^Deleted/)).toBeVisible();
  await other.close();
}

test('a selection is gathered from several searches, and loses a recipe that is deleted elsewhere', async ({
  page,
  context,
}) => {
  await seedMine(page, shooterLibrary(42), 'list');
  await page.goto('/');
  await button(page, 'Select').click();
  for (const words of ['dandelion', 'harbour']) {
    await search(page, words);
    await button(page, 'All').click();
  }
  await expect(page.getByRole('heading', { name: '4 selected' })).toBeVisible();
  await button(page, 'Tag').click();
  await page.getByRole('textbox', { name: 'New tags' }).fill('keep');
  await deleteInAnotherTab(context, 'r0');
  await button(page, 'Save tags').click();
  await expect(page.getByText('Tags saved on 3 recipes')).toBeVisible();
  const tagged = (await readRecords(page, 'recipe')).filter(({ tags }) => tags.includes('keep'));
  expect(tagged.map(({ id }) => id).sort()).toEqual(['r1', 'r21', 'r22']);
});

test('hundreds are tagged, deleted and brought back, and double taps count once', async ({ page }) => {
  await seedMine(page, shooterLibrary(600), 'grid');
  await page.goto('/');
  await button(page, 'Select').click();
  await button(page, 'All').click();
  await expect(button(page, 'Up to 4')).toBeDisabled();
  await button(page, 'Tag').click();
  await page.getByRole('textbox', { name: 'New tags' }).fill('archive');
  await doubleTap(page, button(page, 'Save tags'));
  await expect(page.getByText('Tags saved on 600 recipes')).toBeVisible();

  await button(page, 'Select').click();
  await button(page, 'All').click();
  await doubleTap(page, button(page, 'Delete'));
  await confirmDelete(page);
  await expect(page.getByText('No recipes yet')).toBeVisible();
  await doubleTap(page, button(page, 'Undo'));
  await expect(page.getByTestId('recipe-count')).toHaveText('600 recipes');
  await expect(card(page, 'Harbour Evening').first().locator('img')).toBeVisible();
  expect((await readRecords(page, 'recipe')).filter(({ tags }) => tags.includes('archive'))).toHaveLength(600);
});

test('a comparison, a page and a palette each show that a recipe was deleted elsewhere', async ({ page, context }) => {
  const slots = ['r2', ...Array(6).fill(null)];
  await seedMine(page, { ...shooterLibrary(4), palette: [{ id: 'p', name: 'Solo', slots, updatedAt: '2027-01-01' }] });
  await page.goto('/compare?ids=r0,r1,r2');
  const simulations = page.getByTestId('difference-baseSim').getByRole('cell');
  await expect(simulations).toHaveCount(3);
  await deleteInAnotherTab(context, 'r0');
  await expect(simulations).toHaveText(['Nostalgic Neg.', 'Acros +R']);

  await page.goto('/recipe/r1');
  await button(page, 'Add to palette').click();
  await deleteInAnotherTab(context, 'r1');
  await expect(page.getByText('This recipe is gone')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await page.goto('/palette/p');
  await expect(button(page, 'Load all')).toBeEnabled();
  await deleteInAnotherTab(context, 'r2', { isInPalette: true });
  await expect(button(page, 'C1 Empty')).toBeVisible();
  await expect(button(page, 'Load all')).toBeDisabled();
});
