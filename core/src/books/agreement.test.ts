import fc from 'fast-check';
import { expect, test } from 'vitest';

import { addDays, parseAmount, sumOf, yearToDate } from '../model';
import { worksheetOf } from '../tax';
import { BUNDLED_TABLES } from '../tax/tables';
import { makeBooks, makeRow } from '../testing';
import { entriesTable } from './entries-table';
import { listEntries, newestFirst } from './listing';
import { monthlyTotals, spendingByCategory } from './overview';
import { profitOf, totalsOf } from './totals';

const anyDay = fc.integer({ min: -20, max: 385 }).map((days) => addDays('2026-01-01', days));

function anyEntry(type) {
  const categories = makeBooks().categories.filter(({ kind }) => kind === type);
  const part = fc.record({
    category_id: fc.constantFrom(...categories.map(({ id }) => id)),
    amount_cents: fc.integer({ min: 1, max: 5_000_000 }),
    business_pct: fc.constantFrom(100, 100, 50, 33.33, 12.5, 0),
  });
  return fc
    .record({
      parts: fc.array(part, { minLength: 1, maxLength: 3 }),
      date: anyDay,
      refund: fc.constantFrom(false, false, false, true),
      deleted_at: fc.constantFrom(null, null, null, '2026-06-01T00:00:00Z'),
    })
    .map(({ parts, ...fields }) =>
      makeRow('entries', {
        ...fields,
        ...parts[0],
        type,
        amount_cents: sumOf(parts, ({ amount_cents }) => amount_cents),
        splits: parts.length > 1 ? parts : null,
      }),
    );
}

const anyBooks = fc
  .array(fc.oneof(anyEntry('income'), anyEntry('expense')), { maxLength: 40, size: 'max' })
  .map((entries) => makeBooks({ entries }))
  .map((books) => ({ ...books, ledger: { rows: newestFirst(books.ledger.rows) } }));

test("the list's totals equal Home's, and lead to the estimate's net profit", () => {
  fc.assert(
    fc.property(anyBooks, anyDay, (books, on) => {
      const range = yearToDate(2026, on);
      const { totals, entries } = listEntries(books, range);
      const { net_cents } = worksheetOf({ books, tables: BUNDLED_TABLES, year: 2026, on }).to_date;
      const notDeductible = totals.expense_cents - totals.deductible_cents;

      expect(totals).toEqual(totalsOf(books, range));
      expect(profitOf(totals) + notDeductible).toBe(net_cents);

      const [header, ...rows] = entriesTable(books, entries);
      const column = (name) => sumOf(rows, (row) => parseAmount(row[header.indexOf(name)] ?? '0'));
      expect(column('Business amount')).toBe(totals.income_cents + totals.expense_cents);
      expect(column('Deductible')).toBe(totals.deductible_cents);
    }),
  );
});

test("each figure in Home's charts is the total of the list that it opens", () => {
  fc.assert(
    fc.property(anyBooks, anyDay, (books, today) => {
      for (const { month: _month, range, ...figures } of monthlyTotals(books, 2026, today)) {
        if (range.from <= today) expect(listEntries(books, range).totals).toEqual(figures);
      }
      const range = yearToDate(2026, today);
      const spending = spendingByCategory(books, range);
      for (const { id, cents } of spending) {
        expect(listEntries(books, { ...range, category: id }).totals.expense_cents).toBe(cents);
      }
      expect(sumOf(spending, ({ cents }) => cents)).toBe(totalsOf(books, range).expense_cents);
    }),
  );
});
