// Both databases hold the same columns, so rows move between them as they are.
import { existsSync } from 'node:fs';
import { copyFile, cp, rename } from 'node:fs/promises';

import { BATCH_BYTES, TABLE_NAMES } from '@bookkeeping/core/model';

import { marks, runSql } from '../../db/books/plain-sql';
import type { Db } from '../../db/schema';
import { streamRows, type StoredRow } from '../../db/stream-rows';
import { dataPaths, flush, placeDurably, withDraft } from '../../files';
import { mediaPath } from '../media';

export const SESSION_TABLES = ['sessions', 'refresh_tokens'];
export const BOOK_TABLES = ['sync_clocks', 'row_versions', ...TABLE_NAMES];

/** A restore adds to these, and takes nothing from them. */
export const LASTING_TABLES = ['media', 'mail_records'];

const ROWS_AT_ONCE = 100;

async function insertRows(db: Db, table: string, rows: StoredRow[]) {
  if (!rows[0]) return;
  const names = Object.keys(rows[0]);
  const values = Array(rows.length).fill(marks(names.length)).join();
  await runSql(
    db,
    `insert into ${table} ("${names.join('","')}") values ${values} on conflict do nothing`,
    ([] as unknown[]).concat(...rows.map(Object.values)),
  );
}

/** Copies one user's rows. A row that is already there stays as it is. */
export async function copyRows(from: Db, to: Db, userId: string, tables: string[]) {
  for (const table of tables) {
    const rows: StoredRow[] = [];
    let bytes = 0;
    for await (const row of streamRows(from, table, userId)) {
      for (const value of Object.values(row)) if (typeof value === 'string') bytes += value.length;
      if (rows.push(row) < ROWS_AT_ONCE && bytes < BATCH_BYTES) continue;
      await insertRows(to, table, rows.splice(0));
      bytes = 0;
    }
    await insertRows(to, table, rows);
  }
}

/** Copies the files that `db` lists and the target lacks, and counts those that the source lacks. */
export async function copyFiles(db: Db, fromDir: string, toDir: string) {
  const files = await db.selectFrom('media').select(['user_id', 'sha256']).distinct().execute();
  let missingFiles = 0;
  for (const file of files) {
    const [source, target] = [mediaPath(fromDir, file), mediaPath(toDir, file)];
    if (existsSync(target)) continue;
    if (!existsSync(source)) missingFiles++;
    else await withDraft(toDir, '', (draft) => copyWhole(source, draft, target));
  }
  return { files: files.length - missingFiles, missingFiles };
}

async function copyWhole(source: string, draft: string, target: string) {
  await copyFile(source, draft);
  await flush(draft);
  await placeDurably(target, () => rename(draft, target));
}

/** Copies the marks of deleted accounts and the operator's tax tables, replacing none. */
export async function copyServerFolders(fromDir: string, toDir: string) {
  for (const folder of ['deletedAccounts', 'taxTables'] as const) {
    const [from, to] = [dataPaths(fromDir)[folder], dataPaths(toDir)[folder]];
    if (!existsSync(from)) continue;
    await cp(from, to, { recursive: true, force: false, dereference: true });
    await flush(to);
  }
}
