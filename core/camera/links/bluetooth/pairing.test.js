import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hex } from '@scure/base';
import { paddedText } from '../../bytes.js';
import { createBluetoothLink } from '../../index.js';
import { LOOK, createRig, pairedRig } from '../../testing/rig.js';
import { CHARACTERISTICS, SERVICES } from './gatt.js';

const writes = (port) =>
  port.operations.filter(({ verb }) => verb === 'write').map(({ name, bytes }) => `${name} ${hex.encode(bytes)}`);
const NAME = `CLIENT_NAME ${Buffer.from('Film Recipe\0').toString('hex')}`;
const refuse = () => Promise.reject(new Error('Insufficient authentication'));

async function timed(clock, promise) {
  const start = clock.now();
  const error = await promise.then(
    () => null,
    (failure) => failure,
  );
  return { error, ms: clock.now() - start };
}

test('a legacy body is given the token of its file advert, though the other came last', async () => {
  const { link, port } = createRig({ model: 'X100VI' });
  assert.deepEqual(await link.scan(), [{ id: 'demo-X100VI', model: 'X100VI', rssi: -48 }]);
  const camera = await link.pair('demo-X100VI');
  assert.deepEqual([camera.model, camera.firmware, camera.pairing.secure], ['X100VI', '1.10', false]);
  assert.deepEqual(writes(port), ['TOKEN 5a17c308', NAME]);
});

test('pairing listens for the token itself when nobody scanned', async () => {
  const { link } = createRig({ model: 'X-T3' });
  assert.equal((await link.pair('demo-X-T3')).firmware, '5.11');
});

test('a legacy body that is not registering is refused, and a browser says why it cannot pair one', async () => {
  const { pair, body, port, link } = createRig({ model: 'X100VI' });
  body.setSwitches({ power: 'standby', connectWhileOff: true });
  await assert.rejects(pair(), { kind: 'notInPairingMode' });
  port.chooser = true;
  await assert.rejects(link.pair('demo-X100VI'), { kind: 'tokenHidden' });
  assert.deepEqual(writes(port), []);
});

test('secure pairing keeps the link while the user confirms, and gives up after a minute', async () => {
  const { port, pair, clock, link } = createRig();
  port.intercept = ({ name }, proceed) => (name === 'CLIENT_ID' ? refuse() : proceed());
  await assert.rejects(pair(), { kind: 'pairingUnconfirmed' });
  assert.equal(port.operations.length, 30);

  const confirmedAt = clock.now() + 25_000;
  const steps = [];
  port.intercept = ({ name }, proceed) => (name === 'CLIENT_ID' && clock.now() < confirmedAt ? refuse() : proceed());
  await link.pair('demo-X-T50', { onProgress: ({ step }) => steps.push(step) });
  assert.deepEqual(
    [steps, writes(port)],
    [
      ['connecting', 'confirming'],
      ['CLIENT_ID 2d030020', NAME],
    ],
  );
});

test('a saved pairing reconnects with its own number, whatever the camera offers', async () => {
  const { port, clock, camera, link } = await pairedRig();
  await link.close();
  port.intercept = ({ verb, name }, proceed) =>
    verb === 'read' && name === 'CLIENT_ID' ? hex.decode('99990000') : proceed();
  const later = createBluetoothLink({ port, clock, pairing: JSON.parse(JSON.stringify(camera.pairing)) });
  assert.equal((await later.readSlot(1)).name, 'Everyday');
  assert.deepEqual(writes(port).slice(0, 2), ['CLIENT_ID 2d030020', NAME]);
});

test('a secure body is found again at a new address by its serial', async () => {
  const { port, clock, camera, link } = await pairedRig();
  await link.close();
  const later = createBluetoothLink({ port, clock, pairing: { ...camera.pairing, id: 'old address' } });
  assert.equal((await later.connect()).pairing.id, 'demo-X-T50');
});

test('each way in which a saved pairing goes stale has its own message', async () => {
  const { port, clock, camera, link } = await pairedRig();
  await link.close();
  const connect = (changes) =>
    createBluetoothLink({ port, clock, pairing: { ...camera.pairing, ...changes } }).connect();
  await assert.rejects(connect({ key: '01010120' }), { kind: 'pairingRefused', message: /XApp/ });
  await assert.rejects(connect({ secure: false }), { kind: 'pairAgain' });
  await assert.rejects(connect({ serial: 'another' }), { kind: 'otherCamera' });
  port.intercept = refuse;
  await assert.rejects(connect({}), { kind: 'bondLost' });
  await assert.rejects(createBluetoothLink({ port, clock }).readSlot(1), { kind: 'notPaired' });
});

test('a camera that is off is not reachable after exactly 20 s, and one that wakes in time is reached', async () => {
  const { body, link, clock } = await pairedRig();
  body.setSwitches({ power: 'off' });
  const { error, ms } = await timed(clock, link.writeSlot(3, LOOK));
  assert.deepEqual([error.message, ms], ['Camera not reachable — wake it or use USB.', 20_000]);

  clock.after(19_000, () => body.setSwitches({ power: 'on' }));
  assert.equal((await timed(clock, link.writeSlot(3, LOOK))).error, null);
});

