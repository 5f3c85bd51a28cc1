import { button } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { card, search, seedMine, shooterLibrary } from './testing/library.js';

const palette = (id, slots) => ({ id, ownerId: null, name: id, slots, updatedAt: '2027-01-01T00:00:00.000Z' });
const slotsOf = async (page, name) => (await readRecords(page, 'palette')).find((saved) => saved.name === name)?.slots;
const row = (page, name) => page.getByRole('dialog').getByText(name, { exact: true });

test('the picker searches and filters, fills the gaps in turn, and a second press takes a recipe out', async ({
  page,
}) => {
  await seedMine(page, {
    ...shooterLibrary(21),
    palette: [palette('Trip', ['r0', null, 'r1', null, null, 'r2', null])],
  });
  await page.goto('/palette/Trip');
  await button(page, 'C4 Empty').click();
  await search(page, '3800K');
  await row(page, 'Lamplight Supper').click();
  await expect(page.getByRole('heading', { name: 'Recipe for C5' })).toBeVisible();
  await search(page, '');
  await page.getByRole('checkbox', { name: 'Overcast', exact: true }).click();
  await expect(row(page, 'Harbour Evening')).toHaveCount(0);
  for (const name of ['Fog Pier', 'Deep Pines', 'Fog Pier', 'Moss After Rain']) await row(page, name).click();
  await expect(page.getByRole('heading', { name: 'Recipe for C2' })).toBeVisible();
  await button(page, 'Done').click();

  await button(page, /^C1 Harbour/).click();
  await button(page, 'Change').click();
  await row(page, 'Market Red').click();
  await button(page, 'Save').click();
  await expect.poll(() => slotsOf(page, 'Trip')).toEqual(['r3', null, 'r1', 'r15', 'r19', 'r2', 'r4']);
});

test('a page adds its recipe to a palette: into a gap, in place of another, or to a new one', async ({ page }) => {
  const full = ['r1', 'r2', 'r3', 'r4', 'r5', 'r6', 'r7'];
  const gaps = Array(5).fill(null);
  await seedMine(page, {
    ...shooterLibrary(8),
    palette: [palette('Gaps', ['r1', 'gone', ...gaps]), palette('Busy', full)],
  });
  await page.goto('/');
  await card(page, 'Harbour Evening').click();
  await button(page, 'Add to palette').click();
  await button(page, 'Gaps Into C2').click();
  await expect.poll(() => slotsOf(page, 'Gaps')).toEqual(['r1', 'r0', ...gaps]);

  await button(page, 'Add to palette').click();
  await expect(button(page, 'Gaps Already in C2')).toBeDisabled();
  await button(page, 'Busy Full').click();
  await button(page, /^C7/).click();
  await expect.poll(() => slotsOf(page, 'Busy')).toEqual([...full.slice(0, 6), 'r0']);

  await button(page, 'Add to palette').click();
  await button(page, 'New palette').click();
  await button(page, 'Save').click();
  await expect.poll(() => slotsOf(page, 'Palette 1')).toEqual(['r0', null, ...gaps]);
});
