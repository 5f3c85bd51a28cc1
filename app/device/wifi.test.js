import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createVirtualBody, createWifiLink } from '../../core/camera/index.js';
import { createNativeWifi } from './testing/nativeWifi';

const portWithoutNativeHalves = (() => {
  let port;
  jest.isolateModules(() => ({ wifiPort: port } = jest.requireActual('./wifi')));
  return port;
})();

const { phone, modules } = createNativeWifi();
Object.assign(NativeModules, modules);
// The libraries look for their native halves as they load.
const { createWifiPort } = jest.requireActual('./wifi');

const onAndroid = Platform.OS === 'android' ? test : test.skip;
const answerWith = (answer) =>
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (asked) => Object.fromEntries(asked.map((permission) => [permission, answer])));

let port;
let link;
let network;
let operations;

beforeEach(() => {
  operations = [];
  phone.reset(createVirtualBody(), (request, answer) => {
    operations.push(request.code);
    return answer(request);
  });
  network = phone.body.accessPoint;
  network.start();
  answerWith('granted');
  port = createWifiPort('camera.test');
  link = createWifiLink({ openSocket: port.openSocket, reachMs: 0 });
});
afterEach(async () => {
  await link.close();
  await new Promise((resolve) => setTimeout(resolve, 20));
  expect(phone.crashes).toEqual([]);
  jest.restoreAllMocks();
});

test('without the native halves the app loads, and has no Wi-Fi port', () => {
  expect(portWithoutNativeHalves).toBeNull();
});

test('joins, sets exposure, says goodbye and gives the phone its network back', async () => {
  await port.prepare();
  await port.join(network);
  expect(phone.keepsPassword).toBe(false);
  await link.connect();
  await link.setControl('iso', 800);
  await link.setControl('compensation', -667);
  expect(await link.readControls()).toMatchObject({ iso: { value: 800 }, compensation: { value: -667 } });

  await link.close();
  await port.leave(network.ssid);
  expect(operations.slice(-2)).toEqual([0x1018, 0x1003]);
  expect([phone.ssid, phone.isBound, phone.camera.openSockets()]).toEqual([null, false, 0]);
});

test('a network that was joined by hand is used', async () => {
  phone.ssid = network.ssid;
  await port.adoptNetwork();
  expect(await link.connect()).toMatchObject({ model: 'X-T50' });
});

test('with no network, the camera is not reachable', async () => {
  await expect(link.connect()).rejects.toMatchObject({ kind: 'wifiNotReachable' });
});

test('a camera that closes its network ends the link', async () => {
  await port.join(network);
  await link.connect();
  const disconnected = new Promise(link.onDisconnect);
  network.stop();
  await disconnected;
  await expect(link.readControls()).rejects.toMatchObject({ kind: 'wifiLost' });
});

test.each([
  ['userDenied', 'wifiDeclined'],
  ['locationPermissionMissing', 'wifiLocationDenied'],
  ['locationServicesOff', 'wifiLocationOff'],
  ['timeoutOccurred', 'wifiNotJoined'],
])('a join that fails with %s is worded', async (code, kind) => {
  phone.joinError = code;
  await expect(port.join(network)).rejects.toMatchObject({ kind });
});

onAndroid('Android asks for the precise location, and for Wi-Fi to be on, before anything starts', async () => {
  phone.isWifiOn = false;
  await expect(port.prepare()).rejects.toMatchObject({ kind: 'wifiOff' });
  phone.isWifiOn = true;
  await port.prepare();
  expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.ACCESS_COARSE_LOCATION',
  ]);
});

onAndroid('a network that appears after the app has given up does not keep the app bound to it', async () => {
  jest.useFakeTimers();
  const adopting = port.adoptNetwork().catch((error) => error);
  await jest.advanceTimersByTimeAsync(5000);
  expect(await adopting).toMatchObject({ kind: 'wifiNotJoined' });
  await port.leave(network.ssid);
  phone.onAnyWifi();
  await jest.advanceTimersByTimeAsync(0);
  jest.useRealTimers();
  expect(phone.isBound).toBe(false);
});
