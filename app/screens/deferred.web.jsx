// Metro loads whatever two split points share before the first screen, so all these screens share one.
import { useEffect } from 'react';
import { create } from 'zustand';
import { FetchState, Screen } from '../components';

const NOT_LOADED = new Error('This part of the app has not been downloaded yet. Check your connection.');

const useScreens = create(() => ({ screens: null, error: null }));

async function loadScreens() {
  useScreens.setState({ error: null });
  try {
    useScreens.setState({ screens: await import('.') });
  } catch {
    useScreens.setState({ error: NOT_LOADED });
  }
}

function Loading() {
  const error = useScreens((state) => state.error);
  useEffect(() => {
    loadScreens();
  }, []);
  return (
    <Screen heading={<></>}>
      <FetchState label="Opening" fetched={{ error, reload: loadScreens }} />
    </Screen>
  );
}

export const deferred = (name) =>
  function Deferred(props) {
    const Component = useScreens(({ screens }) => screens?.[name]);
    return Component ? <Component {...props} /> : <Loading />;
  };

const PRELOAD_DELAY_MS = 300;

/** Leaves the first screen time to draw, and its pictures the first turn on the network. */
export function preloadScreens() {
  setTimeout(loadScreens, PRELOAD_DELAY_MS);
}
