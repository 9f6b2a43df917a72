import type { Filing } from '@bookkeeping/core/books/review';
import type { ReviewGroup } from '@bookkeeping/core/books/suggestions';
import { countOf, formatDay, formatMovement, type EntryType } from '@bookkeeping/core/model';

export const describeFiling = ({ category, business_pct }: Filing) =>
  business_pct === 100 ? category.name : `${category.name}, ${business_pct}% business`;

export const describeRows = ({ rows }: ReviewGroup) =>
  rows.length === 1
    ? formatDay(rows[0].date)
    : `${countOf(rows.length, 'row')} · latest ${formatDay(rows[0].date)}`;

/** An amount as a row shows it. Money that came in, a vendor's refund too, has a plus. */
export function amountProps(type: EntryType, cents: number) {
  const centsIn = type === 'income' ? cents : -cents;
  return {
    amount: formatMovement(centsIn),
    amountColor: centsIn > 0 ? ('positive' as const) : undefined,
  };
}
