import assert from 'node:assert/strict';
import { test } from 'node:test';
import { hex } from '@scure/base';
import { diff } from '../../../recipe/index.js';
import { createVirtualBody } from '../../index.js';
import { LOOK, PALETTE, countWrites, pairedRig } from '../../testing/rig.js';

function transcript({ operations }) {
  const lines = operations.map(
    ({ verb, name, bytes }) => `${verb} ${name}${bytes?.length <= 4 ? ` ${hex.encode(bytes)}` : ''}`,
  );
  return lines.filter((line, index) => line !== lines[index - 1]);
}

const around = (direction, ...steps) => [
  'subscribe FILE_PROGRESS',
  `subscribe ${direction}_STATE`,
  `write ${direction}_REQUEST 0100`,
  'write CHUNK_SIZE 78000000',
  'write FILE_INDEX 00000000',
  ...steps,
  'write FILE_RESULT 0300',
  'unsubscribe FILE_PROGRESS',
  `unsubscribe ${direction}_STATE`,
];
const DOWNLOAD = around('BACKUP', 'read FILE_DATA', 'read FILE_INFO');
const UPLOAD = around('RESTORE', 'write FILE_INFO', 'write FILE_DATA');
const uploads = (port) => countWrites(port, 'FILE_INFO');

for (const model of ['X-T50', 'X100VI', 'X-T5', 'X-T3'])
  test(`${model}: a palette is a download, one upload and a download`, async () => {
    const { link, port, body } = await pairedRig({ model });
    await link.writeSlots(PALETTE);
    assert.deepEqual(transcript(port), [...DOWNLOAD, ...UPLOAD, ...DOWNLOAD]);
    for (const [slot, recipe] of Object.entries(PALETTE)) assert.deepEqual(diff(body.getSlot(slot), recipe), []);
    const slot = await link.readSlot(3);
    assert.deepEqual([slot.name, diff(slot, PALETTE[3])], ['Look 3', []]);
  });

test('an unchanged palette uploads nothing', async () => {
  const { link, port } = await pairedRig();
  await link.writeSlots(PALETTE);
  await link.writeSlots(PALETTE, { beforeWrite: () => assert.fail('nothing is replaced') });
  assert.equal(uploads(port), 1);
});

test('a change made on the camera since the last reading survives a send', async () => {
  const { link, body } = await pairedRig();
  await link.readSlots();
  body.setSlot(1, { name: 'By hand' });
  await link.writeSlot(3, LOOK);
  assert.equal(body.getSlot(1).name, 'By hand');
});

test('calls made together take turns', async () => {
  const { link } = await pairedRig();
  const [, , third] = await Promise.all([
    link.writeSlot(1, PALETTE[1]),
    link.writeSlot(2, PALETTE[2]),
    link.readSlots(),
  ]);
  assert.deepEqual([third.slots[0].name, third.slots[1].name], ['Look 1', 'Look 2']);
});

test('notifications may come late, and the closing one and the ready one not at all', async () => {
  const { link, port, clock, body } = await pairedRig();
  port.hears = (name, value) => {
    const { onValue } = port.operations.findLast((step) => step.verb === 'subscribe' && step.name === name);
    if (name === 'FILE_PROGRESS' && value[0] !== 5) clock.after(700, () => onValue(value));
    return false;
  };
  await link.writeSlot(3, LOOK);
  assert.equal(body.getSlot(3).name, 'Harbour');
});

test('a camera that acknowledges an upload and ignores it is found out', async () => {
  const { link, body } = await pairedRig();
  body.setFile = () => false;
  await assert.rejects(link.writeSlot(3, LOOK), { kind: 'mismatch' });
});

test('bad requests and unknown layouts are refused before any upload', async () => {
  const { link, port, body } = await pairedRig();
  await assert.rejects(link.writeSlot(8, LOOK), { kind: 'blocked' });
  await assert.rejects(link.readSlot(0), { kind: 'blocked' });
  await assert.rejects(link.writeSlot(1, { ...LOOK, shadow: 9 }), { kind: 'blocked' });
  assert.deepEqual(port.operations, []);
  body.editFile((file) => (file[63356 + 229] = 99));
  await assert.rejects(link.writeSlot(3, LOOK), { kind: 'layoutChanged' });
  assert.equal(countWrites(port, 'RESTORE_REQUEST'), 0);

  for (const model of ['X-H2', 'X-S20', 'GFX100RF']) {
    const other = await pairedRig({ model });
    await assert.rejects(other.link.writeSlot(1, LOOK), { kind: 'unsupported', message: /USB/ });
    assert.equal(countWrites(other.port, 'RESTORE_REQUEST'), 0);
    assert.equal((await other.link.backup()).slots, null);
  }
});

test('firmware with no file service pairs, and says why it cannot send', async () => {
  const { link, port } = await pairedRig({ model: 'X-T3' });
  port.hidden = ['FILE_DATA'];
  await link.close();
  await assert.rejects(link.writeSlot(1, LOOK), { kind: 'noTransfer' });
});

