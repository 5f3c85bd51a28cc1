import { seriousFaults } from './testing/accessibility.js';
import { button, openTab } from './testing/camera.js';
import { expect, readRecords, storedRecipe, test } from './testing/index.js';
import { card, cards, namesOnScreen, search, seedMine, shooterLibrary } from './testing/library.js';

const expectNames = (page, names) => expect.poll(() => namesOnScreen(page)).toEqual(names);
const checkbox = (page, name) => page.getByRole('checkbox', { name, exact: true });
const count = (page) => page.getByTestId('recipe-count');

const dated = (values, index) => storedRecipe({ ...values, createdAt: `2026-12-${20 - index}` });
const MINE = [
  { id: 'lamp', name: 'Lamp', wbMode: 'incandescent', dynamicRange: 'DR400', shadow: 2 },
  {
    id: 'pier',
    name: 'Pier',
    wbMode: 'daylight',
    notes: 'Good in the rain.',
    sourceUrl: 'https://www.example.com/pier',
  },
  { id: 'ferry', name: 'Ferry', baseSim: 'eterna', tags: ['night', 'travel'], isoAdvice: 'Up to 6400' },
  { id: 'meadow', name: 'Meadow', wbMode: 'daylight', shadow: 1, tags: ['travel'] },
].map(dated);

async function select(page, ...names) {
  await button(page, 'Select').click();
  for (const name of names) await card(page, name).click();
}

test('the shelf and the layout are remembered, and each layout counts and leads with photographs', async ({ page }) => {
  await seedMine(page, shooterLibrary(12));
  await page.goto('/');
  for (const layout of ['Large cards', 'List', 'Grid']) {
    await page.getByRole('radio', { name: layout }).click();
    await expect(count(page)).toHaveText('12 recipes');
    await expect(card(page, 'Harbour Evening').locator('img')).toBeVisible();
    await expect(card(page, 'Folded Steel').locator('img')).toHaveCount(0);
    await expect(page.getByText('DR400')).toHaveCount(0);
    expect(await seriousFaults(page)).toEqual([]);
  }
  await openTab(page, 'Discover');
  await expect.poll(() => readRecords(page, 'preference')).toContainEqual({ id: 'shelf', value: 'discover' });
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Discover' })).toHaveAttribute('aria-selected', 'true');
  await expect(page.getByRole('radio', { name: 'Grid' })).toBeChecked();
});

test('search covers settings and notes and ranks partial matches; chips and tags narrow', async ({ page }) => {
  await seedMine(page, { recipe: MINE }, 'list');
  await page.goto('/');
  for (const [query, names] of [
    ['daylight', ['Pier', 'Meadow']],
    ['DR400', ['Lamp']],
    ['tungsten', ['Lamp']],
    ['rainy night', ['Ferry', 'Pier', 'Lamp']],
  ]) {
    await search(page, query);
    await expectNames(page, names);
  }
  await expect(count(page)).toHaveText('3 similar');
  await search(page, '');
  await checkbox(page, 'Night').click();
  await expectNames(page, ['Lamp', 'Ferry']);

  await card(page, 'Ferry').click();
  await page.getByRole('link', { name: '#travel' }).click();
  await expectNames(page, ['Ferry', 'Meadow']);
  await button(page, '#travel, remove filter').click();
  await expect(count(page)).toHaveText('4 recipes');
});

test('Discover is searched by settings and by near matches too', async ({ page }) => {
  await page.goto('/');
  await expect.poll(async () => (await readRecords(page, 'discover')).length).toBeGreaterThan(0);
  await search(page, 'rainy night');
  await expect(card(page, 'Last Ferry')).toBeVisible();
  await search(page, '3800K');
  await expectNames(page, ['Lamplight Supper']);
  await search(page, '');
  await checkbox(page, 'Indoor').click();
  await expectNames(page, ['Violet Midnight', 'Lamplight Supper', 'Silver Gallery']);
});

