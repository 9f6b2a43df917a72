import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeEach, describe, expect, onTestFinished, test } from 'vitest';

import { mailNoticeOf, markSent } from '@bookkeeping/core/invoices';
import { makeRow } from '@bookkeeping/core/testing';

import { DAY_MS, HOUR_MS } from '../src/clock';
import { createBackup } from '../src/services/backup/backup';
import { restoreBackup } from '../src/services/backup/restore';
import { formWith, newEmail, pngOf, startTestServer } from '../testing';

const NOW = '2027-02-01T15:00:00Z';
const start = () => startTestServer({ now: NOW, mail: true, settings: { DAILY_MAIL_LIMIT: '4' } });

// One server keeps one worker thread warm for all of these.
const server = await start();
afterAll(() => server.stop());
beforeEach(() => {
  server.setNow(NOW);
  Object.assign(server.mailServer, { refusalOf: () => 0, onTaken() {} });
});

/** An owner with Pro, and a monthly invoice that is sent by itself, first today. */
async function setUp({ invoice = {}, client: about = {}, confirmed = true, at = server } = {}) {
  const user = await at.signUp();
  // Moving the clock outdates an access token.
  const signedIn = (host = at) => host.signIn(user.email);
  onTestFinished(async () => void (await (await signedIn()).delete('/account')));
  if (confirmed) await at.confirmEmail(user);

  const client = makeRow('clients', { email: newEmail(), ...about });
  const profile = makeRow('profiles', { id: user.userId });
  const source = makeRow('invoices', {
    client_id: client.id,
    number: '100',
    status: 'sent',
    issue_date: '2026-01-01',
    lines: [{ description: 'Retainer', qty: 1, unit_cents: 50_000 }],
    recurrence: 'monthly',
    next_run: '2027-02-01',
    auto_send: true,
    ...invoice,
  });
  const push = async (changes) => (await signedIn()).post('/sync', { changes });
  await push({ profiles: [profile], clients: [client], invoices: [source] });
  await user.post('/billing/purchase', { plan: 'yearly' });

  const invoices = async (host = at) =>
    (await host.context.books.read(user.userId, ['invoices'])).invoices.toSorted(
      (a, b) => a.number - b.number,
    );
  /** Runs the jobs, and gives the repeats. */
  async function runAfter(ms, host = at) {
    host.advanceClock(ms);
    await host.runDailyJobs();
    return (await invoices(host)).filter(({ parent_id }) => parent_id === source.id);
  }
  const mails = (host = at) => host.inbox().filter(({ to }) => to === client.email);
  return { user, signedIn, client, profile, source, push, invoices, runAfter, mails };
}

const states = (repeats) => repeats.map((each) => `${each.email_status} ${each.email_problem}`);
const edited = (row, fields) => ({ ...row, rev: 'edit', revs: [row.rev], ...fields });

test('a repeat is mailed once and its PDF kept, with replies going to the owner', async () => {
  const { user, runAfter, mails } = await setUp();
  await Promise.all([server.runDailyJobs(), server.runDailyJobs()]);

  const [repeat] = await runAfter(0);
  expect([repeat.email_status, mailNoticeOf(repeat)]).toEqual(['sent', undefined]);
  const copy = await user.get(`/media/${repeat.pdf_key}`);
  expect(copy.headers.get('content-type')).toBe('application/pdf');
  expect(mails()).toHaveLength(1);
  const [{ raw }] = mails();
  expect(raw).toContain('Subject: Invoice 101 from Sample Studio');
  expect(raw).toContain(`Reply-To: ${user.email}`);
  expect(raw).toMatch(/application\/pdf; name=Invoice-101\.pdf.*JVBERi/s);
});

