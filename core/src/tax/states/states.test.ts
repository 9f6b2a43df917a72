import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { FILING_STATUS_LABELS, STATE_CODES, sumOf } from '../../model';
import { dueDatesCalendar } from '../calendar';
import { nextPayments, paymentDueIn } from '../next-payment';
import { stateCases, stateHouseholdCases, stateMissesOf } from '../testing/cases';
import { estimate, expense, income, inputOf } from '../testing/estimate';
import { answerFor, leewayFor, sharesOf } from '../words/answer';
import { breakdownOf, caveatsOf } from '../words/breakdown';
import { leftOutOf } from '../words/left-out';
import { worksheetOf } from '../worksheet';
import { hasIncomeTax, localitiesOf } from './places';
import { BUNDLED_STATES, stateTablesFrom } from './tables';

/** A year's profit in dollars, earned in January and seen a year later. */
const sample = (state, dollars, settings = {}, { year = 2026, ...rest } = {}) => ({
  year,
  on: `${year + 1}-01-09`,
  entries: [income(`${year}-01-05`, dollars * 100)],
  settings: { method: 'brackets', state, ...settings },
  ...rest,
});
const worksheet = (...args) => estimate(sample(...args));
const stateOf = (...args) => worksheet(...args).state;
const column = (state, key) => state.quarters.map((line) => line[key]);
const headline = (sheet) => answerFor(paymentDueIn(sheet), sheet.on).headline;

describe("a state's return", () => {
  test.each([
    ['work, wages and children', stateCases, 1248],
    ['age, investments, adjustments and itemizing', stateHouseholdCases, 809],
  ])('matches an independent engine on %s', (_, read, count) => {
    const cases = read();
    expect(cases).toHaveLength(count);
    expect(
      cases.flatMap((each, i) => stateMissesOf(estimate(each).state, each.expected, i)),
    ).toEqual([]);
  });

  test('has tables wherever there is an income tax, and a tax for each locality', () => {
    expect(Object.keys(BUNDLED_STATES).sort()).toEqual(STATE_CODES.filter(hasIncomeTax).sort());
    for (const code of STATE_CODES) {
      for (const { value: locality } of localitiesOf(code)) {
        const state = stateOf(code, 200_000, { locality }, { year: 2027 });
        expect(state.total_cents, locality).toBeGreaterThan(state.tax_after_refundable_cents);
      }
    }
  });

  test('is the same under either federal method', () => {
    expect(stateOf('OR', 80_000, { method: 'rate' })).toEqual(stateOf('OR', 80_000));
  });

  test("New York's commuter tax is on all of each spouse's earnings past the year's line", () => {
    const tax = (dollars, settings, year) =>
      stateOf('NY', dollars, settings, { year }).commuter_tax_cents;
    expect(tax(100_000, { locality: 'new_york_city' }, 2025)).toBe(55_410);
    expect(tax(200_000, { locality: 'nassau_county' }, 2026)).toBe(62_798);
    expect(tax(200_000, {}, 2026)).toBe(0);
    const couple = { filing_status: 'married_joint', spouse_net_profit_cents: 10_000_000 };
    expect(tax(100_000, { locality: 'new_york_city', ...couple }, 2026)).toBe(0);
  });

  test("Yonkers adds 16.75% of the state's tax, and lies in the commuter district", () => {
    const state = stateOf('NY', 200_000, { locality: 'yonkers' });
    expect(state.local_tax_after_refundable_cents).toBe(
      Math.round(state.tax_after_refundable_cents * 0.1675),
    );
    expect(state.commuter_tax_cents).toBe(62_798);
  });

  test("a loss lowers Illinois's tax on wages, but not Pennsylvania's", () => {
    const tax = (code) =>
      stateOf(code, 1, { wages_cents: 6_000_000 }, { entries: [expense('2026-03-01', 1_000_000)] })
        .total_cents;
    expect([tax('IL'), tax('PA')]).toEqual([233_021, 184_200]);
  });

  test('2027 has its enacted rates, and says what is borrowed or left out', () => {
    const in2027 = (code, settings) =>
      worksheet(code, 1, { wages_cents: 6_274_900, ...settings }, { year: 2027 });
    expect(in2027('NC').state.total_cents).toBe(174_500);
    expect(caveatsOf(in2027('NC'))).toEqual([
      expect.stringContaining('other figures are those of 2026'),
    ]);
    expect(caveatsOf(in2027('OH'))).toEqual([
      expect.stringContaining('using those of 2026'),
      expect.stringContaining('city and school district'),
    ]);
    expect(leftOutOf(worksheet('VT', 1))).toMatch(/forecasts.*Not checked/);
  });

  test("without a county of its own state, a usual county's tax stands in", () => {
    const sheet = worksheet('MD', 80_000, { locality: 'new_york_city' });
    expect(sheet.state.total_cents).toBe(
      stateOf('MD', 80_000, { locality: 'howard_county' }).total_cents,
    );
    expect(caveatsOf(sheet)).toEqual([expect.stringContaining('Choose your own county')]);
  });

  test('a correction reaches the years that borrow from it, and a faulty one throws', () => {
    const brackets = [{ over: 0, rate_pct: 4 }];
    const years = stateTablesFrom(BUNDLED_STATES.PA, { 2026: { brackets } });
    expect(years.map((each) => each.brackets[0].rate_pct)).toEqual([3.07, 4, 4]);
    for (const fault of [{ bracket: brackets }, { brackets: [{ over: 5, rate_pct: 4 }] }]) {
      expect(() => stateTablesFrom(BUNDLED_STATES.PA, { 2026: fault })).toThrow('bracket');
    }
  });

  test('for any household, the lines add up in whole cents, and the quarters to what is asked', () => {
    const cents = fc.oneof(
      fc.constant(0),
      fc.nat(20_000_000),
      fc.integer({ min: 0, max: 9_999_999_999 }),
    );
    const household = fc.record({
      state: fc.constantFrom(...STATE_CODES),
      locality: fc.constantFrom(null, 'new_york_city', 'frederick_county'),
      filing_status: fc.constantFrom(...Object.keys(FILING_STATUS_LABELS)),
      age: fc.integer({ min: 18, max: 90 }),
      children: fc.nat(12),
      expected_profit_cents: fc.integer({ min: -5_000_000, max: 300_000_000 }),
      long_term_gains_cents: fc.integer({ min: -900_000, max: 9_000_000 }),
      wages_cents: cents,
      spouse_wages_cents: cents,
      other_income_cents: cents,
      state_withholding_cents: cents,
    });
    fc.assert(
      fc.property(household, fc.integer({ min: 2024, max: 2028 }), (settings, year) => {
        const state = stateOf(settings.state, 1, settings, { year });
        const lines = [...state.tax_lines, ...state.local_lines];
        expect(Number.isInteger(state.total_cents)).toBe(true);
        expect(state.tax_at_rates_cents + sumOf(lines, (line) => line.cents)).toBe(
          state.total_cents,
        );
        expect(state.tax_before_refundable_cents).toBeGreaterThanOrEqual(0);
        expect(sumOf(state.quarters, (line) => line.estimate_cents)).toBe(
          state.installments_required ? state.payable_cents : 0,
        );
      }),
      { numRuns: 400 },
    );
  });
});

