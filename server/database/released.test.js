import assert from 'node:assert/strict';
import { mkdir, readFile, readdir, rename, writeFile } from 'node:fs/promises';
import { hostname } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { PGlite } from '@electric-sql/pglite';
import { sql } from 'kysely';
import { startServer } from '../start.js';
import { clientOf } from '../testing/client.js';
import { embeddedOnly, freshStorage, onPostgres } from '../testing/servers.js';
import { openDatabase } from './index.js';

const storage = await freshStorage();
after(storage.remove);

/** Loads a dump into the engine that version 0.1.0 used, and returns its rows by table. */
async function restore(dump) {
  if (storage.databaseUrl) return onPostgres(dump, storage.databaseUrl);
  const pglite = await PGlite.create(join(storage.dataDir, 'database'));
  await pglite.exec(dump);
  const { rows } = await pglite.query(`select tablename from pg_tables where schemaname = 'public'`);
  const tables = {};
  for (const { tablename } of rows) tables[tablename] = (await pglite.query(`table public.${tablename}`)).rows;
  await pglite.close();
  return tables;
}

const released = await restore(await readFile(new URL('../../samples/server/0.1.0.sql', import.meta.url), 'utf8'));

async function folderWith(t, names) {
  const folder = await freshStorage();
  t.after(folder.remove);
  await mkdir(join(folder.dataDir, 'database'));
  for (const name of names) await writeFile(join(folder.dataDir, name), '');
  return folder;
}

const foldersIn = async ({ dataDir }) =>
  (await readdir(dataDir, { withFileTypes: true })).filter((item) => item.isDirectory()).map(({ name }) => name);

const namesOf = (entries) => entries.map(({ recipe }) => recipe.name);

test('every row of a PGlite folder reaches SQLite, even after an upgrade was cut short', embeddedOnly, async () => {
  await rename(join(storage.dataDir, 'database'), join(storage.dataDir, 'database-0.1.copying'));
  await writeFile(join(storage.dataDir, 'database.sqlite'), 'half');
  const db = await openDatabase(storage);
  for (const [table, rows] of Object.entries(released).filter(([name]) => !name.startsWith('kysely'))) {
    const columns = Object.keys(rows[0] ?? {}).filter((name) => name !== 'terms');
    const texts = (list) => list.map((row) => JSON.stringify(row)).sort();
    const pick = (row) => columns.map((name) => row[name]);
    const copied = await sql`select * from ${sql.table(table)}`.execute(db.withoutPlugins());
    assert.deepEqual(texts(copied.rows.map(pick)), texts(rows.map(pick)), table);
  }
  await db.destroy();
  assert.deepEqual(await foldersIn(storage), ['database-0.1']);
});

test('a PGlite folder is left alone while the server of version 0.1.0 runs on it', embeddedOnly, async (t) => {
  for (const holder of [`${encodeURIComponent(hostname())}-${process.ppid}`, 'another-host-1']) {
    const folder = await folderWith(t, [`holder-${holder}`, 'database.lock']);
    await assert.rejects(openDatabase(folder), /in use by a running server/);
    assert.ok((await readdir(folder.dataDir)).includes('database'));
  }
});

test('a PGlite folder that was never finished is dropped', embeddedOnly, async (t) => {
  const folder = await folderWith(t, ['database.unfinished']);
  await (await openDatabase(folder)).destroy();
  assert.deepEqual(await foldersIn(folder), []);
});

test('a PGlite folder is never hidden by a newer database, or taken for empty', embeddedOnly, async (t) => {
  await assert.rejects(openDatabase(await folderWith(t, ['database.sqlite'])), /Move away the one/);
  await assert.rejects(openDatabase(await folderWith(t, [])), /cannot be read/);
});

test('the database of version 0.1.0 opens with its accounts, library, queue and records', async (t) => {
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
