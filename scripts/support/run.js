import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/** Keeps Expo's tools off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a command line with its output shown, and ends this script if it fails. */
export function run(command, { cwd = '.', env } = {}) {
  const { status } = spawnSync(command, {
    shell: true,
    stdio: 'inherit',
    cwd: fromRoot(cwd),
    env: { ...process.env, ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}
