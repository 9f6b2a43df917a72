// Bundled as a release is, the test server starts several times faster than from its source.
import { pathToFileURL } from 'node:url';

import { buildBackend } from '../../scripts/build-backend.js';

const command = await buildBackend('backend/testing/backend-process.ts', 'backend/testing/dist');
await import(pathToFileURL(command));
