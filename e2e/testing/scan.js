import { drawCard } from '../../core/scan/testing/cards.js';
import { button } from './camera.js';

/** A drawn list of `[label, value]` rows, as a file for a picker. */
export const screenshotFile = async (rows, title = '') => ({
  name: 'screenshot.png',
  mimeType: 'image/png',
  buffer: await drawCard({ title, rows }),
});

export const textFile = (name, text) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(text) });

export async function pasteText(page, text) {
  await page.getByRole('textbox', { name: 'Recipe text' }).fill(text);
  await button(page, 'Read recipe').click();
}
