import { readRecipeFromPhoto, settingsOf } from '../core/recipe/index.js';
import {
  CLASSIC_NEG_TAGS,
  cameraJpeg,
  exifItem,
  heifOf,
  plainJpeg,
  s32,
  u16,
} from '../core/recipe/photo/testing/camera-jpeg.js';
import { seriousFaults } from './testing/accessibility.js';
import { expect, readRecords, seedRecords, storedRecipe, test } from './testing/index.js';
import { pickFiles } from './testing/pictures.js';

const button = (page, name) => page.getByRole('button', { name, exact: true });
const tagsWith = (changes) => ({ ...CLASSIC_NEG_TAGS, ...changes });
const valuesOf = async (changes) => readRecipeFromPhoto(await cameraJpeg(tagsWith(changes))).values;
const fileOf = (name, buffer) => ({ name, mimeType: 'application/octet-stream', buffer });
const jpegs = async (first, count, changes) => {
  const buffer = await cameraJpeg(tagsWith(changes));
  return Array.from({ length: count }, (_, at) => fileOf(`DSCF${1000 + first + at}.JPG`, buffer));
};

const SHADOW_3 = { 0x1040: s32(-48) };
const SHADOW_1 = { 0x1040: s32(-16) };
const VELVIA = { 0x1401: u16(0x200) };
const ASTIA = { 0x1401: u16(0x120) };

async function seedMine(page) {
  const settings = settingsOf(await valuesOf(SHADOW_3));
  await seedRecords(page, {
    recipe: [
      storedRecipe({ id: 'quay', name: 'Quay', ...(await valuesOf()) }),
      storedRecipe({ id: 'fields', name: 'Fields', ...(await valuesOf(ASTIA)) }),
    ],
    history: [{ id: 'quay', versions: [{ savedAt: '2026-11-03T12:00:00.000Z', settings }] }],
  });
}

test('a card of photos is grouped by recipe, and a new recipe joins the matches', async ({ page }) => {
  await seedMine(page);
  await page.goto('/');
  await button(page, 'New recipe').click();
  await page.getByText('From JPEG').click();
  await pickFiles(page, button(page, 'Choose photos'), [
    ...(await jpegs(0, 34)),
    ...(await jpegs(40, 5, SHADOW_3)),
    ...(await jpegs(50, 2, SHADOW_1)),
    ...(await jpegs(60, 3, VELVIA)),
    fileOf('DSCF2000.HIF', heifOf([['Exif', exifItem(tagsWith(ASTIA))]])),
    fileOf('edited.jpg', await plainJpeg()),
  ]);
  const groups = page.getByTestId('photo-group');
  await expect(groups).toHaveText([
    /Quay34 photosDSCF1000–1033/,
    /Fields1 photo/,
    /Quay5 photos · earlier version, 3 Nov 2026/,
    /Close to Quay2 photosShadow \+1, not \+2/,
    /New recipe3 photos · Velvia/,
  ]);
  await expect(page.getByText('No recipe data in 1 file: edited.jpg')).toBeVisible();
  expect(await seriousFaults(page)).toEqual([]);

  await groups.filter({ hasText: 'New recipe' }).getByRole('button', { name: 'Save as new' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Vivid');
  await button(page, 'Save').click();
  await expect(page.getByText('Shot with this recipe')).toBeVisible();
  await button(page, 'Back').click();
  await expect(groups.filter({ hasText: 'Vivid' })).toHaveText(/Vivid3 photosDSCF1060–1062Samples added/);
});

test('samples become the cover, are added once, and are marked only while the settings match', async ({ page }) => {
  await seedMine(page);
  await page.goto('/from-jpeg');
  const preview = ['jpeg', await plainJpeg(600, 400)];
  const hif = fileOf('DSCF2000.HIF', heifOf([preview, ['Exif', exifItem(tagsWith(ASTIA))]]));
  await pickFiles(page, button(page, 'Choose photos'), [...(await jpegs(0, 9)), hif]);
  await button(page, 'Add samples to 2 recipes').click();
  await expect(page.getByText('4 samples added')).toBeVisible();
  await button(page, 'Undo').click();
  await button(page, 'Add samples to 2 recipes').dblclick();
  await expect(page.getByText('Samples added', { exact: true })).toHaveCount(2);
  const counts = (await readRecords(page, 'recipe')).map(({ id, photoIds }) => [id, photoIds.length]);
  expect(Object.fromEntries(counts)).toEqual({ quay: 3, fields: 1 });

  await page.goto('/recipe/quay');
  await expect(page.getByText('Shot with this recipe')).toBeVisible();
  await page.goto('/versions/quay');
  await button(page, 'Restore').click();
  await expect(page.getByText(/^Restored/)).toBeVisible();
  await page.goto('/recipe/quay');
  await expect(page.getByText('1 of 3')).toBeVisible();
  await expect(page.getByText('Shot with this recipe')).toBeHidden();
});

test('a HEIF of which the browser can draw only a thumbnail is named, and adding it says why it was left out', async ({
  page,
}) => {
  await seedMine(page);
  await page.goto('/from-jpeg');
  const hif = heifOf([
    ['jpeg', await plainJpeg(160, 120)],
    ['Exif', exifItem(tagsWith())],
  ]);
  await pickFiles(page, button(page, 'Choose photos'), [fileOf('a.HIF', hif)]);
  await button(page, 'Add as samples').click();
  await expect(page.getByText('1 photo could not be opened on this device.')).toBeVisible();
  expect(await readRecords(page, 'photo')).toEqual([]);
});

test('more than 500 photos are refused', async ({ page }) => {
  await page.goto('/from-jpeg');
  const files = Array.from({ length: 501 }, (_, at) => fileOf(`${at}.jpg`, Buffer.of(0)));
  await pickFiles(page, button(page, 'Choose photos'), files);
  await expect(page.getByText('That is 501 photos. Choose up to 500 at a time.')).toBeVisible();
});
