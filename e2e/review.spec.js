import { completeRecipe, encodeShareCode, writeRecipeText } from '../core/recipe/index.js';
import { seriousFaults } from './testing/accessibility.js';
import { button } from './testing/camera.js';
import { expect, readRecords, test } from './testing/index.js';
import { pickFiles } from './testing/pictures.js';
import { pasteText, screenshotFile } from './testing/scan.js';

const LIST = 'Film Simulation: Classic Chrome\nDynamic Range: DR200\nHighlight: -1\nShadow: +1';
const ROWS = LIST.split('\n').map((line) => line.split(': '));

const setting = (page, id) => page.getByTestId(`setting-${id}`);
const nextToCheck = (page, count) => button(page, `Next to check (${count})`);

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Send to slot…')).toBeVisible();
  return readRecords(page, 'recipe');
}

test.beforeEach(({ page }) => page.goto('/scan/text'));

test('an unread line is given to a setting or dismissed, and Save waits for it and for a lone shift', async ({
  page,
}) => {
  await pasteText(page, `Harbour Light\n\n${LIST}\nPunch: +2\nFizz: strong\nWB: Auto, +2 Red\n\n#street`);
  await expect(page.getByTestId('unread-line')).toHaveCount(2);
  await expect(page.getByTestId('field-name')).toContainText('Guessed');
  await expect(setting(page, 'color')).toContainText('Not found');
  await expect(page.getByText('Not stated')).toHaveCount(0);
  await expect(button(page, 'Save')).toBeDisabled();
  expect(await seriousFaults(page)).toEqual([]);

  await nextToCheck(page, 3).click();
  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);
  await button(page, 'Sharpness +2').click();
  await button(page, 'Not a setting').click();
  await page.getByRole('textbox', { name: 'WB shift blue' }).fill('-3');
  await button(page, 'Done').click();

  await button(page, 'Undo').first().click();
  await expect(setting(page, 'sharpness')).toContainText('Not found');
  await nextToCheck(page, 1).click();
  await button(page, 'Color +2').click();
  const saved = {
    name: 'Harbour Light',
    color: 2,
    sharpness: 0,
    wbShiftB: -3,
    notes: 'Fizz: strong',
    tags: ['street'],
  };
  expect(await save(page)).toMatchObject([saved]);
});

test('the banner is green only when every setting was read', async ({ page }) => {
  const banner = page.getByRole('status').filter({ hasText: /^.?Read \d/ });
  const green = 'rgb(14, 34, 21)';
  await pasteText(page, LIST);
  await expect(banner).toContainText('were not stated');
  await expect(banner).not.toHaveCSS('background-color', green);
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await pasteText(page, writeRecipeText({ name: 'Quay', baseSim: 'astia' }));
  await expect(banner).toHaveCSS('background-color', green);
});

test('any setting opens from the grid, and one out of range holds Save', async ({ page }) => {
  await pasteText(page, LIST);
  await setting(page, 'clarity').click();
  await page.getByRole('textbox', { name: 'Clarity' }).fill('6');
  await button(page, 'Close').click();
  await expect(button(page, 'Save')).toBeDisabled();
  await button(page, 'Show what needs a fix').click();
  await page.getByRole('textbox', { name: 'Clarity' }).fill('5');
  await button(page, 'Done').click();
  await setting(page, 'wbMode').click();
  await page.getByRole('radio', { name: 'Kelvin' }).click();
  await page.getByRole('textbox', { name: 'Color temperature' }).fill('4300');
  await button(page, 'Done').click();
  expect(await save(page)).toMatchObject([{ clarity: 5, wbMode: 'kelvin', wbKelvin: 4300 }]);
});

test('more text adds to a review and keeps its changes, but another recipe is refused', async ({ page }) => {
  await pasteText(page, LIST);
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Harbour');
  await button(page, 'Add page').click();
  await pasteText(page, 'Film Simulation: Eterna\nDynamic Range: DR400\nHighlight: +2\nShadow: +3');
  await expect(page.getByText('That starts another recipe')).toBeVisible();
  await pasteText(page, 'Clarity: -2\nSharpness: +1');
  await expect(setting(page, 'clarity')).toContainText('−2');
  expect(await save(page)).toMatchObject([{ name: 'Harbour', baseSim: 'classicChrome', clarity: -2, sharpness: 1 }]);
});

