import { scaleCents, yearOf, type Day, type Trip } from '../model';
import type { MileageRate, TaxTables } from '../tax/tables';

const RATES_BEFORE_THE_TABLES: MileageRate[] = Object.entries({
  '2010-01-01': 50,
  '2011-01-01': 51,
  '2011-07-01': 55.5,
  '2012-01-01': 55.5,
  '2013-01-01': 56.5,
  '2014-01-01': 56,
  '2015-01-01': 57.5,
  '2016-01-01': 54,
  '2017-01-01': 53.5,
  '2018-01-01': 54.5,
  '2019-01-01': 58,
  '2020-01-01': 57.5,
  '2021-01-01': 56,
  '2022-01-01': 58.5,
  '2022-07-01': 62.5,
  '2023-01-01': 65.5,
}).map(([from, cents_per_mile]) => ({ from, cents_per_mile }));

export const FIRST_RATED_DAY = '2010-01-01';
export const NO_RATE_THEN = `The app has no mileage rate from before ${yearOf(FIRST_RATED_DAY)}`;

export interface RateInForce {
  cents_per_mile: number;
  /** True when the day's year has no rate yet, and the last one before it stands in. */
  pending: boolean;
}

/** Gives a function that finds the rate in force on a day. Before the first rate it is 0. */
export function mileageRates(tables: TaxTables): (day: Day) => RateInForce {
  const rates = RATES_BEFORE_THE_TABLES.concat(...tables.map((year) => year.mileage_rates));
  rates.sort((a, b) => (a.from < b.from ? 1 : -1));
  return (day) => {
    const { from = day, cents_per_mile = 0 } = rates.find((rate) => rate.from <= day) ?? {};
    return { cents_per_mile, pending: yearOf(from) < yearOf(day) };
  };
}

export const mileageRateOn = (day: Day, tables: TaxTables) => mileageRates(tables)(day);

export type TripPrice = Pick<Trip, 'rate_cents_used' | 'deduction_cents'>;

/** A trip's two derived fields. Miles and rates both have one decimal, so tenths are exact. */
export const priceAt = ({ cents_per_mile }: RateInForce, miles: number): TripPrice => ({
  rate_cents_used: cents_per_mile,
  deduction_cents: scaleCents(Math.round(miles * 10), Math.round(cents_per_mile * 10), 100),
});

export const priceTrip = (trip: Pick<Trip, 'date' | 'miles'>, tables: TaxTables) =>
  priceAt(mileageRateOn(trip.date, tables), trip.miles);
