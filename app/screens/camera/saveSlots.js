import { format } from 'date-fns/format';
import { bodyOf, findExactRecipe, recipeOfSlot, sourceOf, withOrigins } from '../../../core/camera';
import { confirm } from '../../components';
import { cameraManager } from '../../stores/cameraManager';
import { savePalette } from '../../stores/palettes';
import { keepInMine, saveRecipe, useRecipes } from '../../stores/recipes';
import { describeChange } from './wording';

function acceptsClamping(tiles) {
  const lines = tiles.flatMap(({ held, slot }) =>
    recipeOfSlot(held, slot).clamped.map((change) => `C${slot}: ${describeChange(change)}`),
  );
  const title = 'The camera goes further than a recipe can';
  return lines.length === 0 || confirm({ title, message: lines.join('\n'), action: 'Save anyway' });
}

/** The recipe among `recipes` that saving this slot would repeat. */
export function findSavedSlot({ held, slot }, camera, recipes) {
  if (held.unknown) return undefined;
  return findExactRecipe(bodyOf(camera), recipeOfSlot(held, slot).recipe, recipes);
}

// A library recipe is saved as itself, with its photos, only when the slot holds just that. Its maker is kept either way.
function findOrSave(tile, camera) {
  const { held, slot, match } = tile;
  const same = findSavedSlot(tile, camera, match ? [...useRecipes.all(), match] : useRecipes.all());
  return same ? keepInMine(same) : saveRecipe({ ...recipeOfSlot(held, slot).recipe, maker: match?.maker });
}

async function saveSlotAsRecipe(tile, camera) {
  const recipe = await findOrSave(tile, camera);
  await cameraManager.updateCamera(
    camera.id,
    (stored) => stored.readAt === camera.readAt && withOrigins(stored, { [tile.slot]: sourceOf(recipe) }),
  );
  return recipe;
}

/** Takes a tile of `useSlotTiles`. Resolves to the recipe in Mine, unless the user declines. */
export const saveSlot = async (tile, camera) =>
  (await acceptsClamping([tile])) ? saveSlotAsRecipe(tile, camera) : null;

/** A slot that could not be read whole leaves its position empty. */
export async function saveSlotsAsPalette(tiles, camera) {
  const isReadable = ({ held }) => !held.unknown;
  if (!(await acceptsClamping(tiles.filter(isReadable)))) return null;
  const slots = [];
  for (const tile of tiles) slots.push(isReadable(tile) ? (await saveSlotAsRecipe(tile, camera)).id : null);
  return savePalette({ name: `${camera.model}, ${format(new Date(), 'd MMM yyyy')}`, slots });
}
