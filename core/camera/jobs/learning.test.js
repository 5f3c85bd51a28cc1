import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createCameraManager,
  createVirtualBluetooth,
  createVirtualBody,
  planRestore,
  profileOf,
  readLayoutFile,
  setupOffer,
  writeLayoutFile,
} from '../index.js';
import { createMenuOwner } from '../testing/owner.js';
import { LOOK, PALETTE } from '../testing/rig.js';
import { createSimulatedClock } from '../testing/simulated-clock.js';
import { createMemoryStorage } from '../testing/storage.js';
import { shapeOf } from '../virtual/tables.js';
import { createVirtualUsb } from '../virtual/usb/index.js';

let lastId = 0;

/** An app with one paired demo `body`. `restart()` closes it and opens it again on the same storage. */
async function openApp(body, storage = createMemoryStorage()) {
  const clock = createSimulatedClock();
  const demo = { bluetooth: createVirtualBluetooth(body, { clock }), usb: createVirtualUsb(body, { clock }) };
  const ports = { bluetooth: demo.bluetooth, usb: null };
  const manager = createCameraManager({
    storage,
    ports,
    demoPorts: () => demo,
    newId: () => `id${(lastId += 1)}`,
    clock,
  });
  manager.open();
  await manager.pairDemo(body.model);
  const owner = createMenuOwner(body);

  /** Answers each prompt at the menu. `beforeAnswer(prompt, jobId)` may return true to leave one unanswered. */
  async function setUp(request, beforeAnswer) {
    const { id, finished } = manager.startJob({ kind: 'learnLayout', slot: 2, ...request });
    const seen = new Set();
    const stop = manager.subscribe(async ({ jobs }) => {
      const { prompt } = jobs[id];
      if (!prompt || seen.has(prompt.id)) return;
      seen.add(prompt.id);
      if (await beforeAnswer?.(prompt, id)) return;
      prompt.answer(await owner[prompt.kind](prompt.slot, prompt.values ?? prompt.fieldIds, { round: prompt.round }));
    });
    return finished.finally(stop);
  }
  return {
    ...{ manager, storage, owner, setUp, clock },
    camera: () => manager.current(),
    run: (request) => manager.startJob(request).finished,
    async plugIn() {
      body.setSwitches({ cable: true });
      while (!manager.getState().connections[manager.current().id].isOnCable) await clock.sleep(100);
    },
    restart: () => manager.close().then(() => openApp(body, storage)),
  };
}

const namesOn = (body) => body.getSlots().map(({ name }) => name);
const FOUR = { 1: PALETTE[1], 2: PALETTE[2], 3: PALETTE[3], 4: PALETTE[4] };

test('by hand: a whole backup comes first, and afterwards the body takes palettes, slot backups and undo', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  const app = await openApp(body);
  assert.equal(setupOffer(app.camera()).need, 'learn');
  const job = await app.setUp({}, () =>
    assert.deepEqual(
      app.storage.backups.all().map(({ scope }) => scope),
      ['full'],
    ),
  );
  assert.equal(job.state, 'done', job.error);
  assert.deepEqual(body.getSlots(), before);
  assert.deepEqual(
    app.camera().slots.map(({ name }) => name),
    namesOn(body),
  );
  assert.deepEqual([app.camera().setup, setupOffer(app.camera()).need], [null, null]);

  const load = await app.run({ kind: 'loadPalette', recipes: FOUR });
  assert.deepEqual(namesOn(body), ['Look 1', 'Look 2', 'Look 3', 'Look 4']);
  assert.equal((await app.run({ kind: 'backup', slot: 3 })).state, 'done');
  await app.run({ kind: 'restore', backupId: load.backupId });
  assert.deepEqual(body.getSlots(), before);
});

for (const model of ['X-S20', 'X-H2', 'X-T50']) {
  test(`with a cable, the app sets up the ${model} by itself and sees every film`, async () => {
    const body = createVirtualBody({ model });
    const before = body.getSlots();
    const app = await openApp(body);
    await app.plugIn();
    const job = await app.setUp({}, () => assert.fail('nothing is asked of the owner'));
    assert.equal(job.state, 'done', job.error);
    assert.deepEqual(body.getSlots(), before);
    assert.equal(job.result.doubted.baseSim, undefined);
    assert.equal(profileOf(app.camera()).support.bluetooth.status, 'learned');
  });
}

