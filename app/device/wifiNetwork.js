// Joining and leaving the camera's network, through react-native-wifi-reborn.
import { PermissionsAndroid, Platform } from 'react-native';
import WifiManager, { CONNECT_ERRORS } from 'react-native-wifi-reborn';
import { CameraError, realClock } from '../../core/camera/index.js';

// On Android this includes the time that its owner takes to accept the system's question.
const JOIN_SECONDS = 35;
const BIND_MS = 5000;

const KINDS = {
  [CONNECT_ERRORS.userDenied]: 'wifiDeclined',
  [CONNECT_ERRORS.locationPermissionMissing]: 'wifiLocationDenied',
  [CONNECT_ERRORS.locationServicesOff]: 'wifiLocationOff',
  [CONNECT_ERRORS.couldNotEnableWifi]: 'wifiOff',
};

// The library's own text names the network, so only its code is kept.
function failToJoin({ code }) {
  throw new CameraError(KINDS[code] ?? 'wifiNotJoined');
}

// A network with no internet carries only the sockets of an app that binds to it. The library binds as it joins.
const bindToWifi = (isBound) => WifiManager.forceWifiUsageWithOptions(isBound, { noInternet: true });

function createAndroidNetwork() {
  let isInUse = false;
  return {
    async prepare() {
      if (!(await WifiManager.isEnabled())) throw new CameraError('wifiOff');
      // The library joins only with the precise location, which Android 12 grants only when both are asked for. After a
      // refusal the network can still be joined by hand.
      const { ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION } = PermissionsAndroid.PERMISSIONS;
      await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
    },
    async join({ ssid, password }) {
      isInUse = true;
      const options = { ssid, password, isHidden: password !== '', timeout: JOIN_SECONDS };
      await WifiManager.connectToProtectedWifiSSID(options).catch(failToJoin);
    },
    // With no Wi-Fi at all the request stays open, and would bind the app to whichever network comes next.
    async adoptNetwork() {
      const binding = bindToWifi(true);
      try {
        await realClock.within(BIND_MS, binding, { kind: 'wifiNotJoined' });
      } catch (error) {
        binding.then(() => isInUse || bindToWifi(false)).catch(() => {});
        throw error;
      }
    },
    async leave(ssid) {
      isInUse = false;
      await bindToWifi(false);
      await WifiManager.isRemoveWifiNetwork(ssid);
    },
  };
}

function createIosNetwork() {
  return {
    prepare: async () => {},
    // The last argument joins once: iOS then keeps neither the network nor its password. The library cannot mark it hidden.
    join: ({ ssid, password }) => WifiManager.connectToProtectedSSIDOnce(ssid, password, false, true).catch(failToJoin),
    adoptNetwork: async () => {},
    leave: (ssid) => WifiManager.disconnectFromSSID(ssid),
  };
}

/** A `WifiPort` (core/camera/links/wifi/handover.js), less its sockets. */
export const createWifiNetwork = () => (Platform.OS === 'android' ? createAndroidNetwork() : createIosNetwork());
