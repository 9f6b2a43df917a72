import fc from 'fast-check';
import { expect, test } from 'vitest';

import { CATEGORY_IDS } from '../books';
import { addDays, filingStatus, QUARTERS, sumOf } from '../model';
import { scheduleCOf } from './net-profit';
import { estimate, expense, income, inputOf } from './testing/estimate';
import { breakdownOf } from './words/breakdown';

const day = fc.integer({ min: -20, max: 500 }).map((days) => addDays('2026-01-01', days));
const cents = fc.integer({ min: 1, max: 9_000_000 });
const smallCents = fc.integer({ min: 1, max: 900_000 });
const signedCents = fc.integer({ min: -2_000_000, max: 9_000_000 });
const category = fc.constantFrom(
  CATEGORY_IDS.office,
  CATEGORY_IDS.meals,
  CATEGORY_IDS.car,
  CATEGORY_IDS.homeRent,
  CATEGORY_IDS.healthPremiums,
);
const payment = fc.tuple(fc.constantFrom(...QUARTERS), day, smallCents);

const anyYear = fc.record({
  on: day,
  entries: fc.array(
    fc.oneof(
      { weight: 2, arbitrary: fc.tuple(day, cents).map((fields) => income(...fields)) },
      fc.tuple(day, cents, category).map((fields) => expense(...fields)),
    ),
  ),
  trips: fc.array(fc.record({ date: day, miles: fc.integer({ min: 1, max: 9000 }) })),
  payments: fc.array(payment, { maxLength: 4 }),
  settings: fc.record(
    {
      method: fc.constantFrom('rate', 'brackets'),
      filing_status: fc.constantFrom(...filingStatus.options),
      home_office_sqft: fc.nat(400),
      home_sqft: fc.nat(2000),
      home_carryover_cents: smallCents,
      employer_plan_months: fc.array(fc.integer({ min: 1, max: 12 }), { maxLength: 12 }),
      age: fc.nat(90),
      spouse_age: fc.nat(90),
      children: fc.nat(4),
      other_dependents: fc.nat(2),
      tips_cents: smallCents,
      overtime_premium_cents: smallCents,
      spouse_net_profit_cents: signedCents,
      interest_cents: smallCents,
      qualified_dividends_cents: smallCents,
      long_term_gains_cents: signedCents,
      hsa_cents: smallCents,
      student_loan_interest_cents: smallCents,
      state_local_tax_cents: cents,
      charity_cents: smallCents,
      medical_cents: smallCents,
      wages_cents: cents,
      withholding_cents: cents,
      health_insurance_cents: cents,
      retirement_cents: cents,
      credits_cents: cents,
      prior_year_tax_cents: cents,
      specified_service: fc.boolean(),
    },
    { requiredKeys: ['method'] },
  ),
});

const forAnyYear = (check) =>
  fc.assert(fc.property(anyYear, (year) => check(estimate(year), year)));

const owed = (worksheet) => [
  worksheet.remaining_cents,
  worksheet.penalty_cents ?? 0,
  worksheet.april_balance_cents ?? 0,
  ...worksheet.quarters.flatMap((line) => [
    line.remaining_cents,
    line.required_remaining_cents ?? 0,
  ]),
];

test('the quarters add up to the year', () => {
  forAnyYear(({ quarters, payable_cents, required_annual_cents = 0 }) => {
    expect(sumOf(quarters, (line) => line.estimate_cents)).toBe(payable_cents);
    expect(sumOf(quarters, (line) => line.required_cents ?? 0)).toBeLessThanOrEqual(
      required_annual_cents,
    );
  });
});

test('nothing owed is negative, or a fraction of a cent', () => {
  forAnyYear((worksheet) => {
    const { se_tax_cents, income_tax_cents } = worksheet.annual;
    const figures = [se_tax_cents, income_tax_cents, ...owed(worksheet)];
    expect(figures.filter((figure) => !Number.isInteger(figure) || figure < 0)).toEqual([]);
  });
});

test('a payment never raises what remains', () => {
  fc.assert(
    fc.property(anyYear, payment, (year, another) => {
      const remaining = (payments) =>
        owed({ ...estimate({ ...year, payments }), penalty_cents: 0 });
      const before = remaining(year.payments);
      expect(
        remaining([...year.payments, another]).filter((figure, i) => figure > before[i]),
      ).toEqual([]);
    }),
  );
});

test("reports get the estimate's net profit", () => {
  forAnyYear((worksheet, year) => {
    expect(worksheet.to_date).toMatchObject(scheduleCOf(inputOf(year)));
  });
});

test('every result in the breakdown follows from the lines above it', () => {
  const NEVER_NEGATIVE = ['Taxable income', 'Left to pay'];
  forAnyYear((worksheet) => {
    let sums = [];
    for (const { step, label, cents: figures } of breakdownOf(worksheet).flatMap(
      ({ lines }) => lines,
    )) {
      if (step === 'start') sums = figures;
      if (step === 'add') sums = sums.map((sum, i) => sum + figures[i]);
      if (step === 'subtract') sums = sums.map((sum, i) => sum - figures[i]);
      if (NEVER_NEGATIVE.includes(label)) sums = sums.map((sum) => Math.max(0, sum));
      if (step === 'result') expect(figures, label).toEqual(sums);
    }
  });
});
