import { useCachedRecipes, useSeen } from '../../../stores/discover';
import { POSITIONS, usePalettes } from '../../../stores/palettes';
import { useRecipes } from '../../../stores/recipes';

/** The `name` and seven `positions` (a recipe or null) that a route's `paletteId` or `recipeIds` stand for. */
export default function usePositions({ paletteId, recipeIds = '' } = {}) {
  const palette = usePalettes((state) => state.byId.get(paletteId));
  const mine = useRecipes((state) => state.byId);
  const seen = useSeen();
  const cached = useCachedRecipes();
  const ids = palette?.slots ?? recipeIds.split(',');
  const find = (id) => [mine.get(id), seen[id], ...cached].find((recipe) => id && recipe?.id === id) ?? null;
  return {
    name: palette?.name ?? 'Chosen recipes',
    positions: Array.from({ length: POSITIONS }, (_, index) => find(ids[index])),
  };
}
