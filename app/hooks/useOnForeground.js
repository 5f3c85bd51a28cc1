import { useEffect } from 'react';
import { AppState } from 'react-native';

/** Runs `refresh`, which must not change between renders, now and whenever the app comes back to the front. */
export default function useOnForeground(refresh) {
  useEffect(() => {
    refresh();
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && refresh());
    return () => subscription.remove();
  }, [refresh]);
}
