import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { deductionsReport, mileageReport, profitAndLoss, reportCsv, reportPage } from '.';
import { CATEGORY_IDS, DEFAULT_CATEGORIES, periodsIn } from '../books';
import { monthRange, sumOf } from '../model';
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

test('with car costs chosen, the mileage log deducts nothing, and says why', () => {
  const tax_years = [makeRow('tax_years', { year: 2026, car_method: 'actual' })];
  const report = mileageReport(inputOf({ trips: [makeRow('trips')], tax_years }));
  expect(report).toMatchObject({ miles: 10, deduction_cents: 0, trips: [{ deduction_cents: 0 }] });
  expect(reportCsv(report)).toMatch(/^Note,.*deducts actual car costs/m);
});

test.each([profitAndLoss, deductionsReport, mileageReport])(
  'a spreadsheet names its business and period, and has the notes',
  (build) => {
    const report = build({ ...inputOf({}), range: monthRange(2026, 3) });
    expect(reportCsv(report)).toContain(
      `${report.title}\r\nBusiness,Sample Studio\r\nPeriod,March 2026\r\nNote,"${report.notes[0]}"`,
    );
    expect(report.fileName).toMatch(/-2026-03-01-to-2026-03-31$/);
  },
);

describe('a part of a year', () => {
  const days = ['2025-12-31', '2026-01-01', '2026-03-31', '2026-04-01', '2026-12-31'];
  const input = inputOf({
    entries: days.flatMap((date, index) => [
      makeRow('entries', {
        date,
        type: 'income',
        category_id: CATEGORY_IDS.clientWork,
        amount_cents: 100_000 * 2 ** index,
      }),
      makeRow('entries', { date, category_id: CATEGORY_IDS.car, amount_cents: 100 + index }),
    ]),
    trips: [makeRow('trips', { date: '2026-12-31', miles: 100 })],
    tax_years: [makeRow('tax_years', { home_office_sqft: 100 })],
  });

  test('adds up with the others to the year, but for the home office', () => {
    const [year, ...parts] = periodsIn(2026).map(({ range }) =>
      deductionsReport({ ...input, range }),
    );
    const total = (reports) => sumOf(reports, ({ net_cents }) => net_cents) - 50_000;
    expect([total(parts.slice(0, 4)), total(parts.slice(4))]).toEqual([
      year.net_cents,
      year.net_cents,
    ]);
    expect(parts[0].notes[0]).toContain('home office');
  });

  test('counts the car as its own year does, also across New Year', () => {
    const report = profitAndLoss({ ...input, range: { from: '2025-12-31', to: '2026-01-01' } });
    expect(report.net_cents).toBe(300_000 - 100);
    expect(report.sections[0].rows).toMatchObject([{ label: 'Client work', cents: 300_000 }, {}]);
  });
});
