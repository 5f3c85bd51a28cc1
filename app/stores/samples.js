import { createLock } from '../../core/lock';
import { MAX_PHOTOS } from '../../core/recipe/model';
import { usePhotos } from './photos';
import { saveRecipe, useRecipes } from './recipes';

// Two quick taps must not add one photo twice.
const withLock = createLock();

/**
 * Adds pictures from a camera to a recipe, as far as it has room. They become its cover unless that came from a camera too.
 * Resolves to the ids of the photos that were added.
 */
export const addSamples = (recipeId, pictures) =>
  withLock(async () => {
    const recipe = useRecipes.get(recipeId);
    if (!recipe) throw new Error('That recipe was deleted.');
    const held = recipe.photoIds.flatMap((id) => usePhotos.get(id) ?? []);
    const fresh = pictures
      .filter(({ fingerprint }) => !held.some((photo) => photo.fingerprint === fingerprint))
      .slice(0, MAX_PHOTOS - recipe.photoIds.length);
    if (fresh.length === 0) return [];
    const opened = { ...recipe, photoIds: held.map(({ id }) => id) };
    const photos = held[0]?.shotWith ? [...held, ...fresh] : [...fresh, ...held];
    const saved = await saveRecipe(recipe, { opened, photos });
    return saved.photoIds.filter((id) => !recipe.photoIds.includes(id));
  });
