// ble-plx runs one scan at a time, so everyone who listens shares it.
import { Platform } from 'react-native';
import { ScanMode } from 'react-native-ble-plx';
import { realClock } from '../../core/camera/index.js';
import { bleManager, wordBleError } from './bluetoothAccess';

// Duplicates matter: a legacy body alternates two adverts, and only one has the right token.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };
// Android refuses a sixth start within 30 s. The extra second allows for its clock starting after ours.
const ANDROID_MAX_STARTS = 5;
const ANDROID_WINDOW_MS = 31_000;

export function createSharedScan(clock = realClock) {
  const listeners = new Set();
  let recentStarts = [];
  let isRunning = false;
  let cancelLateStop = () => {};

  function msUntilStartAllowed() {
    if (Platform.OS !== 'android' || recentStarts.length < ANDROID_MAX_STARTS) return 0;
    // Capped, since the phone's clock can be set back.
    return Math.min(ANDROID_WINDOW_MS, recentStarts[0] + ANDROID_WINDOW_MS - clock.now());
  }

  function onResult(error, device) {
    if (error) isRunning = false;
    for (const listener of [...listeners]) listener(error, device);
  }

  function start() {
    isRunning = true;
    recentStarts = [...recentStarts, clock.now()].slice(-ANDROID_MAX_STARTS);
    bleManager().startDeviceScan(null, SCAN_OPTIONS, onResult).catch(onResult);
  }

  function stop() {
    isRunning = false;
    return bleManager().stopDeviceScan();
  }

  // With no start left, the scan runs on until there is one, so that the next search can join it at once.
  async function release() {
    const waitMs = msUntilStartAllowed();
    if (waitMs <= 0 || !isRunning) return stop();
    // Nobody is listening by then, and a scan that cannot be stopped has ended already.
    cancelLateStop = clock.after(waitMs, () => stop().catch(() => {}));
  }

  /** Waits only when a failure has ended the last scan that Android allowed. */
  const whenAllowed = (signal) => clock.sleep(isRunning ? 0 : msUntilStartAllowed(), signal);

  /** Hands each device to `onDevice`, and resolves when `signal` aborts. */
  async function listen({ onDevice, signal }) {
    await whenAllowed(signal).catch(() => {});
    if (signal.aborted) return;
    cancelLateStop();
    let listener;
    try {
      await new Promise((resolve, reject) => {
        listener = (error, device) => (error ? reject(wordBleError(error)) : onDevice(device));
        listeners.add(listener);
        signal.addEventListener('abort', () => resolve());
        if (!isRunning) start();
      });
    } finally {
      listeners.delete(listener);
      if (listeners.size === 0) await release();
    }
  }

  return { whenAllowed, listen };
}
