import { existsSync, readdirSync, statSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import {
  BOOK_TABLES,
  copyServerFolders,
  copyFiles,
  copyRows,
  LASTING_TABLES,
  SESSION_TABLES,
} from './copy';
import type { Context } from '../../context';
import { readEpoch } from '../../db/epoch';
import { openDatabase } from '../../db/open';
import type { Db } from '../../db/schema';
import { inSnapshot } from '../../db/snapshot';
import { SetupError } from '../../errors';
import { dataPaths, flush, placeDurably } from '../../files';
import { wasDeleted } from '../accounts/deleted-accounts';

const isInUse = (path: string) =>
  existsSync(path) && (!statSync(path).isDirectory() || readdirSync(path).length > 0);

/** Reads one snapshot, so that a server may go on writing meanwhile. */
const copyAccounts = ({ db, config }: Context, backup: Db) =>
  inSnapshot(db, async (snapshot) => {
    const value = await readEpoch(snapshot);
    await backup.insertInto('server_state').values({ name: 'backup_of_epoch', value }).execute();
    const all = await snapshot.selectFrom('users').selectAll().execute();
    const users = all.filter(({ id }) => !wasDeleted(config.dataDir, id));
    for (const user of users) {
      await backup.transaction().execute(async (copy) => {
        await copy.insertInto('users').values(user).execute();
        await copyRows(snapshot, copy, user.id, [
          ...SESSION_TABLES,
          ...BOOK_TABLES,
          ...LASTING_TABLES,
        ]);
      });
    }
    return users.length;
  });

async function copyEverything(context: Context, backup: Db, folder: string) {
  const accounts = await copyAccounts(context, backup);
  const copied = await copyFiles(backup, context.config.dataDir, folder);
  await copyServerFolders(context.config.dataDir, folder);
  return { accounts, ...copied };
}

/** The database moves in last, so what a killed backup leaves restores under no name. */
async function fillBackup(context: Context, folder: string) {
  const dataDir = await mkdtemp(join(folder, 'unfinished-'));
  const backup = await openDatabase({ dataDir, databaseUrl: undefined }, context.log);
  const summary = await copyEverything(context, backup, folder).finally(() => backup.destroy());
  const { database } = dataPaths(folder);
  await placeDurably(database, () => rename(dataPaths(dataDir).database, database));
  await rm(dataDir, { recursive: true });
  return summary;
}

/** Release 1.0.0 wrote the database first, so only the name tells what it left unfinished. */
export const isNamedUnfinished = (folder: string) => /\.partial-[a-z0-9]{6}$/i.test(folder);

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
