import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { diff } from '../../../core/recipe';
import { Body, Button, Grow, RecipePicker, Row, Sheet, attempt, notify } from '../../components';
import useCoverOf from '../../hooks/useCoverOf';
import { useRecipes } from '../../stores/recipes';
import HeldSettings from './HeldSettings';
import { findSavedSlot, saveSlot } from './saveSlots';

function describeMatch({ held, match }, model) {
  if (held.unknown) return 'This slot holds a setting that the app has not learned, so it cannot be saved as a recipe.';
  if (!match) return 'No recipe in your library has these settings.';
  const recipe = `“${match.name}”${match.maker ? ` by ${match.maker}` : ''}, in ${match.listing ? 'Discover' : 'Mine'}`;
  return diff(match, held).length === 0
    ? `These are the settings of ${recipe}.`
    : `As near as the ${model} gets to ${recipe}.`;
}

export default function SlotSheet({ tile, camera, onClose }) {
  const navigation = useNavigation();
  const mine = useRecipes((state) => state.list);
  const coverOf = useCoverOf();
  const [isPicking, setIsPicking] = useState(false);
  const { slot, label, name, held, match } = tile;
  const saved = findSavedSlot(tile, camera, mine);
  const open = ({ id }) => navigation.navigate('Recipe', { id });
  const closeThen = (work) => (chosen) => {
    onClose();
    attempt(() => work(chosen));
  };
  async function save() {
    const recipe = await saveSlot(tile, camera);
    if (recipe) notify(`Saved “${recipe.name}” to Mine`, { label: 'Open', onPress: () => open(recipe) });
  }

  if (isPicking) {
    const replace = closeThen(({ id }) => navigation.navigate('Send', { id, slot }));
    return (
      <RecipePicker title={`Replace ${label}`} recipes={mine} coverOf={coverOf} onPick={replace} onClose={onClose} />
    );
  }
  return (
    <Sheet title={`${label} · ${name}`} onClose={onClose}>
      <Body tone="quiet">{describeMatch(tile, camera.model)}</Body>
      <HeldSettings held={held} camera={camera} />
      {!saved && !held.unknown && <Button kind="primary" label="Save to Mine" onPress={closeThen(save)} />}
      <Row alignItems="stretch">
        {(saved || match) && (
          <Grow>
            <Button
              flexGrow={1}
              paddingHorizontal={8}
              label="Open the recipe"
              onPress={closeThen(() => open(saved ?? match))}
            />
          </Grow>
        )}
        <Grow>
          <Button flexGrow={1} paddingHorizontal={8} label="Replace…" onPress={() => setIsPicking(true)} />
        </Grow>
      </Row>
    </Sheet>
  );
}
