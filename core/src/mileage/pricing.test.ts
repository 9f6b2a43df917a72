import { expect, test } from 'vitest';

import { yearRange } from '../model';
import { BUNDLED_TABLES, tablesFor, withYears } from '../tax/tables';
import { makeRow } from '../testing';
import { mileageLog } from './log';
import { FIRST_RATED_DAY, mileageRateOn, priceTrip } from './pricing';

test.each([
  ['2011-07-01', 100, 55.5, 5550],
  ['2021-05-01', 100, 56, 5600],
  ['2023-05-01', 100, 65.5, 6550],
  ['2025-03-01', 12.5, 70, 875],
  ['2026-06-30', 12.5, 72.5, 906],
  ['2026-06-30', 0.2, 72.5, 15],
  ['2026-07-01', 12.5, 76, 950],
  ['2027-01-04', 10, 76.5, 765],
])('on %s, %d miles at %d cents deduct %d cents', (date, miles, rate, cents) => {
  expect(priceTrip({ date, miles }, BUNDLED_TABLES)).toEqual({
    rate_cents_used: rate,
    deduction_cents: cents,
  });
  expect(mileageRateOn(date, BUNDLED_TABLES).pending).toBe(false);
});

test('a year with no rate uses the latest, until its own arrives', () => {
  const trips = [makeRow('trips', { date: '2028-01-04', miles: 10 })];
  expect(mileageLog(trips, BUNDLED_TABLES, {})).toMatchObject({
    deduction_cents: 765,
    rate_pending: true,
  });

  const mileage_rates = [{ from: '2028-01-01', cents_per_mile: 77.5 }];
  const tables = withYears([{ ...tablesFor(BUNDLED_TABLES, 2027), year: 2028, mileage_rates }]);
  expect(mileageLog(trips, tables, {})).toMatchObject({
    deduction_cents: 775,
    rate_pending: false,
  });
});

test('a year before the first rate is priced at none, and waits for none', () => {
  expect(mileageRateOn('2009-12-31', BUNDLED_TABLES)).toEqual({
    cents_per_mile: 0,
    pending: false,
  });
  expect(mileageRateOn(FIRST_RATED_DAY, BUNDLED_TABLES)).toEqual({
    cents_per_mile: 50,
    pending: false,
  });
});

test('the log adds up the live trips of its range', () => {
  const trips = [
    { date: '2026-08-01', miles: 0.2 },
    { date: '2026-02-01', miles: 0.1 },
    { date: '2026-02-01', deleted_at: '2026-02-02T00:00:00Z' },
    { date: '2025-12-31' },
  ].map((fields) => makeRow('trips', fields));
  const log = mileageLog(trips, BUNDLED_TABLES, yearRange(2026));
  expect(log.trips.map((trip) => trip.deduction_cents)).toEqual([7, 15]);
  expect(log).toMatchObject({ miles: 0.3, deduction_cents: 22 });
});
