import { readFileSync } from 'node:fs';
import { seriousFaults } from './testing/accessibility.js';
import { button, openTab } from './testing/camera.js';
import {
  box,
  createRecipe,
  heart,
  deleteOpenRecipe,
  photoFilesOf,
  saveForm,
  smallJpeg,
  storedFiles,
  storedNames,
} from './testing/devices.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { card } from './testing/library.js';
import { pickFiles } from './testing/pictures.js';
import { readStored } from './testing/records.js';

const DAY_MS = 24 * 60 * 60 * 1000;

test.describe('two tabs', () => {
  for (const [how, isDeaf] of [
    ['hears of it', false],
    ['has not heard of it', true],
  ]) {
    test(`a heart keeps the edit of another tab, when this one ${how}`, async ({ page, context }) => {
      await seedRecords(page, { recipe: [storedRecipe({ id: 'quay', name: 'Quay' })] });
      await page.goto('/edit/quay');
      await box(page, 'Name').fill('Dock');
      const other = await context.newPage();
      if (isDeaf) await other.addInitScript(() => (BroadcastChannel.prototype.addEventListener = () => {}));
      await other.goto('/recipe/quay');
      await expect(other.getByRole('heading', { name: 'Quay' })).toBeVisible();

      await box(page, 'Clarity').fill('3');
      await pickFiles(page, button(page, 'Add photos'), await smallJpeg('teal'));
      await saveForm(page);
      await expect(other.getByRole('heading', { name: isDeaf ? 'Quay' : 'Dock' })).toBeVisible();
      await heart(other).click();
      await expect
        .poll(() => readRecords(page, 'recipe'))
        .toMatchObject([{ name: 'Dock', clarity: 3, favourite: true }]);
      await expect(other.getByAltText(/^Dock, photo/)).toHaveJSProperty('naturalWidth', 900);
    });
  }

  test('an open editor keeps its photo when another tab deletes the recipe for good', async ({ page, context }) => {
    const { id } = await createRecipe(page, 'Quay');
    await button(page, 'Edit').click();
    await box(page, 'Name').fill('Dock');
    const other = await context.newPage();
    await other.goto(`/recipe/${id}`);
    await deleteOpenRecipe(other);
    await other.goto('/recently-deleted');
    await button(other, 'Delete all').click();
    await button(other, 'Delete for good').click();
    await expect(other.getByText('Nothing was deleted lately')).toBeVisible();

    await button(page, 'Save').click();
    await expect.poll(() => storedNames(page)).toEqual(['Dock']);
    expect(await photoFilesOf(page, 'Dock')).toEqual([true]);
  });
});

test.describe('Recently deleted', () => {
  test('delete, Undo, delete again minutes later and Undo brings all back', async ({ page }) => {
    await page.clock.install();
    const { id } = await createRecipe(page, 'Quay');
    for (const minutesLater of ['04:00', '10:00']) {
      await deleteOpenRecipe(page);
      await button(page, 'Undo').click();
      await expect.poll(() => storedNames(page)).toEqual(['Quay']);
      await page.clock.fastForward(minutesLater);
      await openTab(page, 'Mine');
      await card(page, 'Quay').click();
    }
    await page.goto(`/recipe/${id}`);
    await expect(page.getByAltText(/^Quay, photo/)).toHaveJSProperty('naturalWidth', 900);
  });

  test('a recipe is restored with its photo, or deleted for good with it', async ({ page }) => {
    for (const [clarity, name] of ['Quay', 'Night'].entries()) {
      await createRecipe(page, name, { clarity });
      await deleteOpenRecipe(page);
    }
    await page.goto('/?shelf=mine');
    await button(page, 'Recently deleted').click();
    await expect(card(page, 'Quay')).toContainText('30 days left');
    await expect(card(page, 'Quay').locator('img')).toHaveJSProperty('naturalWidth', 900);
    await card(page, 'Quay').click();
    expect(await seriousFaults(page)).toEqual([]);
    await button(page, 'Restore 1').click();
    await expect(page.getByText('Restored “Quay” to Mine')).toBeVisible();

    await button(page, 'Delete all').click();
    await button(page, 'Delete for good').click();
    await expect(page.getByText('Deleted “Night” for good')).toBeVisible();
    expect([await storedNames(page), await photoFilesOf(page, 'Quay')]).toEqual([['Quay'], [true]]);
    expect(await storedFiles(page)).toHaveLength(1);
    await button(page, 'Back').click();
    await expect(card(page, 'Quay')).toBeVisible();
    await expect(button(page, 'Recently deleted')).toHaveCount(0);
  });

  test('a recipe stays for 30 days, and then goes with its photo', async ({ page }) => {
    await createRecipe(page, 'Quay');
    await deleteOpenRecipe(page);
    await page.clock.install({ time: Date.now() + 29.5 * DAY_MS });
    await page.goto('/you');
    await button(page, 'Recently deleted').click();
    await page.clock.fastForward('01:00');
    await expect(card(page, 'Quay')).toContainText('last day');

    await page.clock.setSystemTime(Date.now() + 31 * DAY_MS);
    await page.reload();
    await expect(page.getByText('Nothing was deleted lately')).toBeVisible();
    await expect.poll(() => storedFiles(page)).toEqual([]);
  });
});

