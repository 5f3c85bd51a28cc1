import { useState } from 'react';
import { Button, RecipePicker, Row, Segments } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import usePairedBody from '../../hooks/usePairedBody';
import { useCachedRecipes } from '../../stores/discover';
import { useRecipes } from '../../stores/recipes';
import { SHELVES } from '../../stores/shelves';

/** The first empty position after `slot`, going round; 0 when there is none. */
function nextEmptySlot(positions, slot) {
  const later = positions.findIndex((recipe, index) => index >= slot && !recipe);
  return (later >= 0 ? later : positions.findIndex((recipe) => !recipe)) + 1;
}

/**
 * Fills the empty `positions` in turn from `firstSlot`, and closes when none is left. A second press takes a recipe out.
 * If `firstSlot` is filled, one press changes it. `onPut(slot, recipe)` gets null for a position that is emptied.
 */
export default function PositionPicker({ positions, firstSlot, onPut, onClose }) {
  const mine = useRecipes((state) => state.list);
  const discover = useCachedRecipes();
  const coverOf = useCoverOf();
  const body = usePairedBody();
  const [shelf, setShelf] = useState(mine.length > 0 ? 'mine' : 'discover');
  const [slot, setSlot] = useState(firstSlot);
  const [isChanging] = useState(Boolean(positions[firstSlot - 1]));
  const marks = new Map(positions.flatMap((recipe, index) => (recipe ? [[recipe.id, `C${index + 1}`]] : [])));

  function pick(recipe) {
    const heldSlot = positions.findLastIndex((other) => other?.id === recipe.id) + 1;
    if (heldSlot && !isChanging) {
      onPut(heldSlot, null);
      setSlot(heldSlot);
      return;
    }
    onPut(slot, recipe);
    const filled = positions.map((other, index) => (index + 1 === slot ? recipe : other));
    const next = isChanging ? 0 : nextEmptySlot(filled, slot);
    if (next) setSlot(next);
    else onClose();
  }
  const footer = (
    <Row justifyContent="space-between">
      <Segments label="Shelf" options={SHELVES} value={shelf} onChange={setShelf} />
      <Button kind="primary" label="Done" onPress={onClose} />
    </Row>
  );
  return (
    <RecipePicker
      title={`Recipe for C${slot}`}
      recipes={shelf === 'mine' ? mine : discover}
      chosenIds={marks}
      onPick={pick}
      {...{ coverOf, body, footer, onClose }}
    />
  );
}
