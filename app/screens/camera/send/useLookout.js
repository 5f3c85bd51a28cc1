import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { realClock } from '../../../../core/camera';
import useConnection from '../../../hooks/useConnection';
import { useJournal } from '../../../stores/backups';
import { startReading, useIsBusy } from '../../../stores/jobs';
import { useKeptSends } from '../../../stores/keptSends';
import { connectCamera, connectsUnasked } from '../../../stores/links';
import { currentCamera } from '../../../stores/cameras';

const PAUSE_MS = 2000;

function useIsInFront() {
  const [isInFront, setIsInFront] = useState(AppState.currentState !== 'background');
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => setIsInFront(state !== 'background'));
    return () => subscription.remove();
  }, []);
  return isInFront;
}

// Any other failure, such as a refused permission, would only repeat, and may put a question on screen each time.
const WORTH_WAITING = ['notReachable', 'bluetoothOff', 'linkLost'];

async function waitForCamera(camera, signal) {
  const connect = () => realClock.sleep(PAUSE_MS, signal).then(() => connectCamera(camera, { signal }));
  while (
    await connect().then(
      () => false,
      ({ kind }) => WORTH_WAITING.includes(kind),
    )
  );
}

/** While a kept send or an unchecked write waits for the camera, looks out for it, and checks that write once it is back. */
export default function useLookout(camera, isPaused) {
  const { isConnected } = useConnection(camera);
  const isBusy = useIsBusy(camera);
  const isInFront = useIsInFront();
  const uncheckedId = useJournal((state) => state.byId.get(camera?.id)?.jobId);
  const hasKept = useKeptSends(({ list }) => list.some(({ cameraId }) => cameraId === camera?.id));
  const checkedId = useRef(null);

  const isIdle = camera && isInFront && !isBusy && !isPaused;
  const soughtId = isIdle && !isConnected && (hasKept || uncheckedId) && connectsUnasked(camera) ? camera.id : null;
  useEffect(() => {
    if (!soughtId) return;
    const controller = new AbortController();
    waitForCamera(currentCamera(), controller.signal);
    return () => controller.abort();
  }, [soughtId]);

  // Once for each write: a camera that connects but will not be read must not be asked for ever.
  const dueId = isIdle && isConnected ? uncheckedId : null;
  useEffect(() => {
    if (!dueId || checkedId.current === dueId) return;
    checkedId.current = dueId;
    startReading();
  }, [dueId]);
}
