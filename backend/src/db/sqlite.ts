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
import { isMainThread } from 'node:worker_threads';

import Sqlite from './sqlite-library.cjs';
import { hasCode } from '../errors';

const LOCK_WAIT_MS = 30_000;
const LONGEST_PAUSE_MS = 100;
const LOCKED = ['SQLITE_BUSY', 'SQLITE_BUSY_RECOVERY', 'SQLITE_BUSY_SNAPSHOT'];
const KEPT_STATEMENTS = 200;
// A worker thread copies its own large writes out of the log, before the main thread would have to.
const CHECKPOINT_PAGES = isMainThread ? 8_000 : 2_000;

/** Tries again while another thread or process has the lock. SQLite's own wait would block this one. */
async function whenUnlocked<T>(
  attempt: () => T | Promise<T>,
  pause: (ms: number) => Promise<void> = delay,
) {
  const start = performance.now();
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      const waited = performance.now() - start;
      if (!LOCKED.some((code) => hasCode(error, code)) || waited > LOCK_WAIT_MS) throw error;
      await pause(Math.min(1 + waited / 50, LONGEST_PAUSE_MS));
    }
  }
}

class LockingDriver extends SqliteDriver {
  private lastInLine = Promise.resolve();
  private letNextIn = () => {};

  constructor(private readonly database: SqliteDatabase) {
    super({ database });
  }

  override async acquireConnection(): Promise<DatabaseConnection> {
    const connection = await this.waitInLine();
    return {
      executeQuery: <R>(query: CompiledQuery) =>
        whenUnlocked(() => connection.executeQuery<R>(query), this.stepAside),
      streamQuery: (query, chunkSize) => connection.streamQuery(query, chunkSize),
    };
  }

  override async releaseConnection() {
    await super.releaseConnection();
    this.letNextIn();
  }

  /** Kysely alone wakes all callers at each release, which swamps a busy server. */
  private async waitInLine() {
    const ahead = this.lastInLine;
    let leave = () => {};
    this.lastInLine = new Promise((resolve) => (leave = resolve));
    await ahead;
    this.letNextIn = leave;
    return super.acquireConnection();
  }

  /** Reads need no lock, so they go ahead of a write that waits for it. */
  private readonly stepAside = async (ms: number) => {
    if (this.database.inTransaction) return delay(ms);
    await this.releaseConnection();
    await delay(ms);
    await this.waitInLine();
  };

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
  // SQLite's wait for a lock does not cover two processes that switch a new file at once.
  await whenUnlocked(() => database.pragma('journal_mode = WAL'));
  // Under WAL the default skips fsync, so a power cut could lose acknowledged rows.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // Replaced and erased rows must not linger in the file's free space.
  database.pragma('secure_delete = ON');
  database.pragma('temp_store = MEMORY');
  // A large push touches pages all over an index. Copied out less often, each is written once.
  database.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
  database.pragma('busy_timeout = 0');

  const config = { database: keepingStatements(database) };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new LockingDriver(config.database),
    createAdapter: () => new TransactionalDdlAdapter(),
  });
}
