import { CamelCasePlugin, Kysely, SqliteIntrospector } from 'kysely';

export const connect = (dialect) =>
  new Kysely({ dialect, plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })] });

/** Picks `postgres` or `sqlite`, for the few things that have no spelling common to both. */
export const byEngine = (db, { postgres, sqlite }) =>
  db.introspection instanceof SqliteIntrospector ? sqlite : postgres;
