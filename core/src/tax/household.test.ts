// Rules that the engines' cases do not reach. Each figure is worked out from the form's instructions.
import { describe, expect, test } from 'vitest';

import { estimate, income } from './testing/estimate';
import { caveatsOf } from './words/breakdown';

const yearOf = (profit, settings, year = 2026) =>
  estimate({
    year,
    on: `${year + 1}-01-09`,
    entries: [income(`${year}-01-05`, profit)],
    settings: { method: 'brackets', ...settings },
  });
const annualOf = (...details) => yearOf(...details).annual;

test('a head of household with two children is owed a refund, and is never late', () => {
  const worksheet = yearOf(2_609_700, { filing_status: 'head_of_household', children: 2 });
  expect(worksheet).toMatchObject({
    annual: { se_tax_cents: 368_739, refundable_ctc_cents: 326_300, eitc_cents: 723_949 },
    refund_cents: 681_510,
    payable_cents: 0,
    required_annual_cents: 0,
    penalty_cents: 0,
  });
  expect(worksheet.quarters.map(({ status }) => status)).toEqual(Array(4).fill('nothing_due'));
});

test("a couple's wages put the profit in their bracket, and a flat rate is seen to miss that", () => {
  const settings = {
    filing_status: 'married_joint',
    wages_cents: 20_000_000,
    withholding_cents: 2_600_000,
  };
  // $43,653.18 of income tax, $2,571.02 of Medicare on the profit and $347.90 more above $250,000.
  expect(yearOf(9_600_000, settings).payable_cents).toBe(2_057_210);

  const flat = (income_tax_rate) =>
    yearOf(9_600_000, { ...settings, method: 'rate', income_tax_rate }).other_method;
  expect(flat(0)).toMatchObject({ differs: true, balance_cents: 2_057_210 });
  expect(flat(8).differs).toBe(false);
});

test('an older child counts for the earned income credit, and for $500', () => {
  const settings = { filing_status: 'head_of_household' };
  const older = annualOf(4_000_000, { ...settings, older_children: 1 });
  expect(older).toMatchObject({
    credits_cents: 50_000,
    refundable_ctc_cents: 0,
    eitc_cents: 230_420,
  });
  expect(annualOf(4_000_000, { ...settings, other_dependents: 1 }).eitc_cents).toBe(0);
});

test('with no child, the earned income credit waits for an age from 25 to 64', () => {
  const credits = [null, 24, 25, 64, 65].map((age) => annualOf(1_000_000, { age }).eitc_cents);
  expect(credits).toEqual([0, 0, 66_400, 66_400, 0]);
});

test("a spouse's age and business count on a joint return only", () => {
  const spouse = { spouse_age: 70, spouse_net_profit_cents: 5_000_000 };
  const separate = { filing_status: 'married_separate' };
  expect(annualOf(6_000_000, { ...separate, ...spouse })).toEqual(annualOf(6_000_000, separate));
});

test('the deductions for tips, overtime and seniors hold from 2025 to 2028', () => {
  const settings = { tips_cents: 100, wages_cents: 500, overtime_premium_cents: 200, age: 70 };
  const deductions = [2024, 2025, 2028, 2029].map((year) => {
    const annual = annualOf(5_000_000, settings, year);
    return (
      annual.tips_deduction_cents + annual.overtime_deduction_cents + annual.senior_deduction_cents
    );
  });
  expect(deductions).toEqual([0, 600_300, 600_300, 0]);
});

test('2027 has its own child credit', () => {
  expect(annualOf(10_000_000, { children: 1 }, 2027).credits_cents).toBe(230_000);
});

describe('itemizing', () => {
  const itemized = (wages_cents, settings, year = 2026) =>
    annualOf(1, { expected_profit_cents: 0, wages_cents, ...settings }, year).itemized;

  test.each([
    [2024, 'single', 10_000_000, 1_000_000],
    [2026, 'single', 10_000_000, 4_040_000],
    [2026, 'single', 55_500_000, 2_540_000],
    [2026, 'single', 62_000_000, 1_000_000],
    [2025, 'married_separate', 30_000_000, 1_250_000],
  ])(
    'caps state taxes in %d for %s at an income of %d cents',
    (year, filing_status, wages, cap) => {
      const settings = { filing_status, state_local_tax_cents: 5_000_000 };
      expect(itemized(wages, settings, year).taxes_cents).toBe(cap);
    },
  );

  test('holds gifts to 60% of income', () => {
    expect(itemized(5_000_000, { charity_cents: 4_000_000 }).charity_cents).toBe(3_000_000);
  });

  test('gives up 2/37 in the top bracket from 2026', () => {
    const total = (year) =>
      itemized(90_000_000, { mortgage_interest_cents: 3_700_000 }, year).total_cents;
    expect([total(2025), total(2026)]).toEqual([3_700_000, 3_500_000]);
  });
});

describe('contributions', () => {
  // $66,000 of profit is $61,337.25 after half of the self-employment tax.
  test.each([
    ['a SEP', 6_600_000, { retirement_plan: 'sep' }, 1_226_745],
    ['a solo 401(k)', 6_600_000, { retirement_plan: 'solo_401k' }, 3_676_745],
    ['a plan that is not named', 6_600_000, {}, 3_676_745],
    ['age 50', 6_600_000, { age: 50 }, 4_476_745],
    ['age 61', 6_600_000, { age: 61 }, 4_801_745],
    ["a job's 401(k)", 6_600_000, { age: 50, job_deferrals_cents: 3_000_000 }, 1_476_745],
    ['a small profit', 3_000_000, {}, 2_619_028],
    ['a large profit', 50_000_000, { age: 64 }, 8_000_000],
  ])('to retirement stop at the limit for %s', (_case, profit, settings, limit) => {
    const annual = annualOf(profit, { ...settings, retirement_cents: 9_000_000 });
    expect(annual.retirement_cents).toBe(limit);
  });

  test.each([
    [{ hsa_coverage: 'self' }, 440_000],
    [{ hsa_coverage: 'self', age: 55, spouse_age: 55 }, 540_000],
    [{ hsa_coverage: 'family', age: 55, spouse_age: 55 }, 1_075_000],
  ])('to an HSA stop at the limit for %j', (settings, limit) => {
    const joint = { filing_status: 'married_joint', hsa_cents: 2_000_000 };
    expect(annualOf(6_600_000, { ...joint, ...settings }).hsa_cents).toBe(limit);
  });

  test('over the limit are pointed out', () => {
    expect(caveatsOf(yearOf(6_600_000, { retirement_cents: 6_000_000 }))).toEqual([
      expect.stringContaining('only $36,767.45 counts'),
    ]);
  });
});

test('someone with marketplace insurance is told that its credit is left out', () => {
  expect(caveatsOf(yearOf(6_600_000, { marketplace_insurance: true }))).toEqual([
    expect.stringContaining('premium tax credit is left out'),
  ]);
});
