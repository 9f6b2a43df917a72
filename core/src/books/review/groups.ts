import {
  CATEGORY_IDS,
  choosableCategories,
  isUncategorized,
  type LedgerRow,
  type RowBooks,
} from '..';
import { categoryByWords } from './suggestions';
import { taxLevelOf } from './tax-payments';
import { ascending, byId, groupBy, sumOf, type Category, type EntryType } from '../../model';
import { ruleFinder, ruleWords } from '../rules';

export interface Filing {
  category: Category;
  business_pct: number;
}

export interface VendorGroup {
  key: string;
  type: EntryType;
  /** Empty if the rows name nobody. */
  vendor: string;
  /** The latest first. */
  entries: [LedgerRow, ...LedgerRow[]];
  /** Less refunds. */
  total_cents: number;
  suggestion?: Filing;
}

export interface ReviewList {
  /** Those with a suggestion first, then the largest. */
  groups: VendorGroup[];
  /** These are confirmed one by one, the earliest first. */
  irsPayments: LedgerRow[];
  waiting: number;
}

type ReviewBooks = RowBooks<'categories' | 'rules'>;

const vendorKey = ({ type, vendor }: LedgerRow) => `${type}${ruleWords(vendor ?? '')}`;

/** Each vendor's latest filed entry. A transfer says nothing about what else a bank charges. */
function latestFiled(entries: readonly LedgerRow[]): Map<string, LedgerRow> {
  const latest = new Map<string, LedgerRow>();
  for (const entry of entries) {
    if (!entry.reviewed || !entry.vendor || entry.splits?.length) continue;
    if (entry.transfer) continue;
    const key = vendorKey(entry);
    if (entry.date >= (latest.get(key)?.date ?? '')) latest.set(key, entry);
  }
  return latest;
}

/** Suggests what the import proposed, else a rule, else the user's habit, else what the words say. */
function suggester(books: ReviewBooks, entries: readonly LedgerRow[]) {
  const choosable = byId(choosableCategories(books).filter(({ id }) => !isUncategorized(id)));
  const habits = latestFiled(entries);
  const findRule = ruleFinder(books);

  const filingOf = (source?: { category_id?: string; business_pct?: number }) => {
    const category = choosable.get(source?.category_id ?? '');
    return category && { category, business_pct: source?.business_pct ?? 100 };
  };

  return (entry: LedgerRow): Filing | undefined => {
    const { type, vendor, note, line } = entry;
    const byWords = () =>
      categoryByWords(type, vendor ?? '', line?.text ?? note ?? '', line?.label ?? '');
    return (
      filingOf(entry) ??
      filingOf(findRule(type, vendor ?? '')) ??
      filingOf(habits.get(vendorKey(entry))) ??
      filingOf({ category_id: byWords() }) ??
      (type === 'income' ? filingOf({ category_id: CATEGORY_IDS.clientWork }) : undefined)
    );
  };
}

/** What waits to be filed. Rows proposed for different categories never share a group. */
export function reviewList(books: ReviewBooks): ReviewList {
  const entries = books.ledger.rows;
  const waiting = entries
    .filter((entry) => !entry.reviewed)
    .sort((a, b) => ascending(b.date, a.date));

  const irsPayments = new Set(waiting.filter((row) => taxLevelOf(row) === 'federal'));
  const byVendor = groupBy(
    waiting.filter((entry) => !irsPayments.has(entry)),
    (entry) => (entry.vendor ? `${vendorKey(entry)}${entry.category_id}` : entry.id),
  );

  const suggest = suggester(books, entries);
  const groups = [...byVendor].map(([key, rows]) => ({
    key,
    type: rows[0].type,
    vendor: rows[0].vendor ?? '',
    entries: rows,
    total_cents: sumOf(rows, ({ refund, amount_cents }) => (refund ? -amount_cents : amount_cents)),
    suggestion: suggest(rows[0]),
  }));
  groups.sort(
    (a, b) => Number(!a.suggestion) - Number(!b.suggestion) || b.total_cents - a.total_cents,
  );
  return { groups, irsPayments: [...irsPayments].reverse(), waiting: waiting.length };
}
