import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { deleteAccount } from './accounts/accounts.js';
import { openDatabase } from './database/index.js';
import { startHousekeeping, tidyUp } from './housekeeping.js';
import { mediaUrl } from './media/addresses.js';
import { createMediaStore } from './media/store.js';
import { storeUpload } from './media/uploads.js';
import { exchange } from './sync/exchange.js';
import { freshPicture } from './testing/client.js';
import { freshStorage } from './testing/servers.js';

const storage = await freshStorage();
const db = await openDatabase(storage);
after(() => db.destroy().then(storage.remove));
const services = { db, media: createMediaStore(db, storage.dataDir) };

const addAccount = (email) =>
  db.insertInto('accounts').values({ email, passwordHash: '', displayName: 'Test' }).returning('id').executeTakeFirst();
const upload = async ({ id }) => (await storeUpload(services, id, await freshPicture().jpeg().toBuffer())).id;

async function photosOnDisk() {
  const names = await readdir(join(storage.dataDir, 'media'), { recursive: true });
  return [...new Set(names.flatMap((name) => name.match(/[\w-]{36}/) ?? []))].sort();
}

test('old uploads go unless a record uses them, and the rest go with their account', async () => {
  const owner = await addAccount('tidy@example.com');
  const [used, dropped] = [await upload(owner), await upload(owner), await upload(owner)];
  const record = (id) => ({ kind: 'photo', id, baseRevision: 0, data: { remoteUrl: mediaUrl(id) } });
  await exchange(db, owner.id, { changes: [record(used), record(dropped)] });
  await exchange(db, owner.id, { changes: [{ ...record(dropped), baseRevision: 2, data: null }] });
  await sql`update media set touched_at = ${new Date(Date.now() - 31 * 86_400_000)}`.execute(db);
  const recent = await upload(owner);

  await tidyUp(services);
  assert.deepEqual(await photosOnDisk(), [used, recent].sort());
  await deleteAccount(db, owner.id);
  await tidyUp(services);
  assert.deepEqual(await photosOnDisk(), []);
});

test('an account that is full is told so, and what it sent is not kept', async () => {
  const owner = await addAccount('full@example.com');
  const kept = await upload(owner);
  await sql`update media set bytes = 2e9`.execute(db);
  await assert.rejects(upload(owner), { statusCode: 413, message: /2 GB/ });
  assert.deepEqual(await photosOnDisk(), [kept]);

  const change = { kind: 'plan', id: 'a', baseRevision: 0, data: { title: 'Dunes' } };
  await exchange(db, owner.id, { changes: [change] });
  await sql`update accounts set sync_bytes = 50e6`.execute(db);
  await assert.rejects(exchange(db, owner.id, { changes: [{ ...change, id: 'b' }] }), {
    statusCode: 413,
    message: /50 MB/,
  });
  const { records } = await exchange(db, owner.id, { changes: [{ ...change, baseRevision: 1, data: null }] });
  assert.deepEqual(records, [{ kind: 'plan', id: 'a', revision: 2, data: null }]);
});

test('each hour expired sessions go', async (t) => {
  t.mock.timers.enable({ apis: ['setInterval'] });
  const { id: accountId } = await addAccount('hourly@example.com');
  const failures = [];
  const stop = startHousekeeping(services, { error: (failure) => failures.push(failure) });
  await tidyUp(services);
  const sessions = [0, Date.now() + 600_000].map((time) => ({ accountId, expiresAt: new Date(time) }));
  await db.insertInto('sessions').values(sessions).execute();
  t.mock.timers.tick(60 * 60 * 1000);
  await stop();
  const left = await db.selectFrom('sessions').select(['accountId', 'expiresAt']).execute();
  assert.deepEqual([failures, left], [[], sessions.slice(1)]);
});
