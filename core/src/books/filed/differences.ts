// How the books differ from what was filed, and whether a save would make them differ.
import { dequal } from 'dequal/lite';

import {
  byId,
  groupBy,
  isMoneyIn,
  partsOf,
  yearOf,
  type Books,
  type Changes,
  type FiledYear,
  type Row,
} from '../../model';
import { editedFields } from '../../sync/field-groups';
import { ledgerAfter, tablesAfter, type Ledger, type LedgerRow } from '../ledger';
import { rowsOfYear, YEARLY_TABLES, type FilingBooks, type YearlyTable } from './filing';
import { idsIn } from '../ledger/filed-years';

/** What was added has no `filed` version, and what was removed has none `now`. */
interface Versions<Table, Version> {
  table: Table;
  id: string;
  filed: Version | undefined;
  now: Version | undefined;
}

export type Difference =
  Versions<'ledger', LedgerRow> | { [T in YearlyTable]: Versions<T, Row<T>> }[YearlyTable];

function paired<Table, Version extends { id: string }>(
  table: Table,
  ...sides: [filed: readonly Version[], now: readonly Version[]]
): Versions<Table, Version>[] {
  const [filed, now] = [byId(sides[0]), byId(sides[1])];
  const ids = new Set([...filed.keys(), ...now.keys()]);
  return [...ids].sort().map((id) => ({ table, id, filed: filed.get(id), now: now.get(id) }));
}

/** Rows are compared by this, since a row can change its id and still be the same money. */
const figuresOf = (row: LedgerRow) =>
  [
    ...[row.date, row.type, isMoneyIn(row), row.client_id, row.payment_method, row.vendor],
    ...partsOf(row).map((part) => [part.category_id, part.amount_cents, part.business_pct]),
  ].join();

function compareRows(filed: readonly LedgerRow[], { rows }: Ledger, year: number) {
  const unmatched = groupBy(filed, figuresOf);
  const added = rows.filter(
    (row) => yearOf(row.date) === year && !unmatched.get(figuresOf(row))?.pop(),
  );
  return paired('ledger' as const, [...unmatched.values()].flat(), added);
}

// A year's list of filed rows is replaced whenever its live rows change.
const compared = new WeakMap<readonly LedgerRow[], ReturnType<typeof compareRows>>();

function ledgerDifferences(ledger: Ledger, year: number) {
  const filed = ledger.filed.get(year)?.rows() ?? [];
  const differences = compared.get(filed) ?? compareRows(filed, ledger, year);
  compared.set(filed, differences);
  return differences;
}

function yearlyDifferences(books: Books<YearlyTable>, { year, record }: FiledYear) {
  const current = rowsOfYear(books, year);
  return YEARLY_TABLES.flatMap((table) =>
    paired<YearlyTable, Row<YearlyTable>>(table, record[table], current[table]).filter(
      ({ filed, now }) => !filed || !now || editedFields(table, filed, now).length > 0,
    ),
  );
}

/** What has been added to, changed in or removed from a year since it was filed. */
export function differencesIn(books: FilingBooks, year: number): Difference[] {
  const frozen = books.ledger.filed.get(year);
  if (!frozen) return [];
  const yearly = yearlyDifferences(books, frozen.filing) as Difference[];
  return [...ledgerDifferences(books.ledger, year), ...yearly];
}

/** A quick look, which spares most saves the work of trying them out on the ledger. */
function mayChangeFiledRows({ ledger }: FilingBooks, changes: Changes): boolean {
  const { entries = [], links = [], imports = [], accounts = [] } = changes;
  const isFiled = ({ date }: { date: string }) => ledger.filed.has(yearOf(date));
  if (imports.length + accounts.length > 0 || entries.some(isFiled)) return true;

  const touched = new Set([
    ...entries.map(({ id }) => id),
    ...links.flatMap(({ left_id, right_id }) => [left_id, right_id]),
  ]);
  const isTouched = (row: LedgerRow) => isFiled(row) && idsIn(row).some((id) => touched.has(id));
  return touched.size > 0 && (ledger.rows.some(isTouched) || ledger.trash.some(isTouched));
}

/**
 * The filed years that a save would make differ from their record. A note or a receipt does not, nor
 * does taking a difference back.
 */
export function filedYearsChangedBy(books: FilingBooks, changes: Changes): number[] {
  const filings = [...books.ledger.filed.values()]
    .map(({ filing }) => filing)
    .filter(({ year }) => !changes.filed_years?.some((draft) => draft.year === year));
  if (filings.length === 0) return [];

  const ledger = mayChangeFiledRows(books, changes) && ledgerAfter(books, changes);
  const yearly =
    YEARLY_TABLES.some((table) => changes[table]) && tablesAfter(books, changes, YEARLY_TABLES);

  function changesRows({ year }: FiledYear) {
    if (!ledger) return false;
    const keyOf = ({ id, now }: Versions<'ledger', LedgerRow>) => `${id} ${now && figuresOf(now)}`;
    const known = new Set(ledgerDifferences(books.ledger, year).map(keyOf));
    return ledgerDifferences(ledger, year).some((difference) => !known.has(keyOf(difference)));
  }
  function changesYearly(filing: FiledYear) {
    if (!yearly) return false;
    const known = byId(yearlyDifferences(books, filing));
    return yearlyDifferences(yearly, filing).some((each) => !dequal(known.get(each.id), each));
  }
  return filings.filter((each) => changesRows(each) || changesYearly(each)).map(({ year }) => year);
}
