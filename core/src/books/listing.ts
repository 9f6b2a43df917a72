import { byId, groupBy, sumOf, type Books, type Entry } from '../model';
import { filterEntries, type EntryFilter } from './filter';
import { emptyTotals, partsOf, totalsBy, type Totals } from './totals';

export interface EntryMonth {
  /** `YYYY-MM` */
  month: string;
  entries: Entry[];
  totals: Totals;
}

export interface EntryListing {
  entries: readonly Entry[];
  months: EntryMonth[];
  totals: Totals;
}

export const descending = (a: string, b: string) => (a < b ? 1 : a > b ? -1 : 0);

const addedAt = (entry: Entry) => entry.created_at ?? entry.updated_at;

/** By day, and within a day by arrival, so that editing an entry does not move it. */
export function newestFirst(entries: readonly Entry[]): Entry[] {
  // Sorting each day by itself takes a fraction of the comparisons.
  const days = groupBy(entries, (entry) => entry.date);
  const sorted: Entry[] = [];
  for (const [, day] of [...days].sort(([a], [b]) => descending(a, b))) {
    day.sort((a, b) => descending(addedAt(a), addedAt(b)) || descending(a.id, b.id));
    for (const entry of day) sorted.push(entry);
  }
  return sorted;
}

/** With the newest first, a day is in the month at hand for as long as it sorts after "YYYY-MM". */
function splitByMonth(entries: readonly Entry[]) {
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
 * that category's parts. The books' entries must come `newestFirst`, which a search then keeps.
 */
export function listEntries(
  books: Books<'entries' | 'categories' | 'clients'>,
  filter: EntryFilter,
): EntryListing {
  const entries = filterEntries(books, filter);
  const isShown = (_entry: Entry, id: string) => !filter.category || id === filter.category;
  const totalsOfShown = (shown: readonly Entry[]) =>
    totalsBy({ ...books, entries: shown }, {}, isShown).get(true) ?? emptyTotals();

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
export const shownParts = (entry: Entry, categoryId?: string) =>
  partsOf(entry).filter((part) => !categoryId || part.category_id === categoryId);

/** Whether money came in: income, or the refund of an expense. */
export const isMoneyIn = (entry: Entry) => (entry.type === 'income') !== entry.refund;

/** Gives a function that names whom an entry was with: its client, or else its vendor or payer. */
export function payeeNamer({ clients }: Books<'clients'>): (entry: Entry) => string | null {
  const known = byId(clients);
  return ({ type, client_id, vendor }) => {
    const client = known.get(client_id ?? '')?.name ?? null;
    return type === 'income' ? (client ?? vendor) : (vendor ?? client);
  };
}
