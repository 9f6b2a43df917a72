import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BUCKETS, sumOf } from '../model';
import { estimate, expense, income } from '../tax/testing/estimate';
import { makeBooks, makeRow } from '../testing';
import { bucketSharesOf, mapBuckets, splitIntoBuckets } from './buckets';
import { earnedSoFar } from './earned';
import { goalFor, setGoal } from './goals';
import { healthRings } from './health';
import { viewableYears, yearToFinish } from './years';

describe('buckets', () => {
  test('start at 50, 15, 10, 5 and 20', () => {
    expect(Object.values(splitIntoBuckets(100_000, bucketSharesOf([])))).toEqual([
      50_000, 15_000, 10_000, 5000, 20_000,
    ]);
  });

  test('add up to the income, each within a cent of its share', () => {
    const cuts = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(fc.nat(), cuts, (cents, inner) => {
        const edges = [0, ...inner.sort((a, b) => a - b), 100];
        const shares = mapBuckets(
          (bucket) => edges[BUCKETS.indexOf(bucket) + 1] - edges[BUCKETS.indexOf(bucket)],
        );
        const amounts = splitIntoBuckets(cents, shares);
        expect(sumOf(BUCKETS, (bucket) => amounts[bucket])).toBe(cents);
        for (const bucket of BUCKETS)
          expect(Math.abs(amounts[bucket] - (cents * shares[bucket]) / 100)).toBeLessThan(1);
      }),
    );
  });
});

describe('goals', () => {
  test('a month’s own goal comes before the one for every month', () => {
    const everyMonth = makeRow('goals', { period: 'month' });
    const march = makeRow('goals', { period: 'month', month: 3 });
    expect(goalFor([everyMonth, march], 2026, 3)).toBe(march);
    expect(goalFor([everyMonth, march], 2026, 4)).toBe(everyMonth);
    expect(goalFor([everyMonth, march], 2026)).toBeUndefined();
  });

  test('two devices set the same row, and a blank amount removes it', () => {
    const now = '2026-03-01T00:00:00Z';
    const slot = { period: 'year', year: 2026, opened: undefined };
    expect(setGoal(slot, 100, now).goals[0].id).toBe(setGoal(slot, 200, now).goals[0].id);
    expect(setGoal({ ...slot, opened: makeRow('goals') }, null, now).goals[0].deleted_at).toBe(now);
    expect(setGoal(slot, null, now)).toEqual({});
  });
});

describe('health rings', () => {
  const goals = [makeRow('goals', { amount_cents: 3_650_000 })];

  const percents = (rows, sample) =>
    Object.values(healthRings(makeBooks(rows), estimate(sample))).map((ring) => ring.percent);

  test('have no value without data', () => {
    expect(percents({}, { on: '2026-04-10' })).toEqual([null, null, null]);
  });

  test('follow their formulas', () => {
    // April 10 is day 100, so the goal so far is $10,000. The bucket's $400 meets $1,555.89 of tax.
    const entries = [income('2026-02-01', 800_000), expense('2026-02-01', 200_000)];
    const bucket_plans = [
      makeRow('bucket_plans', { ...bucketSharesOf([]), needs_pct: 65, taxes_pct: 5 }),
    ];
    expect(percents({ goals, bucket_plans }, { on: '2026-04-10', entries })).toEqual([80, 75, 25]);
  });

  test('stay between 0 and 100', () => {
    const entries = [income('2026-02-01', 9_000_000), expense('2026-02-01', 9_000_001)];
    expect(percents({ goals }, { on: '2027-01-06', entries })).toEqual([100, 0, null]);
  });

  const year = { on: '2027-01-06', entries: [income('2026-01-05', 7_740_000)] };
  const coverOf = (sample) => healthRings(makeBooks({}), estimate({ ...year, ...sample })).taxCover;

  test('payments come out of the taxes bucket, and late tax is named', () => {
    expect(coverOf({ payments: [[1, '2026-04-15', 1_200_000]] })).toMatchObject({
      percent: 57,
      planned_cents: 348_000,
      late_cents: 807_096,
    });
    expect(coverOf({ payments: [[1, '2026-04-15', 2_100_000]] })).toMatchObject({
      planned_cents: 0,
      late_cents: 0,
    });
  });

  test("tax cover counts the state's tax and payments", () => {
    // Pennsylvania asks 3.07% of the profit.
    const cover = coverOf({
      settings: { state: 'PA' },
      payments: [[1, '2026-04-15', 50_000, 'PA']],
    });
    expect(cover).toMatchObject({
      whole_cents: coverOf({}).whole_cents + 237_618,
      paid_cents: 50_000,
    });
  });
});

describe('the year in view', () => {
  const years = (today, dates, { tax_year = 2027, tax_years = [] } = {}) =>
    viewableYears(
      makeBooks({
        profiles: [makeRow('profiles', { tax_year })],
        entries: dates.map((date) => income(date, 100)),
        tax_years,
      }),
      today,
    );

  test("starts on last year while this year's books are empty", () => {
    expect(years('2027-02-01', []).start).toBe(2027);
    expect(years('2027-02-01', ['2026-05-01']).start).toBe(2026);
    expect(years('2027-02-01', ['2026-05-01', '2027-01-03']).start).toBe(2027);
  });

  test('answers alone hold it there only until the fourth payment is due', () => {
    const tax_years = [makeRow('tax_years', { year: 2026 })];
    expect(years('2027-01-15', [], { tax_years }).start).toBe(2026);
    expect(years('2027-01-16', [], { tax_years }).start).toBe(2027);
  });

  test('stays between the oldest books and next year', () => {
    expect(years('2027-02-01', [], { tax_year: 2072 })).toEqual({
      first: 2024,
      last: 2028,
      start: 2028,
    });
    expect(years('2027-02-01', ['2019-05-01']).first).toBe(2019);
    expect(years('2027-02-01', ['1970-01-01']).first).toBe(1971);
  });
});

test('the planner shows a year’s month that is nearest to today', () => {
  const days = ['2025-12-31', '2026-02-01', '2026-03-10', '2026-03-20', '2027-01-05'];
  const books = makeBooks({ entries: days.map((day) => income(day, 100)) });
  expect([2025, 2026, 2027].map((year) => earnedSoFar(books, year, '2026-03-15'))).toEqual([
    { month: 12, income: { month: 100, year: 100 } },
    { month: 3, income: { month: 100, year: 200 } },
    { month: 1, income: { month: 0, year: 0 } },
  ]);
});

test('last year is the one to finish while it has entries, unless an earlier one is on view', () => {
  const books = makeBooks({ entries: [income('2026-05-01', 100)] });
  expect([2025, 2027].map((year) => yearToFinish(books, year, '2027-01-09'))).toEqual([2025, 2026]);
  expect(yearToFinish(makeBooks({}), 2027, '2027-01-09')).toBe(2027);
});
