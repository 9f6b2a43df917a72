import { expect, onTestFinished, test } from 'vitest';

import { makeRow } from '@bookkeeping/core/testing';

import { HOUR_MS } from '../src/clock';
import { scheduleJobs } from '../src/jobs';
import { forEachAccount } from '../src/jobs/for-each-account';
import { startServer } from '../src/server';
import { newEmail, startTestServer } from '../testing';

async function setUp() {
  const server = await startTestServer();
  onTestFinished(server.stop);
  const [troubled, healthy] = [(await server.signUp()).userId, (await server.signUp()).userId];
  const runJob = (run, basis?) =>
    forEachAccount(server.context, new AbortController().signal, {
      name: 'sample',
      userIds: [troubled, healthy],
      basis,
      run,
    });
  return { server, troubled, healthy, runJob };
}

test('a job that fails for one account backs off there, and goes on for the others', async () => {
  const { server, troubled, healthy, runJob } = await setUp();
  const hoursRun = { [troubled]: [], [healthy]: [] };
  for (let hour = 0; hour < 12; hour++) {
    await runJob(async (userId) => {
      hoursRun[userId].push(hour);
      if (userId === troubled) throw new Error('No');
    }).catch(() => {});
    server.advanceClock(HOUR_MS);
  }
  expect([hoursRun[troubled], hoursRun[healthy].length]).toEqual([[0, 1, 2, 4, 9], 12]);
});

test('a run that never ends, as when it kills the server, is not started again at once', async () => {
  const { troubled, healthy, runJob } = await setUp();
  const started = [];
  const run = async (userId) =>
    started.push(userId) && userId === troubled && new Promise(() => {});
  void runJob(run);
  await expect.poll(() => started, { timeout: 20_000 }).toHaveLength(2);

  await runJob(run);
  expect(started.filter((userId) => userId !== healthy)).toEqual([troubled]);
});

test('an account that is done is left alone until the job’s basis changes', async () => {
  const { runJob } = await setUp();
  const bases = [];
  for (const basis of ['a', 'a', 'b']) await runJob(async () => bases.push(basis), basis);
  expect(bases).toEqual(['a', 'a', 'b', 'b']);
});

test('stopping does not wait for a silent mail server, and that mail is not sent again', async () => {
  const server = await startTestServer({ now: '2027-02-01T15:00:00Z', mail: true });
  onTestFinished(server.stop);
  const user = await server.signUp();
  await server.confirmEmail(user);
  const client = makeRow('clients', { email: newEmail() });
  // A word this long goes as a web page, which spares the test a worker thread.
  const repeating = {
    recurrence: 'monthly',
    next_run: '2027-01-01',
    auto_send: true,
    notes: 'x'.repeat(2_000),
  };
  const invoices = [makeRow('invoices', { client_id: client.id, ...repeating })];
  const profiles = [makeRow('profiles', { id: user.userId })];
  await user.post('/sync', { changes: { profiles, clients: [client], invoices } });
  const mails = () => server.inbox().filter(({ to }) => to === client.email);

  server.mailServer.onTaken = () => new Promise(() => {});
  const { config, clock } = server.context;
  const second = await startServer({ ...config, logLevel: 'silent' }, { clock });
  const jobs = scheduleJobs(second.context);
  await expect.poll(mails, { timeout: 20_000 }).toHaveLength(1);
  await second.stop(jobs.stop());
  expect(mails()).toHaveLength(1);

  server.mailServer.onTaken = () => {};
  await server.runDailyJobs();
  const stored = (await user.get('/sync')).body.changes.invoices;
  expect(stored.flatMap((each) => each.email_problem ?? each.email_status ?? []).sort()).toEqual([
    'sent',
    'unclear',
  ]);
  expect(mails()).toHaveLength(2);
}, 60_000);