test.each([
  ['letters that the PDF’s font lacks', { client: { name: '山田商店' } }],
  [
    'words too long to lay out',
    {
      invoice: {
        lines: Array(100).fill({ description: 'x'.repeat(5_000), qty: 1, unit_cents: 1 }),
      },
    },
  ],
])('an invoice with %s goes as a web page', async (_case, options) => {
  const { runAfter, mails } = await setUp(options);
  await runAfter(0);
  expect(mails()[0].raw).toContain('name=Invoice-101.html');
});

test.each([
  ['is drawn', () => {}, true],
  [
    'of 12,000 pixels a side is left out',
    (png) => [16, 20].map((at) => png.writeUInt32BE(12_000, at)),
    false,
  ],
  ['that is damaged is left out', (png) => png.fill(7, 41, 54), false],
])('a logo %s', async (_case, alter, isDrawn) => {
  const { user, profile, push, runAfter } = await setUp();
  const png = pngOf();
  alter(png);
  const { key } = (await user.post('/media', formWith(png))).body;
  await push({ profiles: [{ ...profile, updated_at: NOW, logo_key: key }] });

  const [{ pdf_key }] = await runAfter(0);
  const pdf = String((await user.get(`/media/${pdf_key}`)).body);
  expect([pdf.startsWith('%PDF'), pdf.includes('/Subtype /Image')]).toEqual([true, isDrawn]);
});

test('nothing is mailed until the account is confirmed, and no push can ask for a mail', async () => {
  const { signedIn, source, push, runAfter, mails } = await setUp({ confirmed: false });
  const forged = { ...source, id: makeRow('invoices').id, number: '1', recurrence: 'none' };
  await push({ invoices: [{ ...forged, parent_id: source.id, email_status: 'waiting' }] });
  const repeats = await runAfter(0);
  expect(states(repeats)).toEqual(['null null', 'waiting unconfirmed']);
  expect(mailNoticeOf(repeats[1]).message).toContain('Confirm your own email');
  expect(mails()).toEqual([]);

  await server.confirmEmail(await signedIn());
  await push({ invoices: [{ id: forged.id, updated_at: NOW, email_status: 'waiting' }] });
  expect(states(await runAfter(HOUR_MS))).toEqual(['null null', 'sent null']);
  expect(mails()).toHaveLength(1);
});

test('mail past the daily limit waits a day, and a very late repeat is not mailed', async () => {
  const { runAfter, source, push } = await setUp({ invoice: { next_run: '2026-10-01' } });
  const others = { ...source, id: makeRow('invoices').id, number: 'B1', next_run: '2027-01-15' };
  await push({ invoices: [others] });
  const sent = Array(3).fill('sent null');

  await runAfter(0);
  expect(states(await runAfter(HOUR_MS))).toEqual(['null too_old', ...sent, 'waiting daily_limit']);
  expect(states(await runAfter(DAY_MS)).at(-1)).toBe('sent null');
});

test('a deferred mail is tried again, and an edit from meanwhile does not mail it twice', async () => {
  const { push, runAfter, mails } = await setUp();
  server.mailServer.refusalOf = () => 451;
  const waiting = await runAfter(0);
  expect(states(waiting)).toEqual(['waiting mail_server']);

  server.mailServer.refusalOf = () => 0;
  await runAfter(HOUR_MS);
  await push({ invoices: [edited(waiting[0], { notes: 'Thanks' })] });
  expect(await runAfter(HOUR_MS)).toMatchObject([
    { notes: 'Thanks', email_status: 'sent', email_problem: null, pdf_key: expect.any(String) },
  ]);
  expect(mails()).toHaveLength(1);
});

test('a failed repeat that the user sends by hand is not mailed as well', async () => {
  const { push, runAfter, mails } = await setUp();
  server.mailServer.refusalOf = () => 451;
  const [waiting] = await runAfter(0);
  await push(markSent(edited(waiting), 'by-hand', NOW));

  server.mailServer.refusalOf = () => 0;
  expect([states(await runAfter(HOUR_MS)), mails()]).toEqual([['null null'], []]);
});

