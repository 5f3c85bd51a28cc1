import { useState } from 'react';
import { formatValue } from '../../../core/recipe';
import { Button, Caption, Card, Column, Grow, IconButton, Row, SlotGrid, Strong } from '../../components';
import { useRecipes } from '../../stores/recipes';
import PositionPicker from './PositionPicker';
import usePositionTiles from './usePositionTiles';

/** The seven positions of a palette. Each of `slots` is null, the id of a recipe in Mine, or a recipe from Discover. */
export default function Positions({ slots, startsPicking, onChange }) {
  const mine = useRecipes((state) => state.byId);
  const tilesOf = usePositionTiles();
  const [chosen, setChosen] = useState(null);
  const [picking, setPicking] = useState(startsPicking ? 1 : null);
  const positions = slots.map((slot) => (slot?.id ? slot : mine.get(slot)));
  const recipe = positions[chosen - 1];

  const put = (changes) => onChange(slots.map((slot, index) => (index + 1 in changes ? changes[index + 1] : slot)));
  function moveTo(slot) {
    put({ [slot]: slots[chosen - 1], [chosen]: slots[slot - 1] });
    setChosen(slot);
  }
  const putRecipe = (slot, picked) => put({ [slot]: mine.has(picked?.id) ? picked.id : picked });
  return (
    <Column>
      <SlotGrid
        label="Positions"
        tiles={tilesOf(positions).map((tile) => ({
          ...tile,
          emptyIcon: 'add-outline',
          chosen: Boolean(recipe) && tile.slot === chosen,
        }))}
        onPress={(slot) => (positions[slot - 1] ? setChosen(slot) : setPicking(slot))}
      />
      {recipe ? (
        <Card padding={12}>
          <Row>
            <IconButton
              label="Move earlier"
              repeatable
              icon="arrow-back-outline"
              disabled={chosen === 1}
              onPress={() => moveTo(chosen - 1)}
            />
            <Grow aria-live="polite">
              <Strong textAlign="center">{recipe.name}</Strong>
              <Caption textAlign="center">{`C${chosen} · ${formatValue('baseSim', recipe.baseSim)}`}</Caption>
            </Grow>
            <IconButton
              label="Move later"
              repeatable
              icon="arrow-forward-outline"
              disabled={chosen === slots.length}
              onPress={() => moveTo(chosen + 1)}
            />
          </Row>
          <Row>
            <Button flex={1} label="Change" onPress={() => setPicking(chosen)} />
            <Button flex={1} label="Remove" onPress={() => put({ [chosen]: null })} />
          </Row>
        </Card>
      ) : (
        <Caption textAlign="center">An empty position leaves that slot as it is.</Caption>
      )}
      {picking && (
        <PositionPicker positions={positions} firstSlot={picking} onPut={putRecipe} onClose={() => setPicking(null)} />
      )}
    </Column>
  );
}
