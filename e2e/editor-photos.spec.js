import sharp from 'sharp';
import { button } from './testing/camera.js';
import { box, photoFilesOf, saveForm, smallJpeg } from './testing/devices.js';
import { expect, test } from './testing/index.js';
import { jpegFile, pickFiles } from './testing/pictures.js';

test.beforeEach(async ({ page }) => {
  await page.goto('/edit');
  await box(page, 'Name').fill('Quay');
});

test('Save waits for two 40 MP photos, from the moment that the picker closes', async ({ page }) => {
  const files = await Promise.all(['red', 'blue'].map((colour) => jpegFile(colour, { width: 7728, height: 5152 })));
  const save = await button(page, 'Save').elementHandle();
  await save.evaluate((node) => addEventListener('change', ({ target }) => target.files && node.click(), true));
  await pickFiles(page, button(page, 'Add photos'), files);
  await saveForm(page);
  expect(await photoFilesOf(page, 'Quay')).toEqual([true, true]);
});

test('closing the picker with no choice frees Save', async ({ page }) => {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Add photos').click()]);
  await expect(button(page, 'Save')).toBeDisabled();
  await chooser.element().evaluate((input) => input.dispatchEvent(new Event('cancel')));
  await saveForm(page);
});

test('of a good, a broken and a good picture, two are added and one is named', async ({ page }) => {
  const broken = { name: 'broken.jpg', mimeType: 'image/jpeg', buffer: Buffer.from('not a picture') };
  await pickFiles(page, button(page, 'Add photos'), [await smallJpeg('red'), broken, await smallJpeg('blue')]);
  await expect(page.getByRole('alert')).toContainText('“broken.jpg” could not be opened as a picture');
  await saveForm(page);
  expect(await photoFilesOf(page, 'Quay')).toEqual([true, true]);
});

test('a file that is no picture at all is named too, and the others are added', async ({ page }) => {
  const text = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('not a picture') };
  await pickFiles(page, button(page, 'Add photos'), [await smallJpeg('red'), text]);
  await expect(page.getByRole('alert')).toContainText('“notes.txt” could not be opened as a picture');
  await expect(button(page, 'Remove photo 1')).toBeVisible();
});

test('a transparent PNG gets a white ground', async ({ page }) => {
  const create = { width: 300, height: 200, channels: 4, background: 'transparent' };
  const buffer = await sharp({ create }).png().toBuffer();
  await pickFiles(page, button(page, 'Add photos'), { name: 'logo.png', mimeType: 'image/png', buffer });
  await saveForm(page);
  const photo = page.getByAltText(/^Quay, photo/);
  await expect(photo).toHaveJSProperty('naturalWidth', 300);
  const pixel = await photo.evaluate((image) => {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    context.drawImage(image, 0, 0);
    return [...context.getImageData(0, 0, 1, 1).data];
  });
  expect(pixel).toEqual([255, 255, 255, 255]);
});