test('a page shows its notes, and opens its source', async ({ page }) => {
  await seedMine(page, { recipe: MINE });
  await page.addInitScript(() => (window.open = (address) => (window.opened = address)));
  await page.goto('/recipe/pier');
  await expect(page.getByText('Good in the rain.')).toBeVisible();
  await page.getByRole('link', { name: 'example.com' }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toBe('https://www.example.com/pier');
});

test('several recipes are tagged, untagged, deleted and brought back at once', async ({ page }) => {
  await seedMine(page, { recipe: MINE }, 'list');
  await page.goto('/');
  await select(page, 'Ferry', 'Meadow');
  await button(page, 'Tag').click();
  await page.getByRole('textbox', { name: 'New tags' }).fill('x'.repeat(25));
  await button(page, 'Save tags').click();
  await expect(page.getByRole('alert')).toHaveText(/“Ferry”: A tag can have at most 24 characters./);
  await page.getByRole('textbox', { name: 'New tags' }).fill('Lisbon');
  await checkbox(page, 'travel').click();
  await button(page, 'Save tags').click();
  await expect(page.getByText('Tags saved on 2 recipes')).toBeVisible();
  const tags = Object.fromEntries((await readRecords(page, 'recipe')).map(({ id, tags: own }) => [id, own]));
  expect(tags).toEqual({ lamp: [], pier: [], ferry: ['night', 'lisbon'], meadow: ['lisbon'] });

  await search(page, 'lisbon');
  await button(page, 'Select').click();
  await button(page, 'All').click();
  await button(page, 'Delete').click();
  await page.getByRole('dialog', { name: 'Delete 2 recipes?' }).getByRole('button', { name: 'Delete' }).click();
  await button(page, 'Clear filters').click();
  await expectNames(page, ['Lamp', 'Pier']);
  await button(page, 'Undo').click();
  await expectNames(page, ['Lamp', 'Pier', 'Ferry', 'Meadow']);
});

test('a comparison lists only what differs, and a page offers the closest in Mine', async ({ page }) => {
  await seedMine(page, { recipe: MINE }, 'list');
  await page.goto('/');
  await select(page, 'Pier', 'Meadow', 'Ferry');
  await button(page, 'Compare').click();
  await expect(page.getByRole('rowheader')).toHaveText(['Film simulation', 'White balance', 'Shadow', 'ISO']);
  await expect(page.getByTestId('difference-shadow').getByRole('cell')).toHaveText(['0', '+1', '0']);
  expect(await seriousFaults(page)).toEqual([]);

  await card(page, 'Pier').click();
  const closest = page.getByRole('group', { name: 'Closest in Mine' }).getByRole('button');
  await expect(closest).toContainText(['MeadowDiffers in Shadow', 'Ferry', 'Lamp3 differences', 'Compare all']);
  await closest.first().click();
  await expect(page.getByRole('rowheader').locator('visible=true')).toHaveText(['Shadow']);

  await page.goto('/compare?ids=pier');
  await expect(page.getByText('Nothing to compare')).toBeVisible();
});

test('a message takes room of its own and covers nothing, also on the next screen', async ({ page }) => {
  await seedMine(page, shooterLibrary(12));
  await page.goto('/');
  await card(page, 'Harbour Evening').click();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(count(page)).toHaveText('11 recipes');
  const stackedUnder = await page.getByTestId('toast').evaluate((toast) => {
    const { left, top, width, height } = toast.getBoundingClientRect();
    const stack = document.elementsFromPoint(left + width / 2, top + height / 2);
    return stack.filter((node) => node.closest('[data-testid=recipe-card]')).length;
  });
  expect(stackedUnder).toBe(0);
});

test.describe('in a wide window', () => {
  test.use({ viewport: { width: 1440, height: 900 } });

  test('the tabs are a rail, cards take more columns, and a recipe opens beside the list', async ({ page }) => {
    await seedMine(page, shooterLibrary(24));
    await page.goto('/');
    const boxOf = (locator) => locator.boundingBox();
    const rail = await boxOf(page.getByRole('tab', { name: 'Account' }));
    expect(rail.x + rail.width).toBeLessThan(120);
    expect((await boxOf(card(page, 'Market Red'))).y).toBe((await boxOf(card(page, 'Harbour Evening'))).y);

    const pane = page.getByRole('complementary');
    await card(page, 'Harbour Evening').click();
    await card(page, 'Dandelion Hour').click();
    await page.reload();
    await expect(pane.getByRole('heading', { name: 'Dandelion Hour' })).toBeInViewport();
    await expect(cards(page).first()).toBeInViewport();
    expect(await seriousFaults(page)).toEqual([]);

    await button(page, 'More').click();
    await button(page, 'Delete').click();
    await expect(pane).toHaveCount(0);
    await expect(count(page)).toHaveText('23 recipes');
  });
});
