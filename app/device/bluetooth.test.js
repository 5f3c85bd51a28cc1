import { NativeModules, PermissionsAndroid, Platform } from 'react-native';
import { createBluetoothLink, createVirtualBody } from '../../core/camera/index.js';
import { createClock } from '../../core/camera/clock.js';
import { completeRecipe } from '../../core/recipe/index.js';
import { createNativeBlePlx } from './testing/nativeBlePlx';

const { native, radio } = createNativeBlePlx();
NativeModules.BlePlx = native;
// ble-plx looks for its native half as it loads.
const { createBluetoothPort } = jest.requireActual('./bluetooth');

const LOOK = completeRecipe({ name: 'Harbour', baseSim: 'classicChrome', shadow: 2 });
const onAndroid = Platform.OS === 'android' ? describe : describe.skip;
const answerWith = (answer) =>
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockImplementation(async (asked) => Object.fromEntries(asked.map((permission) => [permission, answer])));
const setAndroidVersion = (version) => jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);

const eventsDelivered = () => new Promise((resolve) => setTimeout(resolve, 20));

/** A clock that moves only when told to. */
function createManualClock() {
  const timers = new Set();
  let now = 0;
  function after(ms, callback) {
    const timer = { at: now + ms, callback };
    timers.add(timer);
    return () => timers.delete(timer);
  }
  function advance(ms) {
    now += ms;
    for (const timer of timers) if (timer.at <= now && timers.delete(timer)) timer.callback();
  }
  return { ...createClock({ now: () => now, after }), advance };
}

let scanClock;
let bluetoothPort;
let link;
const pair = async () => link.pair((await link.scan())[0].id);

beforeEach(() => {
  radio.reset(createVirtualBody());
  answerWith('granted');
  scanClock = createManualClock();
  radio.now = scanClock.now;
  bluetoothPort = createBluetoothPort(scanClock);
  link = createBluetoothLink({ port: { ...bluetoothPort, scanMs: 50, transferGapMs: 5 } });
});
afterEach(async () => {
  await link.close();
  await eventsDelivered();
  jest.restoreAllMocks();
});

test.each(['X-T50', 'X100VI'])('finds and pairs an %s, and writes C3', async (model) => {
  radio.reset(createVirtualBody({ model }));
  expect(await link.scan()).toEqual([{ id: `demo-${model}`, model, rssi: -48 }]);
  expect(radio.scanning).toBeNull();
  expect(await pair()).toMatchObject({ model, demo: false });
  await link.writeSlot(3, LOOK);
  expect(radio.body.getSlot(3)).toMatchObject({ name: 'Harbour', baseSim: 'classicChrome', shadow: 2 });
  expect(radio.calls).toEqual(Platform.OS === 'android' ? ['requestMTU 517'] : []);
});

test('a drop during an upload is reported, and the next call connects again', async () => {
  await pair();
  radio.body.setSwitches({ dropNextUpload: true });
  await expect(link.writeSlot(3, LOOK)).rejects.toMatchObject({ kind: 'linkLost' });
  expect(link.camera).toBeNull();
  expect((await link.readSlot(3)).name).toBe('Portrait');
});

test('two searches share one native scan', async () => {
  const other = createBluetoothLink({ port: { ...bluetoothPort, scanMs: 400 } });
  const [first, second] = await Promise.all([link.scan(), other.scan()]);
  expect([first.length, second.length, radio.scanStarts.length, radio.scanning]).toEqual([1, 1, 1, null]);
});

test.each([
  ['PoweredOff', 'bluetoothOff'],
  ['Unauthorized', 'bluetoothDenied'],
  ['Unsupported', 'bluetoothUnavailable'],
])('an adapter that is %s says so', async (state, kind) => {
  radio.state = state;
  await expect(link.scan()).rejects.toMatchObject({ kind });
});

test('waits for an adapter whose state is not known yet', async () => {
  radio.state = 'Unknown';
  setTimeout(() => radio.setState('PoweredOn'), 100);
  expect(await link.scan()).toHaveLength(1);
});

test('switching the adapter off ends the link, and the next send names that cause', async () => {
  await pair();
  radio.setState('PoweredOff');
  expect(link.camera).toBeNull();
  await expect(link.writeSlot(3, LOOK)).rejects.toMatchObject({ kind: 'bluetoothOff' });
});

test('cancelling stops a connection that is still being tried', async () => {
  await pair();
  radio.body.setSwitches({ power: 'off' });
  await eventsDelivered();
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 50);
  await expect(link.connect(controller)).rejects.toMatchObject({ kind: 'cancelled' });
  expect(radio.calls).toContain('cancelDeviceConnection');
});

test('a camera that has deleted the pairing says to forget it, at the first try', async () => {
  await pair();
  await link.close();
  radio.connectError = { iosErrorCode: 14 };
  await expect(link.connect()).rejects.toMatchObject({ kind: 'bondLost', message: expect.stringMatching(/Forget/) });
});

onAndroid('on Android', () => {
  test('eight searches in a row all find the camera, and the scan then ends by itself', async () => {
    for (let search = 0; search < 8; search += 1) expect(await link.scan()).toHaveLength(1);
    expect(radio.scanStarts).toHaveLength(5);
    scanClock.advance(31_000);
    await eventsDelivered();
    expect(radio.scanning).toBeNull();
    expect(await link.scan()).toHaveLength(1);
  });

  test('after five failed scans, the next waits its turn and is not refused', async () => {
    radio.scanError = 601;
    for (let search = 0; search < 5; search += 1) await link.scan().catch(() => {});
    radio.scanError = null;
    const searching = link.scan();
    await eventsDelivered();
    scanClock.advance(31_000);
    expect(await searching).toHaveLength(1);
  });

  test.each([
    [30, ['android.permission.ACCESS_FINE_LOCATION'], 'locationDenied'],
    [31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT'], 'bluetoothDenied'],
  ])('level %i asks for %j', async (version, permissions, kind) => {
    setAndroidVersion(version);
    const ask = answerWith('never_ask_again');
    await expect(link.scan()).rejects.toMatchObject({ kind });
    expect(ask).toHaveBeenCalledWith(permissions);
  });

  test('a scan with Location switched off says so', async () => {
    radio.scanError = 601;
    await expect(link.scan()).rejects.toMatchObject({ kind: 'locationOff' });
  });

  test('too small an MTU stops the upload before it starts', async () => {
    radio.mtu = 23;
    await pair();
    await expect(link.writeSlot(3, LOOK)).rejects.toMatchObject({ kind: 'mtuTooSmall' });
  });
});
