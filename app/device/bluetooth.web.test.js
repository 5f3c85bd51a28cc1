import { tableOf } from '../../core/camera/virtual/bluetooth/profile.js';
import { createBluetoothLink, createVirtualBluetooth, createVirtualBody } from '../../core/camera/index.js';
import { completeRecipe } from '../../core/recipe/index.js';
import { bluetoothPort } from './bluetooth.web.js';

const LOOK = completeRecipe({ name: 'Harbour', baseSim: 'classicChrome' });
const failure = (name) => Object.assign(new Error(name), { name });

function createTarget(members) {
  const listeners = new Set();
  return Object.assign(members, {
    addEventListener: (type, listener) => listeners.add(listener),
    removeEventListener: (type, listener) => listeners.delete(listener),
    fire: () => [...listeners].forEach((listener) => listener()),
  });
}

// As the Web Bluetooth specification has it: values are DataViews, and a read fires the change event too.
function characteristicOf(connection, service, uuid) {
  let stop;
  function show(bytes) {
    characteristic.value = new DataView(Uint8Array.of(0, ...bytes).buffer, 1);
    characteristic.fire();
    return characteristic.value;
  }
  const characteristic = createTarget({
    uuid,
    readValue: () => connection.read(service, uuid).then(show),
    writeValueWithResponse: (bytes) => connection.write(service, uuid, bytes),
    startNotifications: async () => (stop = await connection.subscribe(service, uuid, show)),
    stopNotifications: () => stop(),
  });
  return characteristic;
}

function offerCamera(body, id) {
  const radio = createVirtualBluetooth(body, { timing: { setupMs: 1, transferMs: 0, gapMs: 0 } });
  let connection;
  const serviceOf = (uuid) => ({
    uuid,
    getCharacteristics: async () =>
      tableOf(body)
        .filter((row) => row[1] === uuid)
        .map((row) => characteristicOf(connection, uuid, row[2])),
  });
  const requestDevice = jest.fn(async ({ optionalServices }) => {
    const granted = optionalServices.filter((uuid) => tableOf(body).some((row) => row[1] === uuid));
    async function connect() {
      connection = await radio.connect(`demo-${body.model}`, {});
      connection.onDisconnect(device.fire);
      return { getPrimaryServices: async () => granted.map(serviceOf) };
    }
    const device = createTarget({ id, name: body.model, gatt: { connect, disconnect: () => connection?.close() } });
    return device;
  });
  global.navigator = { bluetooth: { getAvailability: async () => true, requestDevice } };
  return requestDevice;
}

const createLink = (pairing) => createBluetoothLink({ port: { ...bluetoothPort, transferGapMs: 5 }, pairing });

test('a secure body chosen in the browser is paired and written, and chosen again after a reload', async () => {
  const body = createVirtualBody();
  const requestDevice = offerCamera(body, 'first');
  const link = createLink();
  expect(await link.scan()).toEqual([{ id: 'first', model: 'X-T50', rssi: null }]);
  const { pairing } = await link.pair('first');
  await link.writeSlot(3, LOOK);
  await link.close();
  expect([body.getSlot(3).name, requestDevice.mock.calls.length]).toEqual(['Harbour', 1]);

  const reloaded = createLink({ ...pairing, id: 'forgotten' });
  requestDevice.mockRejectedValueOnce(failure('SecurityError'));
  await expect(reloaded.connect()).rejects.toMatchObject({ kind: 'chooseAgain' });
  expect((await reloaded.readSlot(3)).name).toBe('Harbour');
  await reloaded.close();
});

test('a notification that arrives during a read of the same characteristic is kept', async () => {
  let notify;
  const connection = {
    subscribe: async (service, uuid, onValue) => void (notify = onValue),
    read: async () => (notify([1]), [2]),
  };
  const service = {
    uuid: 'service',
    getCharacteristics: async () => [characteristicOf(connection, 'service', 'state')],
  };
  const gatt = { connect: async () => ({ getPrimaryServices: async () => [service] }) };
  offerCamera(createVirtualBody(), 'unused').mockResolvedValue({ id: 'busy', gatt });

  const opened = await bluetoothPort.connect('busy', {});
  const notified = [];
  await opened.subscribe('service', 'state', (bytes) => notified.push(...bytes));
  expect([...(await opened.read('service', 'state'))]).toEqual([2]);
  expect(notified).toEqual([1]);
});

test('a legacy body is refused, since the browser hides its token', async () => {
  offerCamera(createVirtualBody({ model: 'X100VI' }), 'legacy');
  const link = createLink();
  await link.scan();
  await expect(link.pair('legacy')).rejects.toMatchObject({ kind: 'tokenHidden' });
});

test('a closed chooser finds nothing, and a browser without Bluetooth says so', async () => {
  offerCamera(createVirtualBody(), 'unused').mockRejectedValue(failure('NotFoundError'));
  expect(await createLink().scan()).toEqual([]);
  global.navigator = {};
  await expect(createLink().scan()).rejects.toMatchObject({ kind: 'bluetoothUnavailable' });
});
