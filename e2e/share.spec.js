import { completeRecipe, encodeShareCode } from '../core/recipe/index.js';
import { seriousFaults } from './testing/accessibility.js';
import { wipe } from './testing/archives.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';

const QUAY = storedRecipe({
  id: 'quay',
  name: 'Velvia +2: 港',
  maker: 'Café Noir',
  baseSim: 'classicChrome',
  grainStrength: 'weak',
  wbMode: 'kelvin',
  wbKelvin: 6300,
  wbShiftB: -5,
  highlight: -1.5,
  isoAdvice: 'Auto, up to 6400',
  notes: 'Private words',
});
const button = (page, name) => page.getByRole('button', { name, exact: true });

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

async function copyAs(page, address, form, label) {
  await page.goto(address);
  await page.getByRole('radio', { name: form }).click();
  await button(page, label).click();
  await expect(page.getByText(`${form} copied`)).toBeVisible();
  return page.evaluate(() => navigator.clipboard.readText());
}

async function expectSaved(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Send to slot…')).toBeVisible();
  expect(await readRecords(page, 'recipe')).toMatchObject([completeRecipe(QUAY)]);
}

test('a recipe copied as text scans back exactly, without its notes', async ({ page }) => {
  await seedRecords(page, { recipe: [QUAY] });
  const text = await copyAs(page, '/share?id=quay', 'Text', 'Copy as text');
  expect(text).toContain('Highlight: -1.5');
  expect(text).not.toContain('Private');
  await wipe(page);
  await page.goto('/paste-code');
  await page.getByRole('textbox', { name: 'Code' }).fill(text);
  await expectSaved(page);
});

test('a link opens its recipe on a first visit, and its code never reaches the server', async ({ page }) => {
  await seedRecords(page, { recipe: [QUAY] });
  const link = await copyAs(page, '/share?id=quay', 'Link', 'Copy link');
  await wipe(page);
  const sent = [];
  page.on('request', (request) => sent.push(request.url().split('#')[0], request.headers().referer));
  await page.goto(link);
  await expect(page.getByTestId('code-preview')).toContainText(QUAY.name);
  await page.reload();
  await expect(page.getByTestId('setting-highlight')).toContainText('1.5');
  expect(await seriousFaults(page)).toEqual([]);
  await expectSaved(page);
  expect(sent.join()).not.toContain('CFR1');
});

test('a second link replaces the first, and a cut one says so', async ({ page }) => {
  const code = encodeShareCode(completeRecipe(QUAY));
  await page.goto(`/open#${code.slice(0, -3)}`);
  await expect(page.getByText('Code damaged or incomplete.')).toBeVisible();
  await page.goto(`/open#${code}`);
  await expect(page.getByTestId('code-preview')).toContainText(QUAY.name);
});

test('a palette travels as a link too', async ({ page }) => {
  const slots = ['quay', null, null, null, null, null, null];
  await seedRecords(page, {
    recipe: [QUAY],
    palette: [{ id: 'coast', name: 'Coast', slots, updatedAt: QUAY.updatedAt }],
  });
  const link = await copyAs(page, '/share?paletteId=coast', 'Link', 'Copy link');
  await wipe(page);
  await page.goto(link);
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to Palettes')).toBeVisible();
  expect(await readRecords(page, 'palette')).toMatchObject([{ name: 'Coast' }]);
});
