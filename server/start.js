import { buildApp } from './app.js';
import { openDatabase } from './database/index.js';
import { SetupError } from './errors.js';
import { createMediaFiles } from './media/files.js';
import { resolveSettings } from './settings.js';
import { seedStarters } from './starters/seed.js';

async function listen(app, { host, port }) {
  try {
    await app.listen({ host, port });
  } catch (error) {
    if (error.code === 'EADDRINUSE') throw new SetupError(`Port ${port} is in use. Set PORT to a free one.`);
    if (error.syscall) throw new SetupError(`Cannot listen on ${host}:${port} (${error.code}). Check HOST and PORT.`);
    throw error;
  }
  return `http://${host.includes(':') ? `[${host}]` : host}:${app.server.address().port}`;
}

/** Starts the backend. docs/server.md lists the options. */
export async function startServer(options = {}) {
  const settings = resolveSettings(options);
  const db = await openDatabase(settings);
  const files = createMediaFiles(settings.dataDir);
  let app;
  async function close() {
    await app?.close();
    await db.destroy();
  }

  try {
    await seedStarters(db);
    app = await buildApp({ db, files, settings });
    return { url: await listen(app, settings), close };
  } catch (error) {
    await close();
    throw error;
  }
}
