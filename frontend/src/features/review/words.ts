import type { Filing, VendorGroup } from '@bookkeeping/core/books/review';
import { countOf, formatDay, formatMovement, type EntryType } from '@bookkeeping/core/model';

export const groupName = ({ vendor }: VendorGroup) => vendor || 'No name';

export const describeFiling = ({ category, business_pct }: Filing) =>
  business_pct === 100 ? category.name : `${category.name}, ${business_pct}% business`;

export const describeRows = ({ entries }: VendorGroup) =>
  entries.length === 1
    ? formatDay(entries[0].date)
    : `${countOf(entries.length, 'row')} · latest ${formatDay(entries[0].date)}`;

/** An amount as a row shows it. Money that came in, a vendor's refund too, has a plus. */
export function amountProps(type: EntryType, cents: number) {
  const centsIn = type === 'income' ? cents : -cents;
  return {
    amount: formatMovement(centsIn),
    amountColor: centsIn > 0 ? ('positive' as const) : undefined,
  };
}
