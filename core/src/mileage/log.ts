import { groupBy, isLive, isWithin, sumOf, type DayRange, type Trip } from '../model';
import { milesOf } from './miles';
import { mileageRates, priceAt } from './pricing';
import type { TaxTables } from '../tax/tables';

export type PricedTrip = Trip & { rate_pending: boolean };

export interface MileageLog {
  /** Oldest first. */
  trips: PricedTrip[];
  miles: number;
  deduction_cents: number;
  rate_pending: boolean;
}

/** The live trips in a range by day, priced by the tables at hand rather than by what the rows stored. */
export function drivingDays(all: readonly Trip[], tables: TaxTables, range: DayRange) {
  const rateOn = mileageRates(tables);
  const counted = all.filter((trip) => isLive(trip) && isWithin(trip.date, range));
  return [...groupBy(counted, (trip) => trip.date)].map(([day, trips]) => {
    const rate = rateOn(day);
    const cents = sumOf(trips, ({ miles }) => priceAt(rate, miles).deduction_cents);
    return { day, trips, rate, cents };
  });
}

export function mileageLog(all: readonly Trip[], tables: TaxTables, range: DayRange): MileageLog {
  const trips = drivingDays(all, tables, range)
    .sort((a, b) => (a.day < b.day ? -1 : 1))
    .flatMap(({ trips, rate }) =>
      trips.map((trip) => ({ ...trip, ...priceAt(rate, trip.miles), rate_pending: rate.pending })),
    );

  return {
    trips,
    miles: milesOf(trips),
    deduction_cents: sumOf(trips, (trip) => trip.deduction_cents),
    rate_pending: trips.some((trip) => trip.rate_pending),
  };
}
