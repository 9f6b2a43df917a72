import {
  byId,
  isWithin,
  partsOf,
  scaleCents,
  type Category,
  type DayRange,
  type EntryPart,
} from '../model';
import { CATEGORY_IDS } from './default-categories';
import type { LedgerRow, RowBooks } from './ledger';
import { countedSets } from './ledger/filed-years';

export interface Totals {
  income_cents: number;
  /** Business money spent. */
  expense_cents: number;
  /** The part of the expenses that the tax counts. */
  deductible_cents: number;
}

export type CountedBooks = RowBooks<'categories'>;

// Business shares are exact to a hundredth of a percent.
const SHARE_SCALE = 10_000;

export const emptyTotals = (): Totals => ({
  income_cents: 0,
  expense_cents: 0,
  deductible_cents: 0,
});

/** Money out may well be private, so it is no expense until it is filed. */
const isUnfiledSpending = ({ reviewed, category_id }: LedgerRow) =>
  !reviewed && category_id === CATEGORY_IDS.uncategorizedExpense;

/**
 * Adds up the ledger's business rows in a range, in groups. Every total in the app comes from here.
 * A filed year counts as it was filed.
 *
 * A row is rounded once. Each part of a split gets what it adds to the row's rounded running
 * sum, so that any grouping adds up to the same cent. Private parts go to `onPrivate`, which
 * saves a second pass.
 */
export function totalsBy<Key>(
  books: CountedBooks,
  range: DayRange,
  keyOf: (row: LedgerRow, categoryId: string, part: EntryPart) => Key,
  onPrivate?: (row: LedgerRow, part: EntryPart) => void,
): Map<Key, Totals> {
  const groups = new Map<Key, Totals>();

  function count(row: LedgerRow, categories: Map<string, Category>) {
    let business = 0;
    let deductible = 0;

    for (const part of partsOf(row)) {
      // A category that has not synced yet counts like Uncategorized: as business, not deducted.
      const category = categories.get(part.category_id);
      if (category?.business === false) {
        onPrivate?.(row, part);
        continue;
      }

      const key = keyOf(row, part.category_id, part);
      let group = groups.get(key);
      if (!group) groups.set(key, (group = emptyTotals()));

      const share = (row.refund ? -1 : 1) * part.amount_cents * Math.round(part.business_pct * 100);
      const deductibleShare = share * (category?.deductible_pct ?? 0);
      if (row.type === 'income') {
        group.income_cents += centsAdded(business, share, SHARE_SCALE);
      } else {
        group.expense_cents += centsAdded(business, share, SHARE_SCALE);
        group.deductible_cents += centsAdded(deductible, deductibleShare, SHARE_SCALE * 100);
      }
      business += share;
      deductible += deductibleShare;
    }
  }

  for (const set of countedSets(books, range)) {
    const categories = byId(set.categories);
    for (const row of set.rows) {
      if (isWithin(row.date, range) && !isUnfiledSpending(row)) count(row, categories);
    }
  }
  return groups;
}

function centsAdded(before: number, added: number, scale: number): number {
  return scaleCents(before + added, 1, scale) - (before && scaleCents(before, 1, scale));
}

export const totalsByCategory = (books: CountedBooks, range: DayRange) =>
  totalsBy(books, range, (_row, categoryId) => categoryId);

export const totalsOf = (books: CountedBooks, range: DayRange = {}): Totals =>
  totalsBy(books, range, () => 'all').get('all') ?? emptyTotals();

export const profitOf = (totals: Totals) => totals.income_cents - totals.expense_cents;
