import { expect, test } from 'vitest';

import { paymentReminders } from './reminders';
import { expense, income, inputOf } from './testing/estimate';

const entries = [income('2026-02-01', 9_000_000)];
const remindersOf = (sample) => paymentReminders(inputOf({ on: '2026-09-01', entries, ...sample }));
const daysOf = (sample) => remindersOf(sample).map(({ day }) => day);
const payees = (sample) => [...new Set(remindersOf(sample).map(({ body }) => body.split('.')[0]))];

test('each coming date is announced a week and a day before, with no amount', () => {
  expect(daysOf({})).toEqual(['2026-09-08', '2026-09-14', '2027-01-08', '2027-01-14']);
  expect(remindersOf({ on: '2026-09-09' })[0]).toEqual({
    day: '2026-09-14',
    title: 'A tax payment is due tomorrow',
    body: 'IRS, by September 15. Open the app to see what to pay.',
  });
});

test('what is paid is left out, for the IRS and the state apart', () => {
  const settings = { state: 'PA' };
  const paid = (cents, authority) => [3, '2026-09-01', cents, authority];
  expect(payees({ settings, payments: [paid(100)] })[0]).toBe(
    'IRS and Pennsylvania, by September 15',
  );
  expect(payees({ settings, payments: [paid(9_000_000)] })[0]).toBe(
    'Pennsylvania, by September 15',
  );
  expect(payees({ settings, payments: [paid(9_000_000), paid(900_000, 'PA')] })).toEqual([]);
});

test.each([
  ['IA', ['Iowa, by September 30', 'Iowa, by February 1']],
  ['CA', ['California, by January 15']],
  ['UT', ['Utah, by April 15']],
])('%s is announced on its own dates', (state, dates) => {
  expect(payees({ settings: { state }, payments: [[3, '2026-09-01', 9_000_000]] })).toEqual(dates);
});

test("in January, last year's fourth comes before a year that has no entries yet", () => {
  const on = '2027-01-09';
  expect(daysOf({ on }).slice(0, 3)).toEqual(['2027-01-14', '2027-04-08', '2027-04-14']);
  expect(daysOf({ on, entries: [] })[0]).toBe('2027-04-08');
});

test('a year that makes a loss has none', () => {
  expect(daysOf({ entries: [expense('2026-02-01', 50_000)] })).toEqual([]);
});
