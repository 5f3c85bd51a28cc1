import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { completeRecipe, diff } from '../../../recipe/index.js';
import { SEEDED, anyRecipe } from '../../../testing/arbitraries.js';
import {
  DEMO_BODIES,
  createBluetoothLink,
  createVirtualBluetooth,
  fitRecipe,
  findBody,
  followUps,
} from '../../index.js';
import { LOOK, PALETTE } from '../../testing/rig.js';
import { OPERATION, RESPONSE } from '../../ptp/codes.js';
import { countOf, createUsbRig, cursorWrites, settingWrites } from '../../links/usb/testing/rig.js';

const statuses = (job) => job.report.slots.map(({ status }) => status);
const isWriteOf = ({ code, params }, property) => code === OPERATION.setProperty && params[0] === property;

for (const { model, firmware } of DEMO_BODIES) {
  test(`a recipe reaches C3 of the ${model}, and nothing else moves`, async () => {
    const { body, run } = createUsbRig({ model });
    const before = body.getSlots();
    const job = await run({ kind: 'sendSlot', recipes: { 3: LOOK } });
    assert.equal(job.state, 'done', job.error);
    assert.equal(body.getSlot(3).name, 'Harbour');
    assert.deepEqual(diff(body.getSlot(3), fitRecipe(findBody(model, firmware), LOOK).recipe), []);
    assert.deepEqual(body.getSlots().toSpliced(2, 1), before.toSpliced(2, 1));
  });
}

test('any recipe can follow any other, and sending it again writes nothing', async () => {
  const { body, link, port } = createUsbRig();
  const sends = fc.asyncProperty(anyRecipe, async (recipe) => {
    await link.writeSlot(2, recipe);
    assert.deepEqual(diff(body.getSlot(2), recipe), []);
    port.operations.length = 0;
    await link.writeSlot(2, recipe);
    assert.deepEqual(settingWrites(port), []);
  });
  await fc.assert(sends, { ...SEEDED, numRuns: 40 });
});

test('writes follow the documented order, and only differences are sent', async () => {
  const { body, link, port } = createUsbRig();
  body.setSlot(1, { dRangePriority: 'weak' });
  const changes = {
    baseSim: 'acros',
    dynamicRange: 'DR400',
    monoWC: 2,
    wbMode: 'kelvin',
    wbKelvin: 4350,
    wbShiftB: -3,
  };
  await link.writeSlot(1, completeRecipe({ name: 'Order', ...changes, shadow: 1.5, clarity: 2 }));
  const order = [0xd18d, 0xd192, 0xd191, 0xd190, 0xd193, 0xd199, 0xd19c, 0xd19b, 0xd19e, 0xd1a2];
  assert.deepEqual(settingWrites(port), order);
  assert.equal(cursorWrites(port).length, 7);
});

test('both links see the same slots', async () => {
  const { body, link, clock } = createUsbRig();
  await link.writeSlots(PALETTE);
  const { slots } = await link.readSlots();
  body.setSwitches({ cable: false });
  const wireless = createBluetoothLink({ port: createVirtualBluetooth(body, { clock }), clock });
  await wireless.pair((await wireless.scan())[0].id);
  assert.deepEqual((await wireless.readSlots()).slots, slots);
});

test('a refused field is named with its cure, and its slot goes back to the byte', async () => {
  const { body, run } = createUsbRig({ switches: { baseIso: true, heif: true } });
  body.setSlot(2, { wbMode: 'kelvin', wbKelvin: 3200, grainSize: 'large' });
  body.setSlot(2, { wbShiftR: 4 });
  const before = body.getFile().slice(-7 * 1024, -5 * 1024);
  const locked = { ...LOOK, clarity: -2, wbMode: 'kelvin', wbKelvin: 6000, wbShiftR: -1 };
  const job = await run({ kind: 'loadPalette', recipes: { 2: locked, 3: { ...LOOK, dynamicRange: 'DR100' } } });
  assert.match(job.error, /C2: .* Dynamic range DR400\. That needs an ISO of at least four times/);
  assert.match(job.error, /C2: .* Clarity −2\. .* HEIF/);
  assert.deepEqual(statuses(job), ['untouched', 'written']);
  assert.deepEqual(body.getFile().slice(-7 * 1024, -5 * 1024), before);
});

