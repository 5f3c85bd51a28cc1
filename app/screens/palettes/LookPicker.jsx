import { useState } from 'react';
import { ChoicePills, RecipePicker } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import { useCachedRecipes } from '../../stores/discover';
import { useRecipes } from '../../stores/recipes';

const SHELVES = [
  { value: 'mine', label: 'Mine' },
  { value: 'discover', label: 'Discover' },
];

export default function LookPicker({ slot, onPick, onClose }) {
  const mine = useRecipes((state) => state.list);
  const discover = useCachedRecipes();
  const coverOf = useCoverOf();
  const [shelf, setShelf] = useState(mine.length > 0 ? 'mine' : 'discover');
  return (
    <RecipePicker
      title={`Recipe for C${slot}`}
      recipes={shelf === 'mine' ? mine : discover}
      {...{ coverOf, onPick, onClose }}
    >
      <ChoicePills label="Shelf" options={SHELVES} value={shelf} onChange={setShelf} />
    </RecipePicker>
  );
}
