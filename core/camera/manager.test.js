import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createSlotFinder,
  deleteBackup,
  followUps,
  listedBackups,
  originOf,
  overlappedSends,
  placeRecipes,
  planRestore,
  refreshRequest,
} from './index.js';
import { RECENT_BACKUPS } from './jobs/prune.js';
import { createFakeLink } from './testing/fake-link.js';
import { LOOK, PALETTE } from './testing/rig.js';
import { createStudio } from './testing/studio.js';

const HARBOUR = { id: 'harbour', ...LOOK };
const BY_HAND = { name: 'By hand', baseSim: 'sepia' };
const namesOf = (slots) => slots.map(({ name }) => name);
const offer = (job, id) => followUps(job).find((followUp) => followUp.id === id).request;
const listedNames = ({ storage }, slot) => listedBackups(storage.backups.all()).map(({ slots }) => slots[slot]?.name);
const news = (studio) => studio.jobs().filter((job) => !job.seen && job.state === 'failed');

async function withCameras(t, ...models) {
  const studio = await createStudio(models);
  t.after(() => studio.manager.close());
  return [studio, ...studio.bodies];
}

test('with one camera on the cable and the other chosen, sends and the shutter both go to the chosen one', async (t) => {
  const [studio, cabled, chosen] = await withCameras(t, 'X-T50', 'X-T5');
  const { manager } = studio;
  await studio.plug(cabled, 'tether');
  assert.equal(manager.current().model, 'X-T50', 'plugging in chooses a camera');
  await manager.choose(studio.cameraOf(chosen).id);

  await manager.startJob({ kind: 'sendSlot', recipes: { 1: LOOK } }).finished;
  await manager.startJob({ kind: 'shutter', plan: {} }).finished;
  assert.deepEqual(
    [cabled.getSlot(1).name, cabled.shotCount, chosen.getSlot(1).name, chosen.shotCount],
    ['Everyday', 0, 'Harbour', 1],
  );
  await assert.rejects(manager.perform({ kind: 'setLook', recipe: LOOK }), { kind: 'noCable' });
  const linkOf = (body) => manager.getState().connections[studio.cameraOf(body).id];
  assert.deepEqual(
    [linkOf(cabled).linkName, linkOf(cabled).can.slots.usbMode, linkOf(chosen).linkName],
    ['USB', 'conversion', 'Bluetooth'],
  );
});

test('two cameras work at once, and one that is idle and not chosen is let go', async (t) => {
  const [studio, first, second] = await withCameras(t, 'X-T50', 'X100VI');
  const jobs = await Promise.all([first, second].map((body) => studio.send(body, { 2: HARBOUR })));
  assert.deepEqual(
    jobs.map(({ state }) => state),
    ['done', 'done'],
  );
  await studio.idle();
  const isConnected = (body) => studio.manager.getState().connections[studio.cameraOf(body).id].isConnected;
  assert.deepEqual([first, second].map(isConnected), [false, true]);
});

test('forgetting a camera stops its intervalometer and clears its news, but waits for a write', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const { manager, clock } = studio;
  const { id } = studio.cameraOf(body);
  body.setSwitches({ dropNextUpload: true });
  const sending = studio.send(body, { 1: HARBOUR });
  await assert.rejects(manager.forget(id), /in a transfer/);
  await sending;

  studio.run(body, { kind: 'shutter', plan: { intervalSeconds: 1, frames: 999 } });
  await clock.sleep(5000);
  await manager.forget(id);
  const taken = body.shotCount;
  await clock.sleep(5000);
  assert.deepEqual([taken > 0, body.shotCount, studio.jobs(), manager.current()], [true, taken, [], null]);
});

test('a later good send makes a failed one old news', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  body.setSwitches({ dropNextUpload: true });
  await studio.send(body, { 1: HARBOUR });
  assert.equal(news(studio).length, 1);
  await studio.send(body, { 1: HARBOUR });
  assert.deepEqual(news(studio), []);
});

test('an undo asks only when the slot has changed since, whether or not the app has read that', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  await studio.send(body, { 3: HARBOUR });
  const unaware = studio.planUndo(body);
  assert.equal(unaware.mustAsk, false);
  body.setSlot(3, BY_HAND);

  const stopped = await studio.run(body, unaware.request);
  assert.deepEqual([stopped.errorKind, body.getSlot(3).name], ['changedOnCamera', 'By hand']);
  const { mustAsk, replaced } = studio.planUndo(body);
  assert.deepEqual([mustAsk, replaced[0].held.name], [true, 'By hand']);

  await studio.run(body, offer(stopped, 'anyway'));
  assert.deepEqual(
    [body.getSlot(3).name, listedNames(studio, 3), studio.planUndo(body)],
    ['Portrait', ['By hand', 'Portrait'], null],
  );
});

