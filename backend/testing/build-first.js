// Vitest runs the server from its source, but its worker threads from the build.
import { buildBackend } from '../../scripts/build-backend.js';

export async function setup() {
  await buildBackend();
}
