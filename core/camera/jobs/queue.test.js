import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createBluetoothLink, describeJob, followUps, listedBackups, undoRequest } from '../index.js';
import { createFakeLink } from '../testing/fake-link.js';
import { LOOK, PALETTE, countWrites, pairedRig, queueOver } from '../testing/rig.js';
import { createSimulatedClock } from '../testing/simulated-clock.js';

const SEND = { kind: 'sendSlot', recipes: { 3: LOOK } };
const LOAD = { kind: 'loadPalette', recipes: PALETTE };
const statuses = (job) => job.report.slots.map(({ status }) => status[0]).join('');
const unique = (values) => values.filter((value, index) => value !== values[index - 1]);
const offer = (job, id) => followUps(job).find((followUp) => followUp.id === id);

test('a send passes through each state, its progress only grows, and it ends with advice', async () => {
  const { run, updates } = await pairedRig();
  const job = await run(SEND);
  assert.deepEqual(unique(updates.map(({ state }) => state)), ['queued', 'connecting', 'running', 'done']);
  assert.deepEqual(unique(updates.map(describeJob)).slice(1), [
    'Connecting to the camera…',
    'Reading the camera…',
    'Writing C3…',
    'Reading C3 back…',
    'C3 written and read back.',
  ]);
  assert.ok(updates.every(({ progress }, index) => progress >= (updates[index - 1]?.progress ?? 0) && progress <= 1));
  assert.match(job.report.advice.join(' '), /Select the slot again.*dial to C/);
  assert.equal(describeJob(await run(SEND)), 'The camera already holds this, so no slot changed.');
});

test('what is replaced is stored before the first write, and a full disk stops the send', async () => {
  const { run, storage, port } = await pairedRig();
  const { writeFile } = storage.files;
  storage.files.writeFile = () => Promise.reject(new Error('Not saved: storage is full.'));
  const failed = await run(SEND);
  assert.deepEqual([failed.errorKind, countWrites(port, 'RESTORE_REQUEST')], ['notSaved', 0]);
  assert.match(failed.error, /storage is full/);

  storage.files.writeFile = writeFile;
  let stored;
  port.intercept = ({ name }, proceed) => {
    if (name === 'RESTORE_REQUEST') stored = [storage.backups.all()[0].slots[3].name, storage.journal.all().length];
    return proceed();
  };
  await run(SEND);
  assert.deepEqual([stored, storage.journal.all()], [['Portrait', 1], []]);
});

test('one slot at a time, dropped after three: C1 to C3 are written, the rest retried, and undo goes all the way back', async () => {
  const { run, body, storage } = await pairedRig();
  const before = body.getSlots();
  body.setSwitches({ dropAfterSlots: 3 });
  const failed = await run({ ...LOAD, oneAtATime: true });
  assert.deepEqual([failed.state, failed.errorKind, statuses(failed)], ['failed', 'linkLost', 'wwwuuuu']);
  assert.equal(failed.report.summary, 'C1 to C3 written and read back. C4 to C7 not written.');

  const { label, request } = offer(failed, 'retry');
  assert.deepEqual([label, Object.keys(request.recipes).join('')], ['Retry the rest', '4567']);
  const retried = await run(request);
  assert.deepEqual([retried.state, retried.backupId, storage.backups.all().length], ['done', failed.backupId, 1]);

  await run(undoRequest(storage.backups.all(), 'camera'));
  assert.deepEqual([body.getSlots(), undoRequest(storage.backups.all(), 'camera')], [before, null]);
});

test('a single upload that drops changes no slot, leaves the last undo alone, and offers one slot at a time', async () => {
  const { run, body, storage } = await pairedRig();
  const sent = await run({ ...SEND, keepBackup: false });
  body.setSwitches({ dropNextUpload: true });
  const failed = await run(LOAD);
  assert.equal(failed.report.summary, 'No slot changed.');
  assert.equal(undoRequest(storage.backups.all(), 'camera').backupId, sent.backupId);
  assert.equal(statuses(await run(offer(failed, 'oneAtATime').request)), 'wwwwwww');
  assert.equal(undoRequest(storage.backups.all(), 'camera').backupId, failed.backupId);
});

test('a slot changed by hand before a retry gets a backup of its own', async () => {
  const { run, body, storage } = await pairedRig();
  body.setSwitches({ dropNextUpload: true });
  const failed = await run(SEND);
  body.setSlot(3, { name: 'By hand' });
  await run(offer(failed, 'retry').request);
  assert.deepEqual(
    listedBackups(storage.backups.all()).map(({ slots }) => slots[3].name),
    ['By hand', 'Portrait'],
  );
});

