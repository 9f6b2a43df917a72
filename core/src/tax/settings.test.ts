import { expect, test } from 'vitest';

import { makeBooks, makeRow } from '../testing';
import { profileChanges, settingsChanges, taxSettingsOf } from './settings';
import { income } from './testing/estimate';

const entries = ['2024-05-01', '2025-05-01', '2026-05-01'].map((date) => income(date, 100));

function saved(books, changes) {
  const next = { ...books };
  for (const [table, drafts] of Object.entries(changes)) {
    const kept = books[table].filter((row) => !drafts.some((draft) => draft.id === row.id));
    next[table] = [...kept, ...drafts.map((draft) => makeRow(table, draft))];
  }
  return next;
}

const editProfile = (books, edits) =>
  saved(books, profileChanges(books, books.profiles[0], { ...books.profiles[0], ...edits }));
const ratesOf = (books) =>
  [2024, 2025, 2026, 2027].map((year) => taxSettingsOf(books, year).income_tax_rate);

test("a new rate or status leaves earlier years' alone", () => {
  const tax_years = [
    makeRow('tax_years', { year: 2024, income_tax_rate: 0, home_office_sqft: 90 }),
  ];
  const books = editProfile(makeBooks({ entries, tax_years }), {
    income_tax_rate: 12,
    filing_status: 'married_joint',
  });
  expect(ratesOf(books)).toEqual([0, 22, 12, 12]);
  expect(taxSettingsOf(books, 2024)).toMatchObject({
    filing_status: 'single',
    home_office_sqft: 90,
  });
  expect(ratesOf(editProfile(books, { income_tax_rate: 30, tax_year: 2027 }))).toEqual([
    0, 22, 12, 30,
  ]);
});

test('going back to a year and changing the rate changes that year', () => {
  const moved = editProfile(makeBooks({ entries }), { income_tax_rate: 12, tax_year: 2027 });
  expect(ratesOf(editProfile(moved, { income_tax_rate: 15, tax_year: 2026 }))).toEqual([
    22, 22, 15, 15,
  ]);
});

test('other changes to the profile touch no year', () => {
  const books = makeBooks({ entries });
  expect(editProfile(books, { business_name: 'New name' }).tax_years).toEqual([]);
});

test("the rate of the profile's own year is saved in the profile, and another year's in its row", () => {
  const books = makeBooks({ entries });
  const thisYear = saved(
    books,
    settingsChanges(books, 2026, { income_tax_rate: 9, state_rate_pct: 4 }),
  );
  expect(ratesOf(thisYear)).toEqual([22, 22, 9, 9]);
  expect(taxSettingsOf(thisYear, 2026).state_rate_pct).toBe(4);

  expect(ratesOf(saved(books, settingsChanges(books, 2025, { income_tax_rate: 9 })))).toEqual([
    22, 9, 22, 22,
  ]);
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
