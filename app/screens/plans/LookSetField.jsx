import { useState } from 'react';
import { PLAN_LIMITS } from '../../../core/light';
import { Button, Caption, EmptyState, ListRow, Pill, RecipePicker, Section, Sheet, Wrap } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import useLookSet from '../../hooks/useLookSet';
import { usePalettes } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import LookPrints from './LookPrints';

export default function LookSetField({ draft, onChange }) {
  const [open, setOpen] = useState(null);
  const palettes = usePalettes((state) => state.list);
  const recipes = useRecipes((state) => state.list);
  const coverOf = useCoverOf();
  const looks = useLookSet(draft);
  const chosen = draft.paletteId ? [] : looks.slots.map(({ id }) => id);
  const close = () => setOpen(null);

  function toggle({ id }) {
    const recipeIds = chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id];
    if (recipeIds.length <= PLAN_LIMITS.recipes) onChange({ paletteId: null, recipeIds });
  }
  function pickPalette(paletteId) {
    onChange({ paletteId, recipeIds: [] });
    close();
  }

  return (
    <Section title="Recipes">
      <LookPrints looks={looks} />
      <Wrap rowGap={0}>
        <Pill role="button" icon="albums-outline" label="Choose a palette" onPress={() => setOpen('palette')} />
        <Pill role="button" icon="images-outline" label="Choose recipes" onPress={() => setOpen('recipes')} />
        {(draft.paletteId || draft.recipeIds.length > 0) && (
          <Pill role="button" icon="close-outline" label="Clear recipes" onPress={() => pickPalette(null)} />
        )}
      </Wrap>
      {open === 'palette' && (
        <Sheet title="Choose a palette" onClose={close}>
          {palettes.map(({ id, name }) => (
            <ListRow key={id} icon="albums-outline" label={name} trailing={false} onPress={() => pickPalette(id)} />
          ))}
          {palettes.length === 0 && (
            <EmptyState title="No palettes" text="Make one in the Palettes tab, or choose recipes." />
          )}
        </Sheet>
      )}
      {open === 'recipes' && (
        <RecipePicker
          title="Choose recipes"
          recipes={recipes}
          coverOf={coverOf}
          chosenIds={new Set(chosen)}
          onPick={toggle}
          onClose={close}
        >
          <Caption>{`${chosen.length} of at most ${PLAN_LIMITS.recipes} chosen. They fill the slots in this order, from C1.`}</Caption>
          <Button label="Done" onPress={close} />
        </RecipePicker>
      )}
    </Section>
  );
}
