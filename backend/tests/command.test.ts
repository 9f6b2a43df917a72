import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { statSync } from 'node:fs';
import { connect } from 'node:net';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { scriptEntries } from './sync/support';
import { buildBackend } from '../../scripts/build-backend.js';
import { createTestStorage, signedInClient, signUp } from '../testing';

let command: string;
beforeAll(async () => void (command = await buildBackend()));

async function newSettings() {
  const { settings, remove } = await createTestStorage();
  onTestFinished(remove);
  return { ...settings, PORT: '0' };
}

async function run(env, ...args) {
  const child = spawn(process.execPath, [command, ...args], { env });
  const [out, err, [code]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { code, output: out + err };
}

async function serve(env) {
  const child = spawn(process.execPath, [command], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  onTestFinished(() => void child.kill('SIGKILL'));
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  return { url: /http:\S+/.exec(greeting)[0], stop: () => child.kill('SIGTERM') && exited };
}

test('two servers start at once on new storage, share a sign-in, and stop cleanly', async () => {
  const settings = await newSettings();
  const [first, second] = await Promise.all([serve(settings), serve(settings)]);
  const { tokens } = await signUp(first.url);
  const user = signedInClient(second.url, tokens);
  const inWorkerThread = await user.post('/sync', { changes: { entries: scriptEntries(3_000) } });
  expect(inWorkerThread.body.results).toEqual([]);
  const { epoch } = (await user.get('/sync')).body;

  const folder = join(settings.DATA_DIR, 'copy');
  expect((await run(settings, 'backup', folder)).output).toContain('Backed up 1 account');
  expect((await run(settings, 'restore', folder)).output).toContain('Restored 1 account');
  expect((await user.get('/sync')).body.epoch).not.toBe(epoch);
  expect(statSync(join(folder, 'books.sqlite')).mode & 0o777).toBe(0o600);

  const { port, hostname } = new URL(first.url);
  const silentCaller = connect(Number(port), hostname);
  onTestFinished(() => void silentCaller.destroy());
  expect(await run({ ...settings, PORT: port })).toEqual({
    code: 1,
    output: `Port ${port} is already in use. Stop what uses it, or set PORT.\n`,
  });
  expect(await Promise.all([first.stop(), second.stop()])).toEqual([
    [0, null],
    [0, null],
  ]);
});

test.each([
  [{ PORT: 'eighty' }, [], 'PORT must be a whole number'],
  [{ DATABASE_URL: 'mysql://localhost/books' }, [], 'DATABASE_URL must be an address like'],
  [{}, ['backup'], 'No books were found in'],
  [{}, ['restore', 'nowhere'], 'is not a folder that the backup command wrote'],
  [{}, ['bakup'], 'See --help'],
])('%o %o is explained in one line', async (wrong, args, reason) => {
  const { code, output } = await run({ ...(await newSettings()), ...wrong }, ...args);
  expect([code, output.trim().split('\n')]).toEqual([1, [expect.stringContaining(reason)]]);
});
