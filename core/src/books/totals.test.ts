import fc from 'fast-check';
import { expect, test } from 'vitest';

import { sumOf, yearRange } from '../model';
import { makeBooks, makeRow } from '../testing';
import { CATEGORY_IDS } from './default-categories';
import { totalsByCategory, totalsOf } from './totals';

const booksOf = (...entries) =>
  makeBooks({ entries: entries.map((fields) => makeRow('entries', fields)) });

test('an expense counts by its business share, and is deducted by its category', () => {
  const meal = { amount_cents: 10_001, business_pct: 50, category_id: CATEGORY_IDS.meals };
  expect(totalsOf(booksOf(meal))).toEqual({
    income_cents: 0,
    expense_cents: 5001,
    deductible_cents: 2500,
  });
});

test('a refund subtracts from its own type', () => {
  const totals = totalsOf(booksOf({ amount_cents: 20_418 }, { amount_cents: 4860, refund: true }));
  expect(totals).toMatchObject({ income_cents: 0, expense_cents: 15_558 });
});

test('personal, deleted and out-of-range entries count for nothing', () => {
  const books = booksOf(
    { category_id: CATEGORY_IDS.personalExpense },
    { deleted_at: '2026-03-02T00:00:00Z' },
    { date: '2027-01-01' },
  );
  expect(totalsOf(books, yearRange(2026)).expense_cents).toBe(0);
});

test('nothing is deducted until it is filed', () => {
  const books = booksOf(
    { category_id: CATEGORY_IDS.uncategorizedExpense },
    { category_id: crypto.randomUUID() },
  );
  expect(totalsOf(books)).toEqual({ income_cents: 0, expense_cents: 200, deductible_cents: 0 });
});

test('a split is rounded once, and its categories add up to it', () => {
  const part = fc.record({
    category_id: fc.constantFrom(CATEGORY_IDS.meals, CATEGORY_IDS.office, CATEGORY_IDS.travel),
    amount_cents: fc.integer({ min: 1, max: 100_000 }),
    business_pct: fc.integer({ min: 0, max: 100 }),
  });
  fc.assert(
    fc.property(fc.array(part, { minLength: 1, maxLength: 6 }), (splits) => {
      const books = booksOf({ splits, amount_cents: sumOf(splits, (p) => p.amount_cents) });
      const exact = sumOf(
        splits,
        (p) => p.amount_cents * p.business_pct * (p.category_id === CATEGORY_IDS.meals ? 50 : 100),
      );
      const byCategory = [...totalsByCategory(books, {}).values()];
      expect(sumOf(byCategory, (totals) => totals.deductible_cents)).toBe(
        Math.round(exact / 10_000),
      );
    }),
  );
});
