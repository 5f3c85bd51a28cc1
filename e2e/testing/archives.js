import { readFile } from 'node:fs/promises';
import { pickFiles } from './pictures.js';

/** Presses `button`, and gives what it downloads as a file for a picker. */
export async function download(page, button, mimeType) {
  const [file] = await Promise.all([page.waitForEvent('download'), button.click()]);
  return { name: file.suggestedFilename(), mimeType, buffer: await readFile(await file.path()) };
}

export const exportEverything = (page) =>
  download(page, page.getByRole('button', { name: 'Export everything' }), 'application/zip');

export const chooseExport = (page, file) =>
  pickFiles(page, page.getByRole('button', { name: 'Choose an export' }), [file]);

export async function confirmImport(page) {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await page.getByText(/^Imported /).waitFor();
}

/** Leaves the app as a new install would be, past onboarding. */
export async function wipe(page) {
  await page.evaluate(() => {
    for (const key of Object.keys(localStorage)) if (!key.endsWith(':onboarded')) localStorage.removeItem(key);
    indexedDB.deleteDatabase('camera-film-recipe');
  });
  await page.reload();
}
