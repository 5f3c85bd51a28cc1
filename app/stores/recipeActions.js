import { dequal } from 'dequal/lite';
import { FIELD, settingsOf, validateRecipe } from '../../core/recipe/model';
import { database } from '../data/records';
import { usePhotos } from './photos';
import { saveRecipe, useRecipes } from './recipes';

// " 2" of "Harbour 2". A film's speed, as in "Portra 400", is no such number.
const COPY_NUMBER = / \d{1,2}$/;

function nameForCopy(name) {
  const taken = new Set(useRecipes.all().map((recipe) => recipe.name));
  const characters = [...name.replace(COPY_NUMBER, '')];
  for (let number = 2; ; number++) {
    const suffix = ` ${number}`;
    const copyName = characters.slice(0, FIELD.name.maxLength - suffix.length).join('') + suffix;
    if (!taken.has(copyName)) return copyName;
  }
}

/** Saves a numbered copy, with the same photos, credit and origin, and resolves to it. */
export function duplicateRecipe(recipe) {
  const { source, libraryId, original } = recipe;
  const photos = recipe.photoIds.flatMap((id) => usePhotos.get(id) ?? []);
  const origin = { source, libraryId, ...(original && { original }) };
  return saveRecipe({ ...recipe, name: nameForCopy(recipe.name) }, { ...origin, photos });
}

/** Changes some settings of a recipe as it is stored now, and resolves to it. The earlier ones become a version. */
export async function changeSettings(id, changes) {
  const changed = await useRecipes.update(
    id,
    (recipe) => recipe && { ...recipe, ...settingsOf({ ...recipe, ...changes }), updatedAt: database.now() },
  );
  if (!changed) throw new Error('This recipe was deleted.');
  return changed;
}

/** Adds and removes tags on each recipe that is still there. If one cannot take them, it is named and none changes. */
export const retagRecipes = (recipes, { add, remove }) =>
  database.transact(({ get, put, now }) => {
    for (const recipe of recipes.flatMap(({ id }) => get('recipe', id) ?? [])) {
      const tags = [...new Set([...recipe.tags.filter((tag) => !remove.includes(tag)), ...add])];
      const fault = validateRecipe({ tags }).tags;
      if (fault) throw new Error(`“${recipe.name}”: ${fault}`);
      if (!dequal(tags, recipe.tags)) put('recipe', { ...recipe, tags, updatedAt: now() });
    }
  });