test('a write that is accepted but not stored fails at the read-back', async () => {
  const { body, link, port } = createUsbRig();
  const before = body.getSlots();
  port.intercept = async (request, proceed) => (isWriteOf(request, 0xd1a0) ? { code: RESPONSE.ok } : proceed());
  await assert.rejects(link.writeSlot(1, LOOK), /did not take Sharpness \+1/);
  assert.deepEqual(body.getSlots(), before);
});

function pullCableAt(property, { body, port }) {
  port.intercept = (request, proceed) => {
    if (isWriteOf(request, property)) body.setSwitches({ cable: false });
    return proceed();
  };
}

function plugBack({ body, port }) {
  port.intercept = (request, proceed) => proceed();
  body.setSwitches({ cable: true });
}

test('a slot left half written by a pulled cable is put back at the next connection', async () => {
  const rig = createUsbRig();
  const before = rig.body.getSlots();
  pullCableAt(0xd19d, rig);
  assert.deepEqual(statuses(await rig.run({ kind: 'sendSlot', recipes: { 2: LOOK } })), ['unknown']);
  assert.equal(rig.body.getSlot(2).name, 'Harbour');
  plugBack(rig);
  await rig.run({ kind: 'readSlots' });
  assert.deepEqual(rig.body.getSlots(), before);
  assert.deepEqual(statuses(rig.updates.find((job) => job.recovered)), ['untouched']);
});

test('but not when it was edited on the camera in between', async () => {
  const rig = createUsbRig();
  pullCableAt(0xd19d, rig);
  await assert.rejects(rig.link.writeSlot(2, LOOK), { kind: 'cableLost' });
  rig.body.setSlot(2, { baseSim: 'eterna' });
  const edited = rig.body.getSlot(2);
  plugBack(rig);
  await rig.link.readSlots();
  assert.deepEqual(rig.body.getSlot(2), edited);
});

test('a palette that drops after three slots reports them, and the retry does the rest', async () => {
  const { body, run } = createUsbRig({ switches: { dropAfterSlots: 3 } });
  const job = await run({ kind: 'loadPalette', recipes: PALETTE });
  assert.equal(job.report.summary, 'C1 to C3 written and read back. C4 to C7 not written.');
  assert.equal((await run(followUps(job)[0].request)).state, 'done');
  assert.deepEqual(
    body.getSlots().map(({ name }) => name),
    Object.values(PALETTE).map(({ name }) => name),
  );
});

test('cancelling finishes the slot in hand and starts no other', async () => {
  const { queue, port } = createUsbRig();
  const { id, finished } = queue.start({ kind: 'loadPalette', recipes: { 1: PALETTE[1], 2: PALETTE[2] } });
  port.intercept = (request, proceed) => (isWriteOf(request, 0xd192) && queue.cancel(id), proceed());
  assert.deepEqual(statuses(await finished), ['written', 'untouched']);
});

for (const model of ['X-T50', 'X-T3', 'X-H2']) {
  test(`one slot and the whole ${model} can be backed up and restored`, async () => {
    const { body, run, link } = createUsbRig({ model });
    const { slots } = await link.readSlots();
    const one = await run({ kind: 'backup', slot: 2 });
    const whole = await run({ kind: 'backup', slot: null });
    await run({ kind: 'loadPalette', recipes: { 1: LOOK, 2: LOOK } });
    assert.equal((await run({ kind: 'restore', backupId: one.backupId })).state, 'done');
    assert.deepEqual(await link.readSlot(2), slots[1]);
    assert.equal(body.getSlot(1).name, 'Harbour');
    assert.equal((await run({ kind: 'restore', backupId: whole.backupId })).state, 'done');
    assert.deepEqual((await link.readSlots()).slots, slots);
  });
}