test('an X-T5, which refuses a file after single settings, asks for a restart and then ends the set-up', async () => {
  const body = createVirtualBody({ model: 'X-T5' });
  const before = body.getSlots();
  const app = await openApp(body);
  await app.plugIn();
  assert.equal((await app.setUp()).errorKind, 'restartToGoOn');
  body.setSwitches({ power: 'standby' });
  await app.clock.sleep(2000);
  body.setSwitches({ power: 'on' });
  await app.plugIn();
  const job = await app.setUp({}, () => assert.fail('nothing is asked of the owner'));
  assert.equal(job.state, 'done', job.error);
  assert.deepEqual(body.getSlots(), before);
});

test('an X-M5 on the cable is never asked for its file', async () => {
  const app = await openApp(createVirtualBody({ model: 'X-M5' }));
  await app.plugIn();
  assert.match((await app.setUp()).error, /X-M5 can hang.*by hand/);
  assert.deepEqual(app.storage.backups.all(), []);
});

test('a closed app goes on from the round that it was in, and from the check', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  let app = await openApp(body);
  const closeAt = (isLast) => (prompt, id) => isLast(prompt) && (app.manager.cancelJob(id), true);
  await app.setUp(
    {},
    closeAt(({ round }) => round === 3),
  );
  assert.equal(app.camera().setup.slot, 2);

  app = await app.restart();
  // A killed app puts nothing back: keep the storage and the camera as they were at that moment.
  let atCheck;
  await app.setUp(
    {},
    closeAt(({ kind }) => kind === 'read' && (atCheck = { file: body.getFile(), camera: app.camera() })),
  );
  assert.deepEqual(
    app.owner.requests.map(({ round }) => round),
    [3, 4],
  );
  body.setFile(atCheck.file);
  await app.storage.cameras.save(atCheck.camera);
  assert.equal(body.getSlot(2).name, 'CHECK');

  app = await app.restart();
  assert.equal((await app.setUp()).state, 'done');
  assert.deepEqual([app.owner.requests, body.getSlots()], [[], before]);
  assert.equal(app.storage.backups.all().length, 1);
});

test('a camera that goes out of reach in a round loses none of the work', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  const app = await openApp(body);
  const lost = await app.setUp({}, ({ round }) => void (round === 2 && body.setSwitches({ power: 'off' })));
  assert.equal(lost.errorKind, 'notReachable');
  body.setSwitches({ power: 'on' });
  assert.equal((await app.setUp()).state, 'done');
  assert.deepEqual(
    app.owner.requests.map(({ round }) => round),
    [1, 2, 2, 3, 4],
  );
  assert.deepEqual(body.getSlots(), before);
});

test('a link that is lost after the check costs no second check', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  const app = await openApp(body);
  const lost = await app.setUp({}, ({ kind }) => void (kind === 'read' && body.setSwitches({ dropNextUpload: true })));
  assert.deepEqual([lost.errorKind, body.getSlot(2).name], ['linkLost', 'CHECK']);
  const job = await app.setUp({}, () => assert.fail('nothing more is asked of the owner'));
  assert.equal(job.state, 'done', job.error);
  assert.deepEqual(body.getSlots(), before);
});

test('a slot that the owner changed by mistake is put back alone, from the backup that came first', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const before = body.getSlots();
  const app = await openApp(body);
  await app.setUp({}, ({ id, values }) => void (id === 1 && body.setSlot(4, values)));
  const { replaced, warnings, request } = planRestore(app.storage.backups.all()[0], app.camera(), { slot: 4 });
  assert.deepEqual([replaced.map(({ held }) => held.name), warnings], [['FILM'], []]);
  assert.equal((await app.run(request)).state, 'done');
  assert.deepEqual(body.getSlots(), before);
});

