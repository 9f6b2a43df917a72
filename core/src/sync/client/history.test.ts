import { expect, test } from 'vitest';

import { historyOf, restoreVersion, withoutFile } from '..';
import { makeRow } from '../../testing';
import { twoDevices } from '../../testing/two-devices';

test('history tells what each device changed, and an earlier version can be restored', async () => {
  const entry = makeRow('entries');
  const { server, phone, web, sync } = await twoDevices({ entries: [entry] });
  await phone.edit('entries', { note: 'Toner' });
  await web.edit('entries', { amount_cents: 900 });
  await sync();

  const events = historyOf('entries', (await server.history('entries', entry.id)).versions);
  expect(events.map(({ kind, changed, version }) => [kind, changed, version.device])).toEqual([
    ['merged', [], null],
    ['edited', ['amount_cents'], 'Web'],
    ['edited', ['note'], 'Phone'],
    ['created', [], 'Phone'],
  ]);
  expect(restoreVersion(web.books, 'entries', events[0].version)).toBeUndefined();
  await web.books.save(restoreVersion(web.books, 'entries', events[2].version));
  await sync();
  expect(phone.row('entries')).toMatchObject({ note: 'Toner', amount_cents: 100 });
  expect(phone.books.rows('conflicts')).toEqual([]);
});

test('restoring an invoice brings back its lines, but neither its status nor its repeats', async () => {
  const lines = [{ description: 'Design', qty: 1, unit_cents: 500 }];
  const draft = makeRow('invoices', { lines, total_cents: 500, recurrence: 'weekly' });
  const { web } = await twoDevices({ invoices: [draft] });
  const earlier = web.row('invoices');
  await web.edit('invoices', { lines: [], total_cents: 0, status: 'sent', recurrence: 'none' });
  expect(restoreVersion(web.books, 'invoices', earlier).invoices).toMatchObject([
    { lines, total_cents: 500, status: 'sent', recurrence: 'none' },
  ]);
});

test('giving up a file takes it off its entry on every device', async () => {
  const receipt = makeRow('receipts', { image_key: 'refused' });
  const entries = [makeRow('entries', { receipt_id: receipt.id })];
  const { phone, web, sync } = await twoDevices({ receipts: [receipt], entries });
  await phone.books.save(withoutFile(phone.books, 'refused', '2026-03-02T12:00:00.000Z'));
  await sync();
  expect(web.row('entries').receipt_id).toBeNull();
  expect(web.row('receipts').deleted_at).not.toBeNull();
});
