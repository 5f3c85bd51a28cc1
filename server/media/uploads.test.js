import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientOf, freshPicture, freshRecipe } from '../testing/client.js';
import { setUpProcesses } from '../testing/servers.js';
import { encodePhoto } from './encode.js';

const linuxOnly = { skip: process.platform !== 'linux' && 'reads /proc' };

const megabytesOf = (pid, measure) =>
  readFileSync(`/proc/${pid}/status`, 'utf8').match(new RegExp(`${measure}:\\s*(\\d+)`))[1] / 1024;

// The most memory that a valid upload can ask for: 49 megapixels of 8 bytes, which must be decoded at once.
const heaviest = await freshPicture(7000, 7000)
  .ensureAlpha()
  .toColourspace('rgb16')
  .png({ progressive: true, compressionLevel: 1 })
  .toBuffer();

test('eight of the heaviest uploads take turns within 1 GB, and others are served meanwhile', linuxOnly, async (t) => {
  const server = await (await setUpProcesses(t)).start();
  const user = await clientOf(server.url).register();
  let finished = 0;
  const uploads = Array.from({ length: 8 }, (_, index) =>
    user.ok('POST /media', Buffer.concat([heaviest, Buffer.of(index)])).finally(() => finished++),
  );
  await Promise.race(uploads);
  await user.ok(`GET ${(await user.upload()).url}`);
  assert.ok(finished < 8, 'a small photo waited for all the large ones');
  await Promise.all(uploads);
  t.diagnostic(`Peak memory: ${megabytesOf(server.pid, 'VmHWM').toFixed(0)} MB.`);
  assert.ok(megabytesOf(server.pid, 'VmHWM') < 1000);
});

test('a server that is short of memory says that it is busy, not that the photo is damaged', linuxOnly, async (t) => {
  const server = await (await setUpProcesses(t)).start();
  const user = await clientOf(server.url).register();
  await user.upload();
  const limit = Math.round(megabytesOf(server.pid, 'VmData') + 250) * 1024 * 1024;
  if (spawnSync('prlimit', [`--pid=${server.pid}`, `--data=${limit}`]).status !== 0) return t.skip('needs prlimit');
  const { status, headers } = await user.call('POST /media', heaviest);
  assert.deepEqual([status, headers.get('retry-after')], [503, '5']);
  await user.upload();
});

test('uploads that would wait with too much memory are sent away for now', async () => {
  const padded = Buffer.concat([await freshPicture(2800, 2800).jpeg().toBuffer(), Buffer.alloc(120e6)]);
  const results = await Promise.allSettled([encodePhoto(padded), encodePhoto(padded)]);
  assert.deepEqual(results.map(({ reason }) => reason?.message).sort(), ['Too many uploads are waiting.', undefined]);
  assert.equal((await encodePhoto(padded)).width, 2048);
});

test('a photo whose file is lost answers 404, and the same upload puts it back at its address', async (t) => {
  const { storage, start } = await setUpProcesses(t);
  const user = await clientOf((await start()).url).register();
  const bytes = await freshPicture().jpeg().toBuffer();
  const photo = await user.ok('POST /media', bytes);
  const before = await user.ok(`GET ${photo.url}`);
  await rm(join(storage.dataDir, 'media'), { recursive: true });

  for (const url of [photo.url, photo.thumbUrl]) await user.refused(404, 'id', `GET ${url}`);
  await user.refused(400, 'photoUrls', 'POST /recipes', { recipe: freshRecipe(), photoUrls: [photo.url] });
  const again = await Promise.all([bytes, bytes].map((body) => user.ok('POST /media', body)));
  assert.deepEqual(again, [photo, photo]);
  assert.deepEqual(await user.ok(`GET ${photo.url}`), before);
});
