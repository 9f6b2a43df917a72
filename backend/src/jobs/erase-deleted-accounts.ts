import { sql } from 'kysely';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { Context } from '../context';
import { dataPaths, makePrivateFolder } from '../files';
import { wasDeleted } from '../services/accounts/deleted-accounts';

async function eraseRows({ config, db }: Context) {
  const users = await db.selectFrom('users').select('id').execute();
  const deleted = users.filter(({ id }) => wasDeleted(config.dataDir, id));
  // Every table that holds a user's data cascades from this one.
  for (const { id } of deleted) await db.deleteFrom('users').where('id', '=', id).execute();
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

export async function eraseDeletedAccounts(context: Context) {
  await eraseRows(context);
  await eraseFiles(context);
}
