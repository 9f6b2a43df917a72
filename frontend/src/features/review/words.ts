import { HOUSEHOLD_COSTS, type LedgerRow } from '@bookkeeping/core/books';
import type { Filing, TaxPeriod } from '@bookkeeping/core/books/review';
import { countOf, formatDay, formatMovement, signedCents, sumOf } from '@bookkeeping/core/model';

export const describeFiling = ({ category, business_pct }: Filing) =>
  business_pct === 100 ? category.name : `${category.name}, ${business_pct}% business`;

/** A filing in one word, for a button. */
export function filingWord({ category }: Filing): string {
  if (category.business) return 'Business';
  const cost = HOUSEHOLD_COSTS.get(category.id);
  return cost ? { home: 'Home', health: 'Health' }[cost] : category.name;
}

export const describePeriod = ({ quarter, tax_year }: TaxPeriod) => `Q${quarter} ${tax_year}`;

/** For rows that come the latest first. */
export const describeRows = ([latest, ...others]: readonly [LedgerRow, ...LedgerRow[]]) =>
  others.length === 0 ? formatDay(latest.date) : countOf(others.length + 1, 'row');

/** A sum as a list row shows it. Money that came in, a vendor's refund too, has a plus. */
export function amountProps(rows: readonly LedgerRow[]) {
  const cents = sumOf(rows, signedCents);
  return {
    amount: formatMovement(cents),
    amountColor: cents > 0 ? ('positive' as const) : undefined,
  };
}
