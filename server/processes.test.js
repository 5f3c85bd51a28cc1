import assert from 'node:assert/strict';
import { readdir, utimes } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { clientOf, freshChange } from './testing/client.js';
import { POSTGRES_URL, embeddedOnly, runMain, setUpProcesses } from './testing/servers.js';

const postgresOnly = { skip: !POSTGRES_URL && 'needs PostgreSQL; run scripts/test-postgres.sh' };

async function pull(client, since = 0) {
  const { records, cursor, more } = await client.ok('POST /sync', { since });
  return more ? [...records, ...(await pull(client, cursor))] : records;
}

test('a server killed during writes restarts with everything that it acknowledged', async (t) => {
  const { start } = await setUpProcesses(t);
  let server = await start();
  const session = await clientOf(server.url).register();
  const acknowledged = { records: [], uploads: [], entries: [] };

  for (const writesBeforeKill of [25, 40]) {
    const user = clientOf(server.url, session);
    let writes = 0;
    let killed;
    async function keepWriting(list, write, limit = Infinity) {
      try {
        for (let count = 0; count < limit; count++) {
          list.push(await write());
          if (++writes >= writesBeforeKill && acknowledged.entries.length > 0) killed ??= server.stop('SIGKILL');
        }
      } catch (error) {
        if (!killed) throw error;
      }
    }
    const writeRecord = async () => (await user.ok('POST /sync', { changes: [freshChange()] })).accepted[0].id;
    await Promise.all([
      ...[1, 2, 3].map(() => keepWriting(acknowledged.records, writeRecord)),
      keepWriting(acknowledged.uploads, user.upload),
      keepWriting(acknowledged.entries, user.submit, 9),
    ]);
    await killed;
    server = await start();
  }

  const user = clientOf(server.url, session);
  const stored = new Set(
    [...(await pull(user)), ...(await user.ok('GET /creators/me/recipes')).items].map(({ id }) => id),
  );
  const ids = [...acknowledged.records, ...acknowledged.entries.map(({ id }) => id)];
  assert.deepEqual(
    ids.filter((id) => !stored.has(id)),
    [],
  );
  const photos = [...acknowledged.uploads, ...acknowledged.entries.flatMap((entry) => entry.photos)];
  for (const { url, thumbUrl } of photos) await Promise.all([user.ok(`GET ${url}`), user.ok(`GET ${thumbUrl}`)]);
  assert.equal((await user.readAll('/recipes')).length, 21);
});

test('commands work beside a running server', async (t) => {
  const { start, run } = await setUpProcesses(t);
  const { url } = await start();
  const { account } = await clientOf(url).register();
  assert.match((await run('make-curator', account.email)).output, /is now a curator/);
  const password = (await run('reset-password', account.email)).output.trim().split(' ').at(-1);
  await (await clientOf(url, { account }).signIn(password)).ok('GET /curator/queue');
});

test('a command makes no database of its own', embeddedOnly, async (t) => {
  const { storage, run } = await setUpProcesses(t);
  assert.match((await run('make-curator', 'a@example.com')).output, /no database in/);
  assert.deepEqual(await readdir(storage.dataDir), []);
});

test('a suspended server keeps its folder however old its files look, and loses nothing', embeddedOnly, async (t) => {
  const { storage, start, run } = await setUpProcesses(t);
  const server = await start();
  const user = await clientOf(server.url).register();
  await user.ok('POST /sync', { changes: [freshChange()] });

  process.kill(server.pid, 'SIGSTOP');
  for (const name of await readdir(storage.dataDir)) await utimes(join(storage.dataDir, name), 0, 0);
  const second = await run();
  assert.equal(second.code, 1);
  assert.match(second.output, /^The data in .* is in use by a running server\..*\n$/);
  assert.match((await run('make-curator', user.account.email)).output, /is now a curator/);
  process.kill(server.pid, 'SIGCONT');

  await user.ok('POST /sync', { changes: [freshChange()] });
  assert.equal((await server.stop()).code, 0);
  const again = clientOf((await start()).url, user);
  assert.equal((await pull(again)).length, 2);
  assert.equal((await again.ok('GET /creators/me')).curator, true);
});

test('a mistaken command line is answered with the usage', async () => {
  const storage = { dataDir: 'unused', databaseUrl: '' };
  const answers = await Promise.all([['nonsense'], ['make-curator']].map((args) => runMain(storage, ...args).exited));
  assert.deepEqual(
    answers.map(({ code, output }) => [code, ...output.split('\n').slice(0, 3)]),
    [
      [1, 'There is no command "nonsense".', '', 'Usage: npm run server -- [command]'],
      [1, 'make-curator takes one e-mail address.', '', 'Usage: npm run server -- [command]'],
    ],
  );
});

test('several processes share one PostgreSQL and one media folder', postgresOnly, async (t) => {
  const { start, run } = await setUpProcesses(t);
  const servers = await Promise.all([start(), start(), start()]);
  const everywhere = (session) => servers.map(({ url }) => clientOf(url, session));
  const user = await everywhere()[0].register();
  const devices = everywhere(user);
  const { email } = user.account;

  await t.test('the starters are added once, and a photo or a retry may reach any of them', async () => {
    assert.equal((await devices[1].readAll('/recipes')).length, 21);
    const body = await devices[0].submission({ requestId: 'once' });
    const entries = await Promise.all(devices.map((device) => device.ok('POST /recipes', body)));
    assert.deepEqual(entries, Array(3).fill(entries[0]));
    for (const device of devices) await device.ok(`GET ${entries[0].photos[0].url}`);
  });

  await t.test('a device that reads while others write misses no revision', async () => {
    const seen = [];
    const catchUp = async () =>
      seen.push(...(await pull(devices[0], seen.at(-1) ?? 0)).map(({ revision }) => revision));
    let writing = true;
    const writes = Array.from({ length: 150 }, (_, index) =>
      devices[index % 3].ok('POST /sync', { changes: [freshChange()] }),
    );
    const written = Promise.all(writes).finally(() => (writing = false));
    while (writing) await catchUp();
    await written.then(catchUp);
    assert.deepEqual(
      seen,
      Array.from(writes, (_, index) => index + 1),
    );
  });

  await t.test('commands run beside them, and a dropped role or a reset password holds at once', async () => {
    await run('make-curator', email);
    await devices[1].refused(403, undefined, 'GET /curator/queue');
    const curators = everywhere(await user.ok('POST /auth/refresh'));
    const [{ id }] = await curators[1].readAll('/curator/queue');
    await Promise.all(curators.map((curator) => curator.ok(`POST /curator/${id}/approve`)));
    assert.equal((await devices[2].readAll('/recipes')).length, 22);
    await run('drop-curator', email);
    await curators[2].refused(403, undefined, 'GET /curator/queue');
    await run('reset-password', email);
    await devices[2].refused(401, undefined, 'GET /creators/me');
    assert.match((await run('make-curator', 'nobody@example.com')).output, /No account has the e-mail/);
  });
});
