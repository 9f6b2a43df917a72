import { expect, test } from 'vitest';

import { rowAlone } from './ledger';
import { makeBooks, makeRow } from '../testing';
import { CATEGORY_IDS } from './default-categories';
import { entriesTable } from './entries-table';
import { entryFilterSchema } from './filter';
import { listEntries, newestFirst } from './listing';

const { clientWork, meals, office, personalExpense } = CATEGORY_IDS;
const client = makeRow('clients', { name: 'Acme' });
const rowOf = (fields) => rowAlone(makeRow('entries', fields));

const paper = rowOf({ vendor: 'Paper Depot', amount_cents: 4000, date: '2026-03-02' });
const refund = rowOf({ amount_cents: 500, refund: true, date: '2026-03-31' });
const fee = rowOf({
  type: 'income',
  category_id: clientWork,
  client_id: client.id,
  amount_cents: 100_000,
  date: '2026-04-01',
});
const split = rowOf({
  vendor: 'Big Box',
  amount_cents: 10_000,
  date: '2025-12-31',
  splits: [
    { category_id: office, amount_cents: 3000, business_pct: 50 },
    { category_id: meals, amount_cents: 2000 },
    { category_id: personalExpense, amount_cents: 5000 },
  ],
});
const books = {
  ...makeBooks({ clients: [client] }),
  ledger: { rows: newestFirst([paper, split, fee, refund]) },
};

test('entries come newest first, under their months', () => {
  const { months, totals } = listEntries(books, {});
  expect(months.map(({ month, entries }) => [month, entries])).toEqual([
    ['2026-04', [fee]],
    ['2026-03', [refund, paper]],
    ['2025-12', [split]],
  ]);
  expect(months.map((month) => month.totals.expense_cents)).toEqual([0, 3500, 3500]);
  expect(totals).toEqual({ income_cents: 100_000, expense_cents: 7000, deductible_cents: 6000 });
});

test('within a day the latest arrival is first, and an edit does not move it', () => {
  const added = (created_at, updated_at) => rowOf({ created_at, updated_at });
  const edited = added('2026-03-01T08:00:00Z', '2026-06-01T00:00:00Z');
  const later = added('2026-03-01T09:00:00Z', '2026-03-01T09:00:00Z');
  const unsent = added(undefined, '2026-03-01T10:00:00Z');
  expect(newestFirst([edited, unsent, later])).toEqual([unsent, later, edited]);
  const early = added('2026-03-01T07:00:00Z', '2026-03-01T07:00:00Z');
  expect(newestFirst([edited, early, later])).toEqual([later, edited, early]);
});

test.each([
  [{ q: 'paper' }, [paper]],
  [{ q: 'paper', type: 'income' }, []],
  [{ type: 'income' }, [fee]],
  [{ client: client.id }, [fee]],
  [{ category: meals }, [split]],
  [{ from: '2026-03-02', to: '2026-03-31' }, [refund, paper]],
])('the filter %j', (filter, entries) => {
  expect(listEntries(books, filter).entries).toEqual(entries);
});

test("a category filter totals only that category's parts of a split", () => {
  const { entries, totals } = listEntries(books, { category: office });
  expect(entries).toEqual([refund, paper, split]);
  expect(totals.expense_cents).toBe(4000 - 500 + 1500);
});

test('what makes no sense in a link is dropped, and the rest kept', () => {
  const link = { q: ['a', 'b'], type: 'gift', category: '7', from: '2026-02-30', to: '2026-03-01' };
  expect(entryFilterSchema.parse(link)).toEqual({ to: '2026-03-01' });
});

test('the spreadsheet has a row for each part, with refunds negative', () => {
  const rows = entriesTable(books, [fee, refund, split]).map((row) => row.slice(0, 10).join('|'));
  expect(rows).toEqual([
    'Date|Type|Vendor|Client|Category|Schedule C line|Amount|Business %|Business amount|Deductible',
    '2026-04-01|Income||Acme|Client work|1|1000.00|100|1000.00|',
    '2026-03-31|Expense refund|||Office expenses|18|-5.00|100|-5.00|-5.00',
    '2025-12-31|Expense|Big Box||Office expenses|18|30.00|50|15.00|15.00',
    '2025-12-31|Expense|Big Box||Business meals|24b|20.00|100|20.00|10.00',
    '2025-12-31|Expense|Big Box||Personal||50.00|0|0.00|0.00',
  ]);
});

test('two rows that hold the very same parts are each in the spreadsheet once', () => {
  const [, first, , , again] = entriesTable(books, [split, { ...split, id: 'copy' }]);
  expect([first[8], again[8]]).toEqual(['15.00', '15.00']);
});

test('only business purchases are without a receipt', () => {
  const kept = rowOf({ receipt_id: crypto.randomUUID() });
  const rows = [...books.ledger.rows, kept, rowOf({ category_id: personalExpense })];
  const found = (receipt) => listEntries({ ...books, ledger: { rows } }, { receipt }).entries;
  expect(found('missing')).toEqual([paper, split]);
  expect(found('attached')).toEqual([kept]);
});
