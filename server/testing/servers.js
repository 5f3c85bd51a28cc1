import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { startServer } from '../start.js';
import { clientOf } from './client.js';

// Set by scripts/test-postgres.sh. DATABASE_URL is never used here: it may name a database that matters.
export const POSTGRES_URL = process.env.TEST_POSTGRES_URL;

export const embeddedOnly = { skip: POSTGRES_URL && 'concerns only the embedded database' };

const MAIN = fileURLToPath(new URL('../main.js', import.meta.url));

export async function onPostgres(statement, url = POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Empty storage as `{ dataDir, databaseUrl, remove }`: on the test PostgreSQL if there is one, else for SQLite. */
export async function freshStorage({ embedded = !POSTGRES_URL } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'recipe-server-'));
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (!embedded) await onPostgres(`create database ${name}`);
  return {
    dataDir,
    databaseUrl: embedded ? '' : new URL(name, POSTGRES_URL).href,
    async remove() {
      await rm(dataDir, { recursive: true, force: true });
      if (!embedded) await onPostgres(`drop database ${name} with (force)`);
    },
  };
}

/** A server on storage of its own, with a signed-out client and a way to get a curator. */
export async function startTestServer(options) {
  const storage = await freshStorage();
  const server = await startServer({ ...storage, host: '127.0.0.1', port: 0, rateLimits: false, ...options });
  const stranger = clientOf(server.url);
  return {
    url: server.url,
    stranger,
    async registerCurator() {
      const { account, ok } = await stranger.register('Test Curator');
      await server.makeCurator(account.email);
      return clientOf(server.url, await ok('POST /auth/refresh'));
    },
    close: () => server.close().then(storage.remove),
  };
}

/** Runs server/main.js in a process of its own, through the `wrapper` command if any. `exited` gives `{ code, output }`. */
export function runMain({ dataDir, databaseUrl, wrapper = [] }, ...args) {
  const env = {
    ...process.env,
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    RATE_LIMITS: 'off',
  };
  const [program, ...rest] = [...wrapper, process.execPath, MAIN, ...args];
  const child = spawn(program, rest, { env });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
  return { child, exited: once(child, 'close').then(([code]) => ({ code, output })) };
}

/** A server process, as `{ url, pid, stop(signal) }`. */
export async function spawnServer(storage) {
  const { child, exited } = runMain(storage);
  const failed = exited.then(({ output }) => Promise.reject(new Error(`The server ended: ${output}`)));
  const [firstLines] = await Promise.race([once(child.stdout, 'data'), failed]);
  function stop(signal = 'SIGTERM') {
    child.kill(signal);
    return exited;
  }
  return { url: String(firstLines).match(/http:\S+/)[0], pid: child.pid, stop };
}

/** Fresh storage, with ways to start servers and run commands on it. All is gone when the test ends. */
export async function setUpProcesses(t) {
  const storage = await freshStorage();
  const starting = [];
  t.after(async () => {
    for (const { value } of await Promise.allSettled(starting)) await value?.stop('SIGKILL');
    await storage.remove();
  });
  function start(wrapper) {
    starting.push(spawnServer({ ...storage, wrapper }));
    return starting.at(-1);
  }
  return { storage, start, run: (...args) => runMain(storage, ...args).exited };
}
