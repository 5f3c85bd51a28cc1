// Recipes and palettes that arrive as a share code.
import { SETTINGS, clampToField, completeRecipe, formatValue } from '../../core/recipe/model';
import { createTwinFinder } from '../../core/records';
import { paletteNameProblem, savePalette } from './palettes';
import { saveRecipe, useRecipes } from './recipes';

/** A code's fields as Mine can hold them, and a sentence for each value that had to change. */
export function fitReceived(fields) {
  const recipe = completeRecipe({ ...fields, name: fields.name?.trim() ? fields.name : 'Untitled' });
  const changes = [];
  for (const { id, label } of SETTINGS.filter((field) => field.kind === 'number' && recipe[field.id] !== null)) {
    const value = clampToField(id, recipe[id]);
    if (value !== recipe[id])
      changes.push(`${label} ${formatValue(id, recipe[id])} becomes ${formatValue(id, value)}.`);
    recipe[id] = value;
  }
  return { recipe, changes };
}

export const saveReceivedRecipe = (recipe) => saveRecipe(recipe, { source: 'code' });

const keepReceivedRecipe = (recipe) => createTwinFinder(useRecipes)(recipe) ?? saveReceivedRecipe(recipe);

/** Adds the recipes that Mine lacks, then the palette. */
export async function saveReceivedPalette({ name, slots }) {
  const problem = paletteNameProblem(name);
  if (problem) throw new Error(problem);
  const ids = [];
  for (const recipe of slots) ids.push(recipe && (await keepReceivedRecipe(recipe)).id);
  return savePalette({ name, slots: ids });
}
