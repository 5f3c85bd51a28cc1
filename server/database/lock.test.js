import assert from 'node:assert/strict';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { freshStorage } from '../testing/servers.js';
import { lockFolder } from './lock.js';

async function folderFor(t) {
  const { dataDir, remove } = await freshStorage({ embedded: true });
  t.after(remove);
  return dataDir;
}

test('a folder has one holder at a time, and unlocking leaves nothing behind', async (t) => {
  const folder = await folderFor(t);
  const unlock = await lockFolder(folder);
  await assert.rejects(lockFolder(folder), /in use by a running server/);
  await unlock();
  await (
    await lockFolder(folder)
  )();
  assert.deepEqual(await readdir(folder), []);
});

for (const [situation, holder, secondsOld] of [
  ['whose process id another program has now', `${encodeURIComponent(hostname())}-${process.ppid}`, 60],
  ['from a container that has just been replaced', 'another-host-1', 14.5],
]) {
  test(`a lock ${situation} does not block a start`, async (t) => {
    const folder = await folderFor(t);
    const renewedAt = Date.now() / 1000 - secondsOld;
    await mkdir(join(folder, 'database.lock'));
    await utimes(join(folder, 'database.lock'), renewedAt, renewedAt);
    await writeFile(join(folder, `holder-${holder}`), '');
    await (
      await lockFolder(folder)
    )();
    assert.deepEqual(await readdir(folder), []);
  });
}
