import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { BATCH_BYTES, sizeOf } from '@bookkeeping/core/model';
import { TransportError } from '@bookkeeping/core/sync';
import { makeRow, ManualClock, MemoryStorage, openDevice } from '@bookkeeping/core/testing';

import { httpTransport, NOW, pullEntries, scriptEntries } from './support';
import { startNewEpoch } from '../../src/db/epoch';
import { startTestServer } from '../../testing';

let server, user, transport;
beforeAll(async () => void (server = await startTestServer({ now: NOW })));
afterAll(() => server.stop());
beforeEach(async () => {
  user = await server.signUp();
  transport = httpTransport(user);
});

const offline = () => Promise.reject(new TransportError('Offline'));
const onServer = async () => [...(await pullEntries(transport)).entries.values()];

test('a refused row blocks nothing, and a lost reply doubles nothing', async () => {
  const entries = [makeRow('entries'), makeRow('entries'), makeRow('entries')];
  const push = vi.fn((request) => {
    const spoil = (row) => (row.id === entries[1].id ? { ...row, amount_cents: -1 } : row);
    return transport.push({ changes: { entries: request.changes.entries.map(spoil) } });
  });
  push.mockImplementationOnce((request) => push.getMockImplementation()(request).then(offline));
  const { books, engine } = await openDevice({ ...transport, push });
  await books.save({ entries });

  await engine.sync();
  expect(engine.status()).toMatchObject({ state: 'offline', pending: 3 });
  await engine.sync();
  expect((await onServer()).map(({ id }) => id).sort()).toEqual([entries[0].id, entries[2].id]);
  expect(books.rejected()).toMatchObject([
    { row: { id: entries[1].id }, reason: 'Amount: Must be more than $0' },
  ]);

  await books.discard('entries', entries[1].id);
  expect(books.rows('entries')).toHaveLength(2);
  expect(engine.status()).toMatchObject({ state: 'synced', pending: 0, rejected: 0 });
});

test('a phone set to 2028 neither stops sync nor beats later edits', async () => {
  const phone = await openDevice(transport, { clock: new ManualClock('2028-06-01T00:00:00.000Z') });
  const web = await openDevice(transport);
  await phone.books.save({ entries: [makeRow('entries', { amount_cents: 5_000 })] });
  await phone.engine.sync();
  await web.engine.sync();
  await web.books.save({ entries: [{ ...web.books.rows('entries')[0], amount_cents: 6_000 }] });
  await web.engine.sync();
  await phone.engine.sync();

  for (const { books } of [phone, web]) {
    expect(books.rows('entries')).toMatchObject([{ amount_cents: 6_000 }]);
    expect(books.rows('conflicts')).toEqual([]);
  }
  expect(new Date(phone.books.now()).getUTCFullYear()).toBe(2026);
});

test('a download that is cut short resumes, and harms nothing', async () => {
  for (let n = 0; n < 3; n++) await transport.push({ changes: { entries: scriptEntries(1_000) } });
  const storage = new MemoryStorage();
  const pull = vi.fn(offline).mockImplementationOnce(transport.pull);
  const cutOff = await openDevice({ ...transport, pull }, { storage });
  await cutOff.engine.sync();
  const { downloaded, download } = cutOff.engine.status();
  expect([downloaded, download.total - download.received]).toEqual([false, 1_000]);
  await cutOff.books.save({ entries: [makeRow('entries')] });

  const { books, engine } = await openDevice(transport, { storage });
  await engine.sync();
  expect(books.rows('entries')).toHaveLength(3_001);
  expect(await onServer()).toHaveLength(3_001);
  expect(engine.status()).toMatchObject({ downloaded: true, download: null });
});

test('large rows go up, and up again after a restore, in pushes of a bounded size', async () => {
  const push = vi.fn(transport.push);
  const { books, engine } = await openDevice({ ...transport, push });
  const ocr_text = 'x'.repeat(50_000);
  await books.save({
    receipts: Array.from({ length: 100 }, () => makeRow('receipts', { ocr_text })),
  });
  await engine.sync();
  await startNewEpoch(server.context.db);
  await engine.sync();

  expect(engine.status()).toMatchObject({ state: 'synced', rejected: 0 });
  expect(push).toHaveBeenCalledTimes(6);
  for (const [request] of push.mock.calls) expect(sizeOf(request)).toBeLessThan(1.01 * BATCH_BYTES);
});

test('after a restore a device refills rows and files, whatever the plan now allows', async () => {
  const onRefill = vi.fn(async () => {});
  const { books, engine } = await openDevice(transport, { onRefill });
  await books.save({
    profiles: [makeRow('profiles', { id: user.userId })],
    trips: [makeRow('trips')],
  });
  await engine.sync();

  const { db } = server.context;
  await db.deleteFrom('trips').where('user_id', '=', user.userId).execute();
  const expired = { trial_started_at: '2025-01-01T00:00:00.000Z' };
  await db.updateTable('profiles').set(expired).where('user_id', '=', user.userId).execute();
  await startNewEpoch(db);
  await engine.sync();

  expect((await transport.pull()).changes.trips).toHaveLength(1);
  expect(onRefill).toHaveBeenCalledOnce();
  expect(books.rejected()).toEqual([]);
});
