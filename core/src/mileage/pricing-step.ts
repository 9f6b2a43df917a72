import { live, type Trip } from '../model';
import type { Ledger, PushStep } from '../sync';
import type { TaxTables } from '../tax-tables';
import { priceTrip } from './pricing';

async function storePrices(ledger: Ledger, trips: Trip[], tables: TaxTables): Promise<void> {
  for (const trip of live(trips)) {
    const price = priceTrip(trip, tables);
    const isRight =
      price.rate_cents_used === trip.rate_cents_used &&
      price.deduction_cents === trip.deduction_cents;
    if (!isRight) await ledger.derive('trips', { ...trip, ...price });
  }
}

/** Prices each pushed trip by the server's tables, whatever price it came with. */
export const tripPricingStep = (readTables: () => Promise<TaxTables>): PushStep => ({
  async settle(ledger) {
    const trips = ledger.written('trips').map(({ row }) => row);
    if (trips.length > 0) await storePrices(ledger, trips, await readTables());
  },
});

/** For when a rate arrives or is corrected. */
export const repriceTrips = async (ledger: Ledger, tables: TaxTables) =>
  storePrices(ledger, await ledger.all('trips'), tables);
