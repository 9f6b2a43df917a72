import { scaleCents, yearOf, type Day, type Trip } from '../model';
import type { MileageRate, TaxTables } from '../tax-tables';

const RATES_BEFORE_THE_TABLES: MileageRate[] = [
  { from: '2022-01-01', cents_per_mile: 58.5 },
  { from: '2022-07-01', cents_per_mile: 62.5 },
  { from: '2023-01-01', cents_per_mile: 65.5 },
];

export interface RateInForce {
  cents_per_mile: number;
  /** True when the day's year has no rate yet, and the latest one stands in. */
  pending: boolean;
}

export function mileageRateOn(day: Day, tables: TaxTables): RateInForce {
  const rates = RATES_BEFORE_THE_TABLES.concat(...tables.map((year) => year.mileage_rates));
  const year = yearOf(day);
  const own = rates.filter(({ from }) => from <= day && yearOf(from) === year).pop();
  const rate = own ?? rates.reduce((latest, next) => (next.from < latest.from ? latest : next));
  return { cents_per_mile: rate.cents_per_mile, pending: !own };
}

export type TripPrice = Pick<Trip, 'rate_cents_used' | 'deduction_cents'>;

/** A trip's two derived fields. Miles and rates both have one decimal, so tenths are exact. */
export function priceTrip(trip: Pick<Trip, 'date' | 'miles'>, tables: TaxTables): TripPrice {
  const rate = mileageRateOn(trip.date, tables).cents_per_mile;
  return {
    rate_cents_used: rate,
    deduction_cents: scaleCents(Math.round(trip.miles * 10), Math.round(rate * 10), 100),
  };
}
