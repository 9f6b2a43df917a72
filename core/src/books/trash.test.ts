import { expect, test } from 'vitest';

import { LocalBooks, undoCreation } from '../sync';
import { makeBooks, makeRow, ManualClock, MemoryStorage } from '../testing';
import { listTrash, revertEntries } from './trash';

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
  const unpaid = makeRow('invoices', { status: 'sent' });
  const entries = [deletedOn('2026-03-01', { type: 'income', invoice_id: unpaid.id })];
  const paid = { ...unpaid, status: 'paid', income_entry_id: entries[0].id };
  expect(listTrash(makeBooks({ entries, invoices: [unpaid] }))).toEqual([]);
  expect(listTrash(makeBooks({ entries, invoices: [paid] }))).toEqual(entries);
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

test('an undo is an edit of the current version, so that it makes no conflict', () => {
  const before = makeRow('entries', { note: 'Old', rev: 'a' });
  const current = { ...before, note: 'New', rev: 'b', revs: ['a'] };
  expect(revertEntries([before], { entries: [current] }).entries).toEqual([
    { ...current, note: 'Old' },
  ]);
});
