import { totalsBy, type Totals } from '../books';
import { drivingDays } from '../mileage';
import { groupBy, monthOf, sumOf, yearToDate, type Books, type Day } from '../model';
import type { TaxTables } from './tables';

export const TAX_BOOKS = [
  'profiles',
  'categories',
  'entries',
  'trips',
  'tax_payments',
  'tax_years',
] as const;
export type TaxBooks = Books<(typeof TAX_BOOKS)[number]>;

/** All that an estimate depends on. */
export interface EstimateInput {
  books: TaxBooks;
  tables: TaxTables;
  year: number;
  on: Day;
}

export interface Activity extends Totals {
  /** The part of the deductible expenses that the mileage rate would cover. */
  car_costs_cents: number;
  trips_cents: number;
}

/** A year's books up to a day, read once and summed by month. */
export interface YearActivity {
  /** January 1 to the end of `month`. */
  through(month: number): Activity;
  hasEntries: boolean;
  ratePending: boolean;
}

export const carCostCategoryIds = (books: Books<'categories'>) =>
  new Set(books.categories.filter((category) => category.car_cost).map(({ id }) => id));

export function yearActivityOf({ books, tables, year, on }: EstimateInput): YearActivity {
  const range = yearToDate(year, on);
  const carCosts = carCostCategoryIds(books);
  const driven = drivingDays(books.trips, tables, range);
  const drivenByMonth = [...groupBy(driven, ({ day }) => monthOf(day))].map(([month, days]) => ({
    month,
    cents: sumOf(days, ({ cents }) => cents),
  }));
  // Car costs go under the month's negative, which keeps the keys cheap on large books.
  const groups = [
    ...totalsBy(books, range, ({ date }, categoryId) =>
      carCosts.has(categoryId) ? -monthOf(date) : monthOf(date),
    ),
  ].map(([key, totals]) => ({ month: Math.abs(key), isCarCost: key < 0, ...totals }));

  return {
    hasEntries: groups.length > 0,
    ratePending: driven.some(({ rate }) => rate.pending),
    through(month) {
      const counted = groups.filter((group) => group.month <= month);
      return {
        income_cents: sumOf(counted, (group) => group.income_cents),
        expense_cents: sumOf(counted, (group) => group.expense_cents),
        deductible_cents: sumOf(counted, (group) => group.deductible_cents),
        car_costs_cents: sumOf(counted, (group) => (group.isCarCost ? group.deductible_cents : 0)),
        trips_cents: sumOf(drivenByMonth, (trips) => (trips.month <= month ? trips.cents : 0)),
      };
    },
  };
}
