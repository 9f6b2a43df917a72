import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { CATEGORY_IDS } from '../books';
import { filingStatus } from '../model';
import { makeBooks, makeRow } from '../testing';
import { answersToBorrow, householdCopy, newYearChanges } from './new-year';
import { settingsChanges, taxSettingsOf } from './settings';
import { expense, income, inputOf } from './testing/estimate';
import { worksheetOf } from './worksheet';

const YEARS = [2024, 2025, 2026, 2027];
const start = inputOf({
  on: '2027-01-09',
  entries: YEARS.map((year) => income(`${year}-01-05`, 700_000)),
});

function saved(books, changes = {}) {
  const next = { ...books };
  for (const [table, drafts] of Object.entries(changes)) {
    const kept = books[table].filter((row) => !drafts.some((draft) => draft.id === row.id));
    next[table] = [...kept, ...drafts.map((draft) => makeRow(table, draft))];
  }
  return next;
}

const refined = (books, year, edits) => saved(books, settingsChanges(books, year, edits));

test('no action on one year, or on the profile, moves another year', () => {
  const cents = fc.integer({ min: 1, max: 9_000_000 });
  const edits = fc.record(
    {
      method: fc.constantFrom('rate', 'brackets'),
      filing_status: fc.constantFrom(...filingStatus.options),
      income_tax_rate: fc.nat(50),
      children: fc.nat(3),
      spouse_wages_cents: cents,
      home_office_sqft: fc.nat(300),
      home_sqft: fc.nat(900),
    },
    { requiredKeys: [] },
  );
  const action = fc.oneof(
    edits.map((answers) => (books, year) => settingsChanges(books, year, answers)),
    cents.map((amount) => (_books, year) => ({
      entries: [expense(`${year}-01-06`, amount, CATEGORY_IDS.homeRent)],
    })),
    cents.map((amount_cents) => (_books, tax_year) => ({
      tax_payments: [{ tax_year, amount_cents, date: '2027-01-08' }],
    })),
    fc.constant((books, tax_year) => ({ profiles: [{ ...books.profiles[0], tax_year }] })),
    fc.constant((books) => newYearChanges({ ...start, books })),
    fc.constant((books, year) => {
      const source = answersToBorrow(books, year);
      return source && settingsChanges(books, year, householdCopy(source, year));
    }),
  );

  fc.assert(
    fc.property(
      fc.array(fc.tuple(fc.constantFrom(...YEARS), action), { maxLength: 6 }),
      (steps) => {
        let { books } = start;
        for (const [year, act] of steps) {
          const others = () =>
            YEARS.filter((other) => other !== year).map((other) =>
              worksheetOf({ ...start, books, year: other }),
            );
          const before = others();
          books = saved(books, act(books, year));
          expect(others()).toEqual(before);
        }
      },
    ),
  );
});

test("a year's answers are saved in its own row, and never in the profile", () => {
  expect(settingsChanges(start.books, 2026, { filing_status: 'married_joint' })).toEqual({
    tax_years: [expect.objectContaining({ year: 2026, filing_status: 'married_joint' })],
  });
});

test("a script's answers stand over a later copy that the app started", () => {
  const tax_years = [
    makeRow('tax_years', { updated_at: '2026-02-01T00:00:00Z', rev: 'origin', children: 1 }),
    makeRow('tax_years', { updated_at: '2026-01-01T00:00:00Z', children: 2 }),
  ];
  expect(taxSettingsOf(makeBooks({ tax_years }), 2026).children).toBe(2);
});

test('of two rows for one year the later counts, and a kept rate survives it', () => {
  const tax_years = [
    makeRow('tax_years', { updated_at: '2026-02-01T00:00:00Z', home_office_sqft: 50 }),
    makeRow('tax_years', { home_office_sqft: 10, income_tax_rate: 7 }),
  ];
  expect(taxSettingsOf(makeBooks({ tax_years }), 2026)).toMatchObject({
    home_office_sqft: 50,
    income_tax_rate: 7,
  });
});

describe('a new year', () => {
  const household = { method: 'brackets', filing_status: 'head_of_household', children: 2 };
  const lastYear = {
    ...household,
    age: 64,
    employer_plan_months: [1, 2],
    long_term_gains_cents: 500_000,
    prior_year_tax_cents: 100,
  };
  const opened = (books) => taxSettingsOf(saved(books, newYearChanges({ ...start, books })), 2027);

  test("starts from the last one's household, a year older", () => {
    expect(opened(refined(makeBooks({}), 2026, lastYear))).toMatchObject({
      ...household,
      age: 65,
      employer_plan_months: [],
      long_term_gains_cents: 0,
      prior_year_tax_cents: null,
    });
  });

  test('keeps its own answers, and a rate that its entries already go by', () => {
    const answered = refined(refined(makeBooks({}), 2026, lastYear), 2027, { children: 1 });
    expect(opened(answered)).toMatchObject({ method: 'rate', children: 1 });
    const inUse = refined(start.books, 2026, lastYear);
    expect(opened(inUse)).toMatchObject({ method: 'rate', filing_status: 'single' });

    const withNoRate = saved(inUse, { profiles: [{ ...inUse.profiles[0], income_tax_rate: 0 }] });
    expect(opened(withNoRate)).toMatchObject(household);
  });
});
