import { sql } from 'kysely';
import { existsSync, statSync } from 'node:fs';
import { copyFile, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { isNamedUnfinished } from './backup';
import {
  BOOK_TABLES,
  copyServerFolders,
  copyFiles,
  copyRows,
  LASTING_TABLES,
  SESSION_TABLES,
} from './copy';
import type { Context } from '../../context';
import { readEpoch, startNewEpoch } from '../../db/epoch';
import { openDatabase } from '../../db/open';
import type { Db, UserRecord } from '../../db/schema';
import { anyTable } from '../../db/stream-rows';
import { SetupError } from '../../errors';
import { dataPaths, makePrivateFolder } from '../../files';
import { wasDeleted } from '../accounts/deleted-accounts';
import { recordIssuedInvoices } from '../invoices/mail-records';

/** Opens a copy, since bringing an older backup up to date must not change the backup. */
async function withBackup<T>(
  { config, log }: Context,
  source: string,
  use: (db: Db) => Promise<T>,
) {
  const { drafts } = dataPaths(config.dataDir);
  await makePrivateFolder(drafts);
  const dataDir = await mkdtemp(join(drafts, 'restore-'));
  try {
    await copyFile(dataPaths(source).database, dataPaths(dataDir).database);
    const backup = await openDatabase({ dataDir, databaseUrl: undefined }, log).catch(
      (error: Error) => {
        throw new SetupError(error.message.replace(dataDir, () => source));
      },
    );
    return await use(backup).finally(() => backup.destroy());
  } finally {
    await rm(dataDir, { recursive: true, force: true });
  }
}

/** An account that the server still has keeps today's password and devices, never older ones. */
async function restoreSignIn(backup: Db, live: Db, user: UserRecord) {
  const users = live.selectFrom('users').select('id');
  if (await users.where('id', '=', user.id).executeTakeFirst()) return;
  if (await users.where('email', '=', user.email).executeTakeFirst()) {
    throw new SetupError(
      `${user.email} has a different account here than in the backup, so nothing was restored. Delete that account, or restore into an empty database.`,
    );
  }
  await live.insertInto('users').values(user).execute();
  await copyRows(backup, live, user.id, SESSION_TABLES);
}

async function restoreAccount(backup: Db, live: Db, user: UserRecord) {
  await restoreSignIn(backup, live, user);
  await recordIssuedInvoices(live, user.id);
  for (const table of [...BOOK_TABLES, 'job_runs']) {
    await anyTable(live).deleteFrom(table).where('user_id', '=', user.id).execute();
  }
  await copyRows(backup, live, user.id, [...BOOK_TABLES, ...LASTING_TABLES]);
  // Rows that devices are yet to send back may name any of the files.
  await live
    .updateTable('media')
    .set({ unused_since: null })
    .where('user_id', '=', user.id)
    .execute();
}

/** Only the database that a backup was taken from, never restored since, knows all that was mailed. */
async function knowsAllMailSince(backup: Db, live: Db) {
  const source = await backup
    .selectFrom('server_state')
    .select('value')
    .where('name', '=', 'backup_of_epoch')
    .executeTakeFirst();
  return source?.value === (await readEpoch(live));
}

async function dropDeletedAccounts(backup: Db, dataDir: string) {
  for (const { id } of await backup.selectFrom('users').select('id').execute()) {
    if (wasDeleted(dataDir, id)) await backup.deleteFrom('users').where('id', '=', id).execute();
  }
}

/**
 * Puts the backup's accounts back in one transaction, so a server may be running. Accounts made
 * since are left alone, and those deleted since stay deleted.
 */
export async function restoreBackup(context: Context, source: string) {
  const { db, config, clock } = context;
  const { database, signingKey } = dataPaths(source);
  if (isNamedUnfinished(source)) {
    throw new SetupError(`${source} is a backup that was never finished. Use an earlier one.`);
  }
  // A server's own data folder may hold its latest rows outside the database file.
  if (!existsSync(database) || statSync(database).size === 0 || existsSync(signingKey)) {
    throw new SetupError(`${source} is not a folder that the backup command wrote.`);
  }
  return withBackup(context, source, async (backup) => {
    await copyServerFolders(source, config.dataDir);
    await dropDeletedAccounts(backup, config.dataDir);
    const copied = await copyFiles(backup, source, config.dataDir);
    const users = await backup.selectFrom('users').selectAll().execute();
    await db.transaction().execute(async (live) => {
      // Every write of books starts at its user's clock. SQLite has one writer as it is.
      if (config.databaseUrl) await sql`lock table sync_clocks in exclusive mode`.execute(live);
      const knowsAllMail = await knowsAllMailSince(backup, live);
      const mailGap = live.updateTable('users').set({ mail_known_since: clock().toISOString() });
      for (const user of users) {
        await restoreAccount(backup, live, user);
        if (!knowsAllMail) await mailGap.where('id', '=', user.id).execute();
      }
      await startNewEpoch(live);
    });
    return { accounts: users.length, ...copied };
  });
}
