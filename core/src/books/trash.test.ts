import { expect, test } from 'vitest';

import { markPaid, markUnpaid } from '../invoices';
import { LocalBooks, undoCreation } from '../sync';
import { makeBooks, makeRow, ManualClock, MemoryStorage } from '../testing';
import { listTrash } from './trash';

const deletedOn = (day, fields = {}) =>
  makeRow('entries', { deleted_at: `${day}T12:00:00.000Z`, ...fields });

test('the trash holds what the user deleted, the last one first', () => {
  const [earlier, later] = [deletedOn('2026-03-01'), deletedOn('2026-03-02')];
  expect(listTrash(makeBooks({ entries: [earlier, makeRow('entries'), later] }))).toEqual([
    later,
    earlier,
  ]);
});

test('the payment of an invoice that was marked unpaid cannot be restored', () => {
  const invoice = makeRow('invoices', { status: 'sent', total_cents: 5000 });
  const payment = makeRow('entries', markPaid(makeBooks(), invoice, '2026-03-01').entries[0]);
  const trashOf = (entries) => listTrash(makeBooks({ entries, invoices: [invoice] }));
  const now = '2026-03-02T12:00:00.000Z';
  expect(trashOf(markUnpaid({ entries: [payment] }, invoice, now).entries)).toEqual([]);
  expect(trashOf([{ ...payment, deleted_at: now }])).toHaveLength(1);
});

test('an undone import does not fill the trash', async () => {
  const ports = { storage: new MemoryStorage(), clock: new ManualClock(), random: Math.random };
  const books = await LocalBooks.open(ports);
  await books.save({ entries: [makeRow('entries')] });
  await books.save({
    entries: [undoCreation(books.rows('entries')[0], '2026-03-02T00:00:00.000Z')],
  });
  expect(listTrash(makeBooks({ entries: books.rows('entries') }))).toEqual([]);
});
