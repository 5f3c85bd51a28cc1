import { PALETTE_POSITIONS, saveEdit } from '../../core/records';
import { request } from '../data/api';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { createCollection } from './collection';
import { recipeOfEntry } from './discover';
import { keepInMine } from './recipes';

export const POSITIONS = PALETTE_POSITIONS;
const LONGEST_NAME = 40;

/** `{ id, ownerId, name, slots, updatedAt }`. Each slot is null or the id of a recipe in Mine, which may since have gone. */
export const usePalettes = createCollection('palette');

export const newestFirst = (palettes) =>
  palettes
    .map((palette) => ({ palette, time: Date.parse(palette.updatedAt) }))
    .sort((a, b) => b.time - a.time)
    .map(({ palette }) => palette);

/** "Palette 1", or the first such name that is free. */
export function suggestPaletteName() {
  const taken = new Set(usePalettes.all().map(({ name }) => name));
  let number = 1;
  while (taken.has(`Palette ${number}`)) number++;
  return `Palette ${number}`;
}

export function paletteNameProblem(name) {
  if (name.trim() === '') return 'Name is required.';
  return [...name.trim()].length > LONGEST_NAME ? `Name can have at most ${LONGEST_NAME} characters.` : null;
}

/**
 * Creates a palette, or changes the one with `id`. A slot is an id, null, or a recipe, which is then kept in Mine.
 * A form passes the palette as it `opened` it, so that changes made elsewhere since are kept.
 */
export async function savePalette({ id = newId(), name, slots, opened }) {
  const problem = paletteNameProblem(name);
  if (problem) throw new Error(problem);
  const ids = Array(POSITIONS).fill(null);
  for (const [index, slot] of slots.slice(0, POSITIONS).entries())
    ids[index] = slot?.id ? (await keepInMine(slot)).id : (slot ?? null);
  return database.transact((transaction) => {
    const base = opened ?? transaction.get('palette', id);
    const edited = { ownerId: null, ...base, id, name: name.trim(), slots: ids, updatedAt: transaction.now() };
    return saveEdit(transaction, 'palette', base, edited);
  });
}

/** `[{ name, slots }]`, whose slots are Discover recipes or null. */
export const starterPalettesQuery = {
  queryKey: ['starterPalettes'],
  async queryFn() {
    const { items } = await request('/starter-palettes');
    return items.map(({ name, slots }) => ({ name, slots: slots.map((entry) => entry && recipeOfEntry(entry)) }));
  },
};
