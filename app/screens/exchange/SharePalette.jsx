import { completeRecipe, encodePaletteCode } from '../../../core/recipe';
import { Column, EmptyState, Heading, Screen } from '../../components';
import { usePalettes } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import CodeSheet from './CodeSheet';
import PalettePrints from './PalettePrints';

export default function SharePalette({ id }) {
  const palette = usePalettes((state) => state.byId.get(id));
  const recipes = useRecipes((state) => state.byId);
  if (!palette) {
    return (
      <Screen title="Share">
        <EmptyState
          icon="albums-outline"
          title="This palette is gone"
          text="It was deleted. Go back and choose another."
        />
      </Screen>
    );
  }

  const slots = palette.slots.map((recipeId) => recipes.get(recipeId) ?? null);
  return (
    <CodeSheet
      code={encodePaletteCode({ name: palette.name, slots: slots.map((recipe) => recipe && completeRecipe(recipe)) })}
      note="Pasting this one code rebuilds all seven positions and their recipes. Photos and tags stay behind."
    >
      <Column>
        <Heading>{palette.name}</Heading>
        <PalettePrints slots={slots} />
      </Column>
    </CodeSheet>
  );
}
