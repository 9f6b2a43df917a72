import { describe, expect, test } from 'vitest';

import { requiredAnnualPayment } from './forms/form-2210';
import { underpaymentPenalty } from './forms/penalty';
import { BUNDLED_TABLES, tablesFor } from './tables';
import { householdCases, missesOf, referenceCases } from './testing/cases';
import { estimate, income } from './testing/estimate';

const brackets = (sample) =>
  estimate({ on: '2026-12-31', ...sample, settings: { method: 'brackets', ...sample.settings } });
const yearWith = (profit, settings = {}) =>
  brackets({ settings: { expected_profit_cents: profit, ...settings } });
const lastYear = (tax, agi) => ({ prior_year_tax_cents: tax, prior_year_agi_cents: agi });

test.each([
  [400, 'returns', referenceCases],
  [150, 'households', householdCases],
])('%d %s from independent engines match within 5 cents', (count, _kind, read) => {
  const cases = read();
  expect(cases).toHaveLength(count);
  expect(cases.flatMap((each, i) => missesOf(estimate(each).annual, each.expected, i))).toEqual([]);
});

describe('the whole year', () => {
  test('wages use up the Social Security base', () => {
    expect(yearWith(6_000_000, { wages_cents: 15_000_000 }).annual.se_tax_cents).toBe(588_489);
  });

  test('the qualified business income deduction applies', () => {
    expect(yearWith(6_000_000, { wages_cents: 2_000_000 }).annual).toMatchObject({
      qbi_deduction_cents: 1_115_223,
      income_tax_cents: 557_307,
      total_cents: 1_405_080,
    });
  });

  test('a specified service loses that deduction faster, and its minimum too', () => {
    // Half way through the phase-in range, with $100,000 of business income.
    const halfWay = { wages_cents: 18_450_000, itemized_cents: 4_391_092 };
    const deduction = (settings) => yearWith(10_000_000, settings).annual.qbi_deduction_cents;
    expect(deduction(halfWay)).toBe(986_609);
    expect(deduction({ ...halfWay, specified_service: true })).toBe(493_305);

    expect(deduction({ wages_cents: 30_000_000 })).toBe(40_000);
    expect(deduction({ wages_cents: 30_000_000, specified_service: true })).toBe(0);
  });

  test('health insurance and retirement lower income, but never below the business', () => {
    const settings = { retirement_cents: 500_000, health_insurance_cents: 600_000 };
    expect(yearWith(6_000_000, settings).annual.agi_cents).toBe(6_000_000 - 423_887 - 1_100_000);
    expect(yearWith(700_000, { ...settings, wages_cents: 100 }).annual.agi_cents).toBe(100);
  });

  test('credits lower income tax only', () => {
    const { annual } = yearWith(6_000_000, { credits_cents: 9_000_000 });
    expect(annual).toMatchObject({ income_tax_cents: 0, total_cents: 847_773 });
  });

  test("a spouse's wages count on a joint return only", () => {
    const agi = (filing_status) =>
      yearWith(0, { filing_status, spouse_wages_cents: 500 }).annual.agi_cents;
    expect([agi('married_joint'), agi('married_separate')]).toEqual([500, 0]);
  });

  test('the current month counts by its days', () => {
    const entries = [income('2026-01-02', 3_500_000)];
    expect(brackets({ on: '2026-04-15', entries })).toMatchObject({
      months_elapsed: 3.5,
      annual: { net_cents: 12_000_000 },
    });
    expect(brackets({ on: '2026-01-06', entries }).months_elapsed).toBe(1);
  });

  test('quarters divide the total less withholding, and the rest is due in April', () => {
    const entries = [income('2026-01-02', 6_000_000)];
    const settings = { withholding_cents: 200_000, ...lastYear(800_000, 5_000_000) };
    const worksheet = brackets({ entries, settings, payments: [[1, '2026-04-15', 100_000]] });
    expect(worksheet).toMatchObject({
      payable_cents: 1_003_720,
      remaining_cents: 903_720,
      required_annual_cents: 800_000,
      april_balance_cents: 403_720,
    });
    expect(worksheet.quarters[1]).toMatchObject({
      estimate_cents: 250_930,
      required_cents: 200_000,
      required_remaining_cents: 200_000,
    });
  });
});

