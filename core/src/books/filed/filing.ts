// Marking a year as filed, and reopening it.
import {
  derivedId,
  filedRowSchema,
  live,
  MAX_ROW_BYTES,
  packColumn,
  sizeOf,
  yearOf,
  type Books,
  type Changes,
  type Day,
  type FiledRow,
  type FiledYear,
} from '../../model';
import { linksFor } from '../decisions/answers';
import { LEDGER_TABLES, type Ledger, type LedgerBooks } from '../ledger';

const FILED_FIELDS = Object.keys(filedRowSchema.shape) as (keyof FiledRow)[];

/** The tables whose rows each belong to one year. */
export const YEARLY_TABLES = ['trips', 'vehicle_years', 'tax_payments', 'tax_years'] as const;
export type YearlyTable = (typeof YEARLY_TABLES)[number];

export const FILING_TABLES = [...new Set([...LEDGER_TABLES, ...YEARLY_TABLES])];
export type FilingBooks = LedgerBooks<(typeof FILING_TABLES)[number]>;

export const rowsOfYear = (books: Books<YearlyTable>, year: number) => ({
  trips: live(books.trips).filter((trip) => yearOf(trip.date) === year),
  vehicle_years: live(books.vehicle_years).filter((vehicle) => vehicle.year === year),
  tax_payments: live(books.tax_payments).filter((payment) => payment.tax_year === year),
  tax_years: live(books.tax_years).filter((answers) => answers.year === year),
});

/** No guess holds across the edge of a filed year, so those that its figures rest on are confirmed. */
function linksAcrossEdge({ rows, trash }: Ledger, year: number) {
  const matches = [...new Set([...rows, ...trash].flatMap((row) => row.matches))];
  const sides = new Set(
    matches.flatMap(({ left, right }) =>
      (yearOf(left.date) === year) === (yearOf(right.date) === year) ? [] : [left, right],
    ),
  );
  // The parts of a sum share a side, and hold together or not at all.
  const guesses = matches.filter(
    ({ left, right, answered }) => !answered && (sides.has(left) || sides.has(right)),
  );
  return linksFor(guesses, true);
}

type TaxFacts = Pick<FiledYear['record'], 'profile' | 'tables' | 'state_tables'>;

/** Throws an error that is fit to show if the year is too large for its record to sync. */
export function filingChanges(books: FilingBooks, year: number, on: Day, tax: TaxFacts): Changes {
  const rows = books.ledger.rows.filter(({ date }) => yearOf(date) === year);
  const columns = FILED_FIELDS.map((name) => [name, packColumn(rows.map((row) => row[name]))]);
  const record = {
    ...tax,
    ...rowsOfYear(books, year),
    rows: { count: rows.length, columns: Object.fromEntries(columns) },
    categories: [...books.categories],
    clients: [...books.clients],
    rules: live(books.rules),
  };
  if (sizeOf(record) > 0.95 * MAX_ROW_BYTES) {
    throw new Error(`${year} is too large to freeze: the limit is about 50,000 entries a year.`);
  }
  return {
    links: linksAcrossEdge(books.ledger, year),
    filed_years: [
      { id: derivedId('filed_year', year), year, filed_on: on, record, deleted_at: null },
    ],
  };
}

export const reopenYears = (
  books: Books<'filed_years'>,
  years: number[],
  now: string,
): Changes => ({
  filed_years: live(books.filed_years)
    .filter(({ year }) => years.includes(year))
    .map((filing) => ({ ...filing, deleted_at: now })),
});
