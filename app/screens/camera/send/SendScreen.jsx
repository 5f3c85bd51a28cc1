import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { describeHeld } from '../../../../core/camera';
import { CheckRow, Column, RecipeUnavailable, Screen, SlotGrid } from '../../../components';
import useRecipe from '../../../hooks/useRecipe';
import useSlotTiles from '../../../hooks/useSlotTiles';
import { cameraManager } from '../../../stores/cameraManager';
import { useCurrentCamera } from '../../../stores/cameras';
import { CableInstead } from '../ReachSlots';
import SupportChip from '../SupportChip';
import Destination from './Destination';
import NoCamera from './NoCamera';
import { PlanDoubts, PlanWarnings } from './PlanNotes';
import SendFooter from './SendFooter';
import useWritePlan from './useWritePlan';

const TITLE = 'Send to slot';

function summarise({ slot, replaces, unchanged }) {
  if (unchanged) return `C${slot} already held this when it was last read.`;
  return `Replaces ${describeHeld([{ slot, held: replaces }])}.`;
}

function SlotChoice({ recipe, camera, firstSlot }) {
  const navigation = useNavigation();
  const [keepBackup, setKeepBackup] = useState(true);
  const tiles = useSlotTiles(camera);
  const [slot, setSlot] = useState(tiles.some((tile) => tile.slot === firstSlot) ? firstSlot : null);
  // What the body makes of a recipe is the same in every slot, so it shows before one is chosen.
  const plan = useWritePlan(camera, { [slot ?? 1]: recipe });

  function send() {
    const request = { kind: 'sendSlot', title: recipe.name, ...plan.contents, keepBackup };
    navigation.replace('Transfer', { id: cameraManager.startJob(request, { cameraId: camera.id }).id });
  }
  const footer = (
    <SendFooter
      camera={camera}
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
      {plan.can.slots.isReady ? (
        <Column gap={0}>
          <CheckRow
            label="Back up slot first"
            detail={keepBackup ? 'Kept in Backups, to restore at any time' : 'You can undo only until the next send'}
            checked={keepBackup}
            onChange={setKeepBackup}
          />
          <SupportChip camera={camera} />
          <PlanDoubts plan={plan} />
        </Column>
      ) : (
        <CableInstead camera={camera} />
      )}
    </Screen>
  );
}

export default function SendScreen({ route }) {
  const { recipe, status, retry } = useRecipe(route.params.id);
  const camera = useCurrentCamera();
  if (recipe && camera)
    return <SlotChoice key={camera.id} recipe={recipe} camera={camera} firstSlot={Number(route.params.slot)} />;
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