describe('the safe harbor', () => {
  const required = (tax, settings) => requiredAnnualPayment(tax, yearWith(0, settings).settings);

  test("matches Publication 505's examples", () => {
    expect(required(7_125_300, lastYear(4_258_100, 18_000_000))).toBe(4_683_910);
    expect(required(2_194_600, lastYear(1_240_000, 15_000_000))).toBe(1_240_000);
    expect(required(7_125_300, {})).toBe(6_412_770);
  });

  test('takes 110% from a lower income when filing separately', () => {
    const separate = { filing_status: 'married_separate', ...lastYear(1_000_000, 7_500_001) };
    expect(required(5_000_000, separate)).toBe(1_100_000);
  });

  test("takes 110% while last year's income is not known", () => {
    expect(required(5_000_000, lastYear(1_000_000, null))).toBe(1_100_000);
  });

  test('takes expected profit that the books lack as earned evenly', () => {
    const statuses = (sample) =>
      brackets({ ...sample, settings: { expected_profit_cents: 7_740_000 } })
        .quarters.map(({ status }) => status)
        .join();
    const entries = [income('2026-10-01', 10_000)];
    expect(statuses({ on: '2026-10-05' })).toBe('late,late,late,due');
    expect(statuses({ on: '2027-01-09', entries })).toBe('late,late,late,due');
    // While the year runs, the rest may be still to come.
    expect(statuses({ on: '2026-10-05', entries })).toBe('carried,carried,carried,due');
  });

  test('asks nothing under $1,000, or after a year with no tax', () => {
    expect(required(500_000, { withholding_cents: 400_001 })).toBe(0);
    expect(required(500_000, { withholding_cents: 400_000 })).toBe(450_000);
    expect(required(500_000, lastYear(0, 0))).toBe(0);
  });

  test('Schedule AI lowers the installments of a year that starts slowly', () => {
    const { quarters } = brackets({
      year: 2025,
      entries: [
        income('2025-03-31', 1_000_000),
        income('2025-04-01', 1_000_000),
        income('2025-08-31', 2_000_000),
        income('2025-09-01', 4_000_000),
      ],
      settings: lastYear(2_000_000, 10_000_000),
    });
    expect(quarters.map((line) => line.required_cents)).toEqual([
      168_076, 251_060, 396_284, 686_730,
    ]);
  });
});

describe('the penalty', () => {
  const withRates = (...years) =>
    years.map(([year, underpayment_rates_pct]) => ({
      ...tablesFor(BUNDLED_TABLES, year),
      year,
      underpayment_rates_pct,
    }));
  const paid = (amount_cents, ...dates) => dates.map((date) => ({ date, amount_cents }));

  test("matches Publication 505's example for 2005", () => {
    const underpayment = {
      year: 2005,
      on: '2006-04-15',
      owedThrough: (quarter) => quarter * 72_200,
      payments: paid(100_000, '2006-01-12', '2005-09-02'),
    };
    expect(underpaymentPenalty(underpayment, withRates([2005, [5, 6, 6, 7]], [2006, [7]]))).toBe(
      6851,
    );
  });

  test("finds the shortfalls of Publication 505's example for 2009", () => {
    const payments = [
      [3, '2026-09-15', 90_000],
      [4, '2027-01-15', 90_000],
    ];
    const unpaidAt = (quarter, on) =>
      brackets({
        on,
        entries: [income('2026-01-02', 10_000_000)],
        payments: payments.filter(([, date]) => date <= on),
        settings: { withholding_cents: 4 * 39_600, ...lastYear(4 * 160_500, 5_000_000) },
      }).quarters[quarter - 1];
    // Payments go to the oldest shortfall, so a column is short by at most its own installment.
    const shortfalls = ['2026-04-15', '2026-06-15', '2026-09-15', '2027-01-15']
      .map((on, index) => unpaidAt(index + 1, on))
      .map((line) => Math.min(line.required_cents, line.required_remaining_cents));
    expect(shortfalls).toEqual([120_900, 160_500, 160_500, 160_500]);
  });

  const oneMissed = (year, quarter, on, payments = []) =>
    underpaymentPenalty(
      { year, on, payments, owedThrough: (each) => (each >= quarter ? 3_650_000 : 0) },
      BUNDLED_TABLES,
    );

  test('starts after the due date, and a moved due date is still on time', () => {
    expect(oneMissed(2025, 2, '2025-06-16')).toBe(0);
    expect(oneMissed(2025, 2, '2025-12-31', paid(3_650_000, '2025-06-16'))).toBe(0);
    expect(oneMissed(2025, 2, '2025-12-31', paid(3_650_000, '2025-06-17'))).toBe(2 * 700);
  });

  test('follows the rate of each calendar quarter', () => {
    expect(oneMissed(2026, 2, '2026-07-10')).toBe(15 * 600 + 10 * 700);
  });

  test("ends on April 15, at the first quarter's rate", () => {
    expect(oneMissed(2025, 4, '2026-12-31')).toBe(90 * 700);
  });

  test('counts 366 days in a leap year', () => {
    expect(oneMissed(2024, 1, '2024-04-16')).toBe(Math.round((3_650_000 * 0.08) / 366));
  });

  test('takes the latest rate for a quarter that has none yet', () => {
    expect(oneMissed(2026, 4, '2027-01-25')).toBe(10 * 700);
  });
});
