import { format } from 'date-fns';
import { recipeOfSlot } from '../../../core/camera';
import { confirm } from '../../components';
import { savePalette } from '../../stores/palettes';
import { findSameLook, keepInMine, saveRecipe } from '../../stores/recipes';
import { describeChange } from './send/wording';

function acceptsClamping(tiles) {
  const lines = tiles.flatMap(({ held, slot }) =>
    recipeOfSlot(held, slot).clamped.map((change) => `C${slot}: ${describeChange(change)}`),
  );
  const title = 'The camera goes further than a recipe can';
  return lines.length === 0 || confirm({ title, message: lines.join('\n'), action: 'Save anyway' });
}

// A library look is saved as itself, so that it keeps its maker and photos.
function keep({ held, slot, match }) {
  const { recipe } = recipeOfSlot(held, slot);
  return match ? keepInMine(match) : (findSameLook(recipe) ?? saveRecipe(recipe));
}

/** Takes a tile of `useSlotTiles`. Resolves to the recipe in Mine, unless the user declines. */
export const saveSlot = async (tile) => ((await acceptsClamping([tile])) ? keep(tile) : null);

export async function saveSlotsAsPalette(tiles, camera) {
  if (!(await acceptsClamping(tiles))) return null;
  const slots = [];
  for (const tile of tiles) slots.push((await keep(tile)).id);
  return savePalette({ name: `${camera.model}, ${format(new Date(), 'd MMM yyyy')}`, slots });
}
