import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname } from 'node:path';

import { BOOK_TABLES, copyServerFolders, copyFiles, copyRows, SESSION_TABLES } from './copy';
import type { Context } from '../../context';
import { openDatabase } from '../../db/open';
import type { Db } from '../../db/schema';
import { SetupError } from '../../errors';
import { flush } from '../../files';
import { wasDeleted } from '../accounts/deleted-accounts';

const isInUse = (path: string) =>
  existsSync(path) && (!statSync(path).isDirectory() || readdirSync(path).length > 0);

/** Reads one snapshot, so that a server may go on writing meanwhile. */
const copyAccounts = ({ db, config }: Context, backup: Db) =>
  db
    .transaction()
    .setAccessMode('read only')
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const all = await snapshot.selectFrom('users').selectAll().execute();
      const users = all.filter(({ id }) => !wasDeleted(config.dataDir, id));
      for (const user of users) {
        await backup.transaction().execute(async (copy) => {
          await copy.insertInto('users').values(user).execute();
          await copyRows(snapshot, copy, user.id, [...SESSION_TABLES, ...BOOK_TABLES, 'media']);
        });
      }
      return users.length;
    });

async function fillBackup(context: Context, folder: string) {
  const backup = await openDatabase({ dataDir: folder, databaseUrl: undefined }, context.log);
  try {
    const accounts = await copyAccounts(context, backup);
    const copied = await copyFiles(backup, context.config.dataDir, folder);
    await copyServerFolders(context.config.dataDir, folder);
    return { accounts, ...copied };
  } finally {
    await backup.destroy();
  }
}

/** Writes a folder with an SQLite database and the files. It takes its name only when complete. */
export async function createBackup(context: Context, target: string) {
  if (isInUse(target)) throw new SetupError(`${target} already exists. Name a new folder.`);
  await mkdir(dirname(target), { recursive: true });
  const draft = await mkdtemp(`${target}.partial-`);
  try {
    const summary = await fillBackup(context, draft);
    await rename(draft, target);
    await flush(dirname(target));
    return summary;
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}
