import { Migrator, sql } from 'kysely';
import { SetupError } from '../errors.js';
import { FIRST_SCHEMA } from './migrations/0001-first-schema.js';

// Each migration is a list of statements. A released one is never edited: add another.
const MIGRATIONS = { '0001-first-schema': FIRST_SCHEMA };

const toMigration = ([name, statements]) => [
  name,
  {
    async up(db) {
      for (const statement of statements) await sql.raw(statement).execute(db);
    },
  },
];

/** Runs in one transaction under a lock, so several processes may start together. */
export async function migrate(db) {
  const getMigrations = async () => Object.fromEntries(Object.entries(MIGRATIONS).map(toMigration));
  const { error } = await new Migrator({ db, provider: { getMigrations } }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message)) {
    throw new SetupError('This database was written by a newer Camera Film Recipe. Update the server to open it.');
  }
  if (error) throw error;
}
