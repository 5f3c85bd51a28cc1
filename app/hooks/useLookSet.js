import { usePalettes } from '../stores/palettes';
import { useRecipes } from '../stores/recipes';

/**
 * A plan's looks: `slots` holds a recipe or undefined for C1 onwards, `loadParams` opens LoadPalette (null with nothing
 * to load), and `lost` says what has been deleted since it was chosen.
 */
export default function useLookSet({ paletteId, recipeIds }) {
  const palette = usePalettes((state) => state.byId.get(paletteId));
  const recipes = useRecipes((state) => state.byId);
  if (paletteId) {
    const slots = palette?.slots.map((id) => recipes.get(id)) ?? [];
    const lost = palette ? null : 'The palette chosen for this plan is no longer here.';
    return { palette, slots, lost, loadParams: slots.some(Boolean) ? { paletteId } : null };
  }
  const kept = recipeIds.filter((id) => recipes.has(id));
  return {
    slots: kept.map((id) => recipes.get(id)),
    lost: kept.length < recipeIds.length ? 'A recipe chosen for this plan is no longer in Mine.' : null,
    loadParams: kept.length > 0 ? { recipeIds: kept.join(',') } : null,
  };
}
