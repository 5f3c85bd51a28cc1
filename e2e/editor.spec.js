import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { jpegFile, pickFiles } from './testing/pictures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const box = (page, name) => page.getByRole('textbox', { name, exact: true });

async function choose(page, field, option) {
  await page.getByRole('button', { name: `${field}:` }).click();
  await page.getByRole('dialog').getByRole('radio', { name: option, exact: true }).click();
}

async function startRecipe(page, name) {
  await page.goto('/?shelf=mine');
  await button(page, 'New recipe').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Scratch' }).click();
  await box(page, 'Name').fill(name);
}

async function save(page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Send to slot…')).toBeVisible();
  return readRecords(page, 'recipe');
}

test('acceptance check 2: create a recipe', async ({ page }) => {
  await startRecipe(page, 'Crisp');
  await box(page, 'Clarity').fill('6');
  await expect(page.getByTestId('field-clarity').getByRole('alert')).toHaveText('Clarity must be from −5 to +5.');
  await expect(button(page, 'Save')).toBeDisabled();
  await box(page, 'Clarity').fill('5');
  expect(await save(page)).toMatchObject([{ name: 'Crisp', clarity: 5, source: 'scratch' }]);
});

test('values are typed as people type them, stepped, dialled or tapped on the grid', async ({ page }) => {
  await startRecipe(page, '  Tuned ');
  await box(page, 'Tags').fill('#Street, warm,street');
  await box(page, 'Highlight').fill('−1,5');
  await button(page, 'Increase Shadow').click();
  await page.getByTestId('shift-grid').click({ position: { x: 121 + 33, y: 121 + 55 } });
  await page.getByTestId('dial-color').hover({ position: { x: 200, y: 20 } });
  const { x, y } = await page.getByTestId('dial-color').boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 200 - 85, y + 20, { steps: 20 });
  await page.mouse.up();
  expect(await save(page)).toMatchObject([
    { name: 'Tuned', tags: ['street', 'warm'], highlight: -1.5, shadow: 0.5, wbShiftR: 3, wbShiftB: -5, color: 3 },
  ]);
});

test('fields that do not apply are hidden and not saved', async ({ page }) => {
  await startRecipe(page, 'Mono');
  await choose(page, 'White balance', 'Kelvin');
  await box(page, 'Color temperature').fill('99');
  await choose(page, 'White balance', 'Shade');
  await choose(page, 'Film simulation', 'Acros +R');
  await expect(box(page, 'Color')).toHaveCount(0);
  await box(page, 'Mono warm/cool').fill('+2');
  expect(await save(page)).toMatchObject([{ baseSim: 'acrosR', wbMode: 'shade', wbKelvin: null, monoWC: 2 }]);
});

test('up to six photos are resized, kept across a reload and shown in the carousel', async ({ page }) => {
  await startRecipe(page, 'Album');
  const notPicture = { name: 'notes.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await pickFiles(page, button(page, 'Add photos'), notPicture);
  await expect(page.getByRole('alert')).toContainText('could not be opened as a picture');
  const colours = ['red', 'green', 'blue', 'white', 'grey', 'pink', 'black'];
  await pickFiles(page, button(page, 'Add photos'), await Promise.all(colours.map((colour) => jpegFile(colour))));
  await expect(page.getByRole('alert')).toContainText('the rest were left out');
  await button(page, 'Remove photo 6').click();
  await save(page);

  await page.reload();
  await expect(page.getByAltText('Album, photo 1 of 5')).toHaveJSProperty('naturalWidth', 1600);
  await button(page, 'Next photo').click();
  await expect(page.getByText('2 of 5')).toBeVisible();
  await button(page, 'Zoom').click();
  await expect(page.getByRole('dialog', { name: 'Album, photo 2 of 5' })).toBeVisible();
  expect(await readRecords(page, 'photo')).toHaveLength(5);
});

test('unsaved work is guarded, from the app’s Back and from the browser’s', async ({ page }) => {
  await startRecipe(page, 'Half done');
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(box(page, 'Name')).toHaveValue('Half done');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('No recipes yet')).toBeVisible();
});

test('saving a look that Mine already has says so', async ({ page }) => {
  await seedRecords(page, { recipe: [storedRecipe({ id: 'a', name: 'Plain' })] });
  await startRecipe(page, 'Plain again');
  await button(page, 'Save').click();
  await expect(page.getByText('“Plain” has exactly the same settings.')).toBeVisible();
  await button(page, 'Save anyway').click();
  await expect.poll(async () => (await readRecords(page, 'recipe')).length).toBe(2);
});

test('a full disk is shown, and costs neither the form nor another recipe', async ({ page }) => {
  await seedRecords(page, { recipe: [storedRecipe({ id: 'a', name: 'Older', clarity: 1 })] });
  await startRecipe(page, 'No room');
  await page.evaluate(() => {
    const { put } = IDBObjectStore.prototype;
    window.freeSpace = () => (IDBObjectStore.prototype.put = put);
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('', 'QuotaExceededError');
    };
  });
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('storage is full');
  await page.evaluate(() => window.freeSpace());
  expect((await save(page)).map(({ name }) => name).sort()).toEqual(['No room', 'Older']);
});
