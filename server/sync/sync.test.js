import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../testing/servers.js';

const server = await startTestServer();
after(server.close);
const user = await server.stranger.register();

const change = (id, baseRevision, data) => ({ kind: 'recipe', id, baseRevision, data });
const record = (id, revision, data) => ({ kind: 'recipe', id, revision, data });
const sync = (since, ...changes) => user.ok('POST /sync', { since, changes });
const write = async (...parts) => (await sync(0, change(...parts))).accepted[0].revision;

test('records of each kind come back exactly as they were sent, to their account alone', async () => {
  const data = { snake_case: 'a\0b\ud800', text: '"📷"\\', nested: [{ n: -0.5 }, null] };
  const changes = ['recipe', 'photo', 'palette', 'plan'].map((kind) => ({ kind, id: 'same', baseRevision: 0, data }));
  await sync(0, ...changes);
  const { records, cursor, more } = await sync(0);
  assert.deepEqual(
    records,
    changes.map(({ kind, id }, index) => ({ kind, id, revision: index + 1, data })),
  );
  assert.deepEqual([cursor, more, (await sync(cursor)).records], [4, false, []]);
  assert.deepEqual((await (await server.stranger.register()).ok('POST /sync', {})).records, []);
});

test("an edit or a deletion of an older revision is a conflict, and the server's record stays", async () => {
  const base = await write('a', 0, { v: 1 });
  const newer = await write('a', base, { v: 2 });
  for (const stale of [change('a', base, { v: 3 }), change('a', base, null), change('a', 0, { v: 4 })]) {
    const { accepted, conflicts, records } = await sync(newer, stale);
    assert.deepEqual([accepted, conflicts, records], [[], [record('a', newer, { v: 2 })], []]);
  }
});

test('a deletion leaves a marker, and an edit that meets it can bring the record back', async () => {
  const base = await write('b', 0, { v: 1 });
  const deleted = await write('b', base, null);
  const { conflicts, records } = await sync(base, change('b', base, { v: 2 }));
  assert.deepEqual([conflicts, records], Array(2).fill([record('b', deleted, null)]));
  assert.equal(await write('b', deleted, { v: 2 }), deleted + 1);
});

test('a change sent again writes nothing, even after another device has edited on top', async () => {
  const first = await write('c', 0, { v: 1 });
  assert.equal(await write('c', 0, { v: 1 }), first);
  const second = await write('c', first, { v: 2 });
  assert.deepEqual(await sync(second, change('c', 0, { v: 1 })), {
    accepted: [{ kind: 'recipe', id: 'c', revision: first }],
    conflicts: [],
    records: [record('c', second, { v: 2 })],
    cursor: second,
    more: false,
  });
});

test('of edits that arrive together exactly one is stored', async () => {
  const base = await write('d', 0, { v: 0 });
  const answers = await Promise.all([1, 2, 3, 4, 5].map((v) => sync(base, change('d', base, { v }))));
  assert.deepEqual(answers.map(({ accepted }) => accepted.length).sort(), [0, 0, 0, 0, 1]);
});

test('a call with one bad change stores nothing and names it', async () => {
  const { cursor } = await sync(0);
  const refused = (status, field, bad) =>
    user.refused(status, field, 'POST /sync', { changes: [change('e', 0, {}), bad] });
  await refused(400, 'changes.1.kind', { ...change('f', 0, {}), kind: 'backup' });
  await refused(400, 'changes.1.id', change('e', 0, null));
  await refused(400, 'changes.1.data', change('f', 0, JSON.parse(`${'{"a":'.repeat(17)}1${'}'.repeat(17)}`)));
  await refused(413, 'changes.1.data', change('f', 0, { text: 'x'.repeat(263_000) }));
  await user.refused(409, 'since', 'POST /sync', { since: cursor + 1 });
  assert.deepEqual((await sync(cursor)).records, []);
});

test('a long history comes in pages', async () => {
  const { cursor: start } = await sync(0);
  const changes = Array.from({ length: 250 }, (_, index) => change(`many-${index}`, 0, { index }));
  await user.refused(400, 'changes', 'POST /sync', { changes });
  await sync(start, ...changes.slice(0, 200));
  const first = await sync(start, ...changes.slice(200));
  const second = await sync(first.cursor);
  assert.deepEqual([first.more, second.more], [true, false]);
  assert.deepEqual(
    [...first.records, ...second.records].map(({ id }) => id),
    changes.map(({ id }) => id),
  );
});
