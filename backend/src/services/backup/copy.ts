// Both databases hold the same columns, so rows move between them as they are.
import type { Kysely } from 'kysely';
import { existsSync } from 'node:fs';
import { copyFile, cp, rename } from 'node:fs/promises';

import { TABLE_NAMES } from '@bookkeeping/core/model';

import type { Db } from '../../db/schema';
import { dataPaths, flush, placeDurably, withDraft } from '../../files';
import { mediaPath } from '../media';

export const SESSION_TABLES = ['sessions', 'refresh_tokens'];
export const BOOK_TABLES = ['sync_clocks', 'row_versions', ...TABLE_NAMES];

// Keeps the widest table under SQLite's limit on parameters.
const ROWS_PER_INSERT = 500;

export const anyTable = (db: Db) =>
  db as unknown as Kysely<Record<string, Record<string, unknown>>>;

/** Copies one user's rows. A row that is already there stays as it is. */
export async function copyRows(from: Db, to: Db, userId: string, tables: string[]) {
  for (const table of tables) {
    const rows = await anyTable(from)
      .selectFrom(table)
      .selectAll()
      .where('user_id', '=', userId)
      .execute();
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      await anyTable(to)
        .insertInto(table)
        .values(rows.slice(start, start + ROWS_PER_INSERT))
        .onConflict((conflict) => conflict.doNothing())
        .execute();
    }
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
