// A stand-in for ble-plx's native half, written from its Android and iOS sources, with the virtual camera in range.
// The library's own JavaScript runs on top of it.
import { base64 } from '@scure/base';
import { DeviceEventEmitter, Platform } from 'react-native';
import { createVirtualBluetooth } from '../../../core/camera/index.js';
import { tableOf } from '../../../core/camera/virtual/bluetooth/profile.js';

const EVENTS = ['ScanEvent', 'ReadEvent', 'StateChangeEvent', 'RestoreStateEvent', 'DisconnectionEvent'];
const TIMING = { setupMs: 1, transferMs: 0, gapMs: 0 };

const ANDROID_SCAN_LIMIT = { starts: 5, ms: 30_000 };

const errorText = (errorCode, more) => JSON.stringify({ errorCode, ...more });
const emit = (event, payload) => DeviceEventEmitter.emit(event, payload);

/** `native` goes in as NativeModules.BlePlx, and `radio` sets the scene. */
export function createNativeBlePlx() {
  const radio = {
    reset(body) {
      Object.assign(radio, {
        body,
        state: 'PoweredOn',
        scanError: null,
        mtu: 255,
        connectError: null,
        now: Date.now,
        scanStarts: [],
        scanning: null,
        calls: [],
      });
      radio.port = createVirtualBluetooth(body, { timing: TIMING });
    },
    setState(state) {
      radio.state = state;
      emit('StateChangeEvent', state);
    },
  };
  const monitors = new Map();
  const notifying = new Set();
  let connecting = null;
  let connection = null;
  let last = Promise.resolve();

  // Both platforms run GATT operations in order, each some time after it was asked for.
  function queued(operation) {
    const result = last.then(async () => {
      await new Promise((resolve) => setTimeout(resolve));
      if (!connection) throw new Error(errorText(205));
      return operation(connection).catch(() => Promise.reject(new Error(errorText(connection ? 401 : 201))));
    });
    last = result.catch(() => {});
    return result;
  }

  const native = {
    ...Object.fromEntries(EVENTS.map((event) => [event, event])),
    addListener() {},
    removeListeners() {},
    createClient() {},
    state: async () => radio.state,

    async startDeviceScan(uuids, options) {
      const recent = radio.scanStarts.filter((at) => radio.now() - at < ANDROID_SCAN_LIMIT.ms);
      if (Platform.OS === 'android' && recent.length >= ANDROID_SCAN_LIMIT.starts)
        return emit('ScanEvent', [errorText(600, { reason: 'Undocumented scan throttle' }), null]);
      radio.scanStarts.push(radio.now());
      radio.scanning = new AbortController();
      if (radio.scanError) return emit('ScanEvent', [errorText(radio.scanError), null]);
      const seen = new Set();
      function onAdvert({ id, name, rssi, serviceUuids, manufacturerData }) {
        if (seen.has(id) && !options.allowDuplicates) return;
        seen.add(id);
        const data = base64.encode(manufacturerData);
        emit('ScanEvent', [
          null,
          { id, name: null, localName: name, rssi, serviceUUIDs: serviceUuids, manufacturerData: data },
        ]);
        emit('ScanEvent', [
          null,
          { id: 'earbuds', name: 'Buds', rssi: -40, serviceUUIDs: null, manufacturerData: null },
        ]);
      }
      const { signal } = radio.scanning;
      const heard = [];
      radio.port.scan({ onAdvert: (advert) => heard.push(advert), signal });
      // A real body advertises many times a second.
      const timer = setInterval(() => heard.slice(-2).forEach(onAdvert), 5);
      signal.addEventListener('abort', () => clearInterval(timer));
      heard.forEach(onAdvert);
    },
    async stopDeviceScan() {
      radio.scanning?.abort();
      radio.scanning = null;
    },

    isDeviceConnected: async () => connection !== null,
    async connectToDevice(id) {
      if (radio.connectError) throw new Error(errorText(200, radio.connectError));
      connecting = new AbortController();
      connection = await radio.port.connect(id, connecting).catch(() => Promise.reject(new Error(errorText(2))));
      connection.onDisconnect(() => {
        connection = null;
        notifying.clear();
        setTimeout(() => emit('DisconnectionEvent', [null, { id }]));
      });
      return { id, mtu: 23 };
    },
    async cancelDeviceConnection(id) {
      radio.calls.push('cancelDeviceConnection');
      connecting?.abort();
      await connection?.close();
      return { id };
    },
    async requestMTUForDevice(id, mtu) {
      radio.calls.push(`requestMTU ${mtu}`);
      return { id, mtu: Math.min(mtu, radio.mtu) };
    },

    discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id }),
    servicesForDevice: async () => [...new Set(tableOf(radio.body).map((row) => row[1]))].map((uuid) => ({ uuid })),
    characteristicsForDevice: async (id, service) =>
      tableOf(radio.body)
        .filter((row) => row[1] === service)
        .map((row) => ({ uuid: row[2] })),

    readCharacteristicForDevice: (id, service, uuid) =>
      queued(async (camera) => ({ value: base64.encode(await camera.read(service, uuid)) })),
    writeCharacteristicForDevice: (id, service, uuid, value, withResponse) =>
      queued(async (camera) => {
        if (withResponse) await camera.write(service, uuid, base64.decode(value));
        return { value };
      }),
    readDescriptorForDevice: (id, service, uuid) =>
      queued(async () => ({ value: base64.encode(Uint8Array.of(Number(notifying.has(uuid)), 0)) })),

    // The promise settles only when monitoring ends, so nothing tells the caller that it has begun.
    monitorCharacteristicForDevice: (id, service, uuid, transactionId) =>
      new Promise((resolve, reject) => {
        const onValue = (bytes) => emit('ReadEvent', [null, { value: base64.encode(bytes) }, transactionId]);
        const started = queued((camera) => camera.subscribe(service, uuid, onValue).finally(() => notifying.add(uuid)));
        started.catch(reject);
        monitors.set(transactionId, () => {
          reject(new Error(errorText(2)));
          return queued(async () => (await started)().then(() => notifying.delete(uuid)));
        });
      }),
    async cancelTransaction(transactionId) {
      await monitors
        .get(transactionId)()
        .catch(() => {});
    },
  };
  return { native, radio };
}
