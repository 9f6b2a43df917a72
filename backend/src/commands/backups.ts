import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { countOf } from '@bookkeeping/core/model';

import type { Config } from '../config';
import { openContext } from '../context';
import { SetupError } from '../errors';
import { dataPaths } from '../files';
import { createBackup } from '../services/backup/backup';
import { restoreBackup } from '../services/backup/restore';

async function runOn(config: Config, service: typeof createBackup, folder: string) {
  const context = await openContext(config);
  const summary = await service(context, folder).finally(() => context.close());
  if (summary.missingFiles > 0) {
    console.warn(`${countOf(summary.missingFiles, 'file')} could not be found.`);
  }
  return `${countOf(summary.accounts, 'account')} and ${countOf(summary.files, 'file')}`;
}

const datedName = () => `backup-${new Date().toISOString().slice(0, 19).replaceAll(':', '')}`;

export async function backup(config: Config, folder = datedName()) {
  // With a setting mistyped or left out, an empty backup would pass for a good one.
  const { signingKey, database } = dataPaths(config.dataDir);
  if (!existsSync(config.databaseUrl ? signingKey : database)) {
    throw new SetupError(
      `No books were found in ${config.dataDir}. Check DATA_DIR and DATABASE_URL.`,
    );
  }
  const target = resolve(folder);
  console.log(`Backed up ${await runOn(config, createBackup, target)} to ${target}`);
}

export async function restore(config: Config, folder?: string) {
  if (!folder) throw new SetupError('Name the backup: self-employed-bookkeeping restore FOLDER');
  const restored = await runOn(config, restoreBackup, resolve(folder));
  console.log(`Restored ${restored}. Devices will send back what the backup lacked.`);
}