test('what a restore replaces is named, and is still in Backups after the next send', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const { backupId } = await studio.run(body, { kind: 'backup', slot: 2 });
  body.setSlot(2, BY_HAND);
  const stopped = await studio.run(
    body,
    planRestore(studio.storage.backups.get(backupId), studio.cameraOf(body)).request,
  );
  assert.match(stopped.error, /“By hand” in C2/);
  await studio.run(body, offer(stopped, 'anyway'));
  await studio.send(body, { 1: HARBOUR });
  assert.deepEqual([body.getSlot(2).name, listedNames(studio, 2)], ['Landscape', [undefined, 'By hand', 'Landscape']]);
});

for (const model of ['X-H2', 'X-S20'])
  test(`${model}: after a whole restore the slots are read again over USB, and not shown over Bluetooth`, async (t) => {
    const [studio, body] = await withCameras(t, model);
    await studio.plug(body);
    const { backupId } = await studio.run(body, { kind: 'backup', slot: null });
    const restore = () =>
      studio.run(body, planRestore(studio.storage.backups.get(backupId), studio.cameraOf(body)).request);
    await studio.send(body, { 1: HARBOUR });
    await restore();
    assert.equal(studio.cameraOf(body).slots[0].name, 'Everyday');
    assert.equal((await studio.send(body, { 1: HARBOUR })).report.slots[0].status, 'written');

    await studio.plug(null);
    assert.equal((await restore()).state, 'done');
    assert.deepEqual([studio.cameraOf(body).slots, body.getSlot(1).name], [null, 'Everyday']);
  });

test('a whole restore of an unmapped body that the app’s death cut short is reported unasked', async (t) => {
  const [studio, body] = await withCameras(t, 'X-H2');
  const { backupId } = await studio.run(body, { kind: 'backup', slot: null });
  studio.run(body, { kind: 'restore', backupId });
  while (studio.storage.journal.all().length === 0) await studio.clock.sleep(50);
  await studio.restart();
  await studio.clock.sleep(10_000);
  assert.deepEqual(
    [news(studio).map(({ errorKind }) => errorKind), studio.storage.journal.all()],
    [['interrupted'], []],
  );
});

test('undo undoes a restore of one slot of the last backup, and is absent once its backup is deleted', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const { storage } = studio;
  const { backupId } = await studio.send(body, PALETTE);
  await studio.run(body, planRestore(storage.backups.get(backupId), studio.cameraOf(body), { slot: 1 }).request);
  await studio.run(body, studio.planUndo(body).request);
  assert.deepEqual(namesOf(body.getSlots()), namesOf(Object.values(PALETTE)));

  await studio.send(body, { 1: HARBOUR });
  await studio.send(body, { 2: HARBOUR });
  for (let deleted = 0; deleted < 2; deleted += 1) {
    await deleteBackup(storage, listedBackups(storage.backups.all())[0]);
    assert.equal(studio.planUndo(body), null);
  }
});

test('a retry that cannot connect still reports the slots that were written, and can be undone', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const before = body.getSlots();
  body.setSwitches({ dropAfterSlots: 3 });
  const failed = await studio.send(body, PALETTE, { oneAtATime: true });
  body.setSwitches({ power: 'off' });
  const retried = await studio.run(body, offer(failed, 'retry'));
  assert.deepEqual([retried.errorKind, retried.report.summary], ['notReachable', failed.report.summary]);
  assert.equal(studio.planUndo(body).request.backupId, retried.backupId);
  body.setSwitches({ power: 'on' });
  await studio.run(body, studio.planUndo(body).request);
  assert.deepEqual(body.getSlots(), before);
});

