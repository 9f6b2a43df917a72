import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test } from 'vitest';

import { live } from '@bookkeeping/core/model';
import { makeRow } from '@bookkeeping/core/testing';

import { startTestServer } from '../testing';

const client = makeRow('clients', { name: 'Fern Co', email: 'pay@fern.example' });
let server;

afterEach(() => server.stop());

/** An owner with Pro and one repeating invoice, pushed as an outside program would. */
async function setUp(now, schedule, { pro = true, settings = {} } = {}) {
  server = await startTestServer({ now, settings });
  const owner = await server.signUp();
  const profiles = [makeRow('profiles', { id: owner.userId })];
  await owner.post('/sync', { changes: { profiles, clients: [client] } });
  if (pro) await owner.post('/billing/purchase', { plan: 'yearly' });

  const source = {
    id: randomUUID(),
    updated_at: now,
    client_id: client.id,
    number: '100',
    status: 'sent',
    issue_date: '2026-11-01',
    due_date: '2026-11-15',
    lines: [{ description: 'Retainer', qty: 1, unit_cents: 50_000 }],
    recurrence: 'monthly',
    ...schedule,
  };
  // Moving the clock outdates an access token.
  const push = async (row) =>
    (await server.signIn(owner.email)).post('/sync', { changes: { invoices: [row] } });
  await push(source);

  async function state() {
    const invoices = live((await server.context.books.read(owner.userId, ['invoices'])).invoices);
    const repeats = invoices
      .filter(({ parent_id }) => parent_id === source.id)
      .sort((a, b) => a.issue_date.localeCompare(b.issue_date));
    const { next_run } = invoices.find(({ id }) => id === source.id);
    return { repeats, days: repeats.map(({ issue_date }) => issue_date), next_run };
  }
  async function runAt(instant) {
    server.setNow(instant);
    await server.runDailyJobs();
    return state();
  }
  return { owner, source, push, state, runAt };
}

test('a run makes one draft however often the job runs, also twice at once', async () => {
  const { state } = await setUp('2027-02-01T15:00:00Z', { next_run: '2027-02-01' });
  await Promise.all([server.runDailyJobs(), server.runDailyJobs()]);
  await server.runDailyJobs();

  expect(await state()).toMatchObject({
    next_run: '2027-03-01',
    repeats: [
      {
        number: '101',
        status: 'draft',
        issue_date: '2027-02-01',
        due_date: '2027-02-15',
        total_cents: 50_000,
        recurrence: 'none',
      },
    ],
  });
});

test('the day begins at the owner’s midnight', async () => {
  const { runAt } = await setUp('2027-01-30T15:00:00Z', { next_run: '2027-02-01' });
  expect((await runAt('2027-02-01T04:50:00Z')).days).toEqual([]);
  expect((await runAt('2027-02-01T05:10:00Z')).days).toEqual(['2027-02-01']);
});

describe('the starting day is kept', () => {
  test('monthly from January 31, run by run', async () => {
    const { runAt } = await setUp('2027-01-31T15:00:00Z', { next_run: '2027-01-31' });
    expect((await runAt('2027-01-31T16:00:00Z')).next_run).toBe('2027-02-28');
    expect((await runAt('2027-02-28T16:00:00Z')).next_run).toBe('2027-03-31');
    expect((await runAt('2027-03-31T16:00:00Z')).next_run).toBe('2027-04-30');
  });

  test.each([
    [
      { recurrence: 'quarterly', issue_date: '2026-11-30' },
      ['2027-02-28', '2027-05-30'],
      '2027-08-30',
    ],
    [
      { issue_date: '2027-01-31', next_run: '2027-02-28' },
      ['2027-02-28', '2027-03-31', '2027-04-30', '2027-05-31'],
      '2027-06-30',
    ],
    [{ recurrence: 'weekly', next_run: '2027-05-20' }, ['2027-05-20', '2027-05-27'], '2027-06-03'],
  ])('after downtime: %j', async (schedule, days, next_run) => {
    const { runAt } = await setUp('2027-01-31T15:00:00Z', schedule);
    expect(await runAt('2027-06-01T15:00:00Z')).toMatchObject({ days, next_run });
  });
});

test('an edit made offline before a run stands, and a deleted repeat does not return', async () => {
  const { source, push, runAt } = await setUp('2027-01-30T15:00:00Z', { next_run: '2027-02-01' });
  const [repeat] = (await runAt('2027-02-01T15:00:00Z')).repeats;
  const later = '2027-02-01T15:00:30.000Z';
  await push({ id: repeat.id, updated_at: later, deleted_at: later });
  await push({ ...source, updated_at: '2027-01-31T15:00:00Z', notes: 'New terms' });

  expect(await runAt('2027-02-02T15:00:00Z')).toMatchObject({ days: [], next_run: '2027-03-01' });
  expect((await runAt('2027-03-01T15:00:00Z')).repeats).toMatchObject([{ notes: 'New terms' }]);
});

test('a void invoice does not repeat', async () => {
  const { runAt } = await setUp('2027-02-01T15:00:00Z', { next_run: '2027-02-01', status: 'void' });
  expect(await runAt('2027-02-01T16:00:00Z')).toMatchObject({ days: [], next_run: null });
});

test('on the free plan, runs past three a month wait for the next month', async () => {
  const weekly = { recurrence: 'weekly', next_run: '2027-03-01' };
  const { runAt } = await setUp('2027-01-04T15:00:00Z', weekly, { pro: false });
  expect(await runAt('2027-03-30T15:00:00Z')).toMatchObject({
    days: ['2027-03-01', '2027-03-08', '2027-03-15'],
    next_run: '2027-03-22',
  });
  expect((await runAt('2027-04-01T15:00:00Z')).next_run).toBe('2027-04-05');
});

test('a large invoice that is weekly since 1990 gets a little work each run, up to the quota', async () => {
  const lines = Array(100).fill({ description: 'x'.repeat(5_000), qty: 1, unit_cents: 100 });
  const { owner } = await setUp(
    '2027-02-01T15:00:00Z',
    { lines, recurrence: 'weekly', issue_date: '1990-01-01' },
    { settings: { BOOKS_LIMIT_MB: '2', LOG_LEVEL: 'silent' } },
  );
  const rowCount = async () => (await owner.get('/sync')).body.row_count;
  const before = await rowCount();

  await server.runDailyJobs();
  expect(await rowCount()).toBe(before + 4);
  await expect(server.runDailyJobs()).rejects.toThrow('repeatInvoices');
  expect(await rowCount()).toBe(before + 4);
});
