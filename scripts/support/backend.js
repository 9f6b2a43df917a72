import { fork } from 'node:child_process';
import { setTimeout } from 'node:timers/promises';

import { buildBackend } from '../build-backend.js';

/** Starts the backend beside this script, and gives its local address once it answers. */
export async function startBackend(settings) {
  const backend = fork(await buildBackend(), {
    env: { ...process.env, ...settings },
    execArgv: [],
    stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
  });
  backend.on('exit', (code) => process.exit(code ?? 1));
  process.on('exit', () => backend.kill());
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => backend.kill());

  const url = `http://127.0.0.1:${process.env.PORT || 3000}`;
  do await setTimeout(500);
  while (!(await fetch(`${url}/health`).catch(() => undefined))?.ok);
  return url;
}
