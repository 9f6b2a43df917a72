import {
  HOUSEHOLD_COSTS,
  totalsBy,
  type HouseholdCost,
  type LedgerRow,
  type RowBooks,
  type Totals,
} from '../books';
import { drivingDays } from '../mileage';
import {
  groupBy,
  monthOf,
  sumOf,
  yearToDate,
  type Books,
  type Day,
  type EntryPart,
} from '../model';
import type { KnownStates } from './states/tables/schema';
import type { TaxTables } from './tables';

export const TAX_BOOKS = ['profiles', 'categories', 'trips', 'tax_payments', 'tax_years'] as const;
export type TaxBooks = RowBooks<(typeof TAX_BOOKS)[number]>;

/** All that an estimate depends on. */
export interface EstimateInput {
  books: TaxBooks;
  tables: TaxTables;
  /** The real day, where `on` is another. Payments count up to the later of the two. */
  today?: Day;
  /** The states whose tables have loaded. */
  states?: KnownStates;
  year: number;
  on: Day;
  /** Set by `asFiled`. */
  filed_on?: Day;
}

export interface Activity extends Totals {
  /** The part of the deductible expenses that the mileage rate would cover. */
  car_costs_cents: number;
  trips_cents: number;
  /** What the whole home cost, of which an office deducts its share. */
  home_costs_cents: number;
}

interface MonthAmount {
  month: number;
  cents: number;
}

/** A year's books up to a day, read once and summed by month. */
export interface YearActivity {
  /** January 1 to the end of `month`. */
  through(month: number): Activity;
  premiums: MonthAmount[];
  /** What each category of home or health costs came to. */
  householdCosts: Map<string, number>;
  hasEntries: boolean;
  ratePending: boolean;
}

export const carCostCategoryIds = (books: Books<'categories'>) =>
  new Set(books.categories.filter((category) => category.car_cost).map(({ id }) => id));

const byMonth = (amounts: MonthAmount[]): MonthAmount[] =>
  [...groupBy(amounts, ({ month }) => month)].map(([month, group]) => ({
    month,
    cents: sumOf(group, ({ cents }) => cents),
  }));

const sumThrough = (amounts: MonthAmount[], last: number) =>
  sumOf(amounts, ({ month, cents }) => (month <= last ? cents : 0));

export function yearActivityOf({ books, tables, year, on }: EstimateInput): YearActivity {
  const range = yearToDate(year, on);
  const carCosts = carCostCategoryIds(books);
  const driven = drivingDays(books.trips, tables, range);
  const drivenByMonth = byMonth(driven.map(({ day, cents }) => ({ month: monthOf(day), cents })));
  const household: Record<HouseholdCost, MonthAmount[]> = { home: [], health: [] };
  const householdCosts = new Map<string, number>();
  function noteHouseholdCost({ type, refund, date }: LedgerRow, part: EntryPart) {
    const kind = HOUSEHOLD_COSTS.get(part.category_id);
    const cents = refund ? -part.amount_cents : part.amount_cents;
    if (!kind || type === 'income') return;
    household[kind].push({ month: monthOf(date), cents });
    householdCosts.set(part.category_id, (householdCosts.get(part.category_id) ?? 0) + cents);
  }
  // Car costs go under the month's negative, which keeps the keys cheap on large books.
  const groups = [
    ...totalsBy(
      books,
      range,
      ({ date }, categoryId) => (carCosts.has(categoryId) ? -monthOf(date) : monthOf(date)),
      noteHouseholdCost,
    ),
  ].map(([key, totals]) => ({ month: Math.abs(key), isCarCost: key < 0, ...totals }));
  const homeCosts = byMonth(household.home);

  return {
    premiums: byMonth(household.health),
    householdCosts,
    hasEntries: groups.length > 0,
    ratePending: driven.some(({ rate }) => rate.pending),
    through(month) {
      const counted = groups.filter((group) => group.month <= month);
      return {
        income_cents: sumOf(counted, (group) => group.income_cents),
        expense_cents: sumOf(counted, (group) => group.expense_cents),
        deductible_cents: sumOf(counted, (group) => group.deductible_cents),
        car_costs_cents: sumOf(counted, (group) => (group.isCarCost ? group.deductible_cents : 0)),
        trips_cents: sumThrough(drivenByMonth, month),
        home_costs_cents: sumThrough(homeCosts, month),
      };
    },
  };
}

export const householdCostsOf = (input: EstimateInput) => yearActivityOf(input).householdCosts;
