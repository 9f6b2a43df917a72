import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.resolve(import.meta.dirname, '../..');

export const fromRoot = (...parts) => path.join(ROOT, ...parts);

/** Keeps Expo's tools off the network. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

const spawn = (command, { cwd = '.', env } = {}, stdio) =>
  spawnSync(command, {
    shell: true,
    stdio,
    maxBuffer: Infinity,
    cwd: fromRoot(cwd),
    env: { ...process.env, ...env },
  });

/** Runs a command line with its output shown, and ends this script if it fails. */
export function run(command, options) {
  const { status } = spawn(command, options, 'inherit');
  if (status !== 0) process.exit(status ?? 1);
}

/** As `run`, but the output shows only if the command fails. */
export function runQuietly(command, options) {
  const { status, stdout, stderr } = spawn(command, options, ['ignore', 'pipe', 'pipe']);
  if (status === 0) return;
  console.error(`${stdout}${stderr}This failed: ${command}`);
  process.exit(status ?? 1);
}
