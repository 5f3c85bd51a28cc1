import { SlotGrid } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';

/** `slots` holds seven recipes, with null for an empty position. */
export default function PalettePrints({ slots }) {
  const coverOf = useCoverOf();
  const tiles = slots.map((recipe, index) => ({
    slot: index + 1,
    label: `C${index + 1}`,
    name: recipe?.name ?? 'Empty',
    baseSim: recipe?.baseSim,
    photo: coverOf(recipe),
  }));
  return <SlotGrid label="Positions" tiles={tiles} />;
}
