import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  checkRestore,
  deleteBackup,
  describeScope,
  followUps,
  listUndoCopies,
  listedBackups,
  undoRequest,
} from '../index.js';
import { LOOK, PALETTE, countWrites, pairedRig } from '../testing/rig.js';

const C2 = 63356 + 1024;
const send = (slot, rest) => ({ kind: 'sendSlot', recipes: { [slot]: LOOK }, ...rest });

async function withBackup(slot, bodyOptions) {
  const rig = await pairedRig(bodyOptions);
  rig.body.editFile((file) => (file[C2 + 900] = 7));
  const { backupId } = await rig.run({ kind: 'backup', slot });
  return { ...rig, backup: rig.storage.backups.get(backupId), restore: () => rig.run({ kind: 'restore', backupId }) };
}

test('a one-slot restore puts back the whole record, and keeps later changes elsewhere', async () => {
  const { run, body, restore, backup } = await withBackup(2);
  const record = body.getFile().slice(C2, C2 + 1024);
  await run({ kind: 'loadPalette', recipes: PALETTE });
  body.editFile((file) => Object.assign(file, { [C2 + 900]: 0, 0x900: 42 }));

  assert.equal((await restore()).report.summary, 'C2 written and read back.');
  const file = body.getFile();
  assert.deepEqual([file.slice(C2, C2 + 1024), file[0x900], body.getSlot(1).name], [record, 42, 'Look 1']);
  assert.deepEqual([backup.scope, backup.slot, describeScope(backup)], ['slot', 2, 'C2']);
});

test('a slot from another firmware is restored by its known settings alone', async () => {
  const { run, body, restore, link } = await withBackup(2);
  await run(send(2));
  body.editFile((file) => (file[C2 + 900] = 1));
  body.firmware = '1.40';
  await link.close();
  await restore();
  assert.deepEqual([body.getSlot(2).name, body.getFile()[C2 + 900]], ['Landscape', 1]);
});

for (const model of ['X-T50', 'X-H2'])
  test(`${model}: a whole restore brings back every setting, and can be undone`, async () => {
    const { run, body, restore, storage, backup } = await withBackup(null, { model });
    body.setSlot(7, { name: 'Later' });
    body.editFile((file) => (file[0x900] = 42));
    const state = () => [body.getSlot(7).name, body.getFile()[0x900]];
    assert.deepEqual([(await restore()).state, state(), describeScope(backup)], ['done', ['', 0], 'Whole camera']);
    await run(undoRequest(storage.backups.all(), 'camera'));
    assert.deepEqual(state(), ['Later', 42]);
  });

test('a whole restore that drops is not called done, even when the slots happen to match', async () => {
  const { body, restore } = await withBackup(null);
  body.setSwitches({ dropNextUpload: true });
  const job = await restore();
  assert.equal(job.state, 'failed');
  assert.match(job.report.summary, /cannot tell whether other menu settings changed/);
});

test('another model and a demo backup on a real camera are refused; another firmware or body is named', async () => {
  const { backup, camera, storage, restore, port } = await withBackup(2);
  assert.deepEqual(checkRestore(backup, camera), { refusal: null, warnings: [] });
  assert.equal(checkRestore(backup, { ...camera, demo: false }).refusal.kind, 'demoBackup');
  const { warnings } = checkRestore(backup, { ...camera, firmware: '1.40', serial: 'other' });
  assert.match(warnings.join(' '), /firmware 1\.32, and the camera has 1\.40.*another X-T50 body/);

  await storage.backups.save({ ...backup, model: 'X-T5' });
  const job = await restore();
  assert.deepEqual([job.errorKind, followUps(job), countWrites(port, 'RESTORE_REQUEST')], ['otherModel', [], 0]);
});

test('a backup whose file is cut short or gone is refused, as is a deleted one', async () => {
  const { backup, storage, restore } = await withBackup(null);
  const { contents } = storage.files;
  contents.set(backup.path, contents.get(backup.path).slice(0, -9));
  assert.equal((await restore()).errorKind, 'backupDamaged');
  await deleteBackup(storage, backup);
  assert.deepEqual([(await restore()).errorKind, contents.size], ['backupDamaged', 0]);
  await storage.backups.save(backup);
  assert.equal((await restore()).errorKind, 'backupDamaged');
});

test('a backup whose bytes are not what its record lists is never reported as restored', async () => {
  const { backup, storage, restore } = await withBackup(2);
  await storage.backups.save({ ...backup, slots: { 2: LOOK } });
  assert.equal((await restore()).errorKind, 'mismatch');
});

test('without “Back up slot first”, only the last send’s copy is kept, unlisted, for undo', async () => {
  const { run, storage, body } = await pairedRig();
  await run(send(1, { keepBackup: false }));
  await run(send(2, { keepBackup: false }));
  assert.deepEqual([storage.backups.all().length, storage.files.contents.size], [1, 1]);
  assert.deepEqual(listedBackups(storage.backups.all()), []);
  await run(undoRequest(storage.backups.all(), 'camera'));
  assert.deepEqual([body.getSlot(1).name, body.getSlot(2).name], ['Harbour', 'Landscape']);
});

test('a forgotten camera leaves no settings file that the list does not show', async () => {
  const { run, storage } = await pairedRig();
  await run(send(1, { keepBackup: false }));
  await listUndoCopies(storage, 'another');
  assert.equal(listedBackups(storage.backups.all()).length, 0);
  await listUndoCopies(storage, 'camera');
  assert.equal(listedBackups(storage.backups.all()).length, storage.files.contents.size);
});

test('a copy that version 0.1.0 hid is listed, and outlives the next send', async () => {
  const { run, storage } = await pairedRig();
  const { backupId } = await run(send(1, { keepBackup: false }));
  const { cause, left, ...old } = storage.backups.get(backupId);
  await storage.backups.save(old);
  await run(send(2, { keepBackup: false }));
  assert.deepEqual(listedBackups(storage.backups.all()), [old]);
});
