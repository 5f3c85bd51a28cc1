import { useState } from 'react';
import { cableProblem, profileOf, slotCountOf } from '../../../../core/camera';
import {
  Body,
  Button,
  Caption,
  ChoicePills,
  Column,
  Heading,
  ListRow,
  Notice,
  Screen,
  Section,
} from '../../../components';
import useTask from '../../../hooks/useTask';
import { useConnection } from '../../../stores/cameraManager';
import { pickLayout } from '../../../stores/layouts';
import UsbPrompt from '../UsbPrompt';
import Failure from './Failure';
import { SETUP_LABELS } from './useSetupOffer';

const PURPOSES = {
  learn: ({ model }) => `Nobody has published where the ${model} keeps its recipes. Your camera can show the app.`,
  reprove: ({ firmware }) => `Firmware ${firmware} may keep its recipes elsewhere, so the app checks again.`,
  confirm: ({ model }) => `Some of what the app knows of the ${model} is inferred. Your camera can confirm it.`,
};

const WAYS = [
  { value: 'hand', label: 'By hand' },
  { value: 'cable', label: 'With a cable' },
];

function describeWork(isByCable, candidate) {
  if (isByCable) return 'The app sets the test values itself, in one plug-in.';
  if (candidate) return 'You set one screen of values in the camera’s menu, then check a test recipe.';
  return 'You set about four screens of values in the camera’s menu, then check a test recipe. Allow ten minutes.';
}

/** What stands between the chosen way and starting, or null. */
function useObstacle(camera, isByCable) {
  const { can, isOnCable } = useConnection(camera);
  // The mode in which the cable reaches slots is the one that develops RAW files.
  if (isByCable)
    return can.raw.isReady ? null : <UsbPrompt capability={can.raw} reason="The app sets the values over the cable." />;
  if (isOnCable) return <Notice title="Unplug the cable" text="The camera’s menu and Bluetooth need it out." />;
  return camera.pairing ? null : (
    <Notice title="Pair the camera first" text="By hand, the app reads it over Bluetooth." />
  );
}

export default function Start({ camera, job, offer, frame, onStart }) {
  const { isOnCable } = useConnection(camera);
  const noCable = cableProblem(profileOf(camera));
  const [way, setWay] = useState(isOnCable && !noCable ? 'cable' : 'hand');
  const [slot, setSlot] = useState(null);
  const [imported, setImported] = useState(null);
  const { busy, error, run } = useTask();
  const obstacle = useObstacle(camera, way === 'cable');
  const candidate = imported ?? offer.candidate;

  const slots = Array.from({ length: slotCountOf(camera) }, (_, index) => ({
    value: index + 1,
    label: [`C${index + 1}`, camera.slots?.[index]?.name].filter(Boolean).join(' '),
  }));
  const importLayout = () => run(async () => setImported((await pickLayout(camera)) ?? imported));
  const footer = (
    <Button
      kind="primary"
      label={slot ? `Start with C${slot}` : 'Choose a slot'}
      disabled={!slot || Boolean(obstacle)}
      onPress={() => onStart({ slot, candidate })}
    />
  );
  return (
    <Screen {...frame} footer={footer}>
      <Column gap={4}>
        <Heading fontSize={22}>{SETUP_LABELS[offer.need]}</Heading>
        <Body tone="quiet">{PURPOSES[offer.need](camera)}</Body>
      </Column>
      <Failure job={job} camera={camera} />
      <Section title="Lend a slot" gap={4}>
        <ChoicePills label="Slot to lend" options={slots} value={slot} onChange={setSlot} />
        <Caption>
          Choose one that is in use. The whole camera is backed up first, and the slot is put back at the end.
        </Caption>
      </Section>
      <Section title="How" gap={4}>
        {!noCable && <ChoicePills label="How" options={WAYS} value={way} onChange={setWay} />}
        <Caption>{[describeWork(way === 'cable', candidate), noCable].filter(Boolean).join(' ')}</Caption>
      </Section>
      {obstacle}
      <ListRow
        icon="document-outline"
        label={imported ? 'Use another layout file' : 'Use a layout file'}
        detail={
          imported
            ? `Loaded, from firmware ${imported.firmware ?? 'unknown'}. It still has to be proved on this camera`
            : `From another ${camera.model}, to cut the work to one round`
        }
        disabled={busy}
        trailing={false}
        onPress={importLayout}
      />
      {error && <Notice tone="danger" text={error.message} />}
      <Caption>
        {camera.demo
          ? 'Simulated: this has not yet run on a real camera.'
          : 'This has not yet run on a real camera. Nothing is sent to yours until the app has predicted its file exactly.'}
      </Caption>
    </Screen>
  );
}
