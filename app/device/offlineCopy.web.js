import { Workbox, messageSW } from 'workbox-window';

const OTHER_TABS = 'Close the app’s other tabs and windows first. They may be in the middle of something.';

/** Has the service worker keep the app's files, and calls `onUpdate` when a newer version is downloaded and waiting. */
export function keepOfflineCopy(onUpdate) {
  // A private window may have no service workers, and the development server builds none.
  if (__DEV__ || !navigator.serviceWorker) return;
  const workbox = new Workbox('/service-worker.js');
  workbox.addEventListener('waiting', onUpdate);
  // Both fail with no connection, and are tried again.
  workbox.register().catch(() => {});
  document.addEventListener('visibilitychange', () => !document.hidden && workbox.update().catch(() => {}));
}

export async function restartWithUpdate() {
  const { waiting } = await navigator.serviceWorker.ready;
  if (waiting) {
    const hasTakenOver = new Promise((resolve) =>
      navigator.serviceWorker.addEventListener('controllerchange', resolve),
    );
    if (!(await messageSW(waiting, 'take over'))) throw new Error(OTHER_TABS);
    await hasTakenOver;
  }
  location.reload();
}
