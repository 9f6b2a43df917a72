import { calendarOf, live, type Invoice, type Profile } from '../model';
import { hasProFeatures } from './access';

export const FREE_INVOICES_A_MONTH = 3;

export const INVOICE_LIMIT_REASON = `The free plan allows ${FREE_INVOICES_A_MONTH} invoices a month. Get Pro, or wait for next month.`;

/** Counts invoices by the owner's calendar month in which they were made, imported ones aside. */
export function invoiceAllowance(profile: Profile, invoices: readonly Invoice[]) {
  const dayAt = calendarOf(profile.time_zone);
  const monthAt = (instant: string) => dayAt(Date.parse(instant)).slice(0, 7);
  const made = new Map<string, number>();
  const madeAt = (instant: string) => made.get(monthAt(instant)) ?? 0;

  const allowance = {
    /** How many more may be made at an instant. */
    left: (instant: string) =>
      hasProFeatures(profile, instant)
        ? Infinity
        : Math.max(FREE_INVOICES_A_MONTH - madeAt(instant), 0),
    use: (instant: string) => void made.set(monthAt(instant), madeAt(instant) + 1),
  };
  for (const { imported, created_at, updated_at } of live(invoices)) {
    if (!imported) allowance.use(created_at ?? updated_at);
  }
  return allowance;
}
