import { afterAll, beforeEach, expect, test } from 'vitest';

import { FORMAT, KEPT_VERSION_DAYS, KEPT_VERSIONS } from '@bookkeeping/core/sync';

import { NOW, scriptEntry } from './support';
import { DAY_MS } from '../../src/clock';
import { startTestServer } from '../../testing';

const server = await startTestServer({ now: NOW });
afterAll(server.stop);

let user, entry;
beforeEach(async () => {
  server.setNow(NOW);
  user = await server.signUp();
  entry = scriptEntry({ rev: 'r0', amount_cents: 1_000 });
  await push(entry, { device: 'Phone' });
});

const push = (row, more = {}) => user.post('/sync', { changes: { entries: [row] }, ...more });
const edit = (count: number) =>
  push({ ...entry, rev: `r${count}`, revs: [`r${count - 1}`], amount_cents: count });
const history = async (asker = user) =>
  (await asker.get(`/sync/history/entries/${entry.id}`)).body.versions;
const keptCount = async () => {
  const kept = server.context.db.selectFrom('row_versions').where('user_id', '=', user.userId);
  return (await kept.select('rev').execute()).length;
};

test('a row’s versions come newest first, each with its device, to its owner only', async () => {
  expect(await keptCount()).toBe(0);
  await edit(1);
  await edit(1);
  expect(await history()).toMatchObject([
    { amount_cents: 1, device: null },
    { amount_cents: 1_000, device: 'Phone' },
  ]);
  expect(await history(await server.signUp())).toEqual([]);
  expect((await user.get(`/sync/history/users/${entry.id}`)).status).toBe(400);
});

test('only the latest versions are kept, and only for a year', async () => {
  for (let count = 1; count <= KEPT_VERSIONS + 3; count++) await edit(count);
  expect(await keptCount()).toBe(KEPT_VERSIONS);
  expect((await history()).at(-1).amount_cents).toBe(3);

  server.advanceClock((KEPT_VERSION_DAYS - 1) * DAY_MS);
  await server.runDailyJobs();
  expect(await keptCount()).toBe(KEPT_VERSIONS);
  server.advanceClock(2 * DAY_MS);
  await server.runDailyJobs();
  expect(await keptCount()).toBe(0);
});

test('history is erased with the account', async () => {
  await edit(1);
  await user.delete('/account');
  await server.runDailyJobs();
  expect(await keptCount()).toBe(0);
});

test('the server states its format, and stores nothing of a newer one', async () => {
  const newer = await push({ ...entry, rev: 'r1', revs: ['r0'] }, { format: FORMAT + 1 });
  expect([newer.status, newer.body.error.code]).toEqual([409, 'server_too_old']);
  expect((await user.get('/sync')).body).toMatchObject({
    format: FORMAT,
    changes: { entries: [{ rev: 'r0' }] },
  });
});

test('the 1.0.0 app is told to update as it listens, and every other pull is answered', async () => {
  const { status, body } = await user.get('/sync?wait=25&packed=true');
  expect([status, body.error.code]).toEqual([409, 'app_too_old']);
  expect(body.error.message).toContain('Update the app');

  for (const query of ['packed=true', 'wait=25', `wait=25&packed=true&format=${FORMAT}`]) {
    expect((await user.get(`/sync?${query}`)).status).toBe(200);
  }
});
