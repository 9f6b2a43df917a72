import fc from 'fast-check';
import { expect, test } from 'vitest';

import { deductionsReport, mileageReport, profitAndLoss, reportCsv, reportPage } from '.';
import { CATEGORY_IDS, DEFAULT_CATEGORIES } from '../books';
import { sumOf } from '../model';
import { worksheetOf } from '../tax';
import { BUNDLED_TABLES } from '../tax/tables';
import { makeBooks, makeRow } from '../testing';

const inputOf = (rows, year = 2026) => ({
  books: makeBooks(rows),
  tables: BUNDLED_TABLES,
  year,
  on: '2026-12-31',
});
const linesOf = (report) =>
  Object.fromEntries(
    report.sections.flatMap(({ rows }) => rows.map(({ line, cents }) => [line, cents])),
  );

test('both statements add up to the net profit of the estimate', () => {
  const entry = fc.record({
    category: fc.constantFrom(...DEFAULT_CATEGORIES),
    amount_cents: fc.integer({ min: 1, max: 500_000 }),
    business_pct: fc.integer({ min: 0, max: 100 }),
    refund: fc.boolean(),
  });
  fc.assert(
    fc.property(
      fc.array(entry, { maxLength: 40, size: 'max' }),
      fc.nat(3),
      fc.nat(300),
      (entries, trips, home_office_sqft) => {
        const input = inputOf({
          entries: entries.map(({ category, ...rest }) =>
            makeRow('entries', { ...rest, type: category.kind, category_id: category.id }),
          ),
          trips: Array.from({ length: trips }, () => makeRow('trips', { miles: 312.5 })),
          tax_years: [makeRow('tax_years', { home_office_sqft })],
        });
        const { net_cents } = worksheetOf(input).to_date;
        for (const { rows } of profitAndLoss(input).sections) {
          expect(sumOf(rows.slice(0, -1), ({ cents }) => cents)).toBe(rows.at(-1).cents);
        }
        expect(profitAndLoss(input).net_cents).toBe(net_cents);

        const line = { 2: 0, 4: 0, 6: 0, 30: 0, ...linesOf(deductionsReport(input)) };
        expect(line[1] - line[2] - line[4] + line[6] - line[28] - line[30]).toBe(net_cents);
        expect(line[31]).toBe(net_cents);
      },
    ),
  );
});

test.each([
  [2024, '27a'],
  [2025, '27b'],
])('in %i other expenses are on line %s', (year, line) => {
  const entries = [
    makeRow('entries', { date: `${year}-05-01`, category_id: CATEGORY_IDS.bankFees }),
  ];
  expect(linesOf(deductionsReport(inputOf({ entries }, year)))[line]).toBe(100);
});

test('what the user typed stays text in the mileage log', () => {
  const trips = [makeRow('trips', { date: '2025-04-01', miles: 12.5, purpose: '=SUM(<b>)' })];
  const report = mileageReport(inputOf({ trips }, 2025));
  expect(reportCsv(report)).toContain(`2025-04-01,,,"'=SUM(<b>)",,12.5,70,8.75`);
  expect(reportPage(report)).not.toContain('SUM(<b>)');
});

test("the mileage log's spreadsheet says when its trips are not deducted", () => {
  const tax_years = [makeRow('tax_years', { year: 2026, car_method: 'actual' })];
  const report = mileageReport(inputOf({ trips: [makeRow('trips')], tax_years }));
  expect(reportCsv(report)).toMatch(/^Total,.*deducts actual car costs/m);
});
