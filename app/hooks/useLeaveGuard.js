import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

/**
 * While `unsaved`, leaving the screen waits for `ask()` to resolve to true, and a browser asks before it reloads.
 * Call `release()` before navigating away after a save.
 */
export default function useLeaveGuard(unsaved, ask) {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (released.current || (await ask())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const hold = (event) => event.preventDefault();
    window.addEventListener('beforeunload', hold);
    return () => window.removeEventListener('beforeunload', hold);
  }, [unsaved]);

  return {
    release() {
      released.current = true;
    },
  };
}
