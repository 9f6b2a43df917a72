import { live, type PushStep, type ServerBooks, type Trip } from '../model';
import { priceTrip } from './pricing';
import type { TaxTables } from '../tax/tables';

async function storePrices(books: ServerBooks, trips: Trip[], tables: TaxTables): Promise<void> {
  for (const trip of live(trips)) {
    const price = priceTrip(trip, tables);
    const isRight =
      price.rate_cents_used === trip.rate_cents_used &&
      price.deduction_cents === trip.deduction_cents;
    if (!isRight) await books.derive('trips', { ...trip, ...price });
  }
}

/** Prices each pushed trip by the server's tables, whatever price it came with. */
export const tripPricingStep = (readTables: () => Promise<TaxTables>): PushStep => ({
  async settle(books) {
    const trips = books.written('trips').map(({ row }) => row);
    if (trips.length > 0) await storePrices(books, trips, await readTables());
  },
});

/** For when a rate arrives or is corrected. */
export const repriceTrips = async (books: ServerBooks, tables: TaxTables) =>
  storePrices(books, await books.all('trips'), tables);