test('the X-T3 is written through its settings file', async () => {
  const { link, port } = createUsbRig({ model: 'X-T3' });
  await link.writeSlots(PALETTE);
  assert.deepEqual([countOf(port, OPERATION.sendObject), countOf(port, OPERATION.setProperty)], [1, 0]);
});

test('bodies that need a restart before a backup or restore say so', async () => {
  const xt5 = createUsbRig({ model: 'X-T5' });
  const { file } = await xt5.link.backup();
  await xt5.link.writeSlot(1, LOOK);
  await assert.rejects(xt5.link.restoreFile(file), /Switch it off and on/);

  const { link, body } = createUsbRig({ model: 'X-M5' });
  await link.readSlots();
  await assert.rejects(link.backup(), { kind: 'restartFirst' });
  body.setSwitches({ power: 'standby' });
  body.setSwitches({ power: 'on' });
  await new Promise(setImmediate);
  assert.ok((await link.backup()).file.length > 0);
});

test('the wrong USB mode gives the menu path, and no cable says so', async () => {
  const { link, body } = createUsbRig({ switches: { usbMode: 'card' } });
  await assert.rejects(link.writeSlot(1, LOOK), /CONNECTION MODE > USB RAW CONV\.\/BACKUP RESTORE/);
  body.setSwitches({ cable: false });
  assert.deepEqual(await link.scan(), []);
  await assert.rejects(link.readSlots(), { kind: 'noCable' });
});

test('a code that the app does not know stops a send before any write', async () => {
  const { link, port } = createUsbRig();
  const future = { code: RESPONSE.ok, data: Uint8Array.of(21, 0) };
  port.intercept = async ({ code, params }, proceed) =>
    code === OPERATION.getProperty && params[0] === 0xd192 ? future : proceed();
  await assert.rejects(link.writeSlot(1, LOOK), { kind: 'unknownValue' });
  assert.deepEqual(settingWrites(port), []);
});

test('the live look changes without touching a slot', async () => {
  const { link, body, socket } = createUsbRig();
  const before = body.getSlots();
  await link.setLook(LOOK);
  assert.deepEqual(diff(socket.state.live, LOOK), []);
  body.setSwitches({ heif: true });
  await assert.rejects(link.setLook({ ...PALETTE[1], clarity: 3 }), /HEIF/);
  assert.deepEqual(diff(socket.state.live, LOOK), []);
  assert.deepEqual(body.getSlots(), before);
});

test('a second send selects only its own slot, and reads that one afresh', async () => {
  const { link, body, port } = createUsbRig();
  await link.writeSlot(3, LOOK);
  body.setSlot(5, { name: 'Edited' });
  port.operations.length = 0;
  let replaced;
  const { slots } = await link.writeSlot(5, PALETTE[5], { beforeWrite: (snapshot) => (replaced = snapshot.slots[4]) });
  assert.deepEqual([replaced.name, slots[2].name, slots[4].name], ['Edited', 'Harbour', 'Look 5']);
  assert.equal(cursorWrites(port).length, 2);
});

test('a body that lists no properties and will not tell its mode is probed for it', async () => {
  for (const [model, usbMode] of [
    ['X-T30 II', 'conversion'],
    ['X-T3', 'conversion'],
    ['X-T4', 'tether'],
    ['X-T4', 'card'],
  ]) {
    const { link, port } = createUsbRig({ model, switches: { usbMode } });
    port.intercept = ({ params }, proceed) => (params?.[0] === 0xd16e ? { code: 0x200a } : proceed());
    assert.equal((await link.connect()).mode, usbMode, model);
  }
});
