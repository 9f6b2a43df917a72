import { ascending, byId, groupBy, partsOf, sumOf, type Books } from '../model';
import { filterEntries, type EntryFilter } from './filter';
import type { LedgerRow, RowBooks } from './ledger';
import { rowsMemory } from './rows-memory';
import { emptyTotals, totalsBy, type Totals } from './totals';

export interface EntryMonth {
  /** `YYYY-MM` */
  month: string;
  entries: LedgerRow[];
  totals: Totals;
}

export interface EntryListing {
  entries: readonly LedgerRow[];
  months: EntryMonth[];
  totals: Totals;
}

/** Filing a statement's line is no arrival. */
const addedAt = ({ entries: [first] }: LedgerRow) =>
  first && first.kind !== 'filing' ? (first.created_at ?? first.updated_at) : '';

const lastAddedFirst = (a: LedgerRow, b: LedgerRow) =>
  ascending(addedAt(b), addedAt(a)) || ascending(b.id, a.id);

const keptOrder = rowsMemory<readonly LedgerRow[]>();

/** By day, and within a day by arrival, so that editing an entry does not move it. */
export function newestFirst(entries: readonly LedgerRow[]): LedgerRow[] {
  // Sorting each day by itself takes a fraction of the comparisons, and a save sorts only one.
  const days = groupBy(entries, (entry) => entry.date);
  const sorted: LedgerRow[] = [];
  for (const [, day] of [...days].sort(([a], [b]) => ascending(b, a))) {
    for (const entry of keptOrder(day, () => [...day].sort(lastAddedFirst))) sorted.push(entry);
  }
  return sorted;
}

/** With the newest first, a day is in the month at hand for as long as it sorts after "YYYY-MM". */
function splitByMonth(entries: readonly LedgerRow[]) {
  const months: Omit<EntryMonth, 'totals'>[] = [];
  let current: (typeof months)[number] | undefined;
  for (const entry of entries) {
    if (current && entry.date > current.month) current.entries.push(entry);
    else months.push((current = { month: entry.date.slice(0, 7), entries: [entry] }));
  }
  return months;
}

/**
 * What the list shows for a filter, with its totals. Under a category filter, a split adds only
 * that category's parts. The ledger's rows must come `newestFirst`, which a search then keeps.
 */
export function listEntries(
  books: RowBooks<'categories' | 'clients'>,
  filter: EntryFilter,
): EntryListing {
  const entries = filterEntries(books, filter);
  const isShown = (_entry: LedgerRow, id: string) => !filter.category || id === filter.category;
  const totalsOfShown = (shown: readonly LedgerRow[]) =>
    totalsBy({ ...books, ledger: { rows: shown } }, {}, isShown).get(true) ?? emptyTotals();

  const months = splitByMonth(entries).map((month) => ({
    ...month,
    totals: totalsOfShown(month.entries),
  }));
  const sum = (figure: keyof Totals) => sumOf(months, ({ totals }) => totals[figure]);
  return {
    entries,
    months,
    totals: {
      income_cents: sum('income_cents'),
      expense_cents: sum('expense_cents'),
      deductible_cents: sum('deductible_cents'),
    },
  };
}

/** The parts of an entry that a category filter shows. */
export const shownParts = (entry: LedgerRow, categoryId?: string) =>
  partsOf(entry).filter((part) => !categoryId || part.category_id === categoryId);

/** Gives a function that names whom an entry was with: its client, or else its vendor or payer. */
export function payeeNamer({ clients }: Books<'clients'>): (entry: LedgerRow) => string | null {
  const known = byId(clients);
  return ({ type, client_id, vendor }) => {
    const client = known.get(client_id ?? '')?.name ?? null;
    return type === 'income' ? (client ?? vendor) : (vendor ?? client);
  };
}
