import { expect, test } from 'vitest';

import {
  BUNDLED_TABLES,
  form1099ThresholdCents,
  printedLine,
  tablesFor,
  withYears,
} from './lookup';
import { yearTablesSchema } from './schema';

const latest = tablesFor(BUNDLED_TABLES, 2027);

test('a year with no tables borrows the nearest', () => {
  const yearsUsed = [2020, 2025, 2030].map((year) => tablesFor(BUNDLED_TABLES, year).year);
  expect(yearsUsed).toEqual([2024, 2025, 2027]);
});

test('a year can be added or corrected', () => {
  const tables = withYears([
    { ...latest, year: 2028 },
    { ...latest, form_1099_nec_threshold: 2200 },
  ]);
  expect(tables.map(({ year }) => year)).toEqual([2024, 2025, 2026, 2027, 2028]);
  expect(form1099ThresholdCents(tables, 2027)).toBe(220_000);
  expect(form1099ThresholdCents(tables, 2025)).toBe(60_000);
});

test('a year that states no household figures borrows them', () => {
  const { child_credit, ...rest } = latest;
  const stated = yearTablesSchema.parse({ ...rest, year: 2028, mileage_rates: [] });
  expect(tablesFor(withYears([stated]), 2028)).toMatchObject({ year: 2028, child_credit });
});

test('lines 27a and 27b changed places in 2025', () => {
  const linesIn = (year) =>
    ['27a', '27b', '18'].map((line) => printedLine(BUNDLED_TABLES, year, line));
  expect(linesIn(2024)).toEqual(['27b', '27a', '18']);
  expect(linesIn(2025)).toEqual(['27a', '27b', '18']);
});

test.each([
  ['a rate in dollars', { mileage_rates: [{ from: '2027-01-01', cents_per_mile: 0.76 }] }],
  ['a rate of another year', { mileage_rates: [{ from: '2026-01-01', cents_per_mile: 76 }] }],
  ['a missing filing status', { standard_deduction: { single: 16_600 } }],
  [
    'brackets out of order',
    { brackets: { ...latest.brackets, single: [...latest.brackets.single].reverse() } },
  ],
])('tables with %s are refused', (_fault, fields) => {
  expect(yearTablesSchema.safeParse({ ...latest, ...fields }).success).toBe(false);
});
