import { once } from 'node:events';
import { request } from 'node:http';
import { afterAll, expect, onTestFinished, test } from 'vitest';

import { BATCH_BYTES, MAX_PUSH_BYTES, MB } from '@bookkeeping/core/model';
import { makeRow } from '@bookkeeping/core/testing';

import { PASSWORD, pngOf, startTestServer } from '../testing';
import { NOW, scriptEntry } from './sync/support';

const server = await startTestServer({ now: NOW, settings: { BOOKS_LIMIT_MB: '12' } });
afterAll(() => server.stop());

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const refusal = ({ status, body }) => `${status} ${body.error?.code}`;

const PAGE = 'x'.repeat(49_990);
const largeReceipt = () => makeRow('receipts', { ocr_text: PAGE, parsed_json: PAGE });
const largeInvoice = (description = 'x'.repeat(5_000)) =>
  makeRow('invoices', { lines: Array(500).fill({ description, qty: 1, unit_cents: 1 }) });

async function signUp() {
  const user = await server.signUp();
  return { ...user, push: (changes) => user.post('/sync', { changes }) };
}

/** A call whose headers the server has, and whose body is still to come. */
async function openCall({ tokens }, bytes, path = '/sync', type = 'application/json') {
  const headers = {
    authorization: `Bearer ${tokens.access_token}`,
    'content-type': type,
    'content-length': bytes,
    expect: '100-continue',
  };
  const call = request(server.url + path, { method: 'POST', headers }).on('error', () => {});
  onTestFinished(() => void call.destroy());
  const status = new Promise((resolve) =>
    call.on('response', (answer) => resolve(answer.statusCode)),
  );
  await once(call, 'continue');
  return { call, status };
}

test('large rows come back in pages of a bounded size, though one push brought them all', async () => {
  const user = await signUp();
  await user.push({ receipts: times(100, largeReceipt) });

  let received = 0;
  for (let page = { has_more: true, cursor: '' }; page.has_more;) {
    page = (await user.get(`/sync?since=${page.cursor}`)).body;
    expect(JSON.stringify(page).length).toBeLessThan(1.1 * BATCH_BYTES);
    received += page.changes.receipts?.length ?? 0;
  }
  expect(received).toBe(100);
});

test('a row that a push names many times is answered once, or the push is refused', async () => {
  const user = await signUp();
  const [small, large] = [makeRow('invoices'), largeInvoice()];
  await user.push({ invoices: [small, large] });
  const mention = (count, { id }) =>
    user.push({ invoices: times(count, () => ({ id, updated_at: '2020-01-01T00:00:00Z' })) });

  expect((await mention(100, small)).body.results).toMatchObject([{ status: 'superseded' }]);
  expect(refusal(await mention(5_000, large))).toBe('413 too_heavy');
});

test('a row over 4 MB is rejected, and the rest of its push is stored', async () => {
  const user = await signUp();
  const invoices = [largeInvoice('"'.repeat(5_000))];
  expect((await user.push({ invoices, entries: [scriptEntry()] })).body.results).toMatchObject([
    { table: 'invoices', status: 'rejected', reason: expect.stringContaining('4 MB') },
  ]);
});

test('a push of millions of empty values, or with a long name to echo, is refused', async () => {
  const user = await signUp();
  const entries = [scriptEntry({ splits: Array(1_100_000).fill({}) })];
  expect(refusal(await user.push({ entries }))).toBe('413 too_heavy');
  expect((await user.push({ [PAGE]: times(5_000, () => ({})) })).status).toBe(400);
});

test('an account’s open bodies are bounded, and count no longer once they are dropped', async () => {
  const [hoarder, neighbour] = [await signUp(), await signUp()];
  await hoarder.get('/account');
  const open = () => openCall(hoarder, MAX_PUSH_BYTES);
  const held = [await open(), await open()];
  expect(await (await open()).status).toBe(429);
  expect((await neighbour.push({ entries: [scriptEntry()] })).status).toBe(200);

  for (const { call } of held) call.destroy();
  const largest = Buffer.from('{"changes":{}}'.padEnd(MAX_PUSH_BYTES));
  const send = () => hoarder.post('/sync', largest, { 'content-type': 'application/json' });
  await expect.poll(async () => (await send()).status, { timeout: 60_000 }).toBe(200);
});

test('a full account is told so, and has room again once what it replaced is weighed out', async () => {
  const user = await signUp();
  const byteCount = (bytes) =>
    server.context.db
      .updateTable('sync_clocks')
      .set({ byte_count: bytes })
      .where('user_id', '=', user.userId)
      .execute();
  const reasonFor = async (changes) => (await user.push(changes)).body.results[0]?.reason;
  const FULL = "This account's 12 MB for records is full.";

  await byteCount(12 * MB);
  expect(await reasonFor({ entries: [scriptEntry()] })).toBe(FULL);
  await server.runDailyJobs();

  // One invoice fills it too, with its history.
  const invoice = largeInvoice();
  for (const day of [1, 2, 3, 4, 5]) {
    const version = { ...invoice, notes: `${day}`, updated_at: `2026-02-0${day}T00:00:00Z` };
    expect(await reasonFor({ invoices: [version] })).toBeUndefined();
  }
  await server.runDailyJobs();
  expect(await reasonFor({ entries: [scriptEntry()] })).toBe(FULL);
  expect((await user.get('/sync')).status).toBe(200);
});

const FORM = Buffer.concat([
  Buffer.from('--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
  pngOf(),
  Buffer.from('\r\n--x--\r\n'),
]);

test.each([
  ['/sync', 'application/json', JSON.stringify({ changes: { entries: [scriptEntry()] } })],
  ['/media', 'multipart/form-data; boundary=x', FORM],
])('a body for %s that arrives after a password change is refused', async (path, type, body) => {
  const thief = await signUp();
  await thief.get('/account');
  const owner = await server.signIn(thief.email);
  const { call, status } = await openCall(thief, body.length, path, type);

  await owner.put('/account/password', { current_password: PASSWORD, password: 'a new password' });
  call.end(body);
  expect(await status).toBe(401);
});
