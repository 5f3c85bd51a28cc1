import { seriousFaults } from './testing/accessibility.js';
import { pairDemoCamera } from './testing/camera.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { readStored, writeStored } from './testing/records.js';
import { card, cards, namesOnScreen, search, sortAndFilter } from './testing/library.js';

const button = (page, name) => page.getByRole('button', { name });

const expectNames = (page, names) => expect.poll(() => namesOnScreen(page)).toEqual(names);

const MINE = [
  storedRecipe({ id: 'a', name: 'Café Noir', baseSim: 'acros', tags: ['street'], createdAt: '2027-01-01' }),
  storedRecipe({ id: 'b', name: 'Tromsø', baseSim: 'eterna', tags: ['street', 'cold'], createdAt: '2027-01-03' }),
  storedRecipe({ id: 'c', name: 'Beach', baseSim: 'velvia', favourite: true, createdAt: '2027-01-02' }),
];

test.describe('on a fresh install', () => {
  test.use({ freshInstall: true });

  test('acceptance check 1: empty start', async ({ page }) => {
    await page.goto('/');
    await button(page, /^Skip/).click();
    await page.getByRole('tab', { name: 'Mine' }).click();
    await expect(page.getByText('No recipes yet')).toBeVisible();
    for (const way of ['Scratch', 'From JPEG', 'Scan', 'Paste code']) await expect(button(page, way)).toBeVisible();
  });
});