test('a recipe put in the lent slot during a break is not overwritten by the older one', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  const app = await openApp(body);
  await app.setUp({}, ({ round }, id) => round === 2 && (app.manager.cancelJob(id), true));
  body.setSlot(2, LOOK);
  const before = body.getSlots();
  assert.equal((await app.setUp()).state, 'done');
  assert.deepEqual(body.getSlots(), before);
});

function bodyWithFlag() {
  const shape = shapeOf('X-S20');
  const grainAt = shape.fields.find(({ id }) => id === 'grainStrength').at;
  return createVirtualBody({
    model: 'X-S20',
    shape: { ...shape, onSave: (file, record) => (record[900] = 50 + record[grainAt]) },
  });
}

test('after a refusal by hand, the backup puts the slot back', async () => {
  const body = bodyWithFlag();
  const before = body.getSlots();
  const app = await openApp(body);
  assert.match((await app.setUp()).error, /Nothing was uploaded. Use USB/);
  const { backupId, refusal } = app.camera().setup;
  assert.ok(refusal);
  await app.run(planRestore(app.storage.backups.get(backupId), app.camera()).request);
  assert.deepEqual(body.getSlots(), before);
});

test('after a refusal on the cable, the cable puts the slot back', async () => {
  const body = bodyWithFlag();
  const app = await openApp(body);
  await app.plugIn();
  assert.equal((await app.setUp()).errorKind, 'unknownRecord');
  assert.deepEqual([body.getSlot(2).name, body.getSlot(2).baseSim, app.camera().setup], ['Landscape', 'velvia', null]);
});

test('after a firmware update nothing is sent until one round has proved the layout again', async () => {
  const body = createVirtualBody({ model: 'X-S20' });
  let app = await openApp(body);
  await app.setUp();
  body.firmware = '3.40';
  app = await app.restart();
  assert.equal((await app.run({ kind: 'sendSlot', recipes: { 1: LOOK } })).errorKind, 'unsupported');
  const { need, candidate } = setupOffer(app.camera(), app.storage.layouts.all());
  assert.equal(need, 'reprove');
  await app.setUp({ candidate });
  assert.equal(app.owner.requests.length, 1);
  assert.equal((await app.run({ kind: 'sendSlot', recipes: { 1: LOOK } })).state, 'done');
});

test('an X100VI’s inferred settings are reported as unchecked until a set-up has confirmed them', async () => {
  const app = await openApp(createVirtualBody({ model: 'X100VI', firmware: '1.32' }));
  const unconfirmed = async (slot) =>
    (await app.run({ kind: 'sendSlot', recipes: { [slot]: { ...LOOK, baseSim: 'acrosR' } } })).report.slots[0]
      .unconfirmed;
  assert.equal(setupOffer(app.camera()).need, 'confirm');
  assert.deepEqual((await unconfirmed(5)).map(({ field }) => field).sort(), ['baseSim', 'highIsoNR']);
  await app.setUp();
  assert.deepEqual(await unconfirmed(6), []);
});

test('a layout file holds nothing private, and is only a candidate for the camera that reads it', async () => {
  const body = createVirtualBody({ model: 'X-H2' });
  const first = await openApp(body);
  const { result: layout } = await first.setUp();
  const { name, bytes } = writeLayoutFile({ layout, demo: true });
  assert.equal(name, 'demo-x-h2-5.30.json');
  assert.ok(bytes.length < 4096);
  assert.doesNotMatch(
    new TextDecoder().decode(bytes),
    new RegExp([body.serial, ...namesOn(body).filter(Boolean)].join('|')),
  );

  const second = await openApp(createVirtualBody({ model: 'X-H2' }));
  const candidate = readLayoutFile(bytes, second.camera());
  assert.deepEqual(candidate, layout);
  assert.equal((await second.setUp({ candidate })).state, 'done');
  assert.equal(second.owner.requests.length, 1);

  assert.throws(() => readLayoutFile(bytes, { model: 'X-H2' }), /demo camera’s/);
  assert.throws(() => readLayoutFile(bytes, { model: 'X-H2S', demo: true }), /for the X-H2, not the X-H2S/);
  assert.equal(setupOffer({ model: 'X-H2', firmware: '5.30' }, first.storage.layouts.all()).candidate, null);
});
