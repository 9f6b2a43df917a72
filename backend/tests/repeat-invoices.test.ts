import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { live } from '@bookkeeping/core/model';
import { makeRow } from '@bookkeeping/core/testing';

import { startTestServer } from '../testing';

const client = makeRow('clients', { name: 'Fern Co', email: 'pay@fern.example' });
let server;

afterEach(() => server.stop());

/** An owner with Pro and one repeating invoice, pushed as an outside program would. */
async function setUp(now, schedule, { mail = false, pro = true, clients = [client] } = {}) {
  server = await startTestServer({ now, mail });
  const owner = await server.signUp();
  const profiles = [makeRow('profiles', { id: owner.userId })];
  await owner.post('/sync', { changes: { profiles, clients } });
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

describe('auto-send', () => {
  const now = '2027-02-01T15:00:00Z';
  const schedule = { next_run: '2027-02-01', auto_send: true };
  const mailsToClient = () => server.inbox().filter(({ to }) => to === client.email);

  test('mails the PDF once and keeps it, with replies going to the owner', async () => {
    const { owner, state } = await setUp(now, schedule, { mail: true });
    await Promise.all([server.runDailyJobs(), server.runDailyJobs()]);

    const { repeats } = await state();
    expect(repeats).toMatchObject([{ status: 'sent', email_status: 'sent' }]);
    const copy = await owner.get(`/media/${repeats[0].pdf_key}`);
    expect(copy.headers.get('content-type')).toBe('application/pdf');
    expect(mailsToClient()).toHaveLength(1);
    const [{ raw }] = mailsToClient();
    expect(raw).toContain('Subject: Invoice 101 from Sample Studio');
    expect(raw).toContain(`Reply-To: ${owner.email}`);
    expect(raw).toMatch(/application\/pdf; name=Invoice-101\.pdf.*JVBERi/s);
  });

  test('attaches a web page when the PDF’s font lacks the letters', async () => {
    await setUp(now, schedule, { mail: true, clients: [{ ...client, name: '山田商店' }] });
    await server.runDailyJobs();
    expect(mailsToClient()[0].raw).toContain('name=Invoice-101.html');
  });

  test('tries again after a failure, and an edit from meanwhile does not mail it twice', async () => {
    const { push, runAt } = await setUp(now, schedule, { mail: true });
    vi.spyOn(server.context.mailer, 'send').mockRejectedValueOnce(new Error('Try later'));
    const [waiting] = (await runAt('2027-02-01T15:01:00Z')).repeats;
    expect(waiting.email_status).toBe('waiting');

    await runAt('2027-02-01T16:01:00Z');
    await push({ ...waiting, rev: 'edit', updated_at: '2027-02-01T15:30:00Z', notes: 'Thanks' });
    const { repeats } = await runAt('2027-02-01T17:01:00Z');
    expect(repeats).toMatchObject([
      { notes: 'Thanks', email_status: 'sent', pdf_key: expect.any(String) },
    ]);
    expect(mailsToClient()).toHaveLength(1);
  });

  test.each([
    ['the server sends no mail', { mail: false }],
    ['the client has no email', { mail: true, clients: [{ ...client, email: null }] }],
  ])('only marks the repeat Sent when %s', async (_case, options) => {
    const { runAt } = await setUp(now, schedule, options);
    expect((await runAt(now)).repeats).toMatchObject([{ status: 'sent', email_status: null }]);
    expect(server.inbox().filter(({ raw }) => raw.includes('Invoice'))).toEqual([]);
  });
});
