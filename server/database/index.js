import { openEmbedded } from './embedded.js';
import { migrate } from './migrate.js';
import { openPostgres } from './postgres.js';

/** The migrated database: PostgreSQL when there is a `databaseUrl`, else SQLite inside `dataDir`. */
export async function openDatabase({ dataDir, databaseUrl }) {
  const db = await (databaseUrl ? openPostgres(databaseUrl) : openEmbedded(dataDir));
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
