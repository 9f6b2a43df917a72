import { describe, expect, test } from 'vitest';

import { CATEGORY_IDS } from '../books';
import { makeDay } from '../model';
import { estimate, expense, income } from './testing/estimate';

const monthly = (cents, category) =>
  Array.from({ length: 12 }, (_, index) => expense(makeDay(2026, index + 1, 1), cents, category));

describe.each(['rate', 'brackets'])('by %s, the home office', (method) => {
  const home = [
    ...monthly(200_000, CATEGORY_IDS.homeRent),
    { ...expense('2026-03-01', 130_000, CATEGORY_IDS.homeUtilities), business_pct: 0 },
    { ...expense('2026-04-01', 30_000, CATEGORY_IDS.homeInsurance), refund: true },
    { ...expense('2026-04-01', 999, CATEGORY_IDS.homeRent), deleted_at: '2026-05-01T00:00:00Z' },
  ];
  const renter = (settings, earned = 6_000_000, on = '2026-12-31') =>
    estimate({
      on,
      entries: [income('2026-01-05', earned), ...home],
      settings: { method, home_office_sqft: 150, home_sqft: 750, ...settings },
    }).to_date;

  test("takes its share of the home's costs when that is larger, and leaves Expenses alone", () => {
    expect(renter({})).toMatchObject({
      expense_cents: 0,
      net_cents: 5_500_000,
      home_office: { method: 'actual', undecided: true, simplified_cents: 75_000 },
    });
    expect(renter({ home_office_method: 'simplified' }).home_office_cents).toBe(75_000);
  });

  test('asks for its share, which is never more than the whole', () => {
    expect(renter({ home_sqft: 0 })).toMatchObject({
      home_office_cents: 75_000,
      home_office: { needs_share: true },
    });
    expect(renter({ home_sqft: 100 }).home_office_cents).toBe(2_500_000);
  });

  test('makes no loss, and carries the rest of its real costs forward', () => {
    const carried = { home_carryover_cents: 120_000 };
    expect(renter(carried, 200_000)).toMatchObject({
      net_cents: 0,
      home_office: { carry_forward_cents: 420_000 },
    });
    expect(renter(carried).home_office).toMatchObject({
      deduction_cents: 620_000,
      carry_forward_cents: 0,
    });
    expect(renter({ ...carried, home_office_method: 'simplified' }).home_office).toMatchObject({
      deduction_cents: 75_000,
      carry_forward_cents: 120_000,
    });
  });

  test('accrues what was carried in by the month, so that the projection counts it once', () => {
    const { home_office_cents } = renter(
      { home_carryover_cents: 120_000 },
      6_000_000,
      '2026-02-28',
    );
    expect(home_office_cents).toBe(80_000 + 20_000);
  });
});

describe('health premiums from the books', () => {
  const insured = (settings, on = '2026-12-31') =>
    estimate({
      on,
      entries: [income('2026-01-05', 6_000_000), ...monthly(50_000, CATEGORY_IDS.healthPremiums)],
      settings,
    }).annual;

  test('lower the flat income tax, and neither profit nor self-employment tax', () => {
    expect(insured({ health_insurance_cents: 900_000 })).toMatchObject({
      net_cents: 6_000_000,
      se_tax_cents: 847_773,
      income_tax_cents: 1_226_745 - 132_000,
    });
  });

  test.each(['rate', 'brackets'])(
    "by %s, count for the months with no employer's plan",
    (method) => {
      const premiums = (employer_plan_months, on) =>
        insured({ method, employer_plan_months }, on).health_insurance_cents;
      expect(premiums([], '2026-03-02')).toBe(600_000);
      expect(premiums([1, 2, 3], '2026-03-02')).toBe(0);
      expect(premiums([1, 2, 3], '2026-04-02')).toBe(450_000);
      expect(premiums([11, 12], '2026-12-31')).toBe(500_000);
    },
  );

  test('and those that were typed count once', () => {
    const premiums = (health_insurance_cents, on) =>
      insured({ method: 'brackets', health_insurance_cents }, on).health_insurance_cents;
    expect([premiums(700_000), premiums(400_000), premiums(400_000, '2026-03-02')]).toEqual([
      700_000, 600_000, 400_000,
    ]);
  });
});
