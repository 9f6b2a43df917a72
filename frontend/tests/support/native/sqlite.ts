// expo-sqlite's native half on a real SQLite, so that its JavaScript half runs unchanged.
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import Database from '@bookkeeping/backend/sqlite';

import { device } from '../device';

class NativeStatement {
  statement;
  rows = [];

  async runAsync(_database, values, blobs, positional) {
    const named = Object.entries({ ...values, ...blobs });
    const bound = positional
      ? named.map(([, value]) => value)
      : Object.fromEntries(named.map(([name, value]) => [name.slice(1), value]));

    if (!this.statement.reader) {
      const { changes, lastInsertRowid } = this.statement.run(bound);
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    this.rows = this.statement.raw().all(bound);
    return { changes: 0, lastInsertRowId: 0, firstRowValues: this.rows.shift() ?? [] };
  }

  stepAsync = async () => this.rows.shift() ?? null;
  getAllAsync = async () => this.rows.splice(0);
  getColumnNamesAsync = async () =>
    this.statement.reader ? this.statement.columns().map(({ name }) => name) : [];
  finalizeAsync = async () => {};
}

const open = new Set<NativeDatabase>();

class NativeDatabase {
  constructor(file) {
    this.database = new Database(file);
    open.add(this);
  }

  initAsync = async () => {};
  isInTransactionAsync = async () => this.database.inTransaction;

  async execAsync(source) {
    // SQLite takes a limit under the file's size to mean that size.
    this.database.pragma(`max_page_count = ${device.diskIsFull ? 1 : 1_000_000}`);
    this.database.exec(source);
  }

  async closeAsync() {
    this.database.close();
    open.delete(this);
  }

  async prepareAsync(target, source) {
    target.statement = this.database.prepare(source);
  }
}

export default {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: device.folder('SQLite'),
  ensureDatabasePathExistsAsync: async (file) => mkdirSync(path.dirname(file), { recursive: true }),
  async deleteDatabaseAsync(file) {
    if ([...open].some(({ database }) => database.name === file)) {
      throw new Error(`Unable to delete ${file}, which is open`);
    }
    rmSync(file);
  },
};
