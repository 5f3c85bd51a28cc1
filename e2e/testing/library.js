import { mediaUrl } from '../../server/media/addresses.js';
import { STARTERS } from '../../server/starters/catalogue.js';
import { button } from './camera.js';
import { seedRecords, storedRecipe } from './records.js';

const VARIANTS = ['', 'Soft', 'Winter', 'Pushed', 'Monochrome', 'II'];
const DAY_MS = 24 * 60 * 60 * 1000;

/** A shooter's library, newest first: the starters and variations of them, two in three with a photograph. */
export function shooterLibrary(count = 120) {
  const photo = [];
  const recipe = Array.from({ length: count }, (_, index) => {
    const starter = STARTERS[index % STARTERS.length];
    const round = Math.floor(index / STARTERS.length);
    const id = `r${index}`;
    const { width, height } = starter.photo;
    const hasPhoto = (index + round) % 3 < 2;
    if (hasPhoto)
      photo.push({
        id: `p${index}`,
        recipeId: id,
        localUri: null,
        remoteUrl: mediaUrl(starter.photo.id),
        width,
        height,
      });
    return storedRecipe({
      ...starter.recipe,
      id,
      name: `${starter.recipe.name} ${VARIANTS[round % VARIANTS.length]}`.trim(),
      sharpness: round === 0 ? starter.recipe.sharpness : (round % 8) - 4,
      favourite: index % 11 === 4,
      photoIds: hasPhoto ? [`p${index}`] : [],
      createdAt: new Date(Date.UTC(2027, 0, 1) - index * DAY_MS).toISOString(),
    });
  });
  return { recipe, photo };
}

/** Starts the app as someone who last used Mine. */
export const seedMine = (page, records, layout = 'cards') =>
  seedRecords(page, {
    ...records,
    preference: [
      { id: 'shelf', value: 'mine' },
      { id: 'libraryLayout', value: layout },
    ],
  });

export const cards = (page) => page.getByTestId('recipe-card').locator('visible=true');
export const card = (page, name) => cards(page).filter({ has: page.getByText(name, { exact: true }) });
export const search = (page, text) => page.getByRole('textbox', { name: 'Search recipes' }).last().fill(text);

/** Presses each of these choices of the Sort and filter sheet, and closes it. */
export async function sortAndFilter(page, ...names) {
  await button(page, 'Sort and filter').last().click();
  const sheet = page.getByRole('dialog', { name: 'Sort and filter' });
  for (const name of names) await sheet.getByText(name, { exact: true }).click();
  await button(page, 'Show recipes').click();
}

/** The names in reading order. Recycled cards keep their place in the document, so it is read from the screen. */
export const namesOnScreen = (page) =>
  cards(page).evaluateAll((nodes) =>
    nodes
      .map((node) => ({ box: node.getBoundingClientRect(), node }))
      .sort((a, b) => a.box.top - b.box.top || a.box.left - b.box.left)
      .map(({ node }) => node.querySelector('[data-testid=recipe-name]').textContent),
  );

/** Counts the taps that really reach the page, from its launch. Call before `goto`; resolves to a function that reads them. */
export async function countTaps(page) {
  await page.addInitScript(() => {
    window.tapCount = 0;
    addEventListener('pointerdown', () => window.tapCount++, { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

/** From a recipe's page, raises one setting by a step and saves. */
export async function stepUp(page, label) {
  await button(page, 'Edit').click();
  await button(page, `Increase ${label}`).click();
  await button(page, 'Save').click();
  await button(page, 'Edit').waitFor();
}
