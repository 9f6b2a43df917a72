import { expect, onTestFinished, test, vi } from 'vitest';

import { upgradePacked, upgradeRow } from '.';
import { pack, unpack } from '../../model';
import { makeRow, MemoryStorage, openDevice } from '../../testing';

const without = (row, ...names) =>
  Object.fromEntries(Object.entries(row).filter(([name]) => !names.includes(name)));

const part = { category_id: makeRow('categories').id, amount_cents: 100, business_pct: 100 };
const entry = makeRow('entries', { splits: [part] });
const old = { ...without(entry, 'reviewed', 'note'), splits: [without(part, 'business_pct')] };

test('a missing field takes its default, also in a list and in the lost row of a conflict', () => {
  expect(upgradeRow('entries', old)).toEqual(entry);
  expect(unpack(upgradePacked('entries', pack([entry, old])))).toEqual([entry, entry]);
  const conflict = makeRow('conflicts', { table: 'entries', row_id: entry.id, lost: old });
  expect(unpack(upgradePacked('conflicts', pack([conflict])))[0].lost).toEqual(entry);
});

test('current rows, and what a newer release wrote, are left as they are', () => {
  const newer = { ...entry, payment_method: 'barter', splits: [{ ...part, tag: 'a' }], size: 1 };
  const packed = pack([entry, newer]);
  expect(upgradeRow('entries', newer)).toBe(newer);
  expect(upgradePacked('entries', packed)).toBe(packed);
  expect(upgradePacked('projects', packed)).toBe(packed);
});

test('a conversion runs once, on the rows that its telltale marks', async () => {
  const convert = ({ title, ...row }) => ({ ...row, name: title.toUpperCase() });
  const CONVERSIONS = { clients: [{ telltale: 'title', isOld: Boolean, convert }] };
  vi.resetModules();
  vi.doMock('./conversions', () => ({ CONVERSIONS }));
  onTestFinished(() => vi.doUnmock('./conversions'));
  const upgrade = await import('.');

  const rows = [undefined, 'old', 7].map((title) => ({ ...makeRow('clients'), title }));
  const packed = upgrade.upgradePacked('clients', pack(rows));
  expect(unpack(packed).map(({ name }) => name)).toEqual(['Sample client', 'OLD', 'Sample client']);
  expect(upgrade.upgradePacked('clients', packed)).toBe(packed);
});

test('a journal opens with its confirmed and its pending rows upgraded', async () => {
  const storage = new MemoryStorage();
  const pending = { row: { ...old, id: 'pending' }, savedAt: 2 };
  const operations = [
    { op: 'confirm', table: 'entries', rows: pack([old]) },
    { op: 'queue', table: 'entries', items: [['pending', [pending]]] },
  ];
  await storage.append(
    0,
    operations.map((each) => JSON.stringify(each)),
    {},
  );
  const { books } = await openDevice({}, { storage });
  expect(books.rows('entries')).toEqual([entry, { ...entry, id: 'pending' }]);
  expect(books.pendingCount()).toBe(1);
});