test('a picture leads its review, takes another page, and gives a cover', async ({ page }) => {
  await pickFiles(page, button(page, 'Screenshots'), [await screenshotFile(ROWS, 'Harbour')]);
  await expect(page.getByTestId('source-picture')).toBeVisible();
  await button(page, 'Add page').click();
  const more = Object.entries({ Color: '+2', Sharpness: '-1', Clarity: '-2' });
  await pickFiles(page, button(page, 'Choose screenshots'), [await screenshotFile(more)]);
  await page.getByRole('radio', { name: 'Page 2' }).click();

  await button(page, 'Crop a cover').click();
  await expect(page.getByRole('dialog')).toBeVisible();
  for (let step = 0; step < 4; step++) await button(page, 'Smaller').click();
  expect(await seriousFaults(page)).toEqual([]);
  const frame = page.getByTestId('cover-frame');
  const before = await frame.boundingBox();
  await page.mouse.move(before.x + 30, before.y + 30);
  await page.mouse.down();
  await page.mouse.move(before.x, before.y + 30, { steps: 5 });
  await page.mouse.up();
  expect((await frame.boundingBox()).x).toBeLessThan(before.x - 10);
  await button(page, 'Use as cover').click();
  await expect(button(page, 'Change cover')).toBeVisible();

  expect(await save(page)).toMatchObject([{ highlight: -1, color: 2, clarity: -2 }]);
  const [{ width, height }] = await readRecords(page, 'photo');
  expect(width / height).toBeCloseTo(1.25, 1);
});

test('a link alone is kept as the source of the text that follows, and is never fetched', async ({ page }) => {
  const link = 'https://example.com/classic-chrome-dr400';
  await pasteText(page, link);
  await expect(page.getByText('Copy the text of the page on example.com')).toBeVisible();
  await pasteText(page, LIST);
  expect(await save(page)).toMatchObject([{ sourceUrl: link, dynamicRange: 'DR200' }]);
});

for (const [path, box] of Object.entries({ '/scan/text': 'Recipe text', '/paste-code': 'Code' })) {
  const paste = (page, text) =>
    box === 'Code' ? page.getByRole('textbox', { name: box }).fill(text) : pasteText(page, text);

  test(`at ${path}, a shop link is no code, and a code with a wrong prefix is no recipe`, async ({ page }) => {
    await page.goto(path);
    const spaced = encodeShareCode(completeRecipe({ name: 'Quay', shadow: 2 })).replace(/.{4}/g, '$& ');
    await paste(page, spaced.replace('CFR1', 'CFRI'));
    await expect(page.getByText('Code damaged or incomplete.')).toBeVisible();
    await page.getByRole('textbox', { name: box }).fill('');
    await paste(page, `${LIST}\nhttps://shop.example.com/item/B07XJ8C8F5A1B2C3D4E5F6G7H8J9K0M1`);
    await expect(page.getByRole('heading', { name: 'Review' })).toBeVisible();
  });
}

for (const line of [
  'Color: --1',
  'Color: 1O',
  'Color: -2l',
  'Color 2, Sharpness 1 (both negative)',
  'Grain: Weak\nSize: L',
]) {
  test(`“${line.replace('\n', ', ')}” holds Save`, async ({ page }) => {
    await pasteText(page, `${LIST}\n${line}`);
    await expect(page.getByRole('button', { name: /^Next to check/ })).toBeVisible();
    await expect(button(page, 'Save')).toBeDisabled();
  });
}

test('a screenshot in a script that the browser cannot read gives a hint to paste, and no recipe', async ({ page }) => {
  const rows = Object.entries({
    'Имитация плёнки': 'Классический хром',
    'Динамический диапазон': 'Двести',
    'Эффект зернистости': 'Слабый',
    'Баланс белого': 'Дневной свет',
    Шумоподавление: '-4',
    Чёткость: '+2',
  });
  await pickFiles(page, button(page, 'Screenshots'), [await screenshotFile(rows, 'Вечерний город')]);
  await button(page, 'Paste the text').click();
  await expect(page.getByRole('textbox', { name: 'Recipe text' })).toBeVisible();
});
