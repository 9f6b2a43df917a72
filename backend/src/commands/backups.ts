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
  // With a mistyped DATA_DIR, an empty backup would pass for a good one.
  if (!existsSync(dataPaths(config.dataDir).signingKey)) {
    throw new SetupError(`No server has kept data in ${config.dataDir}. Check DATA_DIR.`);
  }
  const target = resolve(folder);
  console.log(`Backed up ${await runOn(config, createBackup, target)} to ${target}`);
}

export async function restore(config: Config, folder?: string) {
  if (!folder) throw new SetupError('Name the backup: self-employed-bookkeeping restore FOLDER');
  const restored = await runOn(config, restoreBackup, resolve(folder));
  console.log(`Restored ${restored}. Devices will send back what the backup lacked.`);
}
