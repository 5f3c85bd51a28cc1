import { AppState } from 'react-native';
import { create } from 'zustand';
import { createWifiRemote } from '../../core/camera/jobs/wifi-remote';
import { cameraManager } from './cameraManager';

export const wifiRemote = createWifiRemote(cameraManager);

/** The WifiState of core/camera/jobs/wifi-remote.js. */
export const useWifiState = create(() => wifiRemote.getState());
wifiRemote.subscribe((state) => useWifiState.setState(state, true));

let keepWifi = () => {};

/** Call when Remote comes into view, and call the result when it goes. */
export function holdWifi() {
  keepWifi();
  // A suspended app cannot poll, and a camera that is left in silence may need a restart. While Wi-Fi is starting, the
  // owner may well be in the phone's settings.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') keepWifi();
    if (appState === 'background' && wifiRemote.getState().phase === 'on') keepWifi = wifiRemote.endWhenIdle();
  });
  return () => {
    subscription.remove();
    keepWifi = wifiRemote.endWhenIdle();
  };
}
