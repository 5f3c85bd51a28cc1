// Metro loads whatever two split points share before the first screen, so these screens and the cameras share one.
import { useEffect } from 'react';
import { create } from 'zustand';
import { FetchState, Screen } from '../components';

// Leaves the first screen time to draw, and its pictures the first turn on the network.
const PRELOAD_DELAY_MS = 300;
const NOT_LOADED = new Error('This part of the app has not been downloaded yet. Check your connection.');

const useScreens = create(() => ({ screens: null, error: null }));

async function loadScreens() {
  useScreens.setState({ error: null });
  const screens = await import('.').catch(() => useScreens.setState({ error: NOT_LOADED }));
  if (!screens || useScreens.getState().screens) return;
  screens.openCameras();
  useScreens.setState({ screens });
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

const defer = (name, fallback) =>
  function Deferred(props) {
    const Component = useScreens(({ screens }) => screens?.[name]);
    return Component ? <Component {...props} /> : fallback;
  };

export const deferred = (name) => defer(name, <Loading />);

export const deferredPart = (name) => defer(name, null);

export const startDeferred = () => setTimeout(loadScreens, PRELOAD_DELAY_MS);
