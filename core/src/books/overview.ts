import {
  ALL_MONTHS,
  byId,
  monthOf,
  monthRange,
  untilToday,
  yearToDate,
  type Day,
  type DayRange,
} from '../model';
import { emptyTotals, totalsBy, totalsByCategory, type CountedBooks, type Totals } from './totals';

export interface MonthTotals extends Totals {
  month: number;
  /** The days that were counted. */
  range: DayRange;
}

export interface CategorySpending {
  id: string;
  name: string;
  cents: number;
}

/** All twelve months of a year, counted up to today. */
export function monthlyTotals(books: CountedBooks, year: number, today: Day): MonthTotals[] {
  const totals = totalsBy(books, yearToDate(year, today), (row) => monthOf(row.date));
  return ALL_MONTHS.map((month) => {
    const range = untilToday(monthRange(year, month), today);
    return { month, range, ...(totals.get(month) ?? emptyTotals()) };
  });
}

/** Each category's expenses in a range, the largest first. Together they are the range's total. */
export function spendingByCategory(books: CountedBooks, range: DayRange): CategorySpending[] {
  const categories = byId(books.categories);
  return [...totalsByCategory(books, range)]
    .map(([id, totals]) => ({
      id,
      name: categories.get(id)?.name ?? 'Uncategorized',
      cents: totals.expense_cents,
    }))
    .filter(({ cents }) => cents !== 0)
    .sort((a, b) => b.cents - a.cents);
}