test('a mail that was taken with no answer is never sent again, and the invoice says so', async () => {
  const { runAfter, mails } = await setUp();
  server.mailServer.onTaken = server.mailServer.hangUp;
  await runAfter(0);

  const [repeat] = await runAfter(HOUR_MS);
  expect([mailNoticeOf(repeat).title, mails().length]).toEqual(['Perhaps not emailed', 1]);
});

test('a refused address holds up no other client', async () => {
  const { client, source, push, runAfter } = await setUp({ invoice: { next_run: '2026-11-15' } });
  const other = makeRow('clients', { name: 'Other', email: newEmail() });
  const id = makeRow('invoices').id;
  const theirs = { ...source, id, client_id: other.id, number: 'B1', next_run: '2027-02-01' };
  await push({ clients: [other], invoices: [theirs] });
  server.mailServer.refusalOf = (to) => (to === client.email ? 550 : 0);

  expect(states(await runAfter(0))).toEqual(Array(3).fill('null refused'));
  expect(server.inbox().at(-1).to).toBe(other.email);
});

test('a repeat says when its client has no address, or its server sends no mail', async () => {
  const silent = await startTestServer({ now: NOW });
  onTestFinished(silent.stop);
  const [first, second] = [await setUp({ client: { email: null } }), await setUp({ at: silent })];

  expect(states(await first.runAfter(0))).toEqual(['null no_address']);
  expect([states(await second.runAfter(0)), second.mails()]).toEqual([['null no_mail_server'], []]);
});

describe('after a restore', () => {
  /** A backup, after which 101 is sent by hand and the repeats 102 and 103 are mailed. */
  async function backUpAndCarryOn() {
    const owner = await setUp();
    const folder = await mkdtemp(join(tmpdir(), 'backup-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    await createBackup(server.context, folder);
    await owner.push({
      invoices: [makeRow('invoices', { number: '101', status: 'sent', rev: 'a' })],
    });
    await owner.runAfter(30 * DAY_MS);
    const held = await owner.invoices();
    expect([held.map(({ number }) => number), owner.mails().length]).toEqual([
      ['100', '101', '102', '103'],
      2,
    ]);

    async function expectRefillToMatch(host) {
      const invoices = held.map((row) => ({ ...row, create_only: row.rev === 'origin' }));
      await (await owner.signedIn(host)).post('/sync', { changes: { invoices }, refill: true });
      await owner.runAfter(HOUR_MS, host);
      expect(await owner.invoices(host)).toMatchObject(
        held.map(({ id, number, email_status, pdf_key }) => ({
          id,
          number,
          email_status,
          pdf_key,
          renumbered_from: null,
        })),
      );
    }
    return { ...owner, folder, expectRefillToMatch };
  }

  test('the same server knows what it mailed, and under which numbers', async () => {
    const { folder, runAfter, mails, expectRefillToMatch } = await backUpAndCarryOn();
    await restoreBackup(server.context, folder);

    expect(await runAfter(HOUR_MS)).toMatchObject(
      ['102', '103'].map((number) => ({ number, email_status: 'sent' })),
    );
    await expectRefillToMatch(server);
    expect(mails()).toHaveLength(2);
  });

  test('a new server mails nothing that may have gone out, and learns the numbers from a device', async () => {
    const fresh = await start();
    onTestFinished(fresh.stop);
    const { folder, runAfter, mails, expectRefillToMatch } = await backUpAndCarryOn();
    fresh.advanceClock(31 * DAY_MS);
    await restoreBackup(fresh.context, folder);

    expect(states(await runAfter(0, fresh))).toEqual(Array(2).fill('null restored'));
    await expectRefillToMatch(fresh);
    expect(mails(fresh)).toEqual([]);
    expect((await runAfter(30 * DAY_MS, fresh)).at(-1)).toMatchObject({
      number: '104',
      email_status: 'sent',
    });
  });
});
