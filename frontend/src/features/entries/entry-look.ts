import type { IconName, TextColor, Tone } from '@/components/ui';
import { payeeNamer, shownParts, type LedgerRow } from '@bookkeeping/core/books';
import {
  byId,
  formatDay,
  formatMovement,
  isMoneyIn,
  sumOf,
  type Books,
} from '@bookkeeping/core/model';

/** What a card or a table row says about an entry. */
export interface EntryLook {
  title: string;
  category: string;
  amount: string;
  color: TextColor;
  icon: IconName;
  tone: Tone;
  marks: { label: string; tone?: Tone }[];
  /** All of it in a sentence, for screen readers. */
  spoken: string;
}

export type LookOf = (entry: LedgerRow) => EntryLook;

const STYLES = {
  in: { icon: 'arrow-down', tone: 'positive', color: 'positive' },
  out: { icon: 'arrow-up', tone: 'brand', color: 'ink' },
  uncounted: { icon: 'swap-horizontal', tone: 'neutral', color: 'muted' },
} as const;

/** Under a category filter, a split shows only that category's parts. */
export function entryLooks(books: Books<'categories' | 'clients'>, categoryId?: string): LookOf {
  const categories = byId(books.categories);
  const payeeOf = payeeNamer(books);

  return (entry) => {
    const parts = shownParts(entry, categoryId);
    const filed = [...new Set(parts.map((part) => categories.get(part.category_id)))];
    const category = filed.map((known) => known?.name ?? 'Uncategorized').join(', ');
    const isCounted = filed.some((known) => known?.business !== false);
    const cents = sumOf(parts, (part) => part.amount_cents);
    const amount = formatMovement(isMoneyIn(entry) ? cents : -cents);
    const title = payeeOf(entry) || entry.note || (entry.type === 'income' ? 'Income' : 'Expense');

    const marks: EntryLook['marks'] = [];
    if (!entry.reviewed) marks.push({ label: 'To review', tone: 'caution' });
    if (entry.refund) marks.push({ label: 'Refund' });
    if (entry.splits?.length) {
      marks.push({ label: cents < entry.amount_cents ? 'Part of a split' : 'Split' });
    } else if (isCounted && entry.business_pct < 100) {
      marks.push({ label: `${entry.business_pct}% business` });
    }

    const facts = [title, amount, category, formatDay(entry.date), ...marks.map((m) => m.label)];
    const style = STYLES[isCounted ? (isMoneyIn(entry) ? 'in' : 'out') : 'uncounted'];
    return { title, category, amount, marks, spoken: facts.join(', '), ...style };
  };
}