test.describe('what release 0.1.0 kept in localStorage', () => {
  test.use({ freshInstall: true });

  const sample = JSON.parse(readFileSync(new URL('../samples/browser-v1.json', import.meta.url)));
  const OLD = Object.entries(sample).map(([key, value]) => [key, JSON.stringify(value)]);
  const oldKeys = (page) => page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('record:')));

  async function expectMoved(page) {
    await page.goto('/?shelf=mine');
    await expect(card(page, 'Quay')).toBeVisible();
    await expect(page.getByRole('alert')).toHaveCount(0);
    const stored = new Map(await readStored(page, 'record:'));
    const lasting = OLD.filter(([key]) => !/^record:(discover|demo|preference)/.test(key));
    expect(lasting.map(([key]) => [key, stored.get(key)])).toEqual(lasting);
    expect(await oldKeys(page)).toEqual([]);
  }

  test.beforeEach(async ({ page, expectedErrors }) => {
    // The sample's photos were on another server.
    expectedErrors.push(/status of 404/);
    await page.goto('/openapi.json');
    await page.evaluate((entries) => entries.forEach((entry) => localStorage.setItem(...entry)), OLD);
  });

  test('moves to IndexedDB whole, with two tabs opening at once', async ({ page, context }) => {
    await Promise.all([expectMoved(page), expectMoved(await context.newPage())]);
  });

  test('stays where it is when the copy fails midway, and moves at the next start', async ({ page, context }) => {
    const failing = await context.newPage();
    await failing.addInitScript(() => {
      const { put } = IDBObjectStore.prototype;
      IDBObjectStore.prototype.put = function (text, key) {
        if (key.startsWith('record:recipe:')) throw new DOMException('', 'QuotaExceededError');
        return put.call(this, text, key);
      };
    });
    await failing.goto('/?shelf=mine');
    await expect(failing.getByText('Storage could not be read. Nothing was changed.')).toBeVisible();
    expect([(await oldKeys(failing)).length, await readStored(failing, '')]).toEqual([OLD.length, []]);
    await failing.close();
    await expectMoved(page);
  });

  test('moves on when it was cut short after the copy', async ({ page, context }) => {
    const dying = await context.newPage();
    await dying.addInitScript(() => {
      const { removeItem } = Storage.prototype;
      let left = 5;
      Storage.prototype.removeItem = function (key) {
        if (left-- <= 0) throw new Error('The tab was closed.');
        removeItem.call(this, key);
      };
    });
    await dying.goto('/?shelf=mine');
    await expect.poll(async () => (await oldKeys(dying)).length).toBe(OLD.length - 5);
    await dying.close();
    await expectMoved(page);
  });

  test('gains what a tab of the old release saves later, and loses no newer edit to it', async ({ page }) => {
    await expectMoved(page);
    const [key, text] = OLD.find(([name]) => name.startsWith('record:recipe:') && sample[name].data.name === 'Quay');
    await page.clock.install({ time: Date.parse(JSON.parse(text).data.updatedAt) + DAY_MS });
    await page.goto(`/edit/${key.split(':')[2]}`);
    await box(page, 'Name').fill('Dock');
    await saveForm(page);
    const late = JSON.stringify({ format: 1, data: storedRecipe({ id: 'late', name: 'Late' }) });
    await page.evaluate(
      (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
      [
        [key, text],
        ['record:recipe:late', late],
      ],
    );
    await page.goto('/?shelf=mine');
    for (const name of ['Dock', 'Late']) await expect(card(page, name)).toBeVisible();
  });
});

test('the browser is asked to keep the storage once it holds a recipe, and not before', async ({ page }) => {
  await page.addInitScript(() => (navigator.storage.persist = async () => (window.wasAsked = true)));
  const wasAsked = () => page.evaluate(() => Boolean(window.wasAsked));
  await page.goto('/edit');
  await box(page, 'Name').fill('Quay');
  expect(await wasAsked()).toBe(false);
  await saveForm(page);
  expect(await wasAsked()).toBe(true);
  await page.reload();
  await expect.poll(wasAsked).toBe(true);
});
