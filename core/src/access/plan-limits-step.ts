import {
  live,
  type Invoice,
  type Profile,
  type PushStep,
  type Refusal,
  type ServerBooks,
  type Trip,
} from '../model';
import { hasProFeatures } from './access';
import { INVOICE_LIMIT_REASON, invoiceAllowance } from './invoice-allowance';

const TRIP_REASON = 'Logging trips needs Pro.';
const IMPORT_REASON = 'Importing invoices needs Pro.';
export const TRIP_REWRITE_REASON = 'Changing a trip’s day or miles needs Pro.';

/**
 * A new row is allowed if the plan permitted it when it was saved, or permits it now. So work done
 * offline on the last day of a trial still syncs.
 */
export const planLimitsStep: PushStep = {
  async refuse({ trips, invoices }, books, edited) {
    if (trips.length + edited.trips.length + invoices.length === 0) return [];
    const profile = await books.find('profiles', books.userId);
    if (!profile || hasProFeatures(profile, books.now)) return [];

    const needPro = (table: Refusal['table'], rows: readonly (Trip | Invoice)[], reason: string) =>
      rows
        .filter(({ updated_at }) => !hasProFeatures(profile, updated_at))
        .map(({ id }) => ({ table, id, reason }));
    const imported = live(invoices).filter((invoice) => invoice.imported);
    const made = invoices.filter((invoice) => !invoice.imported);
    return [
      ...needPro('trips', live(trips), TRIP_REASON),
      ...needPro('trips', await rewrittenTrips(edited.trips, books), TRIP_REWRITE_REASON),
      ...needPro('invoices', imported, IMPORT_REASON),
      ...(await refusedInvoices(made, profile, books)),
    ];
  },
};

/** An old trip with another day or more miles is a new one. */
async function rewrittenTrips(edited: readonly Trip[], books: ServerBooks): Promise<Trip[]> {
  const rewritten: Trip[] = [];
  for (const trip of edited) {
    const stored = await books.find('trips', trip.id);
    if (stored && (trip.date !== stored.date || trip.miles > stored.miles)) rewritten.push(trip);
  }
  return rewritten;
}

async function refusedInvoices(
  invoices: readonly Invoice[],
  profile: Profile,
  books: ServerBooks,
): Promise<Refusal[]> {
  if (invoices.length === 0) return [];
  const allowance = invoiceAllowance(profile, await books.all('invoices'));
  const refusals: Refusal[] = [];
  for (const { id, updated_at } of live(invoices)) {
    const allowedAt = [updated_at, books.now].find((instant) => allowance.left(instant) > 0);
    if (allowedAt) allowance.use(allowedAt);
    else refusals.push({ table: 'invoices', id, reason: INVOICE_LIMIT_REASON });
  }
  return refusals;
}
