import { readFile } from 'node:fs/promises';
import { pickFiles } from './pictures.js';
import { readStored, writeStored } from './records.js';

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
  const keys = (await readStored(page, '')).map(([key]) => key).filter((key) => !key.endsWith(':onboarded'));
  await writeStored(
    page,
    keys.map((key) => [key, null]),
  );
  await page.evaluate(() => {
    localStorage.clear();
    indexedDB.deleteDatabase('camera-film-recipe');
  });
  await page.reload();
}
