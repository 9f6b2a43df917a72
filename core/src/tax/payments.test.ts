import { expect, test } from 'vitest';

import { nextPayments } from './next-payment';
import { paymentFormSchema, paymentFormValues, suggestedPayment } from './payment-form';
import { ownPartOf } from './quarters';
import { estimate, income, inputOf } from './testing/estimate';
import { quarterNote } from './words/payment';

// $20,745.18 for the year.
const year = { on: '2027-01-09', entries: [income('2026-01-05', 6_000_000)] };

test('a payment dated in the future is refused, and a stored one waits for its day', () => {
  const typed = paymentFormValues(suggestedPayment(estimate(year), 'federal', 4));
  const isTaken = (date) => paymentFormSchema(year.on).safeParse({ ...typed, date }).success;
  expect([isTaken('2027-01-09'), isTaken('2027-01-10')]).toEqual([true, false]);

  const payments = [[4, '2027-09-15', 2_074_518]];
  expect(estimate({ ...year, payments }).remaining_cents).toBe(2_074_518);
  expect(estimate({ ...year, payments, on: '2027-09-15' }).remaining_cents).toBe(0);
});

test('a payment for an earlier quarter starts with its own amount and date', () => {
  const suggested = (quarter) => suggestedPayment(estimate(year), 'federal', quarter);
  expect(suggested(4)).toMatchObject({ amount_cents: 2_074_518, date: '2027-01-09' });
  expect(suggested(1)).toMatchObject({ amount_cents: 518_630, date: '2026-04-15' });
});

test("the quarters' own parts add up to the one debt", () => {
  const { quarters } = estimate({ ...year, payments: [[4, '2027-01-02', 600_000]] });
  expect(quarters.map(ownPartOf)).toEqual([
    { settled: 518_630, open: 0 },
    { settled: 81_370, open: 437_259 },
    { settled: 0, open: 518_630 },
    { settled: 0, open: 518_629 },
  ]);
  expect(quarterNote(quarters[0])).toBe('$5,186.30 of this came from your other payments');
});

test('an expected profit with no entries has late quarters, a penalty and a next payment', () => {
  const settings = { method: 'brackets', expected_profit_cents: 7_740_000 };
  const { next, worksheet } = nextPayments(inputOf({ on: year.on, settings }));
  expect(next).toMatchObject({ year: 2026, quarter: 4, has_estimate: true });
  expect(worksheet.quarters.map(({ status }) => status).join()).toBe('late,late,late,due');
  expect(worksheet.penalty_cents / 100).toBeCloseTo(400, -2);
});
