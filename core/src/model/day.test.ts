import fc from 'fast-check';
import { expect, test } from 'vitest';

import {
  addDays,
  addMonths,
  calendarOf,
  closedRange,
  daysBetween,
  formatDay,
  likelyPastDay,
  weekdayOf,
  yearToDate,
} from './day';

test('an instant falls on the day of its time zone', () => {
  const instant = Date.parse('2027-01-01T03:10:00Z');
  expect(calendarOf('America/New_York')(instant)).toBe('2026-12-31');
  expect(calendarOf('Asia/Tokyo')(instant)).toBe('2027-01-01');
});

test('a day is shown as it is stored', () => {
  expect(formatDay('2026-04-01')).toBe('Apr 1, 2026');
  expect(weekdayOf('2026-04-01')).toBe(3);
});

test('a month later stops at the end of a shorter month', () => {
  expect(addMonths('2027-01-31', 1)).toBe('2027-02-28');
  expect(addMonths('2028-03-31', -1)).toBe('2028-02-29');
  expect(addMonths('2026-11-30', 3)).toBe('2027-02-28');
});

test('the year to date ends with the year', () => {
  expect(yearToDate(2026, '2027-01-06')).toEqual({ from: '2026-01-01', to: '2026-12-31' });
  expect(yearToDate(2026, '2026-03-20')).toEqual({ from: '2026-01-01', to: '2026-03-20' });
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (days) => {
      expect(daysBetween('2026-03-08', addDays('2026-03-08', days))).toBe(days);
    }),
  );
});

test.each([
  ['2027-12-20', '2026-12-20'],
  ['2062-01-03', '2027-01-03'],
  ['2028-02-29', '2026-02-28'],
  ['2027-01-15', undefined],
  ['2026-12-20', undefined],
  ['', undefined],
])('on January 9, 2027, %j likely means %j', (day, meant) => {
  expect(likelyPastDay(day, '2027-01-09')).toBe(meant);
});

test('an open end of a range closes at the edge of the other end’s year', () => {
  expect(closedRange({ from: '2024-03-01' }, 2026)).toEqual({
    from: '2024-03-01',
    to: '2024-12-31',
  });
  expect(closedRange({ to: '2024-03-01' }, 2026)).toEqual({ from: '2024-01-01', to: '2024-03-01' });
  expect(closedRange({}, 2026)).toEqual({ from: '2026-01-01', to: '2026-12-31' });
});
