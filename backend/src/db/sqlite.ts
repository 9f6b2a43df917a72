import {
  CompiledQuery,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
  type DatabaseConnection,
  type Dialect,
  type SqliteDatabase,
  type TransactionSettings,
} from 'kysely';
import { setTimeout as delay } from 'node:timers/promises';

import Sqlite from './sqlite-library.cjs';
import { hasCode } from '../errors';

const LOCK_WAIT_MS = 30_000;
const KEPT_STATEMENTS = 200;
const CHECKPOINT_PAGES = 8_000;

class LockingDriver extends SqliteDriver {
  private lastInLine = Promise.resolve();
  private letNextIn = () => {};

  /** Callers wait in line. Kysely alone wakes them all at each release, which swamps a busy server. */
  override async acquireConnection() {
    const ahead = this.lastInLine;
    let leave = () => {};
    this.lastInLine = new Promise((resolve) => (leave = resolve));
    await ahead;
    this.letNextIn = leave;
    return super.acquireConnection();
  }

  override async releaseConnection() {
    await super.releaseConnection();
    this.letNextIn();
  }

  /** A plain `begin` that reads and then writes fails at once if another process wrote meanwhile. */
  override async beginTransaction(connection: DatabaseConnection, settings?: TransactionSettings) {
    const begin = settings?.accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }
}

/** Migrating in a transaction makes it all or nothing, and makes a second process wait its turn. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

/** SQLite's own wait for a lock does not cover two processes that switch a new file at once. */
async function switchToWal(database: Sqlite.Database) {
  const deadline = Date.now() + LOCK_WAIT_MS;
  for (;;) {
    try {
      return database.pragma('journal_mode = WAL');
    } catch (error) {
      if (!hasCode(error, 'SQLITE_BUSY') || Date.now() > deadline) throw error;
      await delay(20);
    }
  }
}

/** Preparing a statement takes longer than running it, and Kysely prepares on every call. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    prepare(sql) {
      if (kept.size > KEPT_STATEMENTS) kept.clear();
      const statement = kept.get(sql) ?? database.prepare(sql);
      kept.set(sql, statement);
      return statement;
    },
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

export async function sqliteDialect(file: string): Promise<Dialect> {
  const database = new Sqlite(file, { timeout: LOCK_WAIT_MS });
  await switchToWal(database);
  // Under WAL the default skips fsync, so a power cut could lose acknowledged rows.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Replaced and erased rows must not linger in the file's free space.
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  // A large push touches pages all over an index. Copied out less often, each is written once.
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);

  const config = { database: keepingStatements(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config),
    createAdapter: () => new TransactionalDdlAdapter(),
  });
}
