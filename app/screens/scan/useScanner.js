import { useIsFocused } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { attempt } from '../../components';
import { useScannerPermission } from '../../device/scanner';
import useOnForeground from '../../hooks/useOnForeground';

const STATES = { granted: 'on', denied: 'denied', undetermined: 'unasked' };

/** The phone's camera. `state` is unasked, denied, failed or on; it runs only while `wanted` and in view. */
export default function useScanner(wanted) {
  const [permission, ask, check] = useScannerPermission();
  const [failed, setFailed] = useState(false);
  const [lit, setLit] = useState(false);
  const [ready, setReady] = useState(false);
  const lens = useRef(null);
  useOnForeground(check);

  const state = failed ? 'failed' : (STATES[permission?.status] ?? 'unasked');
  const live = useIsFocused() && wanted && state === 'on';
  if (ready && !live) setReady(false);

  async function capture() {
    try {
      return await lens.current.takePictureAsync({ quality: 0.9, shutterSound: false });
    } catch (cause) {
      throw new Error('The photo could not be taken. Try again.', { cause });
    }
  }

  return {
    state,
    live,
    ready,
    lit,
    canAsk: permission?.canAskAgain ?? true,
    capture,
    toggleTorch: () => setLit(!lit),
    start() {
      setFailed(false);
      attempt(ask);
    },
    view: { ref: lens, enableTorch: lit, onCameraReady: () => setReady(true), onMountError: () => setFailed(true) },
  };
}
