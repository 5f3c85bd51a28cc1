import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { startServer } from '../../server/start.js';

export const WEB_ROOT = fileURLToPath(new URL('../../dist', import.meta.url));

/** The real backend with the built web app, on a free port and a throwaway database. */
export async function startThrowawayServer({ webRoot = WEB_ROOT } = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'camera-film-recipe-'));
  const server = await startServer({
    port: 0,
    host: '127.0.0.1',
    dataDir,
    databaseUrl: '',
    webRoot,
    rateLimits: false,
  });
  return {
    ...server,
    async close() {
      await server.close();
      await rm(dataDir, { recursive: true });
    },
  };
}

/** A Playwright fixture: one such server for each worker. */
export const serverFixture = () => [
  async ({}, use) => {
    const server = await startThrowawayServer();
    await use(server);
    await server.close();
  },
  { scope: 'worker', timeout: 180_000 },
];
