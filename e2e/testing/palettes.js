import { button, openTab } from './camera.js';
import { seedRecords, storedRecipe } from './records.js';

const SIMULATIONS = ['astia', 'eterna', 'classicChrome', 'velvia', 'acros', 'sepia', 'proNegHi'];

/** Seven recipes, named Look 1 to Look 7. */
export const LOOKS = SIMULATIONS.map((baseSim, index) =>
  storedRecipe({ id: `look-${index + 1}`, name: `Look ${index + 1}`, baseSim, sharpness: 2 }),
);

/** Starts the app with the looks in Mine and one palette, Trip, which lacks the `empty` positions. */
export function seedPalette(page, { empty = [] } = {}) {
  const slots = LOOKS.map(({ id }, index) => (empty.includes(index + 1) ? null : id));
  const palette = { id: 'trip', ownerId: null, name: 'Trip', slots, updatedAt: '2027-01-01T00:00:00.000Z' };
  return seedRecords(page, { recipe: LOOKS, palette: [palette] });
}

export async function openLoadAll(page) {
  await openTab(page, 'Palettes');
  await button(page, 'Load all').click();
}