test('connections that fail at once are tried again', async () => {
  const { link, port } = await pairedRig();
  await link.close();
  const { connect } = port;
  let tries = 0;
  port.connect = (...rest) => ((tries += 1) < 4 ? Promise.reject(new Error('status 147')) : connect(...rest));
  assert.equal((await link.connect()).model, 'X-T50');
});

test('any one sign of readiness will do, and optional characteristics may be absent or refuse', async () => {
  for (const sign of ['TIME_REQUEST', 'LOCATION_REQUEST', 'POWER_STATE']) {
    const { port, pair, link } = createRig();
    port.hidden = ['LOG_SETTING', 'BUSY_REASON', 'BODY_SERIAL', 'TIME_REQUEST', 'POWER_STATE'].filter(
      (name) => name !== sign,
    );
    port.hears = (name) => name !== 'LOCATION_REQUEST' || name === sign;
    port.intercept = ({ name }, proceed) => (name === 'CAMERA_NAME' ? refuse() : proceed());
    await pair();
    assert.equal((await link.readSlot(2)).name, 'Landscape');
  }
});

test('an older body that asks for the time with 02 00 is ready at once', async () => {
  const { port, clock, pair } = createRig();
  port.hidden = ['POWER_STATE'];
  port.hears = (name) => name !== 'LOCATION_REQUEST' && name !== 'TIME_REQUEST';
  port.intercept = ({ verb, name }, proceed) =>
    verb === 'read' && name === 'TIME_REQUEST' ? Uint8Array.of(2, 0) : proceed();
  const start = clock.now();
  await pair();
  assert.ok(clock.now() - start < 10_000);
});

test('where iOS hides the plain name, the advert gives the model, and failing that the file', async () => {
  const { port, pair, link } = createRig({ model: 'X-T5' });
  port.hidden = ['DEVICE_NAME'];
  port.intercept = ({ verb, name }, proceed) =>
    verb === 'read' && name === 'CAMERA_NAME' ? paddedText('Holiday', 32) : proceed();
  assert.equal((await pair()).model, 'X-T5');

  await link.close();
  const { scan } = port;
  port.scan = ({ onAdvert, signal }) => scan({ signal, onAdvert: (advert) => onAdvert({ ...advert, name: null }) });
  assert.equal((await pair()).model, 'X-T5');
});

test('only these characteristics can be written', () => {
  const allowed = Object.keys(CHARACTERISTICS).filter((name) => CHARACTERISTICS[name].writable);
  assert.equal(
    allowed.join(' '),
    'TOKEN CLIENT_ID CLIENT_NAME CONNECT_WHILE_OFF WIFI_ACCESS LOCATION_SYNC WIFI_LAUNCH SHUTTER BACKUP_REQUEST RESTORE_REQUEST CHUNK_SIZE FILE_INDEX FILE_INFO FILE_DATA FILE_RESULT',
  );
  assert.doesNotMatch(JSON.stringify(CHARACTERISTICS), /b1307521|43070f6c/, 'firmware update and power control');
});

test('a legacy body that never sends its file advert is given the token that it does send', async () => {
  const { port, link } = createRig({ model: 'X100VI' });
  const { scan } = port;
  const isFileAdvert = ({ serviceUuids }) => serviceUuids.includes(SERVICES.file[0]);
  let token;
  function pass(advert, onAdvert) {
    if (isFileAdvert(advert)) return;
    token = hex.encode(advert.manufacturerData.slice(3));
    onAdvert(advert);
  }
  port.scan = ({ onAdvert, signal }) => scan({ signal, onAdvert: (advert) => pass(advert, onAdvert) });
  port.intercept = ({ verb }, proceed) => (verb === 'write' ? Promise.reject(new Error('Seen enough')) : proceed());
  await assert.rejects(link.pair('demo-X100VI'), { kind: 'linkLost' });
  assert.deepEqual(writes(port), [`TOKEN ${token}`]);
});

test('closing ends a search at once', async () => {
  const { link, clock } = createRig();
  const searching = timed(clock, link.scan());
  await clock.sleep(100);
  await link.close();
  assert.deepEqual(await searching, { error: null, ms: 100 });
});

test('setting the phone’s clock back does not hold up the next transfer', async () => {
  const { port, clock, camera, link } = await pairedRig();
  await link.close();
  let offset = 0;
  const phoneClock = { ...clock, now: () => clock.now() + offset };
  const later = createBluetoothLink({ port, clock: phoneClock, pairing: camera.pairing });
  await later.readSlots();
  offset = -3_600_000;
  const { error, ms } = await timed(clock, later.readSlots());
  assert.deepEqual([error, ms < 15_000], [null, true]);
});
