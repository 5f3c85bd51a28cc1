import { settingsOf, versionsOf } from '../../core/recipe/model';
import { database } from '../data/records';
import { changeSettings } from './recipeActions';
import { useHistories, useRecipes } from './recipes';

/** Puts a version's settings back. Those that it replaces become a version in their turn. */
export const restoreVersion = (recipeId, { settings }) => changeSettings(recipeId, settingsOf(settings));

/** The earlier versions of every recipe in Mine, as `{ recipe, savedAt, settings }`. */
export async function loadEarlierVersions() {
  await database.requireLoaded(['history']);
  return useHistories.all().flatMap((history) => {
    const recipe = useRecipes.get(history.id);
    return recipe ? versionsOf(recipe, history).map(({ savedAt, settings }) => ({ recipe, savedAt, settings })) : [];
  });
}
