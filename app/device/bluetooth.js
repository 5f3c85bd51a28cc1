// The phone's Bluetooth port, over react-native-ble-plx. It moves bytes and knows nothing of Fujifilm.
import { base64 } from '@scure/base';
import { ScanMode, fullUUID } from 'react-native-ble-plx';
import { bleManager, requestBluetoothAccess, wordBleError } from './bluetoothAccess';
import { openConnection } from './bluetoothConnection';

// Duplicates matter: a legacy body alternates two adverts, and only one has the right token.
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

// ble-plx keeps the company id at the start of the manufacturer data on both platforms.
const advertOf = (device) => ({
  id: device.id,
  name: device.localName ?? device.name,
  rssi: device.rssi,
  serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
  manufacturerData: base64.decode(device.manufacturerData ?? ''),
});

// ble-plx runs one scan at a time, so everyone who listens shares it.
const listeners = new Set();
const tellListeners = (error, device) => [...listeners].forEach((listener) => listener(error, device));

async function scan({ onAdvert, signal }) {
  await requestBluetoothAccess();
  if (signal.aborted) return;
  let listener;
  try {
    await new Promise((resolve, reject) => {
      listener = (error, device) => (error ? reject(wordBleError(error)) : onAdvert(advertOf(device)));
      signal.addEventListener('abort', () => resolve());
      if (listeners.add(listener).size === 1)
        bleManager().startDeviceScan(null, SCAN_OPTIONS, tellListeners).catch(tellListeners);
    });
  } finally {
    listeners.delete(listener);
    if (listeners.size === 0) await bleManager().stopDeviceScan();
  }
}

async function connect(id, { signal }) {
  await requestBluetoothAccess();
  return openConnection(bleManager(), id, signal).catch((error) => Promise.reject(wordBleError(error)));
}

export const bluetoothPort = { prepare: requestBluetoothAccess, scan, connect };
