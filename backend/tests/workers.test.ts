import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { NOW, scriptEntries, scriptEntry } from './sync/support';
import { Turns } from '../src/turns';
import { ThreadPool } from '../src/workers/thread-pool';
import { startTestServer } from '../testing';

const server = await startTestServer({ now: NOW });
afterAll(() => server.stop());

test('only heavy work goes to a thread, where it has the server’s clock and wakes listeners', async () => {
  const inThread = vi.spyOn(ThreadPool.prototype, 'run');
  onTestFinished(() => inThread.mockRestore());
  const user = await server.signUp();
  const push = (count) => user.post('/sync', { changes: { entries: scriptEntries(count) } });
  const estimate = async () => JSON.stringify((await user.get('/estimate/2026')).body);

  await push(2_500);
  expect(await estimate()).toContain(':2500000');
  expect(inThread).not.toHaveBeenCalled();

  const { cursor } = (await user.get('/sync')).body;
  const listening = user.get(`/sync?since=${cursor}&wait=60`);
  await push(5_000);
  expect((await listening).body.changes.entries[0].created_at).toMatch(/^2026-03-02T12:0/);
  await push(1_000);
  expect(await estimate()).toContain(':8500000');
  expect(inThread.mock.calls.map(([{ name }]) => name)).toEqual(['receivePush', 'readEstimate']);
});

test.each([
  ['time', { seconds: 0 }, 'takes longer'],
  ['heap', { heapMb: 48 }, 'more memory'],
  ['memory of any kind', { memoryMb: 1 }, 'more memory'],
])('a thread is stopped past its limit of %s', async (_limit, tighter, reason) => {
  const { config, log } = server.context;
  const pool = new ThreadPool(config, log, {
    seconds: 100,
    heapMb: 999,
    memoryMb: 999,
    ...tighter,
  });
  onTestFinished(() => pool.close());
  const { userId } = await server.signUp();
  const entries = [scriptEntry({ splits: Array(900_000).fill({}) })];
  const args = [Buffer.from(JSON.stringify({ changes: { entries } }))];

  await expect(
    pool.run({ userId, name: 'receivePush', args, clockOffsetMs: 0 }),
  ).rejects.toMatchObject({ code: 'too_heavy', message: expect.stringContaining(reason) });
});

test('an account’s work is done piece by piece, and another’s does not wait for it', async () => {
  const turns = new Turns();
  const done = [];
  const work = (userId, name) => turns.take(userId, async () => done.push(name));
  const failing = turns.take('busy', () => Promise.reject(new Error('No')));

  await Promise.allSettled([failing, work('busy', 'a'), work('busy', 'b'), work('other', 'c')]);
  expect(done).toEqual(['c', 'a', 'b']);
});

test('an account rests after long work, but not after a long wait for the database', async () => {
  const now = vi.spyOn(performance, 'now').mockReturnValue(0);
  onTestFinished(() => now.mockRestore());
  const turns = new Turns();
  const done = [];
  await Promise.all([
    turns.take('worked', async () => now.mockReturnValue(100)),
    turns.take('waited', async () => turns.noteWait('waited', 95)),
    ...['worked', 'waited'].map((userId) => turns.take(userId, async () => done.push(userId))),
  ]);
  expect(done).toEqual(['waited', 'worked']);
});
