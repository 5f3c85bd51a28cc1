// The app's one camera manager, and the store that mirrors it. Jobs go on wherever the user goes.
import { AppState } from 'react-native';
import { create } from 'zustand';
import { NO_CONNECTION, activeJobsOf, createCameraManager } from '../../core/camera';
import { newId } from '../data/ids';
import { database } from '../data/records';
import { bluetoothPort } from '../device/bluetooth';
import { whileAwake } from '../device/keepAwake';
import { NO_USB_REASON, usbPort } from '../device/usbPort';
import { NO_WIFI_REASON, wifiPort } from '../device/wifi';
import { jobStorage } from './backups';
import { currentCameraId, useCameras, useKeptSends } from './cameras';
import { demoBody, demoPorts } from './demo';
import { useLayouts } from './layouts';
import { useRecipes } from './recipes';
import { transferLog } from './transferLog';

export const cameraManager = createCameraManager({
  storage: {
    ...jobStorage,
    cameras: useCameras,
    keptSends: useKeptSends,
    layouts: useLayouts,
    recipes: useRecipes,
    currentId: currentCameraId,
  },
  ports: {
    bluetooth: bluetoothPort,
    usb: usbPort,
    noUsbReason: NO_USB_REASON,
    wifi: wifiPort,
    noWifiReason: NO_WIFI_REASON,
  },
  demoPorts,
  newId,
  whileAwake,
  // Else another tab would take a running write for one that was cut short, and settle it wrongly.
  withCameraLock: (cameraId, work) =>
    database.locks.withLock(`camera ${cameraId}`, () => database.catchUp().then(work)),
  log: transferLog,
});

/** The CameraState of core/camera/manager.js. */
export const useCameraState = create(() => cameraManager.getState());
cameraManager.subscribe((state) => useCameraState.setState(state, true));

let resumeLookout = null;

function restInBackground(appState) {
  if (appState === 'background') {
    resumeLookout ??= cameraManager.pauseLookout();
    return;
  }
  resumeLookout?.();
  resumeLookout = null;
}

/** Call once the records are loaded. */
export function openCameras() {
  restInBackground(AppState.currentState);
  AppState.addEventListener('change', restInBackground);
  cameraManager.open();
}

/** How a camera is reached now, and what it `can` do that way: the Connection of core/camera/capabilities.js. */
export const useConnection = (camera) => useCameraState(({ connections }) => connections[camera?.id] ?? NO_CONNECTION);

export const useJob = (id) => useCameraState(({ jobs }) => (Object.hasOwn(jobs, id) ? jobs[id] : undefined));

export const useLastJob = (isWanted) => useCameraState(({ jobs }) => Object.values(jobs).findLast(isWanted));

export const useIsBusy = (camera) => useCameraState(({ jobs }) => activeJobsOf(jobs, camera?.id).length > 0);

/** Switches to the demo camera of that model, pairing it first if need be. */
export function pairDemoCamera(model, options) {
  const isPaired = useCameras.all().some((camera) => camera.demo && camera.model === model && camera.pairing);
  // Its panel is out of reach until it is paired, so it must not have been left off.
  if (!isPaired) demoBody(model).setSwitches({ power: 'on', busy: false, silent: false });
  return cameraManager.pairDemo(model, options);
}
