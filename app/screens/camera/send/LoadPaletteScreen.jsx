import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { listSlots, nameHeld, placeRecipes, slotCountOf } from '../../../../core/camera';
import {
  Body,
  Caption,
  CheckRow,
  Column,
  EmptyState,
  Row,
  Screen,
  SlotGrid,
  Strong,
  attempt,
} from '../../../components';
import useCoverOf from '../../../hooks/useCoverOf';
import { cameraManager } from '../../../stores/cameraManager';
import { useCurrentCamera } from '../../../stores/cameras';
import { CableInstead } from '../ReachSlots';
import SupportChip from '../SupportChip';
import Destination from './Destination';
import NoCamera from './NoCamera';
import { PlanDoubts, PlanWarnings } from './PlanNotes';
import SendFooter from './SendFooter';
import SlotPicker from './SlotPicker';
import usePositions from './usePositions';
import useWritePlan from './useWritePlan';

const TITLE = 'Load all';

function Replacements({ plan }) {
  const outcome = ({ replaces, unchanged }) =>
    unchanged ? 'Already there' : `Replaces ${replaces ? nameHeld(replaces) : 'what is there'}`;
  return (
    <Column gap={6}>
      {plan.slots.map((entry) => (
        <Row key={entry.slot} alignItems="baseline">
          <Strong figures fontSize={13} width={26}>{`C${entry.slot}`}</Strong>
          <Caption>{outcome(entry)}</Caption>
        </Row>
      ))}
    </Column>
  );
}

function summarise({ slots }) {
  if (slots.length === 0) return 'Tap a slot to choose its recipe.';
  const changing = slots.filter(({ unchanged }) => !unchanged).map(({ slot }) => slot);
  const there = slots.filter(({ unchanged }) => unchanged).map(({ slot }) => slot);
  if (changing.length === 0) return 'The camera held all of these when it was last read.';
  const kept = there.length > 0 ? ` ${listSlots(there)} ${there.length > 1 ? 'are' : 'is'} already there.` : '';
  return `Replaces ${listSlots(changing)}.${kept}`;
}

/** `picksKey` names the set of recipes, under which a body with fewer slots remembers the user's choice among them. */
function Loading({ name, positions, picksKey, camera }) {
  const navigation = useNavigation();
  const coverOf = useCoverOf();
  const [openSlot, setOpenSlot] = useState(null);
  const [keepBackup, setKeepBackup] = useState(true);
  const [oneAtATime, setOneAtATime] = useState(false);

  const slotCount = slotCountOf(camera);
  const canPick = positions.slice(slotCount).some(Boolean);
  const { recipes, unplaced } = placeRecipes(positions, slotCount, canPick ? camera.picks?.[picksKey] : undefined);
  const plan = useWritePlan(camera, recipes);

  const tiles = Array.from({ length: slotCount }, (_, index) => {
    const recipe = recipes[index + 1];
    const print = { name: recipe?.name ?? 'Left as it is', baseSim: recipe?.baseSim, photo: coverOf(recipe) };
    return { slot: index + 1, label: `C${index + 1}`, ...print };
  });

  function pick(recipeId) {
    setOpenSlot(null);
    const withPick = ({ picks = {} }) => ({ ...picks, [picksKey]: { ...picks[picksKey], [openSlot]: recipeId } });
    attempt(() => cameraManager.updateCamera(camera.id, (stored) => ({ ...stored, picks: withPick(stored) })));
  }
  function load() {
    const request = { kind: 'loadPalette', title: name, ...plan.contents, keepBackup, oneAtATime };
    navigation.replace('Transfer', { id: cameraManager.startJob(request, { cameraId: camera.id }).id });
  }
  const footer = (
    <SendFooter camera={camera} plan={plan} summary={summarise(plan)} label="Send to the camera" onSend={load} />
  );
  return (
    <Screen title={TITLE} footer={footer}>
      <Destination name={name} camera={camera} />
      <SlotGrid label="Recipes to load" tiles={tiles} onPress={canPick ? setOpenSlot : undefined} />
      {canPick && (
        <Caption>
          {unplaced.length > 0 ? `Not loaded: ${unplaced.map((recipe) => recipe.name).join(', ')}. ` : ''}
          Tap a slot to change its recipe.
        </Caption>
      )}
      {openSlot && (
        <SlotPicker
          slot={openSlot}
          recipes={positions.filter(Boolean)}
          chosen={recipes[openSlot]}
          onPick={pick}
          onClose={() => setOpenSlot(null)}
        />
      )}
      <PlanWarnings camera={camera} plan={plan} />
      {plan.can.slots.isReady ? (
        <>
          <Column gap={0}>
            <CheckRow label="Back up slots first" checked={keepBackup} onChange={setKeepBackup} />
            {plan.can.oneAtATime.isReady && (
              <CheckRow
                label="One slot at a time"
                detail="Slower. Use it if loading them together fails."
                checked={oneAtATime}
                onChange={setOneAtATime}
              />
            )}
          </Column>
          {plan.slots.length > 0 && camera.slots && (
            <Column gap={6}>
              <Body>What changes</Body>
              <Replacements plan={plan} />
            </Column>
          )}
          <Column gap={0}>
            <SupportChip camera={camera} />
            <PlanDoubts plan={plan} />
          </Column>
        </>
      ) : (
        <CableInstead camera={camera} />
      )}
    </Screen>
  );
}

export default function LoadPaletteScreen({ route }) {
  const { name, positions } = usePositions(route.params);
  const camera = useCurrentCamera();
  const hasRecipes = positions.some(Boolean);
  const picksKey = route.params?.paletteId ?? route.params?.recipeIds;
  if (hasRecipes && camera) return <Loading key={camera.id} {...{ name, positions, picksKey, camera }} />;
  return (
    <Screen title={TITLE}>
      {hasRecipes ? (
        <NoCamera text={`Pair your camera, or try the demo camera, to load “${name}”.`} />
      ) : (
        <EmptyState
          icon="albums-outline"
          title="Nothing to load"
          text="Put a recipe in at least one position of a palette."
        />
      )}
    </Screen>
  );
}
