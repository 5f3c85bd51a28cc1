import { Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';
import { byEngine } from './engines.js';
import { FIRST_SCHEMA as FIRST_ON_POSTGRES } from './migrations/0001-first-schema.postgres.js';
import { FIRST_SCHEMA as FIRST_ON_SQLITE } from './migrations/0001-first-schema.sqlite.js';
import { SYNC_HISTORY } from './migrations/0003-sync-history.js';

export const FIRST_MIGRATION = '0001-first-schema';

// Each migration is a list of statements, or a list for each engine. A released one is never edited: add another.
const MIGRATIONS = {
  [FIRST_MIGRATION]: { postgres: FIRST_ON_POSTGRES, sqlite: FIRST_ON_SQLITE },
  '0002-drop-unused': { postgres: ['drop sequence queue_positions', 'drop index records_media_ids_idx'], sqlite: [] },
  '0003-sync-history': SYNC_HISTORY,
};

const toMigration = ([name, statements]) => [
  name,
  {
    async up(db) {
      const forThisEngine = Array.isArray(statements) ? statements : byEngine(db, statements);
      for (const statement of forThisEngine) await sql.raw(statement).execute(db);
    },
  },
];

/** Runs in one transaction under a lock, so several processes may start together. */
export async function migrate(db, upTo) {
  const getMigrations = async () => Object.fromEntries(Object.entries(MIGRATIONS).map(toMigration));
  const migrator = new Migrator({ db, provider: { getMigrations } });
  const { error } = await (upTo ? migrator.migrateTo(upTo) : migrator.migrateToLatest());
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError('This database was written by a newer Camera Film Recipe. Update the server to open it.');
  }
  if (error) throw error;
}
