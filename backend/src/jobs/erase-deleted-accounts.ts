import { sql } from 'kysely';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { batchesOf } from '@bookkeeping/core/model';

import { forEachAccount } from './for-each-account';
import type { Context } from '../context';
import { marks, runSql } from '../db/books/plain-sql';
import { STORED_SIZES } from '../db/books/row-sizes';
import { dataPaths, makePrivateFolder } from '../files';
import { wasDeleted } from '../services/accounts/deleted-accounts';

/** SQLite holds up the whole process while it deletes, so the books go a batch at a time. */
async function eraseInBatches({ db, turns }: Context, userId: string, stopping: AbortSignal) {
  for (const [table, size] of Object.entries(STORED_SIZES)) {
    async function eraseBatch() {
      stopping.throwIfAborted();
      const next = `select rowid, ${size} as bytes from ${table} where user_id = ? limit 1000`;
      const rows = await runSql<{ rowid: number; bytes: number }>(db, next, [userId]);
      const [batch] = batchesOf(rows, ({ bytes }) => bytes);
      const ids = batch?.items.map(({ rowid }) => rowid);
      return ids && runSql(db, `delete from ${table} where rowid in ${marks(ids.length)}`, ids);
    }
    while (await turns.take(userId, eraseBatch));
  }
}

async function eraseRows(context: Context, stopping: AbortSignal) {
  const { config, db } = context;
  const users = await db.selectFrom('users').select('id').execute();
  await forEachAccount(context, stopping, {
    name: 'eraseDeletedAccounts',
    userIds: users.map(({ id }) => id).filter((id) => wasDeleted(config.dataDir, id)),
    async run(userId) {
      if (!config.databaseUrl) await eraseInBatches(context, userId, stopping);
      // Every table that holds a user's data cascades from this one.
      await db.deleteFrom('users').where('id', '=', userId).execute();
    },
  });
  // SQLite's log still holds the pages as they were.
  if (!config.databaseUrl) await sql`pragma wal_checkpoint(truncate)`.execute(db);
}

async function eraseFiles({ config }: Context) {
  const { media } = dataPaths(config.dataDir);
  await makePrivateFolder(media);
  for (const userId of await readdir(media)) {
    if (!wasDeleted(config.dataDir, userId)) continue;
    await rm(join(media, userId), { recursive: true, force: true });
  }
}

export async function eraseDeletedAccounts(context: Context, stopping: AbortSignal) {
  await eraseFiles(context);
  await eraseRows(context, stopping);
}
