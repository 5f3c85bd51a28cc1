// Everything that screens read from the server goes through TanStack Query.
import { QueryClient, focusManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

const TYPING_PAUSE_MS = 200;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      // A failure shows at once, beside "Try again". The server may be this computer, so "offline" stops nothing.
      retry: false,
      networkMode: 'always',
      refetchOnReconnect: true,
      // An answer goes with its screen, and so never outlives the session that it was given to.
      gcTime: 0,
    },
  },
});

if (Platform.OS !== 'web') {
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => subscription.remove();
  });
}

/** Resolves once typing has paused. Another key cancels the query, whose `signal` this is, and nothing is asked. */
export const typingPause = (signal) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, TYPING_PAUSE_MS);
    signal.addEventListener('abort', () => clearTimeout(timer));
  });

/** Asks again for what is shown of the account: its published recipes and the curator queue. */
export const refreshAccountQueries = () => queryClient.invalidateQueries({ queryKey: ['account'] });
