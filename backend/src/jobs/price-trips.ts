import { mileageRateOn, repriceTrips } from '@bookkeeping/core/mileage';
import type { Trip } from '@bookkeeping/core/model';

import type { Context } from '../context';
import { readTaxTables } from '../services/tax-tables';

/** Brings stored trips in line with a mileage rate that has arrived or was corrected. */
export async function priceTrips(context: Context): Promise<void> {
  const tables = await readTaxTables(context);
  const trips = context.db
    .withTables<{ trips: Required<Trip> }>()
    .selectFrom('trips')
    .where('deleted_at', 'is', null)
    .distinct();
  const ratesUsed = await trips.select(['date', 'rate_cents_used']).execute();
  const outdated = ratesUsed.filter(
    ({ date, rate_cents_used }) => rate_cents_used !== mileageRateOn(date, tables).cents_per_mile,
  );
  if (outdated.length === 0) return;

  const days = outdated.map(({ date }) => date);
  for (const { user_id } of await trips.select('user_id').where('date', 'in', days).execute()) {
    await context.books.update(user_id, (serverBooks) => repriceTrips(serverBooks, tables));
  }
}
