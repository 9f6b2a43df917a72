import { expect, test } from 'vitest';

import { dueDatesCalendar } from './calendar';
import { paymentDueIn } from './next-payment';
import { worksheetCsv, worksheetPage } from './page';
import { estimate, income } from './testing/estimate';
import { answerFor, leewayFor } from './words/answer';
import { caveatsOf } from './words/breakdown';

const entries = [income('2026-01-05', 6_000_000)];

test.each([
  ['2026-02-01', [], [], 'Nothing to pay yet'],
  ['2027-01-15', entries, [], 'Pay $20,745.18 by January 15'],
  ['2027-01-15', entries, [[4, '2027-01-02', 2_074_518]], 'Nothing to pay by January 15'],
  ['2027-01-16', entries, [], '$20,745.18 is unpaid for 2026'],
  ['2027-01-16', entries, [[4, '2027-01-02', 2_100_000]], '2026 is paid in full'],
])('the answer on %s is plain (case %#)', (on, entries, payments, headline) => {
  expect(answerFor(paymentDueIn(estimate({ on, entries, payments })), on).headline).toBe(headline);
});

test('what the safe harbor spares waits for the return only after the fourth payment', () => {
  const books = { entries: [income('2026-04-02', 6_000_000)], settings: { method: 'brackets' } };
  const leewayOn = (on) => leewayFor(paymentDueIn(estimate({ on, ...books })));
  expect(leewayOn('2026-04-10')).toMatch(/^No penalty .* your next payment/);
  expect(leewayOn('2026-06-10')).toMatch(/^Short of cash.* your next payment/);
  expect(leewayOn('2027-01-06')).toMatch(/\$10,833\.48.* your tax return/);
});

test('income that began in October makes no earlier quarter late', () => {
  const entries = [income('2026-10-01', 6_000_000)];
  const worksheet = estimate({ on: '2027-01-06', entries, settings: { method: 'brackets' } });
  expect(worksheet.quarters.map(({ status }) => status).join()).toBe('carried,carried,carried,due');
  expect(answerFor(paymentDueIn(worksheet), worksheet.on).warning).toBeUndefined();
});

test('withholding that covers the tax is named as the reason to pay nothing', () => {
  const settings = { method: 'brackets', withholding_cents: 1_203_720 };
  const worksheet = estimate({ on: '2027-01-06', entries, settings });
  expect(answerFor(paymentDueIn(worksheet), worksheet.on).detail).toMatch(/withheld covers/);
});

test('borrowed tables, a pending rate and an outdated guess are pointed out', () => {
  const trips = [{ date: '2029-01-02' }];
  expect(caveatsOf(estimate({ year: 2029, on: '2029-02-01', trips }))).toEqual([
    expect.stringContaining('using those of 2027'),
    expect.stringContaining('mileage rate for 2029 is pending'),
  ]);
  const settings = { method: 'brackets', expected_profit_cents: 100 };
  expect(caveatsOf(estimate({ on: '2027-01-06', entries, settings }))).toEqual([
    expect.stringContaining('your books show $60,000.00'),
  ]);
});

test("the PDF holds the worksheet, and a business's name stays text", () => {
  const page = worksheetPage(estimate({ on: '2026-12-31', entries }), '<b>Studio', []);
  expect(page).toContain('$8,477.73');
  expect(page).toContain('&#60;b&#62;Studio');
});

test('the PDF and the CSV have every line of a household', () => {
  const settings = { method: 'brackets', children: 3, tips_cents: 100_000 };
  const worksheet = estimate({ on: '2026-12-31', entries, settings });
  const csv = worksheetCsv(worksheet, '=Studio', []);
  expect(csv).toContain('Your taxable income,Tips deduction,-1000.00');
  expect(csv).toContain("'=Studio");
  for (const file of [csv, worksheetPage(worksheet, 'Studio', [])]) {
    expect(file).toMatch(
      /Child and dependent credits[^]*Refundable child credit[^]*Earned income credit/,
    );
  }
});

test('the calendar file has four all-day events with reminders, in lines that need no folding', () => {
  const lines = dueDatesCalendar(estimate({ year: 2027, on: '2027-01-06' })).split('\r\n');
  expect(lines.filter((line) => line.startsWith('DTSTART')).map((line) => line.slice(-8))).toEqual([
    '20270415',
    '20270615',
    '20270915',
    '20280118',
  ]);
  expect(lines.filter((line) => line === 'BEGIN:VALARM')).toHaveLength(8);
  expect(lines.filter((line) => line.length > 75)).toEqual([]);
});