test('Discover leads with photographs, hides settings until asked, and pages', async ({ page }) => {
  await page.goto('/');
  await expect(card(page, 'Harbour Evening').locator('img')).toHaveJSProperty('complete', true);
  await card(page, 'Harbour Evening').click();
  await expect(page.getByText('Starter, not camera-verified')).toBeVisible();
  await expect(page.getByText('Illustration, not shot with this recipe')).toBeVisible();
  await expect(page.getByTestId('setting-baseSim')).toHaveCount(0);
  await button(page, 'Settings').click();
  await expect(page.getByTestId('setting-baseSim')).toContainText('Classic Chrome');

  await page.goBack();
  await card(page, 'Harbour Evening').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(card(page, 'Field Notebook')).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('Discover shows its cache with a banner when the server is unreachable, and recovers', async ({
  page,
  expectedErrors,
}) => {
  expectedErrors.push(/ERR_FAILED/);
  await page.goto('/');
  await expect.poll(async () => (await readRecords(page, 'discover')).length).toBe(1);
  await page.route(/\/(recipes|tags)/, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Showing saved results')).toBeVisible();
  await search(page, 'HARBÖUR');
  await expectNames(page, ['Harbour Evening']);

  await expect(page.getByText('Showing saved results')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByText('Showing saved results')).toHaveCount(0);
});

test('a silent server holds nothing up, and gets the banner after 15 s', async ({ page }) => {
  await page.goto('/');
  await expect.poll(async () => (await readRecords(page, 'discover')).length).toBe(1);
  await page.clock.install();
  await page.route(/\/recipes/, () => {});
  await Promise.all([page.waitForRequest(/\/recipes/), page.reload()]);
  await expect(card(page, 'Harbour Evening')).toBeVisible();
  await expect(page.getByText('Showing saved results')).toHaveCount(0);
  await page.clock.fastForward(15_000);
  await expect(page.getByText('The server took more than 15 seconds to answer.')).toBeVisible();
});

test('a saved copy keeps its maker and its photo, and is not saved twice', async ({ page }) => {
  await page.goto('/');
  await card(page, 'Harbour Evening').click();
  await button(page, 'Save to Mine').click();
  await expect.poll(async () => (await readRecords(page, 'photo'))[0]?.localUri).toMatch(/^photos\//);
  await expect(page.getByText('Saved to Mine')).toBeVisible();
  await page.mouse.move(0, 0);
  await expect(page.getByText('Saved to Mine')).toHaveCount(0);
  await button(page, 'Already in Mine').click();
  await button(page, 'Edit').click();
  await expect(page.getByRole('textbox', { name: 'Maker' })).toHaveValue('Camera Film Recipe');
  await expect(page.getByRole('textbox', { name: 'Maker' })).not.toBeEditable();
  expect(await readRecords(page, 'recipe')).toMatchObject([{ source: 'library', maker: 'Camera Film Recipe' }]);
});

test('Mine searches blind to case and accents, filters and sorts', async ({ page }) => {
  await seedRecords(page, { recipe: MINE });
  await page.goto('/?shelf=mine');
  await expectNames(page, ['Tromsø', 'Beach', 'Café Noir']);
  await sortAndFilter(page, 'By name');
  await expectNames(page, ['Beach', 'Café Noir', 'Tromsø']);
  await search(page, 'CAFE');
  await expectNames(page, ['Café Noir']);
  await search(page, 'nothing like it');
  await button(page, 'Clear filters').click();

  await sortAndFilter(page, 'Newest first', 'street');
  await expectNames(page, ['Tromsø', 'Café Noir']);
  await sortAndFilter(page, 'Eterna');
  await expectNames(page, ['Tromsø']);
  await expect(button(page, 'Eterna, remove filter')).toBeInViewport();

  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await button(page, 'Clear filters').click();
  await page.getByRole('checkbox', { name: 'Favourites' }).click();
  await expectNames(page, ['Beach']);
});

test('deleting names the palette that uses the recipe, and can be undone', async ({ page }) => {
  const palette = {
    id: 'p',
    ownerId: null,
    name: 'Weekend',
    slots: ['c', ...Array(6).fill(null)],
    updatedAt: '2027-01-01',
  };
  await seedRecords(page, { recipe: MINE, palette: [palette] });
  await page.goto('/?shelf=mine');
  await card(page, 'Beach').click();
  await button(page, 'More').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('It is in the palette “Weekend”.')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expectNames(page, ['Tromsø', 'Café Noir']);
  await button(page, 'Undo').click();
  await expectNames(page, ['Tromsø', 'Beach', 'Café Noir']);
  expect(await readRecords(page, 'recipe')).toContainEqual(MINE[2]);
});

test('a truncated record is reported and kept aside, and the others stay', async ({ page }) => {
  await seedRecords(page, { recipe: MINE });
  await page.goto('/?shelf=mine');
  const [[key, text]] = await readStored(page, 'record:recipe:b');
  await writeStored(page, [[key, text.slice(0, 90)]]);
  await page.reload();
  await expect(page.getByRole('alert')).toContainText('One stored recipe is damaged');
  await expectNames(page, ['Beach', 'Café Noir']);
  expect(await readStored(page, 'damaged:')).toEqual([['damaged:recipe:b', text.slice(0, 90)]]);
});

test('a long list behind a recipe keeps its place and its few cards', async ({ page }) => {
  await seedRecords(page, {
    recipe: Array.from({ length: 300 }, (_, index) => storedRecipe({ id: `r${index}`, name: `Recipe ${index}` })),
  });
  await page.goto('/?shelf=mine');
  const [first] = await cards(page)
    .first()
    .hover()
    .then(() => namesOnScreen(page));
  await page.mouse.wheel(0, 20_000);
  await expect.poll(() => namesOnScreen(page)).not.toContain(first);
  const name = (await namesOnScreen(page))[2];
  await card(page, name).click();
  await page.getByRole('checkbox', { name: 'Favourite', exact: true }).click();
  expect(await page.getByTestId('recipe-card').count()).toBeLessThan(60);
  await page.goBack();
  await expect(page.getByText(name, { exact: true })).toBeInViewport();
});

test('a tab that is not showing is out of the keyboard’s reach', async ({ page }) => {
  await page.goto('/');
  await page.getByRole('tab', { name: 'Account' }).click();
  await expect(page.getByRole('heading', { name: 'Account' })).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
});

test('the library works by keyboard, with Back and reload', async ({ page }) => {
  await seedRecords(page, { recipe: MINE });
  await page.goto('/');
  await page.getByRole('tab', { name: 'Mine' }).press('Space');
  await card(page, 'Beach').press('Enter');
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Beach' })).toBeVisible();
  await page.goBack();
  await expectNames(page, ['Tromsø', 'Beach', 'Café Noir']);
});

test('a paired body filters the library, and greys what it lacks in the editor', async ({ page }) => {
  await seedRecords(page, {
    recipe: [
      ...MINE,
      storedRecipe({ id: 'd', name: 'Soft', clarity: -3 }),
      storedRecipe({ id: 'e', name: 'New', baseSim: 'realaAce' }),
    ],
  });
  await pairDemoCamera(page, 'X-T3');
  await page.goto('/?shelf=mine');
  await sortAndFilter(page, 'Works on my camera');
  await expectNames(page, ['Tromsø', 'Beach', 'Café Noir']);

  await page.goto('/edit/d');
  await expect(page.getByTestId('field-clarity')).toContainText('The X-T3 does not have this setting.');
  await expect(page.getByRole('textbox', { name: 'Clarity' })).not.toBeEditable();
  await button(page, 'Film simulation:').click();
  await expect(page.getByRole('radio', { name: 'Reala Ace' })).toBeDisabled();
});
