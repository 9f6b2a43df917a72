import { forEachAccount } from './for-each-account';
import type { Context } from '../context';
import { ownersOf } from '../db/books/owners';
import { sha256 } from '../services/accounts/signing-key';
import { readTaxTables } from '../services/tax-tables';

/** Brings stored trips in line with a mileage rate that has arrived or was corrected. */
export async function priceTrips(context: Context, stopping: AbortSignal) {
  await forEachAccount(context, stopping, {
    name: 'priceTrips',
    userIds: await ownersOf(context.db, 'trips'),
    basis: sha256(JSON.stringify(await readTaxTables(context))),
    run: (userId) => context.workers.runHereIfLight(userId, 'priceStoredTrips'),
  });
}
