#!/usr/bin/env node
import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

import { version } from '../package.json';
import { backup, restore } from './commands/backups';
import { HELP } from './commands/help';
import { serve } from './commands/serve';
import { readConfig } from './config';
import { SetupError } from './errors';

const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

// A checkout keeps its data beside the source. An installed package is replaced by each upgrade.
const DEFAULTS = {
  WEB_DIR: inPackage('frontend/dist'),
  DATA_DIR: existsSync(inPackage('backend/src')) ? inPackage('data') : undefined,
};

async function main() {
  const { values, positionals } = parseArgs({
    strict: false,
    options: { help: { type: 'boolean', short: 'h' }, version: { type: 'boolean', short: 'v' } },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const [command = 'serve', folder, ...extra] = positionals;
  if (extra.length === 0 && Object.keys(values).length === 0) {
    const config = readConfig(process.env, DEFAULTS);
    if (command === 'serve' && !folder) return serve(config);
    if (command === 'backup') return backup(config, folder);
    if (command === 'restore') return restore(config, folder);
  }
  throw new SetupError(`Cannot run "${process.argv.slice(2).join(' ')}". See --help.`);
}

/** The operator can put these right from the message alone, such as a folder that is read-only. */
const needsNoTrace = (error: unknown): error is Error =>
  error instanceof SetupError || (error instanceof Error && 'syscall' in error);

// DATA_DIR may be a folder that others can read, and SQLite would make its files readable too.
process.umask(0o077);

try {
  await main();
} catch (error) {
  console.error(needsNoTrace(error) ? error.message : error);
  process.exitCode = 1;
}
