// The phone's Bluetooth port, over react-native-ble-plx. It moves bytes and knows nothing of Fujifilm.
import { base64 } from '@scure/base';
import { fullUUID } from 'react-native-ble-plx';
import { bleManager, requestBluetoothAccess, wordBleError } from './bluetoothAccess';
import { openConnection } from './bluetoothConnection';
import { createSharedScan } from './bluetoothScan';

// ble-plx keeps the company id at the start of the manufacturer data on both platforms.
const advertOf = (device) => ({
  id: device.id,
  name: device.localName ?? device.name,
  rssi: device.rssi,
  serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
  manufacturerData: base64.decode(device.manufacturerData ?? ''),
});

export function createBluetoothPort(clock) {
  const sharedScan = createSharedScan(clock);
  return {
    async prepare() {
      await requestBluetoothAccess();
      await sharedScan.whenAllowed();
    },
    async scan({ onAdvert, signal }) {
      await requestBluetoothAccess();
      await sharedScan.listen({ onDevice: (device) => onAdvert(advertOf(device)), signal });
    },
    async connect(id, { signal }) {
      await requestBluetoothAccess();
      return openConnection(bleManager(), id, signal).catch((error) => Promise.reject(wordBleError(error)));
    },
  };
}

export const bluetoothPort = createBluetoothPort();
