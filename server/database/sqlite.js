// Kysely over SQLite, taking and giving the same values as it does over PostgreSQL.
import { randomUUID } from 'node:crypto';
import { chmodSync } from 'node:fs';
import { DatabaseSync } from '@photostructure/sqlite';
import { CompiledQuery, SqliteAdapter, SqliteDriver, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { connect } from './engines.js';
import { isDiskFull } from './faults.js';
import { createReadDriver } from './sqliteReaders.js';
import { decodeRows, encodeValue } from './sqliteValues.js';

const BUSY_TIMEOUT_MS = 5000;
const MAX_KEPT_STATEMENTS = 300;

const PRAGMAS = [
  // Readers, such as a command beside the server, do not wait for a writer.
  'journal_mode = wal',
  // A commit returns only once it is on the disk. macOS needs the second for that.
  'synchronous = full',
  'fullfsync = on',
  'foreign_keys = on',
  `journal_size_limit = ${16 * 1024 * 1024}`,
  // Reads go on when the disk is full.
  'temp_store = memory',
  // In KiB.
  `cache_size = -${64 * 1024}`,
];

/** A statement in the shape that Kysely's SQLite driver expects. */
function prepare(database, text) {
  const statement = database.prepare(text);
  return {
    reader: statement.columns().length > 0,
    run: (values) => statement.run(...values.map(encodeValue)),
    all: (values) => decodeRows(statement.all(...values.map(encodeValue)), statement.columns()),
  };
}

function openFile(path) {
  const database = new DatabaseSync(path, { timeout: BUSY_TIMEOUT_MS });
  try {
    // It holds password hashes and the signing secret. SQLite gives its log the same mode.
    chmodSync(path, 0o600);
    for (const pragma of PRAGMAS) database.exec(`pragma ${pragma}`);
  } catch (error) {
    database.close();
    throw error;
  }
  database.function('now', () => new Date().toISOString());
  database.function('gen_random_uuid', () => randomUUID());

  const statements = new Map();
  return {
    prepare(text) {
      if (statements.size >= MAX_KEPT_STATEMENTS) statements.clear();
      if (!statements.has(text)) statements.set(text, prepare(database, text));
      return statements.get(text);
    },
    // A full disk ends a transaction by itself. Kysely asks this, so as not to roll back a second time.
    get inTransaction() {
      return database.isTransaction;
    },
    close() {
      try {
        // Leaves all the data in the one file. The log stays valid when there is no room for that.
        database.exec('pragma wal_checkpoint(truncate)');
      } catch (error) {
        if (!isDiskFull(error)) throw error;
      } finally {
        database.close();
      }
    },
  };
}

class Driver extends SqliteDriver {
  #reader;

  constructor(config, reader) {
    super(config);
    this.#reader = reader;
  }

  // The readers go first, so that the log can be folded into the file.
  async destroy() {
    await this.#reader.destroy();
    await super.destroy();
  }

  // A transaction takes the file's one write lock as it begins, which does the work of PostgreSQL's row locks.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

// Kysely assumes otherwise, and a migration that was killed would be left half done.
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const connectThrough = (driver) =>
  connect({
    createAdapter: () => new Adapter(),
    createDriver: () => driver,
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
  });

const readers = new WeakMap();

export function openSqlite(path) {
  const reader = connectThrough(createReadDriver({ path, timeout: BUSY_TIMEOUT_MS }));
  const db = connectThrough(new Driver({ database: openFile(path) }, reader));
  readers.set(db, reader);
  return db;
}

/** The database for a long read outside a transaction. PostgreSQL has processes of its own for that. */
export const readerOf = (db) => readers.get(db) ?? db;
