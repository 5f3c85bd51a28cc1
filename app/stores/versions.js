import { settingsOf, versionsOf } from '../../core/recipe/model';
import { database } from '../data/records';
import { useHistories, useRecipes } from './recipes';

/** Puts a version's settings back. Those that it replaces become a version in their turn. */
export async function restoreVersion(recipeId, { settings }) {
  const restored = await useRecipes.update(
    recipeId,
    (recipe) => recipe && { ...recipe, ...settingsOf(settings), updatedAt: database.now() },
  );
  if (!restored) throw new Error('This recipe was deleted.');
  return restored;
}

/** The earlier versions of every recipe in Mine, as `{ recipe, savedAt, settings }`. */
export async function loadEarlierVersions() {
  await database.requireLoaded(['history']);
  return useHistories.all().flatMap((history) => {
    const recipe = useRecipes.get(history.id);
    return recipe ? versionsOf(recipe, history).map(({ savedAt, settings }) => ({ recipe, savedAt, settings })) : [];
  });
}
