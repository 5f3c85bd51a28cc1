import { useState } from 'react';
import { DEMO_BODIES, cameraName } from '../../../core/camera';
import { Body, Button, CameraDrawing, Column, EmptyState, ListRow, Notice, Screen } from '../../components';
import { useCameraState } from '../../stores/cameraManager';
import { useCameras } from '../../stores/cameras';
import CableRow from './send/CableRow';
import Remedies from './send/Remedies';
import NearbyCameras from './NearbyCameras';
import NotificationsRow from './NotificationsRow';
import Paired from './Paired';
import PairingSteps from './PairingSteps';
import usePairing from './usePairing';

const TITLE = 'Pair a camera';
const NOTICES = [
  'Pairing replaces XApp’s registration on the camera. Close XApp first; to use it later, pair it again.',
  'Fujifilm is reported to treat control by other makers’ apps as outside its warranty.',
];

function Pairing({ chosen, step }) {
  const confirming = 'If six digits appear, accept them here and press MENU/OK on the camera within 30 seconds.';
  return (
    <Column flexGrow={1} alignItems="center" justifyContent="center">
      <CameraDrawing />
      <Column>
        <EmptyState
          busy
          title={`Pairing with ${cameraName(chosen)}`}
          text={step === 'confirming' && !chosen.demo ? confirming : 'Connecting…'}
        />
      </Column>
    </Column>
  );
}

export default function PairScreen({ navigation }) {
  const { stage, found, chosen, step, error, cameraId, search, cancel, pair, pairDemo } = usePairing();
  const [wantsCable, setWantsCable] = useState(false);
  const cabledId = useCameraState(({ cable }) => wantsCable && cable.cameraId);
  const camera = useCameras((state) => state.byId.get(cameraId ?? cabledId));

  if (camera) {
    return (
      <Screen title={TITLE} footer={<Button kind="primary" label="Done" onPress={navigation.goBack} />}>
        <Paired camera={camera} />
      </Screen>
    );
  }
  if (stage === 'pairing') {
    return (
      <Screen title={TITLE} footer={<Button label="Cancel" onPress={cancel} />}>
        <Pairing chosen={chosen} step={step} />
      </Screen>
    );
  }
  const footer = (
    <>
      {error && <Notice tone="danger" text={error.message} />}
      <Button
        kind="primary"
        icon="bluetooth-outline"
        label={stage === 'searched' ? 'Search again' : 'Search for cameras'}
        busy={stage === 'searching'}
        onPress={search}
      />
      <Button kind="plain" label="Try the demo camera" onPress={() => pairDemo(DEMO_BODIES[0].model)} />
    </>
  );
  return (
    <Screen title={TITLE} footer={footer}>
      {stage === 'ready' ? (
        <Body tone="quiet">Pairing lets the app read and write your camera’s custom slots over Bluetooth.</Body>
      ) : (
        <NearbyCameras found={found} isSearching={stage === 'searching'} onPair={pair} />
      )}
      <PairingSteps />
      <Notice tone="warning" title="Before you pair" text={NOTICES.join('\n\n')} />
      <Column gap={0}>
        <NotificationsRow />
        <CableRow onOpen={() => setWantsCable(true)} />
        <ListRow icon="list-outline" label="Supported cameras" onPress={() => navigation.navigate('Bodies')} />
        {error && <Remedies errorKind={error.kind} />}
      </Column>
    </Screen>
  );
}
