import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { serve } from './commands/serve';
import { readConfig } from './config';
import { SetupError } from './errors';

const inPackage = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

// A checkout keeps its data beside the source. An installed package is replaced by each upgrade.
const DEFAULTS = {
  WEB_DIR: inPackage('frontend/dist'),
  DATA_DIR: existsSync(inPackage('backend/src')) ? inPackage('data') : undefined,
};

try {
  await serve(readConfig(process.env, DEFAULTS));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
