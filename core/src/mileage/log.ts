import { isLive, isWithin, sumOf, type DayRange, type Trip } from '../model';
import type { TaxTables } from '../tax-tables';
import { mileageRateOn, priceTrip } from './pricing';

export type PricedTrip = Trip & { rate_pending: boolean };

export interface MileageLog {
  /** Oldest first. */
  trips: PricedTrip[];
  miles: number;
  deduction_cents: number;
  rate_pending: boolean;
}

/** The live trips in a range, priced by the tables at hand rather than by what the rows stored. */
export function mileageLog(all: readonly Trip[], tables: TaxTables, range: DayRange): MileageLog {
  const trips = all
    .filter((trip) => isLive(trip) && isWithin(trip.date, range))
    .map((trip) => ({
      ...trip,
      ...priceTrip(trip, tables),
      rate_pending: mileageRateOn(trip.date, tables).pending,
    }))
    .sort((a, b) => Number(a.date > b.date) - Number(a.date < b.date));

  return {
    trips,
    miles: sumOf(trips, (trip) => Math.round(trip.miles * 10)) / 10,
    deduction_cents: sumOf(trips, (trip) => trip.deduction_cents),
    rate_pending: trips.some((trip) => trip.rate_pending),
  };
}
