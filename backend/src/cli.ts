import { fileURLToPath } from 'node:url';

import { serve } from './commands/serve';
import { readConfig } from './config';
import { SetupError } from './errors';

const BUILT_WEB_CLIENT = fileURLToPath(new URL('../../frontend/dist', import.meta.url));

try {
  await serve(readConfig({ WEB_DIR: BUILT_WEB_CLIENT, ...process.env }));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exitCode = 1;
}
