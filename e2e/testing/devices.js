import { expect } from '@playwright/test';
import { PASSWORD } from '../../server/testing/client.js';
import { button } from './camera.js';
import { jpegFile, pickFiles } from './pictures.js';
import { readRecords, skipOnboarding } from './records.js';

export const box = (page, name) => page.getByRole('textbox', { name, exact: true });
export const heart = (page) => page.getByRole('checkbox', { name: 'Favourite' });
export const syncRow = (page) => button(page, /^Sync now/);

/** Another browser, with nothing stored. */
export async function newDevice(browser, baseURL) {
  const page = await (await browser.newContext({ baseURL })).newPage();
  await skipOnboarding(page);
  return page;
}

/** Signs in, or with a `displayName` makes the account, and ends on the Account tab. */
export async function signIn(page, { email, displayName }) {
  await page.goto('/you');
  await button(page, 'Sign in').click();
  if (displayName) {
    await button(page, /I am new here/).click();
    await box(page, 'Display name').fill(displayName);
  }
  await box(page, 'E-mail').fill(email);
  await box(page, 'Password').fill(PASSWORD);
  await box(page, 'Password').press('Enter');
  await syncRow(page).waitFor();
}

/** Presses Sync now on each device in turn, and waits for it to say `outcome`. */
export async function syncDevices(pages, outcome = 'Up to date') {
  for (const page of pages) {
    await page.goto('/you');
    await Promise.all([page.waitForResponse('**/sync'), syncRow(page).click()]);
    await expect(syncRow(page)).toContainText(outcome);
  }
}

export const smallJpeg = (colour) => jpegFile(colour, { width: 900, height: 600 });

export async function saveForm(page) {
  await button(page, 'Save').click();
  await expect(page.getByText('Saved to Mine')).toBeVisible();
}

/** Makes a recipe in the editor with a photo of each colour, and resolves to its record. */
export async function createRecipe(page, name, { clarity = 1, colours = ['teal'] } = {}) {
  await page.goto('/edit');
  await box(page, 'Name').fill(name);
  await box(page, 'Clarity').fill(String(clarity));
  await pickFiles(page, button(page, 'Add photos'), await Promise.all(colours.map(smallJpeg)));
  await saveForm(page);
  return (await readRecords(page, 'recipe')).find((recipe) => recipe.name === name);
}

export async function deleteOpenRecipe(page) {
  await button(page, 'More').click();
  await button(page, /^Delete/).click();
  await button(page, 'Undo').waitFor();
}

export const storedNames = async (page) => (await readRecords(page, 'recipe')).map(({ name }) => name).sort();

/** Runs in the page: the paths of the app's files, which it first deletes when asked. */
function visitFiles(shouldClear) {
  const opening = indexedDB.open('camera-film-recipe');
  return new Promise((resolve) => {
    opening.onsuccess = () => {
      const store = opening.result.transaction('files', 'readwrite').objectStore('files');
      if (shouldClear) store.clear();
      const keys = store.getAllKeys();
      store.transaction.oncomplete = () => {
        opening.result.close();
        resolve(keys.result);
      };
    };
  });
}

export const storedFiles = (page) => page.evaluate(visitFiles, false);
export const loseFiles = (page) => page.evaluate(visitFiles, true);

/** Whether this browser has the file of each photo that a recipe lists. */
export async function photoFilesOf(page, name) {
  const { photoIds } = (await readRecords(page, 'recipe')).find((recipe) => recipe.name === name);
  const paths = await storedFiles(page);
  return photoIds.map((id) => paths.includes(`photos/${id}.jpg`));
}
