// Runs the backend and Expo's dev server where a phone on the local network can reach them.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';

import { startBackend } from './support/backend.js';
import { EXPO_ENV, fromRoot } from './support/run.js';

const lan = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);

const url = new URL(await startBackend({ HOST: '0.0.0.0' }));
url.hostname = lan?.address ?? url.hostname;
console.log(
  `\nThe backend is at ${url.origin}, open to your whole local network over plain http.\n`,
);

spawn('npx expo start --lan', {
  shell: true,
  stdio: 'inherit',
  cwd: fromRoot('frontend'),
  env: { API_URL: url.origin, ...process.env, ...EXPO_ENV },
}).on('exit', (code) => process.exit(code ?? 0));
