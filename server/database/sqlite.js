// Kysely over SQLite, taking and giving the same values as it does over PostgreSQL.
import { randomUUID } from 'node:crypto';
import { chmodSync } from 'node:fs';
import { DatabaseSync } from '@photostructure/sqlite';
import { CompiledQuery, SqliteAdapter, SqliteDriver, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';
import { connect } from './engines.js';
import { isDiskFull } from './faults.js';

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

const DECODERS = { boolean: Boolean, json: JSON.parse, timestamptz: (text) => new Date(text) };

function encode(value) {
  if (typeof value === 'boolean') return Number(value);
  if (value instanceof Date) return value.toISOString();
  return Array.isArray(value) ? JSON.stringify(value) : value;
}

/** A statement in the shape that Kysely's SQLite driver expects. */
function prepare(database, text) {
  const statement = database.prepare(text);
  return {
    reader: statement.columns().length > 0,
    run: (values) => statement.run(...values.map(encode)),
    all(values) {
      const rows = statement.all(...values.map(encode));
      for (const { name, type } of statement.columns()) {
        const decode = DECODERS[type];
        if (!decode) continue;
        for (const row of rows) row[name] = row[name] === null ? null : decode(row[name]);
      }
      return rows;
    },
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

// A transaction takes the file's one write lock as it begins, which does the work of PostgreSQL's row locks.
class Driver extends SqliteDriver {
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

export function openSqlite(path) {
  const config = { database: openFile(path) };
  return connect({
    createAdapter: () => new Adapter(),
    createDriver: () => new Driver(config),
    createIntrospector: (db) => new SqliteIntrospector(db),
    createQueryCompiler: () => new CompilerWithoutRowLocks(),
  });
}
