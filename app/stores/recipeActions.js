import { FIELD, validateRecipe } from '../../core/recipe/model';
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

/** Adds and removes tags on each recipe. If one cannot take them, it is named and none changes. */
export async function retagRecipes(recipes, { add, remove }) {
  const tagsFor = ({ tags }) => [...new Set([...tags.filter((tag) => !remove.includes(tag)), ...add])];
  for (const recipe of recipes) {
    const fault = validateRecipe({ ...recipe, tags: tagsFor(recipe) }).tags;
    if (fault) throw new Error(`“${recipe.name}”: ${fault}`);
  }
  await database.transact(({ get, put, now }) => {
    for (const { id } of recipes) {
      const recipe = get('recipe', id);
      if (recipe) put('recipe', { ...recipe, tags: tagsFor(recipe), updatedAt: now() });
    }
  });
}
