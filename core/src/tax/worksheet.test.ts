import { describe, expect, test } from 'vitest';

import { CATEGORY_IDS } from '../books';
import { scheduleCOf } from './net-profit';
import { nextPayments } from './next-payment';
import { estimate, expense, income, inputOf } from './testing/estimate';

const MARCH = [income('2026-03-05', 1_000_000), expense('2026-03-06', 100_000)];
const column = (worksheet, key) => worksheet.quarters.map((line) => line[key]);

test('acceptance check 2: Tax estimate', () => {
  const worksheet = estimate({ on: '2026-03-20', entries: MARCH });
  expect(worksheet).toMatchObject({
    year: 2026,
    method: 'rate',
    months_elapsed: 3,
    tables_pending: false,
    to_date: {
      income_cents: 1_000_000,
      deductible_cents: 100_000,
      net_cents: 900_000,
      se_tax_cents: 127_166,
      income_tax_cents: 184_012,
    },
    annual: {
      net_cents: 3_600_000,
      se_tax_cents: 508_664,
      income_tax_cents: 736_047,
      total_cents: 1_244_711,
    },
    set_aside: { next_payment_cents: 311_178, per_100_dollars_cents: 3200 },
  });
  expect(column(worksheet, 'estimate_cents')).toEqual([311_178, 311_178, 311_177, 311_178]);
});

describe('the flat rate', () => {
  test('counts entries up to the day, and 1 to 12 months', () => {
    const on = (day) => estimate({ on: day, entries: MARCH });
    expect(on('2025-06-01')).toMatchObject({ months_elapsed: 1, annual: { total_cents: 0 } });
    expect(on('2026-03-05').to_date.net_cents).toBe(1_000_000);
    expect(on('2027-01-06')).toMatchObject({ months_elapsed: 12, annual: { net_cents: 900_000 } });
  });

  test("caps the projected year's Social Security part, and not Medicare", () => {
    const { to_date, annual } = estimate({
      on: '2026-03-20',
      entries: [income('2026-01-05', 10_000_000)],
    });
    expect(to_date.se_tax_cents).toBe(1_412_955);
    expect(annual.se_tax_cents).toBe(2_287_800 + 1_071_260);
  });

  test('has no self-employment tax under $400 of projected net earnings', () => {
    const seTax = (cents, on) =>
      estimate({ on, entries: [income('2026-01-05', cents)] }).to_date.se_tax_cents;
    expect(seTax(43_313, '2026-12-31')).toBe(0);
    expect(seTax(43_314, '2026-12-31')).toBe(6120);
    expect(seTax(10_000, '2026-01-31')).toBe(1413);
  });

  test('asks nothing on a loss', () => {
    const worksheet = estimate({ on: '2026-03-20', entries: [expense('2026-01-05', 500)] });
    expect(worksheet.annual).toMatchObject({ net_cents: -2000, total_cents: 0 });
    expect(column(worksheet, 'status')).toEqual(Array(4).fill('nothing_due'));
  });

  test("has the brackets' figure beside it", () => {
    const year = { on: '2026-12-31', entries: [income('2026-01-05', 6_000_000)] };
    expect(estimate(year)).toMatchObject({
      annual: { total_cents: 2_074_518 },
      other_method: { method: 'brackets', total_cents: 1_203_720 },
    });
  });
});

describe('deductions', () => {
  const driver = (fuel, settings = {}) => ({
    on: '2026-07-31',
    entries: [
      income('2026-01-05', 1_000_000),
      expense('2026-02-01', fuel, CATEGORY_IDS.car),
      expense('2026-02-01', 1000, CATEGORY_IDS.parking),
    ],
    trips: [
      { date: '2026-06-30', miles: 100 },
      { date: '2026-07-01', miles: 100 },
    ],
    settings,
  });

  test('take trips or car costs, the larger until the user chooses', () => {
    expect(estimate(driver(10_000)).to_date).toMatchObject({
      car: { method: 'mileage', undecided: true },
      car_costs_left_out_cents: 10_000,
      deductible_cents: 14_850 + 1000,
    });
    expect(estimate(driver(20_000)).to_date.deductible_cents).toBe(21_000);
    expect(estimate(driver(10_000, { car_method: 'actual' })).to_date).toMatchObject({
      car: { undecided: false, trips_cents: 14_850 },
      deductible_cents: 11_000,
    });
  });

  test('are the expenses, the trips and the home office', () => {
    const input = inputOf(driver(10_000, { home_office_sqft: 120 }));
    expect(scheduleCOf(input).deductible_cents).toBe(15_850 + 35_000);
  });

  test('accrue the home office by the month, up to 300 square feet and never into a loss', () => {
    const homeOffice = (cents) =>
      estimate({
        on: '2026-03-20',
        entries: [income('2026-01-05', cents)],
        settings: { home_office_sqft: 400 },
      }).to_date;
    expect(homeOffice(100_000).home_office_cents).toBe(37_500);
    expect(homeOffice(20_000)).toMatchObject({ home_office_cents: 20_000, net_cents: 0 });
  });
});

test('state tax is set aside apart from the federal payments', () => {
  const worksheet = estimate({ on: '2026-03-20', entries: MARCH, settings: { state_rate_pct: 5 } });
  expect(worksheet.set_aside).toMatchObject({
    state_to_date_cents: 45_000,
    state_annual_cents: 180_000,
  });
  expect(worksheet.payable_cents).toBe(1_244_711);
});

test('a year with no tables says whose it uses', () => {
  expect(estimate({ year: 2029, on: '2029-02-01' })).toMatchObject({
    tables_pending: true,
    tables_year: 2027,
  });
});

describe('across New Year', () => {
  // $20,745.18 for the year, of which two payments were made, late.
  const lastYear = (on, ...more) => ({
    on,
    entries: [income('2026-02-01', 6_000_000)],
    payments: [[1, '2026-05-02', 500_000], [2, '2026-08-20', 600_000], ...more],
  });

  test("the next payment on January 6 is last year's fourth, with what is late", () => {
    expect(nextPayments(inputOf(lastYear('2027-01-06'))).next).toMatchObject({
      year: 2026,
      quarter: 4,
      due_date: '2027-01-15',
      amount_cents: 974_518,
      late_cents: 455_889,
    });
    expect(column(estimate(lastYear('2027-01-06')), 'status')).toEqual([
      'paid',
      'paid',
      'late',
      'due',
    ]);
  });

  test('a catch-up in January settles the earlier quarters too', () => {
    const worksheet = estimate(lastYear('2027-01-10', [4, '2027-01-10', 974_518]));
    expect(column(worksheet, 'remaining_cents')).toEqual([0, 0, 0, 0]);
    expect(column(worksheet, 'covered_cents')).toEqual([18_630, 0, 518_630, 0]);
    expect(worksheet.months.at(-1)).toEqual({
      month: '2027-01-01',
      built_up_cents: 2_074_518,
      paid_cents: 2_074_518,
    });
  });

  test('what last year still asks stays in sight until the return is due', () => {
    const on = (day) => nextPayments(inputOf(lastYear(day)));
    expect(on('2027-01-16')).toMatchObject({
      next: { year: 2027, quarter: 1 },
      unpaid: { year: 2026, amount_cents: 974_518 },
    });
    expect(on('2027-04-16')).toMatchObject({ next: { quarter: 2 }, unpaid: null });
  });

  test("without last year's books, it is this year's first", () => {
    expect(nextPayments(inputOf({ on: '2027-01-06' })).next).toMatchObject({
      year: 2027,
      due_date: '2027-04-15',
      has_estimate: false,
    });
  });
});
