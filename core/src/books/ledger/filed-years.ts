// A filed year counts by its record, whatever happens to the books afterwards.
import {
  ascending,
  groupBy,
  live,
  partsOf,
  unpack,
  yearOf,
  type Books,
  type DayRange,
  type FiledRow,
  type FiledYear,
} from '../../model';
import { isTransferCategory } from '../default-categories';
import { sameItems } from './row';
import { idsOf } from './sides';
import type { Ledger, LedgerRow, RowBooks } from './types';

/** What is left of a row that is no longer in the books. */
const NO_DETAILS = {
  invoice_id: null,
  note: null,
  items: null,
  receipt_id: null,
  filed_by: null,
  rule_id: null,
  tax_payment_id: null,
  line: null,
  portion: null,
  entries: [],
  matches: [],
};

/** A row goes by another of these when it gains or loses a source. */
export function idsIn({ line, entries }: LedgerRow): string[] {
  const ids = entries.map(({ id }) => id);
  return line ? ids.concat(idsOf(line)) : ids;
}

function rowsAsFiled({ record }: FiledYear, current: readonly LedgerRow[]): LedgerRow[] {
  const details = new Map<string, LedgerRow>();
  for (const row of current) for (const id of idsIn(row)) details.set(id, row);
  return unpack<FiledRow>(record.rows).map((row) => ({
    ...(details.get(row.id) ?? NO_DETAILS),
    ...row,
    transfer: partsOf(row).every((part) => isTransferCategory(part.category_id)),
    deleted_at: null,
  }));
}

const kept = new WeakMap<FiledYear, { current: LedgerRow[]; rows: LedgerRow[] }>();

/** The same list for as long as the year's live rows are the same. */
function keptRows(filing: FiledYear, all: readonly LedgerRow[]): LedgerRow[] {
  const current = all.filter(({ date }) => yearOf(date) === filing.year);
  const last = kept.get(filing);
  const rows = last && sameItems(last.current, current) ? last.rows : rowsAsFiled(filing, current);
  kept.set(filing, { current, rows });
  return rows;
}

/** The app keeps one row a year, but a script may push another under its own id. */
export const filedYearsOf = ({ filed_years }: Books<'filed_years'>): FiledYear[] =>
  [
    ...groupBy(
      live(filed_years).sort((a, b) => ascending(a.id, b.id)),
      ({ year }) => year,
    ).values(),
  ].map(([first]) => first);

/** `current` is all of the ledger's rows, those in the trash too. */
export const frozenYears = (
  filedYears: FiledYear[],
  current: readonly LedgerRow[],
): Ledger['filed'] =>
  new Map(
    filedYears.map((filing) => {
      let rows: LedgerRow[] | undefined;
      return [filing.year, { filing, rows: () => (rows ??= keptRows(filing, current)) }];
    }),
  );

export const filingOf = ({ ledger }: RowBooks, year: number) => ledger.filed?.get(year)?.filing;

/** The rows to count in a range, each set with its categories: a filed year has its own of both. */
export function countedSets({ categories, ledger }: RowBooks<'categories'>, range: DayRange) {
  const [first, last] = [yearOf(range.from ?? '0000'), yearOf(range.to ?? '9999')];
  const frozen = [...(ledger.filed?.values() ?? [])]
    .filter(({ filing: { year } }) => year >= first && year <= last)
    .map(({ filing, rows }) => ({ categories: filing.record.categories, rows: rows() }));
  if (frozen.length === 0) return [{ categories, rows: ledger.rows }];
  if (first === last) return frozen;
  return [...frozen, { categories, rows: openRows({ ledger }) }];
}

/** The books for reading one year alone. Once it is filed, they are as they were then. */
export function booksAsFiled<B extends RowBooks>(books: B, year: number): B {
  const frozen = books.ledger.filed?.get(year);
  if (!frozen) return books;
  const { categories, trips, vehicle_years, tax_payments, tax_years } = frozen.filing.record;
  const ledger = { ...books.ledger, rows: frozen.rows(), filed: new Map() };
  return { ...books, categories, trips, vehicle_years, tax_payments, tax_years, ledger };
}

/** The rows of the years that are not filed, which are all that review and rules work on. */
export const openRows = ({ ledger: { rows, filed } }: RowBooks) =>
  filed?.size ? rows.filter(({ date }) => !filed.has(yearOf(date))) : rows;
