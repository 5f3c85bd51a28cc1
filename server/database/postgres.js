import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { SetupError } from '../errors.js';
import { connect } from './engines.js';

export async function openPostgres(connectionString) {
  if (!/^postgres(ql)?:\/\//.test(connectionString)) {
    throw new SetupError('DATABASE_URL must look like postgres://user:password@host/database.');
  }
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its next query, and the pool replaces it. Unheard, the event would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  try {
    await pool.query('select 1');
  } catch (cause) {
    await pool.end();
    throw new SetupError(`PostgreSQL could not be opened (${cause.message || cause.code}). Check DATABASE_URL.`);
  }
  return connect(new PostgresDialect({ pool }));
}
