// A camera that acknowledges an upload and then does something else, and the copies that must outlive that.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { followUps, undoRequest } from '../index.js';
import { LOOK, countWrites, pairedRig, queueOver } from '../testing/rig.js';

const C1 = 63356;
const MENU_SETTING = 0x900;
const send = (slot, rest) => ({ kind: 'sendSlot', recipes: { [slot]: LOOK }, ...rest });
const undoOf = (storage) => undoRequest(storage.backups.all(), 'camera');
const offer = (job, id) => followUps(job).find((followUp) => followUp.id === id).request;

/** The camera takes its next upload, and then `spoil()` runs. */
function afterNextUpload(body, spoil) {
  const { setFile } = body;
  body.setFile = (file) => {
    body.setFile = setFile;
    setFile(file);
    spoil();
  };
}
const scramble = (body) => afterNextUpload(body, () => body.editFile((file) => file.fill(200, C1, C1 + 1024)));

async function withWholeBackup(model) {
  const rig = await pairedRig({ model });
  const { backupId } = await rig.run({ kind: 'backup', slot: null });
  return { ...rig, restore: () => rig.run({ kind: 'restore', backupId }) };
}

for (const model of ['X-T50', 'X-T3', 'X-H2', 'X-S20']) {
  test(`${model}: a whole restore that the camera ignores is not done, though its slots match`, async () => {
    const { body, restore } = await withWholeBackup(model);
    assert.equal((await restore()).state, 'done', 'nothing differed but the running state');
    body.editFile((file) => (file[MENU_SETTING] = 42));
    body.setFile = () => false;
    assert.equal((await restore()).errorKind, 'noEffect');
  });

  test(`${model}: an undo of a whole restore that drops loses nothing, and stays on offer`, async () => {
    const { body, run, restore, storage } = await withWholeBackup(model);
    body.editFile((file) => (file[MENU_SETTING] = 42));
    await restore();
    const undo = undoOf(storage);
    body.setSwitches({ dropNextUpload: true });
    const failed = await run(undo);
    assert.deepEqual([failed.state, undoOf(storage)], ['failed', undo]);
    assert.equal((await run(offer(failed, 'retry'))).state, 'done');
    assert.deepEqual([body.getFile()[MENU_SETTING], undoOf(storage)], [42, null]);
  });
}

test('a save counter that moves by itself does not fail a whole restore', async () => {
  const { body, restore } = await withWholeBackup('X-T5');
  const count = () => body.editFile((file) => (file[0x584] += 1));
  count();
  afterNextUpload(body, count);
  assert.equal((await restore()).state, 'done');
});

test('spoilt slots are not called mended while they cannot be read, and their only copy is kept', async () => {
  const { body, run } = await pairedRig();
  const before = body.getSlots();
  scramble(body);
  const mend = offer(await run(send(3, { keepBackup: false })), 'restoreAll');
  scramble(body);
  assert.equal((await run(mend)).errorKind, 'mismatch');
  assert.deepEqual([(await run(mend)).state, body.getSlots()], ['done', before]);
});

test('after a restart, slots that a send spoilt are still offered their copy', async () => {
  const { body, run, link, clock, storage } = await pairedRig();
  const before = body.getSlots();
  scramble(body);
  await run(send(3));
  const next = queueOver(link, { clock, storage });
  await next.run({ kind: 'readSlots' });
  const found = next.updates.find(({ recovered }) => recovered);
  assert.deepEqual([(await next.run(offer(found, 'restoreAll'))).state, body.getSlots()], ['done', before]);
});

for (const damaged of [false, true])
  test(`a slot that changes beside the one sent is named and can be put back${damaged ? ', even when the first read-back is damaged' : ''}`, async () => {
    const { body, run, port } = await pairedRig();
    const before = body.getSlots();
    afterNextUpload(body, () => body.setSlot(2, { sharpness: 4 }));
    const isReadBack = ({ name }) => name === 'FILE_DATA' && countWrites(port, 'BACKUP_REQUEST') === 2;
    port.intercept = (operation, proceed) => (damaged && isReadBack(operation) ? Uint8Array.of(0) : proceed());
    const job = await run(send(3));
    assert.deepEqual(
      [job.errorKind, job.report.summary],
      ['otherSlots', 'C3 written and read back. C2 changed, but not exactly as sent.'],
    );
    await run(offer(job, 'restoreAll'));
    assert.deepEqual(body.getSlots(), before);
  });

test('a send that fails twice with no change leaves the last undo alone', async () => {
  const { body, run, storage } = await pairedRig();
  const sent = await run(send(1, { keepBackup: false }));
  body.setSwitches({ dropNextUpload: true });
  const failed = await run(send(2));
  body.setSwitches({ dropNextUpload: true });
  await run(offer(failed, 'retry'));
  assert.equal(undoOf(storage).backupId, sent.backupId);
});

test('one slot of a whole backup comes back exactly, even with toning that no recipe may hold', async () => {
  const { body, run } = await pairedRig();
  body.setSlot(4, { monoWC: 17 });
  const saved = body.getSlot(4);
  const { backupId } = await run({ kind: 'backup', slot: null });
  await run({ kind: 'loadPalette', recipes: { 1: LOOK, 4: LOOK } });
  const job = await run({ kind: 'restore', backupId, slot: 4 });
  assert.deepEqual(
    [job.report.summary, body.getSlot(4), body.getSlot(1).name],
    ['C4 written and read back.', saved, 'Harbour'],
  );
  assert.equal((await run({ kind: 'restore', backupId, slot: 9 })).errorKind, 'backupDamaged');
});

test('a settings file whose record cannot be stored is not left behind', async () => {
  const { run, storage } = await pairedRig();
  storage.backups.save = () => Promise.reject(new Error('Storage is full.'));
  assert.deepEqual([(await run(send(3))).errorKind, storage.files.contents.size], ['notSaved', 0]);
});
