import { setCurator } from './accounts/admin.js';
import { openSessions } from './accounts/sessions.js';
import { buildApp } from './app.js';
import { openDatabase } from './database/index.js';
import { lockFolder } from './database/lock.js';
import { SetupError } from './errors.js';
import { startHousekeeping } from './housekeeping.js';
import { createMediaStore } from './media/store.js';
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

/** Starts the backend, and returns `{ url, close, makeCurator(email) }`. docs/server.md lists the options. */
export async function startServer(options = {}) {
  const settings = resolveSettings(options);
  // Only PostgreSQL is shared between servers.
  const unlock = settings.databaseUrl ? null : lockFolder(settings.dataDir, 'server');
  let db, app, stopHousekeeping;
  async function close() {
    await app?.close();
    await stopHousekeeping?.();
    await db?.destroy();
    unlock?.();
  }

  try {
    db = await openDatabase(settings);
    await seedStarters(db);
    const services = { db, sessions: await openSessions(db), media: createMediaStore(db, settings.dataDir) };
    app = await buildApp(services, settings);
    const url = await listen(app, settings);
    stopHousekeeping = startHousekeeping(services, app.log);
    return { url, close, makeCurator: (email) => setCurator(db, email, true) };
  } catch (error) {
    await close();
    throw error;
  }
}