test('on busy, the link cancels, pauses and asks once more, then names the reason', async () => {
  const { link, port, body, clock } = await pairedRig();
  body.setSwitches({ busy: true });
  port.intercept = ({ name }, proceed) => (name === 'BUSY_REASON' ? Uint8Array.of(7, 0) : proceed());
  await assert.rejects(link.readSlots(), { kind: 'busyCable' });
  const written = transcript(port).filter((line) => line.startsWith('write'));
  assert.deepEqual(written, Array(2).fill(['write BACKUP_REQUEST 0100', 'write FILE_RESULT 0200']).flat());

  clock.after(5000, () => body.setSwitches({ busy: false }));
  assert.equal((await link.readSlot(1)).name, 'Everyday');
});

test('an upload that goes silent is never repeated', async () => {
  const { link, port } = await pairedRig();
  port.hears = () => countWrites(port, 'FILE_DATA') < 3;
  await assert.rejects(link.writeSlot(3, LOOK), { kind: 'silent' });
  assert.equal(countWrites(port, 'RESTORE_REQUEST'), 1);
});

test('a connection that died while idle is opened again', async () => {
  const { link, port } = await pairedRig();
  let dead;
  port.intercept = ({ connection }, proceed) =>
    (dead ??= connection) === connection ? Promise.reject(new Error('Gone')) : proceed();
  assert.equal((await link.readSlot(1)).name, 'Everyday');
});

test('a camera that drops the link 18 s in is read back over a new one', async () => {
  const { link, port, clock } = await pairedRig();
  await link.close();
  clock.after(18_000, () => port.operations.at(-1).connection.close());
  assert.equal((await link.writeSlot(3, LOOK)).slots[2].name, 'Harbour');
  assert.deepEqual([countWrites(port, 'CLIENT_ID'), uploads(port)], [2, 1]);
});

test('a drop after a request for a location points to location sync, which can be turned off', async () => {
  const { link, port, body } = await pairedRig();
  body.setSwitches({ locationSync: true });
  await link.close();
  assert.equal((await link.connect()).locationSync, true);
  const { onValue } = port.operations.find(({ name }) => name === 'LOCATION_REQUEST');
  port.intercept = ({ name, connection }, proceed) =>
    name === 'FILE_INFO' ? (onValue(Uint8Array.of(1, 0)), connection.close().then(proceed)) : proceed();
  await assert.rejects(link.readSlots(), { kind: 'locationDrop' });
  await link.setOption('locationSync', false);
  assert.equal(body.switches.locationSync, false);
});

test('a camera that is switched off is written in standby, once CONNECT WHILE POWER OFF is on', async () => {
  const { link, body, camera } = await pairedRig();
  assert.equal(camera.connectWhileOff, false);
  await link.setOption('connectWhileOff', true);
  body.setSwitches({ power: 'standby' });
  await link.writeSlot(3, LOOK);
  assert.deepEqual([link.camera.power, body.getSlot(3).name], ['standby', 'Harbour']);
});

for (const fault of ['busy', 'silent'])
  test(`a camera that is ${fault} in standby gets no upload, and has to be switched on`, async () => {
    const { link, body, port } = await pairedRig();
    body.setSwitches({ power: 'standby', connectWhileOff: true, [fault]: true });
    await assert.rejects(link.writeSlot(3, LOOK), { kind: 'switchOn' });
    assert.equal(countWrites(port, 'RESTORE_REQUEST'), 0);
  });

test('the shutter is pressed and released, and what Bluetooth cannot do says so', async () => {
  const { link, port, body } = await pairedRig({ model: 'X-H2' });
  await link.pressShutter();
  await link.releaseShutter();
  assert.deepEqual(
    transcript(port),
    ['0100', '0200', '0100', '0000'].map((value) => `write SHUTTER ${value}`),
  );
  assert.equal(body.shotCount, 1);
  await assert.rejects(link.setControl('iso', 400), { kind: 'unsupported', message: /USB/ });
  await assert.rejects(link.renderRaw(null, LOOK), { kind: 'unsupported', message: /USB/ });
});

test('closing cancels work under way, and tells listeners', async () => {
  const { link, clock, port } = await pairedRig();
  let disconnects = 0;
  link.onDisconnect(() => (disconnects += 1));
  const rejected = assert.rejects(link.writeSlot(3, LOOK), { kind: 'cancelled' });
  await clock.sleep(1000);
  await link.close();
  await rejected;
  assert.deepEqual([disconnects, link.camera, uploads(port)], [1, null, 0]);
});

test('a demo camera’s file is refused by a real camera, even with no record to say where it came from', async () => {
  const { link, port } = await pairedRig();
  port.demo = false;
  await link.close();
  await assert.rejects(link.restoreFile(createVirtualBody().getFile()), { kind: 'demoBackup' });
});

test('the virtual camera’s slots and switches survive a save, and a damaged save gives a new camera', () => {
  const body = createVirtualBody({ model: 'X-T5' });
  body.setSlot(7, { name: 'Kept' });
  body.setSwitches({ power: 'off' });
  const saved = JSON.parse(JSON.stringify(body.save()));
  const again = createVirtualBody({ saved });
  assert.deepEqual([again.model, again.getSlots(), again.switches.power], ['X-T5', body.getSlots(), 'off']);
  assert.equal(createVirtualBody({ saved: { ...saved, file: saved.file.slice(9) } }).getSlot(7).name, '');
});
