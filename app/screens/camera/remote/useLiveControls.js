import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { cameraManager } from '../../../stores/cameraManager';

// The photographer may turn a dial at any time.
const REFRESH_MS = 1500;

/** The camera's exposure controls while they are within reach: `controls` is null until they are read. */
export default function useLiveControls(cameraId, isReady) {
  const isFocused = useIsFocused();
  const [reading, setReading] = useState({ controls: null, error: null });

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
    };
  }, [cameraId, isReady, isFocused]);

  async function set(name, value) {
    await cameraManager.setControl(cameraId, name, value);
    setReading({ controls: await cameraManager.readControls(cameraId), error: null });
  }

  return { controls: isReady ? reading.controls : null, error: isReady ? reading.error : null, set };
}
