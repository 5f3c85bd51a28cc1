import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { listSlots } from '../../../../core/camera';
import {
  Body,
  Caption,
  CheckRow,
  Column,
  EmptyState,
  Notice,
  Row,
  Screen,
  SlotGrid,
  Strong,
} from '../../../components';
import useCoverOf from '../../../hooks/useCoverOf';
import { slotCountOf, useCurrentCamera } from '../../../stores/cameras';
import { startJob } from '../../../stores/jobs';
import Destination from './Destination';
import NoCamera from './NoCamera';
import { PlanEvidence, PlanWarnings } from './PlanNotes';
import SendFooter from './SendFooter';
import usePositions from './usePositions';
import useWritePlan from './useWritePlan';
import { nameHeld } from './wording';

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

function Loading({ name, positions, camera }) {
  const navigation = useNavigation();
  const coverOf = useCoverOf();
  const [picked, setPicked] = useState([]);
  const [keepBackup, setKeepBackup] = useState(true);
  const [oneAtATime, setOneAtATime] = useState(false);

  const slotCount = slotCountOf(camera);
  const mustPick = positions.slice(slotCount).some(Boolean);
  const slotOf = (position) => (mustPick ? picked.indexOf(position) + 1 : position);
  const wanted = positions.flatMap((recipe, index) =>
    recipe && slotOf(index + 1) ? [[slotOf(index + 1), recipe]] : [],
  );
  const plan = useWritePlan(camera, Object.fromEntries(wanted));

  const tiles = positions.slice(0, mustPick ? undefined : slotCount).map((recipe, index) => ({
    slot: index + 1,
    label: slotOf(index + 1) ? `C${slotOf(index + 1)}` : '–',
    name: recipe?.name ?? (mustPick ? 'Empty' : 'Left as it is'),
    baseSim: recipe?.baseSim,
    photo: coverOf(recipe),
    chosen: picked.includes(index + 1),
    disabled: !recipe || (picked.length === slotCount && !picked.includes(index + 1)),
  }));
  const pick = (position) =>
    setPicked(picked.includes(position) ? picked.filter((other) => other !== position) : [...picked, position]);

  function load() {
    const { id } = startJob({ kind: 'loadPalette', title: name, recipes: plan.recipes, keepBackup, oneAtATime });
    navigation.replace('Transfer', { id });
  }
  const summary = wanted.length > 0 ? `Replaces ${listSlots(Object.keys(plan.recipes))}.` : 'Choose the looks to load.';
  return (
    <Screen title={TITLE} footer={<SendFooter plan={plan} summary={summary} label="Load the camera" onSend={load} />}>
      <Destination name={name} camera={camera} />
      {mustPick && (
        <Notice
          title={`The ${camera.model} has ${slotCount} slots`}
          text={`Choose which looks go in. They fill C1 to C${slotCount} in the order that you tap them.`}
        />
      )}
      <SlotGrid label="Looks to load" role="checkbox" tiles={tiles} onPress={mustPick ? pick : undefined} />
      <PlanWarnings camera={camera} plan={plan} />
      <Column gap={0}>
        <CheckRow label="Back up slots first" checked={keepBackup} onChange={setKeepBackup} />
        {plan.transport === 'bluetooth' && (
          <CheckRow
            label="One slot at a time"
            detail="Slower. Use it if loading them together fails."
            checked={oneAtATime}
            onChange={setOneAtATime}
          />
        )}
      </Column>
      {wanted.length > 0 && (
        <Column gap={6}>
          <Body>What changes</Body>
          <Replacements plan={plan} />
        </Column>
      )}
      <PlanEvidence plan={plan} />
    </Screen>
  );
}

export default function LoadPaletteScreen({ route }) {
  const { name, positions } = usePositions(route.params);
  const camera = useCurrentCamera();
  const hasLooks = positions.some(Boolean);
  if (hasLooks && camera) return <Loading key={camera.id} name={name} positions={positions} camera={camera} />;
  return (
    <Screen title={TITLE}>
      {hasLooks ? (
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
