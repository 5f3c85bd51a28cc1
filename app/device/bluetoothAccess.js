import { PermissionsAndroid, Platform } from 'react-native';
import { BleErrorCode, BleManager, State } from 'react-native-ble-plx';
import { CameraError, realClock } from '../../core/camera/index.js';

const ANDROID_12 = 31;
// Long enough to answer the permission question, during which iOS reports no state.
const STATE_LIMIT_MS = 60_000;

const STATE_KINDS = {
  [State.PoweredOff]: 'bluetoothOff',
  [State.Unauthorized]: 'bluetoothDenied',
  [State.Unsupported]: 'bluetoothUnavailable',
};
const ERROR_KINDS = {
  [BleErrorCode.BluetoothPoweredOff]: 'bluetoothOff',
  [BleErrorCode.BluetoothUnauthorized]: 'bluetoothDenied',
  [BleErrorCode.BluetoothUnsupported]: 'bluetoothUnavailable',
  [BleErrorCode.LocationServicesDisabled]: 'locationOff',
};

// CoreBluetooth's peerRemovedPairingInformation, which ble-plx passes on but does not name.
const IOS_PAIRING_REMOVED = 14;

/** Words the failures that only the user can mend, and leaves the rest to be retried. */
export function wordBleError(error) {
  const kind = error.iosErrorCode === IOS_PAIRING_REMOVED ? 'bondLost' : ERROR_KINDS[error.errorCode];
  return kind ? new CameraError(kind, { cause: error }) : error;
}

/** ble-plx shares one manager. Making it shows the iOS permission question, so that waits for the first use. */
export const bleManager = () => new BleManager();

async function askAndroid() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  // Before Android 12, scanning counted as finding the phone's location.
  const needed =
    Platform.Version >= ANDROID_12
      ? [PERMISSIONS.BLUETOOTH_SCAN, PERMISSIONS.BLUETOOTH_CONNECT]
      : [PERMISSIONS.ACCESS_FINE_LOCATION];
  const answers = await PermissionsAndroid.requestMultiple(needed);
  if (needed.every((permission) => answers[permission] === RESULTS.GRANTED)) return;
  throw new CameraError(Platform.Version >= ANDROID_12 ? 'bluetoothDenied' : 'locationDenied');
}

async function settledState() {
  let subscription;
  const settled = new Promise((resolve) => {
    const onState = (state) => state !== State.Unknown && state !== State.Resetting && resolve(state);
    subscription = bleManager().onStateChange(onState, true);
  });
  return realClock.within(STATE_LIMIT_MS, settled, { kind: 'bluetoothOff' }).finally(() => subscription?.remove());
}

/** Asks for whatever Bluetooth needs, and rejects with a message for the user when it cannot be used. */
export async function requestBluetoothAccess() {
  if (Platform.OS === 'android') await askAndroid();
  const state = await settledState();
  if (state !== State.PoweredOn) throw new CameraError(STATE_KINDS[state]);
}