describe("a state's payments", () => {
  test('California asks for 30, 40, 0 and 30% of what withholding leaves', () => {
    const state_withholding_cents = stateOf('CA', 90_000).total_cents - 100_000;
    const sheet = worksheet('CA', 90_000, { state_withholding_cents });
    expect(column(sheet.state, 'estimate_cents')).toEqual([30_000, 40_000, 0, 30_000]);
    expect(dueDatesCalendar(sheet).match(/SUMMARY:California/g)).toHaveLength(3);
  });

  test("Iowa's dates are its own, and keep last year in front until they pass", () => {
    const dates = ['2026-04-30', '2026-06-30', '2026-09-30', '2027-02-01'];
    expect(column(stateOf('IA', 90_000), 'due_date')).toEqual(dates);
    expect(dueDatesCalendar(worksheet('IA', 90_000))).toContain('DTSTART;VALUE=DATE:20270201');

    const payments = [[4, '2027-01-15', 3_000_000]];
    const on = (day) => nextPayments(inputOf(sample('IA', 90_000, {}, { on: day, payments })));
    expect(headline(on('2027-01-20').worksheet)).toMatch(/^Pay .* by February 1$/);
    expect(on('2027-02-02')).toMatchObject({ next: { year: 2027 }, unpaid: { year: 2026 } });
  });

  test.each([
    ['under its threshold', 'IL', 20_000, {}],
    ['that takes no installments', 'UT', 90_000, {}],
    ['under its income line', 'AZ', 70_000, {}],
    ['after a year of little tax', 'ME', 90_000, { prior_year_state_tax_cents: 99_900 }],
  ])('a state %s is paid with the return, and is never late', (_, code, dollars, settings) => {
    const sheet = worksheet(code, dollars, settings);
    expect(column(sheet.state, 'status')).toEqual(Array(4).fill('nothing_due'));
    expect(headline(sheet)).toBe(headline(worksheet(null, dollars)));
    expect(sharesOf(paymentDueIn(sheet))[1].hint).toBe('With your return, by Apr 15, 2027');
  });

  test('Pennsylvania asks for its tax on wages also in a year of overall loss', () => {
    const settings = { wages_cents: 6_000_000, expected_profit_cents: -7_000_000 };
    expect(column(stateOf('PA', 1, settings), 'estimate_cents')).toEqual(Array(4).fill(46_050));
  });

  test("the safe harbor is the state's own", () => {
    const least = (code, dollars, prior_year_agi_cents) =>
      stateOf(code, dollars, { prior_year_state_tax_cents: 100_000, prior_year_agi_cents })
        .required_annual_cents;
    expect([least('CA', 90_000, 0), least('CA', 90_000, null), least('MD', 90_000, 0)]).toEqual([
      100_000, 110_000, 110_000,
    ]);
    const rich = { expected_profit_cents: 200_000_000, prior_year_state_tax_cents: 100_000 };
    expect(stateOf('CA', 1, rich).required_annual_cents).toBeGreaterThan(10_000_000);
    const hawaii = stateOf('HI', 90_000);
    expect(hawaii.required_annual_cents).toBe(Math.round(hawaii.total_cents * 0.6));
  });

  test('income that began in October makes no earlier quarter late', () => {
    const state = stateOf('NY', 1, {}, { entries: [income('2026-10-01', 9_000_000)] });
    expect(column(state, 'status')).toEqual(['carried', 'carried', 'carried', 'due']);
  });

  test('a payment counts for its own authority alone, and the answer adds both up', () => {
    const payments = [
      [1, '2026-04-15', 1_000_000],
      [1, '2026-04-15', 100_000, 'PA'],
      [1, '2026-04-15', 7, 'NJ'],
    ];
    const sheet = worksheet('PA', 60_000, {}, { payments });
    expect(sheet).toMatchObject({ remaining_cents: 203_720, state: { remaining_cents: 84_200 } });
    expect(headline(sheet)).toBe('Pay $2,879.20 by January 15');
    expect(leewayFor(paymentDueIn(sheet))).toContain(
      '$833.48 to the IRS and $657.80 to Pennsylvania',
    );
    // $13,879.20 is 23.1% of the income.
    expect(sheet.set_aside).toMatchObject({
      per_100_dollars_cents: 2400,
      next_payment_cents: 287_920,
    });
  });

  test('a refund leads, and a state that is still owed is named', () => {
    const family = { filing_status: 'head_of_household', children: 2 };
    expect(headline(worksheet('TX', 26_097, family))).toMatch(
      /^Expect a refund of about \$6,8\d\d$/,
    );
    const answer = answerFor(paymentDueIn(worksheet('AL', 26_097, family)), '2027-01-09');
    expect(answer.headline).toContain('federal refund');
    expect(answer.detail).toContain('You still owe Alabama');
  });

  test('a state that asks for nothing takes one sentence, and a slow January promises no refund', () => {
    const paidUp = worksheet('PA', 60_000, {}, { payments: [[1, '2026-04-15', 184_200, 'PA']] });
    expect(sharesOf(paymentDueIn(paidUp))).toEqual([]);
    expect(answerFor(paymentDueIn(paidUp), paidUp.on).detail).toContain(
      'Nothing is due to Pennsylvania.',
    );

    const entries = [income('2026-01-05', 30_000)];
    const january = paymentDueIn(worksheet('CA', 1, {}, { entries, on: '2026-01-09' }));
    expect(january.state.refund_cents).toBeGreaterThan(0);
    expect(sharesOf(january)).toEqual([]);
    expect(sharesOf(paymentDueIn(worksheet('CA', 3_600)))[1].hint).toBe('Refund to expect');
  });

  test('a state with no income tax adds nothing to read', () => {
    const [texas, none] = [worksheet('TX', 60_000), worksheet(null, 60_000)];
    expect(breakdownOf(texas)).toEqual(breakdownOf(none));
    expect(dueDatesCalendar(texas)).toBe(dueDatesCalendar(none));
    expect([...sharesOf(paymentDueIn(texas)), ...caveatsOf(texas)]).toEqual([]);
  });

  test("no total is given while a state's tables are missing", () => {
    const sheet = worksheetOf({ ...inputOf(sample('CA', 60_000)), states: {} });
    expect(sheet).toMatchObject({
      state_pending: true,
      set_aside: { per_100_dollars_cents: null },
    });
    expect(headline(sheet)).toBe('Working out your tax…');
  });
});
