import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { startServer } from '../start.js';
import { clientOf } from './client.js';
import { POSTGRES_URL, freshStorage, onPostgres } from './servers.js';

/** A server that can be backed up and restored as its operator would: stopped, with its folder and database copied. */
export async function startRestorableServer({ keepsPort = false, ...options } = {}) {
  const storage = await freshStorage();
  const database = storage.databaseUrl && new URL(storage.databaseUrl).pathname.slice(1);
  const backupDir = await mkdtemp(join(tmpdir(), 'recipe-backup-'));
  const start = (port = 0) => startServer({ ...storage, host: '127.0.0.1', port, rateLimits: false, ...options });
  let server = await start();

  async function copy(folders, [fromDatabase, toDatabase]) {
    await server.close();
    await rm(folders[1], { recursive: true });
    await cp(...folders, { recursive: true });
    if (POSTGRES_URL) {
      await onPostgres(`drop database if exists ${toDatabase}`);
      await onPostgres(`create database ${toDatabase} template ${fromDatabase}`);
    }
    // A browser's storage belongs to its address.
    server = await start(keepsPort ? Number(new URL(server.url).port) : 0);
  }

  return {
    get url() {
      return server.url;
    },
    /** A client that follows the server to its new port. */
    async register() {
      const session = await clientOf(server.url).register();
      const now =
        (name) =>
        (...parts) =>
          clientOf(server.url, session)[name](...parts);
      return { account: session.account, call: now('call'), ok: now('ok') };
    },
    backUp: () => copy([storage.dataDir, backupDir], [database, `${database}_backup`]),
    restore: () => copy([backupDir, storage.dataDir], [`${database}_backup`, database]),
    losePhotoFiles: () => rm(join(storage.dataDir, 'media'), { recursive: true, force: true }),
    async close() {
      await server.close();
      await Promise.all([storage.remove(), rm(backupDir, { recursive: true })]);
    },
  };
}
