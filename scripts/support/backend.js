import { fork } from 'node:child_process';
import { once } from 'node:events';

import { buildBackend } from '../build-backend.js';

/** Starts the backend beside this script, and gives its local address once it listens. */
export async function startBackend(settings) {
  const backend = fork(await buildBackend(), {
    env: { ...process.env, ...settings },
    execArgv: [],
    stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
  });
  backend.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => backend.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => backend.kill());

  // It prints nothing until it has the port. An answer at the port could be another server's.
  await once(
    backend.stdout.on('data', (text) => process.stdout.write(text)),
    'data',
  );
  return `http://127.0.0.1:${process.env.PORT || 3000}`;
}
