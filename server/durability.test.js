import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { readFile, readdir, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientOf, freshChange, freshPicture } from './testing/client.js';
import { embeddedOnly, setUpProcesses } from './testing/servers.js';

const works = (program, ...args) => spawnSync(program, args).status === 0;
const randomText = (kilobytes) => randomBytes(kilobytes * 500).toString('hex');

// The mount is the server's alone, and goes when the server does. Its log is on it too.
const MOUNT_THEN_RUN = 'mount -t tmpfs -o size=8m tmpfs "$0" && exec "$@" 2>>"$0/log"';
const onSmallDisk = (folder) => ['unshare', '--map-root-user', '--mount', 'sh', '-c', MOUNT_THEN_RUN, folder];

// "fsync(21</data/database.sqlite-wal>) = 0", and "writev(24<socket:[5]>, [{iov_base="HTTP/1.1 200 OK"
const FLUSH_OR_ANSWER = /f(?:data)?sync\(\d+<(?<flushed>[^>]+)>|"HTTP\/1\.1 (?<status>\d+)/g;

test('each write is on the disk before it is acknowledged', async (t) => {
  if (!works('strace', 'true')) return t.skip('needs strace');
  const { storage, start } = await setUpProcesses(t);
  const log = join(storage.dataDir, 'trace');
  const server = await start(['strace', '-D', '-f', '-y', '-o', log, '-e', 'trace=fsync,fdatasync,write,writev']);
  const user = await clientOf(server.url).register();
  for (let count = 0; count < 5; count++) await user.ok('POST /sync', { changes: [freshChange()] });
  const photoId = (await user.upload()).url.split('/').at(-1);
  await server.stop();

  const flushedBefore = [[]];
  for (const { groups } of (await readFile(log, 'utf8')).matchAll(FLUSH_OR_ANSWER)) {
    if (groups.status) flushedBefore.push([]);
    else flushedBefore.at(-1).push(groups.flushed.replace(/.*\//, ''));
  }
  const answers = flushedBefore.slice(0, -1);
  assert.equal(answers.length, 7);
  for (const name of [`${photoId}.jpg.draft`, `${photoId}.thumb.jpg.draft`, photoId.slice(0, 2), 'media']) {
    assert.ok(answers.at(-1).includes(name), name);
  }
  // PostgreSQL flushes in a process of its own.
  if (!storage.databaseUrl) assert.ok(answers.every((names) => names.includes('database.sqlite-wal')));
});

test('on a full disk writes get a 507 and reads go on, and writes resume when there is room', async (t) => {
  const { storage, start } = await setUpProcesses(t);
  if (!works(...onSmallDisk(storage.dataDir), 'true')) return t.skip('cannot mount a small disk');
  const server = await start(onSmallDisk(storage.dataDir));
  const user = await clientOf(server.url).register();
  const { url } = await user.upload();
  const kept = freshChange();
  await user.ok('POST /sync', { changes: [kept] });

  const filler = `/proc/${server.pid}/root${storage.dataDir}/filler`;
  const fill = () => assert.rejects(writeFile(filler, Buffer.alloc(9e6)), { code: 'ENOSPC' });
  await fill();
  const photo = await freshPicture().jpeg().toBuffer();
  const changes = Array.from({ length: 10 }, () => freshChange({ notes: randomText(50) }));
  assert.match(await user.refused(507, undefined, 'POST /media', photo), /disk is full/);
  // With PostgreSQL, only the photos are on this disk.
  if (!storage.databaseUrl) {
    await user.refused(507, undefined, 'POST /sync', { changes });
    assert.equal((await user.ok('POST /sync', {})).records.length, 1);
  }
  assert.equal((await user.readAll('/recipes?query=c')).length, 21);
  await user.ok(`GET ${url}`);

  await rm(filler);
  await user.ok(`GET ${(await user.ok('POST /media', photo)).url}`);
  const { records } = await user.ok('POST /sync', { changes });
  assert.deepEqual(
    records.map(({ data }) => data),
    [kept, ...changes].map(({ data }) => data),
  );
  await fill();
  assert.equal((await server.stop()).code, 0);
});

test('rewriting the same records reuses their space', embeddedOnly, async (t) => {
  const { storage, start } = await setUpProcesses(t);
  const user = await clientOf((await start()).url).register();
  let revisions = Array.from({ length: 60 }, (_, index) => ({ id: `record-${index}`, revision: 0 }));
  for (let round = 0; round < 60; round++) {
    const notes = randomText(53);
    const changes = revisions.map(({ id, revision }) => ({ ...freshChange({ notes }), id, baseRevision: revision }));
    revisions = (await user.ok('POST /sync', { since: revisions.at(-1).revision, changes })).accepted;
  }
  assert.equal(revisions.at(-1).revision, 3600);
  const files = await Promise.all((await readdir(storage.dataDir)).map((name) => stat(join(storage.dataDir, name))));
  const megabytes = files.reduce((sum, { size }) => sum + size, 0) / 1e6;
  t.diagnostic(`The folder holds ${megabytes.toFixed(0)} MB.`);
  assert.ok(megabytes < 30);
});