for (const [moment, expected, state] of [
  [8000, 'uuuuuuu', 'failed'],
  [12_000, 'wwwwwww', 'done'],
])
  test(`after the app is killed ${moment / 1000} s into a palette, the next connection says what happened`, async () => {
    const { queue, port, clock, storage, camera } = await pairedRig();
    const { id } = queue.start(LOAD);
    await clock.sleep(moment);
    // The dead app's storage and radio go nowhere; the new one starts from what was stored.
    const disk = { ...storage };
    Object.assign(storage, { journal: null, backups: null });
    const livePort = { ...port };
    port.connect = () => new Promise(() => {});
    await port.operations.at(-1).connection.close();

    const next = queueOver(createBluetoothLink({ port: livePort, clock, pairing: camera.pairing }), {
      clock,
      storage: disk,
    });
    assert.equal((await next.run({ kind: 'readSlots' })).state, 'done');
    const found = next.updates.find(({ recovered }) => recovered);
    assert.deepEqual([found.id, found.state, statuses(found), disk.journal.all()], [id, state, expected, []]);
  });

test('cancelling at any moment ends with a true report', async () => {
  const seen = new Set();
  for (let moment = 0; moment < 18_000; moment += 650) {
    const { queue, clock, body, storage } = await pairedRig();
    const { id, finished } = queue.start(SEND);
    clock.after(moment, () => queue.cancel(id));
    const job = await finished;
    const written = body.getSlot(3).name === 'Harbour';
    assert.deepEqual([job.state, storage.journal.all()], [written ? 'done' : 'cancelled', []], `at ${moment} ms`);
    seen.add(job.report?.summary);
  }
  assert.deepEqual([...seen], [undefined, 'No slot changed.', 'C3 written and read back.']);
});

test('jobs run in turn, and one that is still waiting is cancelled at once', async () => {
  const { queue, body, clock } = await pairedRig();
  const [first, second, third] = [1, 2, 4].map((slot) => queue.start({ kind: 'sendSlot', recipes: { [slot]: LOOK } }));
  const start = clock.now();
  queue.cancel(second.id);
  assert.deepEqual([(await second.finished).state, clock.now()], ['cancelled', start]);
  const listNames = () => ({ result: body.getSlots().map(({ name }) => name) });
  const { result: names } = await queue.start({ kind: 'own' }, { run: async () => listNames() }).finished;
  assert.deepEqual(names.slice(0, 4), ['Harbour', 'Landscape', 'Portrait', 'Harbour']);
  assert.deepEqual([(await first.finished).state, (await third.finished).state], ['done', 'done']);
});

test('an X-T5 that turns down long names is offered shorter ones', async () => {
  const { run, body } = await pairedRig({ model: 'X-T5' });
  const { setFile } = body;
  body.setFile = (file) => !Buffer.from(file).includes('name for a look') && setFile(file);
  const recipes = Object.fromEntries(
    Object.keys(PALETTE).map((slot) => [slot, { ...LOOK, name: 'A long name for a look' }]),
  );
  const failed = await run({ ...LOAD, recipes });
  assert.deepEqual([failed.errorKind, statuses(failed)], ['namesTooLong', 'uuuuuuu']);
  await run(offer(failed, 'shorterNames').request);
  assert.equal(body.getSlot(7).name, 'A long name f');
});

test('settings that come back unreadable can all be put back', async () => {
  const { run, body } = await pairedRig();
  const before = body.getSlots();
  const { setFile } = body;
  body.setFile = () => {
    body.setFile = setFile;
    body.editFile((file) => file.fill(200, 63356));
  };
  const failed = await run(SEND);
  assert.deepEqual([failed.errorKind, failed.report.slots[0].status], ['scrambled', 'unknown']);
  assert.equal((await run(offer(failed, 'restoreAll').request)).state, 'done');
  assert.deepEqual(body.getSlots(), before);
});

test('the transfer log names each step, and holds no serial, key, address or slot name', async () => {
  const { run, log, port, camera } = await pairedRig({ model: 'X100VI' });
  await run(SEND);
  const failure = Object.assign(new Error(`Device ${camera.id} failed`), { androidErrorCode: 133 });
  port.intercept = ({ name }, proceed) => (name === 'CHUNK_SIZE' ? Promise.reject(failure) : proceed());
  await run(LOAD);
  assert.match(log.text(), /ready: X100VI 1\.10[^]*write 128 bytes to FILE_DATA[^]*linkLost, androidErrorCode 133/);
  for (const secret of [camera.serial, camera.pairing.key, camera.id, 'Harbour'])
    assert.ok(!log.text().includes(secret));
});

test('jobs need only a CameraLink: the fake drops after three slots, falls silent, or hangs', async () => {
  const clock = createSimulatedClock();
  const link = createFakeLink({ transport: 'usb', clock, delayMs: 300, dropAfterSlots: 3 });
  const { run } = queueOver(link, { clock });
  const failed = await run(LOAD);
  assert.equal(statuses(failed), 'wwwuuuu');
  assert.equal(statuses(await run({ kind: 'restore', backupId: failed.backupId })), 'wwwaaaa');

  link.faults.silent = true;
  const start = clock.now();
  assert.deepEqual([(await run(SEND)).errorKind, clock.now() - start], ['usbSilent', 20_000]);
  link.connect = () => new Promise(() => {});
  assert.equal((await run(SEND)).errorKind, 'silent');
});
