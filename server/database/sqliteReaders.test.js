import assert from 'node:assert/strict';
import { statSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { freshStorage } from '../testing/servers.js';
import { openDatabase } from './index.js';
import { readerOf } from './sqlite.js';

test('readers see each commit, give each query its own answer or failure, and let the log be emptied', async (t) => {
  const storage = await freshStorage({ embedded: true });
  t.after(storage.remove);
  const db = await openDatabase(storage);
  const reader = readerOf(db);
  const read = (name) => reader.selectFrom('tags').select('uses').where('name', '=', name).executeTakeFirst();
  const counts = Array.from({ length: 20 }, (_, uses) => ({ uses }));
  for (const { uses } of counts) {
    await db
      .insertInto('tags')
      .values({ name: `tag ${uses}`, uses })
      .execute();
    assert.deepEqual(await read(`tag ${uses}`), { uses });
  }
  const refused = assert.rejects(sql`delete from tags`.execute(reader), /readonly/);
  assert.deepEqual(await Promise.all(counts.map(({ uses }) => read(`tag ${uses}`))), counts);
  await refused;
  await db.destroy();
  assert.equal(statSync(join(storage.dataDir, 'database.sqlite-wal'), { throwIfNoEntry: false })?.size ?? 0, 0);
});
