import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { BUCKETS, sumOf } from '../model';
import { makeBooks, makeRow } from '../testing';
import { bucketSharesOf, mapBuckets, splitIntoBuckets } from './buckets';
import { goalFor, setGoal } from './goals';
import { healthRings } from './health';

describe('buckets', () => {
  test('start at 50, 15, 10, 5 and 20', () => {
    expect(Object.values(splitIntoBuckets(100_000, bucketSharesOf([])))).toEqual([
      50_000, 15_000, 10_000, 5000, 20_000,
    ]);
  });

  test('add up to the income, each within a cent of its share', () => {
    const cuts = fc.array(fc.integer({ min: 0, max: 100 }), { minLength: 4, maxLength: 4 });
    fc.assert(
      fc.property(fc.nat(), cuts, (income, inner) => {
        const edges = [0, ...inner.sort((a, b) => a - b), 100];
        const shares = mapBuckets(
          (bucket) => edges[BUCKETS.indexOf(bucket) + 1] - edges[BUCKETS.indexOf(bucket)],
        );
        const amounts = splitIntoBuckets(income, shares);
        expect(sumOf(BUCKETS, (bucket) => amounts[bucket])).toBe(income);
        for (const bucket of BUCKETS)
          expect(Math.abs(amounts[bucket] - (income * shares[bucket]) / 100)).toBeLessThan(1);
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

  function percents(rows, { on = '2026-04-10', income = 0, net = 0, paid = 0, due = 0 }) {
    const to_date = { income_cents: income, net_cents: net };
    const rings = healthRings(makeBooks(rows), {
      year: 2026,
      on,
      to_date,
      paid_cents: paid,
      due_to_date_cents: due,
    });
    return Object.values(rings).map((ring) => ring.percent);
  }

  test('have no value without data', () => {
    expect(percents({}, {})).toEqual([null, null, null]);
  });

  test('follow their formulas', () => {
    // April 10 is day 100, so the goal so far is $10,000; the taxes bucket holds $1,600.
    expect(
      percents({ goals }, { income: 800_000, net: 600_000, paid: 40_000, due: 400_000 }),
    ).toEqual([80, 75, 50]);
  });

  test('stay between 0 and 100', () => {
    expect(percents({ goals }, { on: '2027-01-06', income: 9_000_000, net: -1, due: 1 })).toEqual([
      100, 0, 100,
    ]);
  });
});
