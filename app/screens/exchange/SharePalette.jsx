import { useState } from 'react';
import { completeRecipe, encodePaletteCode } from '../../../core/recipe';
import { Column, EmptyState, Heading, Screen, Segments } from '../../components';
import { usePalettes } from '../../stores/palettes';
import { useRecipes } from '../../stores/recipes';
import PalettePrints from './PalettePrints';
import { noteOnLink, shareLinkOf } from './shareLink';
import TextSheet from './TextSheet';

const FORMS = [
  { value: 'code', label: 'Code' },
  { value: 'link', label: 'Link' },
];
const CODE_NOTE = 'Pasting this one code rebuilds all seven positions and their recipes. Photos and tags stay behind.';

export default function SharePalette({ id }) {
  const palette = usePalettes((state) => state.byId.get(id));
  const recipes = useRecipes((state) => state.byId);
  const [form, setForm] = useState('code');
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
  const code = encodePaletteCode({
    name: palette.name,
    slots: slots.map((recipe) => recipe && completeRecipe(recipe)),
  });
  const link = shareLinkOf(code);
  return (
    <TextSheet form={form} text={form === 'link' ? link : code} note={form === 'link' ? noteOnLink(link) : CODE_NOTE}>
      {link && <Segments label="Share as" options={FORMS} value={form} onChange={setForm} />}
      <Column>
        <Heading>{palette.name}</Heading>
        <PalettePrints slots={slots} />
      </Column>
    </TextSheet>
  );
}
