import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { checkRestore } from '../core/camera/index.js';
import { pairedRig } from '../core/camera/testing/rig.js';

const read = (path) => readFileSync(new URL(`device-v1/${path}`, import.meta.url));
const records = JSON.parse(read('records.json'));

for (const [id, restored] of Object.entries({ 'sample-slot': [2], 'sample-whole': [1, 2, 3, 4, 5, 6, 7] })) {
  test(`the version 1 backup ${id} restores on the virtual camera, and is refused on a real one`, async () => {
    const backup = records[`record:backup:${id}`].data;
    const { body, camera, run, storage } = await pairedRig({ model: backup.model });
    await storage.files.writeFile(backup.path, read(backup.path));
    await storage.backups.save(backup);

    assert.equal((await run({ kind: 'restore', backupId: id })).state, 'done');
    const names = body.getSlots().map(({ name }) => name);
    assert.deepEqual(
      names.filter((name) => name.startsWith('Look')),
      restored.map((slot) => `Look ${slot}`),
    );
    assert.equal(checkRestore(backup, { ...camera, demo: false }).refusal.kind, 'demoBackup');
  });
}