test('the lookout finds a camera that a kept send waits for, and the recipe goes as it is by then', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const { manager, storage, clock } = studio;
  const cameraId = studio.cameraOf(body).id;
  body.setSwitches({ power: 'off' });
  await manager.keepSend(await studio.send(body, { 1: PALETTE[1], 2: PALETTE[2] }));
  assert.deepEqual(overlappedSends(storage.keptSends.all(), { cameraId, slots: [1] })[0].slots, [1]);
  await manager.keepSend(await studio.send(body, { 1: HARBOUR }));
  assert.deepEqual(
    storage.keptSends.all().map(({ request }) => Object.keys(request.recipes)),
    [['2'], ['1']],
  );

  body.setSwitches({ power: 'on' });
  await clock.sleep(30_000);
  assert.equal(manager.getState().connections[cameraId].isConnected, true);
  assert.equal(body.getSlot(1).name, 'Everyday', 'nothing is sent unasked');
  await storage.recipes.save({ ...HARBOUR, name: 'Harbour II', shadow: 4 });
  await studio.run(body, refreshRequest(storage.keptSends.all()[1].request, storage.recipes.get));
  assert.deepEqual(
    [body.getSlot(1).name, body.getSlot(1).shadow, storage.keptSends.all().length],
    ['Harbour II', 4, 1],
  );
});

test('old automatic backups go only when a newer one or Mine holds their slots, and the first stays', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T3');
  const named = (name, baseSim) => ({ ...HARBOUR, id: name, name, baseSim });
  await studio.storage.recipes.save(named('In Mine', 'astia'));
  const alternating = Array.from({ length: RECENT_BACKUPS + 6 }, (_, index) => named(`Turn ${index % 2}`, 'velvia'));
  for (const recipe of [named('Only here', 'sepia'), named('In Mine', 'astia'), ...alternating])
    await studio.send(body, { 1: recipe });
  const names = listedNames(studio, 1);
  assert.deepEqual(names.slice(RECENT_BACKUPS), ['Only here', 'Everyday']);
  assert.equal(studio.storage.files.contents.size, names.length);
});

test('a slot is traced to its recipe through an edit, a rename and an undo, but not through a change on the camera', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T3');
  const recipe = { ...HARBOUR, highlight: 1.5 };
  const edited = { ...recipe, shadow: 4 };
  const find = (wanted) => createSlotFinder(studio.cameraOf(body))(wanted);
  await studio.send(body, { 3: recipe });
  assert.deepEqual(find(recipe), [{ slot: 3, isCurrent: true, needsUpdate: false }]);
  assert.deepEqual(find({ ...recipe, name: 'Quay' }), [{ slot: 3, isCurrent: true, needsUpdate: true }]);
  assert.deepEqual(find({ ...edited, id: 'another' }), []);

  await studio.send(body, { 3: edited });
  await studio.run(body, studio.planUndo(body).request);
  assert.deepEqual(find(edited), [{ slot: 3, isCurrent: false, needsUpdate: true }]);
  body.setSlot(3, { color: 4 });
  await studio.run(body, { kind: 'readSlots' });
  assert.deepEqual(find(edited), []);
});

test('an attached link takes the shutter, and is closed before the next transfer', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const link = createFakeLink({ clock: studio.clock });
  await studio.manager.attachLink(studio.cameraOf(body).id, link);
  const { taken } = await studio.run(body, { kind: 'shutter', plan: {} });
  assert.deepEqual([taken, body.shotCount, link.camera.model], [1, 0, 'X-T50']);
  await studio.send(body, { 1: HARBOUR });
  assert.deepEqual([link.camera, body.getSlot(1).name], [null, 'Harbour']);
});

test('on four slots, recipes keep their places and gaps, and a later one goes where it is put', () => {
  const positions = [null, 'b', 'c', null, null, null, 'g'].map((id) => id && { id });
  const idsOf = (picks) => {
    const { recipes, unplaced } = placeRecipes(positions, 4, picks);
    return [[1, 2, 3, 4].map((slot) => recipes[slot]?.id ?? '-').join(''), unplaced.map(({ id }) => id).join('')];
  };
  assert.deepEqual(idsOf(), ['-bc-', 'g']);
  assert.deepEqual(idsOf({ 2: 'g', 3: null }), ['-g--', 'bc']);
  assert.deepEqual(idsOf({ 2: 'gone', 4: 'g' }), ['-bcg', '']);
});

test('a send shows as done only once the app has stored which recipe the slot holds', async (t) => {
  const [studio, body] = await withCameras(t, 'X-T50');
  const originsWhenDone = [];
  studio.manager.subscribe(({ jobs }) => {
    const isSent = Object.values(jobs).some(({ kind, state }) => kind === 'loadPalette' && state === 'done');
    if (isSent) originsWhenDone.push(originOf(studio.cameraOf(body), 2));
  });
  await studio.send(body, { 2: HARBOUR });
  assert.ok(originsWhenDone[0]);
});
