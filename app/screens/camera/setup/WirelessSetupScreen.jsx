import { describeJob, isActive } from '../../../../core/camera';
import { Button, CameraDrawing, Column, EmptyState, ProgressBar, Screen, confirm } from '../../../components';
import { cameraManager, useLastJob } from '../../../stores/cameraManager';
import { useCurrentCamera } from '../../../stores/cameras';
import NoCamera from '../send/NoCamera';
import CheckMenu from './CheckMenu';
import Round from './Round';
import SetUp from './SetUp';
import Start from './Start';
import Unfinished from './Unfinished';
import useSetupOffer from './useSetupOffer';

const TITLE = 'Wireless sending';

function Running({ job, camera, frame }) {
  async function stop() {
    const message = `You can go on later, or put C${job.request.slot} back from the backup.`;
    if (await confirm({ title: 'Stop the set-up?', message, action: 'Stop', cancel: 'Go on' }))
      cameraManager.cancelJob(job.id);
  }
  const framed = { ...frame, actions: <Button kind="plain" label="Stop" onPress={stop} /> };
  const { prompt } = job;
  if (prompt?.kind === 'set') return <Round key={prompt.id} frame={framed} {...{ prompt, camera }} />;
  if (prompt?.kind === 'read') return <CheckMenu key={prompt.id} frame={framed} {...{ prompt, camera }} />;
  return (
    <Screen {...framed}>
      <Column flexGrow={1} justifyContent="center" gap={24}>
        <Column alignItems="center">
          <CameraDrawing width={180} lit />
        </Column>
        <ProgressBar label={describeJob(job)} value={job.progress} />
      </Column>
    </Screen>
  );
}

function CameraSetup({ camera }) {
  const offer = useSetupOffer(camera);
  const job = useLastJob(({ kind, cameraId }) => kind === 'learnLayout' && cameraId === camera.id);
  const frame = { title: TITLE };

  function start(request) {
    const whole = { kind: 'learnLayout', title: 'Set up wireless sending', page: 'WirelessSetup', ...request };
    cameraManager.startJob(whole, { cameraId: camera.id });
  }
  if (job && isActive(job)) return <Running {...{ job, camera, frame }} />;
  if (!offer) {
    return (
      <Screen {...frame}>
        <EmptyState
          icon="bluetooth-outline"
          title="Not for this model"
          text={`The app does not know the ${camera.model}. USB may work.`}
        />
      </Screen>
    );
  }
  const props = { camera, job, offer, frame, onStart: start };
  if (camera.setup) return <Unfinished {...props} />;
  return offer.need ? <Start {...props} /> : <SetUp {...props} />;
}

export default function WirelessSetupScreen() {
  const camera = useCurrentCamera();
  if (camera) return <CameraSetup key={camera.id} camera={camera} />;
  return (
    <Screen title={TITLE}>
      <NoCamera text="Pair your camera, or try the demo camera, to set up wireless sending." />
    </Screen>
  );
}
