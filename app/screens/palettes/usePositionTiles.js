import useCoverOf from '../../hooks/useCoverOf';

/** A function from a palette's recipes, with gaps for empty positions, to SlotGrid tiles. */
export default function usePositionTiles() {
  const coverOf = useCoverOf();
  return (positions) =>
    positions.map((recipe, index) => ({
      slot: index + 1,
      label: `C${index + 1}`,
      name: recipe?.name ?? 'Empty',
      baseSim: recipe?.baseSim,
      photo: coverOf(recipe),
    }));
}
