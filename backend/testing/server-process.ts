import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

/** Runs the built command, as an operator would, on a free port. It can be killed outright. */
export async function spawnServer(command: string, settings: Record<string, string>) {
  const child = spawn(process.execPath, [command], {
    env: {
      NODE_ENV: 'production',
      PORT: '0',
      LOG_LEVEL: 'error',
      AUTH_RATE_LIMIT: '100000',
      ...settings,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  for await (const line of createInterface(child.stdout)) {
    const url = /running at (\S+)/.exec(line)?.[1];
    if (!url) continue;
    const kill = () => (child.kill('SIGKILL'), exited);
    setImmediate(() => child.stdout.resume());
    return { url, pid: child.pid, kill };
  }
  throw new Error('The server ended before it was ready');
}
