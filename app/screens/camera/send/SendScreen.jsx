import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { CheckRow, Column, RecipeUnavailable, Screen, SlotGrid } from '../../../components';
import useRecipe from '../../../hooks/useRecipe';
import useSlotTiles from '../../../hooks/useSlotTiles';
import { useCurrentCamera } from '../../../stores/cameras';
import { startSend } from '../../../stores/jobs';
import Destination from './Destination';
import NoCamera from './NoCamera';
import { PlanEvidence, PlanWarnings } from './PlanNotes';
import SendFooter from './SendFooter';
import useWritePlan from './useWritePlan';
import { nameHeld } from './wording';

const TITLE = 'Send to slot';

function summarise({ slot, replaces, unchanged }) {
  if (unchanged) return `C${slot} already held this when it was last read.`;
  return `Replaces ${replaces ? nameHeld(replaces) : 'whatever is'} in C${slot}.`;
}

function SlotChoice({ recipe, camera }) {
  const navigation = useNavigation();
  const [slot, setSlot] = useState(null);
  const [keepBackup, setKeepBackup] = useState(true);
  const tiles = useSlotTiles(camera);
  // What the body makes of a recipe is the same in every slot, so it shows before one is chosen.
  const plan = useWritePlan(camera, { [slot ?? 1]: recipe });

  const send = () => navigation.replace('Transfer', { id: startSend(plan.recipes[slot], slot, { keepBackup }).id });
  const footer = (
    <SendFooter
      plan={plan}
      ready={slot !== null}
      summary={slot ? summarise(plan.slots[0]) : 'Choose the slot to replace.'}
      label={slot ? `Send to C${slot}` : 'Send'}
      onSend={send}
    />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Destination name={recipe.name} camera={camera} />
      <PlanWarnings camera={camera} plan={plan} />
      <SlotGrid
        label="Slots"
        role="radio"
        tiles={tiles.map((tile) => ({ ...tile, chosen: tile.slot === slot }))}
        onPress={setSlot}
      />
      <Column>
        <CheckRow
          label="Back up slot first"
          detail={keepBackup ? 'Kept in Backups, to restore at any time' : 'You can undo only until the next send'}
          checked={keepBackup}
          onChange={setKeepBackup}
        />
        <PlanEvidence plan={plan} />
      </Column>
    </Screen>
  );
}

export default function SendScreen({ route }) {
  const { recipe, status, retry } = useRecipe(route.params.id);
  const camera = useCurrentCamera();
  if (recipe && camera) return <SlotChoice key={camera.id} recipe={recipe} camera={camera} />;
  return (
    <Screen title={TITLE}>
      {recipe ? (
        <NoCamera text={`Pair your camera, or try the demo camera, to send “${recipe.name}”.`} />
      ) : (
        <RecipeUnavailable status={status} retry={retry} />
      )}
    </Screen>
  );
}
