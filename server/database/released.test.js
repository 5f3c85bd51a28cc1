import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import { startServer } from '../start.js';
import { clientOf } from '../testing/client.js';
import { freshStorage, onPostgres } from '../testing/servers.js';
import { embeddedFolder } from './embedded.js';
import { openDatabase } from './index.js';

const storage = await freshStorage();
after(storage.remove);

async function restore(dump) {
  if (storage.databaseUrl) return onPostgres(dump, storage.databaseUrl);
  const pglite = await PGlite.create(embeddedFolder(storage.dataDir));
  await pglite.exec(dump);
  await pglite.close();
}

const namesOf = (entries) => entries.map(({ recipe }) => recipe.name);

test('the database of version 0.1.0 opens with its accounts, library, queue and records', async (t) => {
  await restore(await readFile(new URL('../../samples/server/0.1.0.sql', import.meta.url), 'utf8'));
  const server = await startServer({ ...storage, host: '127.0.0.1', port: 0 });
  t.after(server.close);
  const signIn = (email) => clientOf(server.url, { account: { email } }).signIn();
  const [creator, curator] = await Promise.all(['creator@example.com', 'curator@example.com'].map(signIn));

  assert.deepEqual(namesOf(await creator.readAll('/recipes?tags=sample')), ['Anonymous Look', 'Credited Café']);
  const [{ recipe }] = await creator.readAll('/recipes?query=cafe');
  assert.deepEqual([recipe.maker, recipe.baseSim, recipe.highlight], ['Sample Creator', 'classicNeg', -0.5]);
  assert.deepEqual(await creator.readAll('/recipes?query=wet'), [], 'a starter that was taken down stays down');

  const queue = await curator.readAll('/curator/queue');
  assert.deepEqual(namesOf(queue), ['Pending Look', 'Anonymous Look']);
  await curator.ok(`POST /curator/${queue[0].id}/approve`);
  assert.equal(namesOf(await creator.readAll('/recipes'))[0], 'Pending Look');

  const edit = { kind: 'recipe', id: 'kept', baseRevision: 1, data: { name: 'Edited' } };
  const { records } = await creator.ok('POST /sync', { changes: [edit] });
  assert.deepEqual(
    records.map(({ id, revision }) => `${id} ${revision}`),
    ['photo 2', 'deleted 3', 'kept 4'],
  );
});

test('a database from a newer version is refused', async () => {
  const db = await openDatabase(storage);
  await sql`insert into kysely_migration values ('9999-later', '2999-01-01T00:00:00.000Z')`.execute(db);
  await db.destroy();
  await assert.rejects(openDatabase(storage), /written by a newer Camera Film Recipe/);
});
