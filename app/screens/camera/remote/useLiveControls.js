import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { cameraManager } from '../../../stores/cameraManager';

// The photographer may turn a dial at any time.
const REFRESH_MS = 1500;
const UNREAD = { controls: null, error: null };

/** The camera's exposure controls while they are within reach: `controls` is null until they are read. */
export default function useLiveControls(cameraId, isReady) {
  const isFocused = useIsFocused();
  const [reading, setReading] = useState(UNREAD);

  useEffect(() => {
    if (!isReady || !isFocused) return;
    let timer;
    let wanted = true;
    async function refresh() {
      const next = await cameraManager.readControls(cameraId).then(
        (controls) => ({ controls, error: null }),
        (error) => ({ controls: null, error: error.message }),
      );
      if (!wanted) return;
      setReading(next);
      timer = setTimeout(refresh, REFRESH_MS);
    }
    refresh();
    return () => {
      wanted = false;
      clearTimeout(timer);
      setReading(UNREAD);
    };
  }, [cameraId, isReady, isFocused]);

  const changeBy = (method) => async (name, value) => {
    await method(cameraId, name, value);
    setReading({ controls: await cameraManager.readControls(cameraId), error: null });
  };

  return {
    ...(isReady ? reading : UNREAD),
    set: changeBy(cameraManager.setControl),
    step: changeBy(cameraManager.stepControl),
  };
}
