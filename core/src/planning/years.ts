import { filingOf, type RowBooks } from '../books';
import { groupBy, isLive, live, yearOf, type Day } from '../model';
import { dueDate } from '../tax';

export const YEAR_BOOKS = ['profiles', 'trips', 'tax_years'] as const;

/** A return can be amended for three years. */
const YEARS_BACK = 3;
/** Screens also read the year before, and no row may be dated before 1970. */
const EARLIEST_YEAR = 1971;

/**
 * The years that make sense to view, and the one to start on: the profile's, or the year before
 * while this one's books are empty and that one has books or a payment still to come. It is never
 * a filed year.
 */
export function viewableYears(books: RowBooks<(typeof YEAR_BOOKS)[number]>, today: Day) {
  const thisYear = yearOf(today);
  const inUse = new Set<number>();
  for (const rows of [books.ledger.rows, books.trips]) {
    for (const row of rows) if (isLive(row)) inUse.add(yearOf(row.date));
  }
  const first = Math.max(EARLIEST_YEAR, Math.min(thisYear - YEARS_BACK, ...inUse));
  const last = thisYear + 1;

  const lastYear = thisYear - 1;
  const isStillOpen =
    today <= dueDate(lastYear, 4) && live(books.tax_years).some(({ year }) => year === lastYear);
  const own = Math.min(Math.max(books.profiles[0]?.tax_year ?? thisYear, first), last);
  const looksBack =
    own === thisYear && !inUse.has(thisYear) && (inUse.has(lastYear) || isStillOpen);
  let start = looksBack ? lastYear : own;
  while (start < last && filingOf(books, start)) start++;
  return { first, last, start };
}

export const hasEntriesIn = ({ ledger }: RowBooks, year: number) =>
  ledger.rows.some(({ date }) => yearOf(date) === year);

/** The year on view, or last year for as long as that has entries and is not filed. */
export function yearToFinish(books: RowBooks, viewed: number, today: Day): number {
  const lastYear = yearOf(today) - 1;
  const isOpen = viewed > lastYear && !filingOf(books, lastYear) && hasEntriesIn(books, lastYear);
  return isOpen ? lastYear : viewed;
}

/** The year that most of these rows are in. */
export const busiestYear = (rows: readonly { date: Day }[]) =>
  [...groupBy(rows, ({ date }) => yearOf(date))].sort(
    ([, a], [, b]) => b.length - a.length,
  )[0]?.[0];
