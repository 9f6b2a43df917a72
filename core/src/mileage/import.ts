import { mileageRates, priceAt, type TripPrice } from './pricing';
import { derivedId, foldText, groupBy, isUndone, live, type Draft, type Trip } from '../model';
import type { TaxTables } from '../tax/tables';

/** What another tool's log says of a drive. */
export type Drive = Pick<
  Trip,
  'date' | 'miles' | 'round_trip' | 'purpose' | 'from_label' | 'to_label' | 'vehicle'
>;

export type NewTrip = Draft<'trips'> & Drive & TripPrice;

export interface TripImport {
  /** To be saved. */
  trips: NewTrip[];
  alreadyHere: number;
  personal: number;
}

const likenessOf = ({ date, miles }: Pick<Trip, 'date' | 'miles'>) => `${date} ${miles}`;

/**
 * A drive's id follows from what the log says of it, so two devices make the same trip, and one
 * that was edited or deleted since stays so. Any other trip of that day and length stands for one drive.
 */
export function planTripImport(
  all: readonly Trip[],
  drives: readonly (Drive & { business: boolean })[],
  tables: TaxTables,
): TripImport {
  const rateOn = mileageRates(tables);
  const seen = new Map<string, number>();
  const business = drives.flatMap(({ business, ...drive }): NewTrip | [] => {
    const key = foldText(`${likenessOf(drive)} ${drive.from_label} > ${drive.to_label}`);
    const occurrence = (seen.get(key) ?? 0) + 1;
    seen.set(key, occurrence);
    if (!business) return [];
    const id = derivedId('imported trip', key, occurrence);
    return { id, create_only: true, ...drive, ...priceAt(rateOn(drive.date), drive.miles) };
  });

  const madeIds = new Set(all.flatMap((trip) => (isUndone(trip) ? [] : trip.id)));
  const fileIds = new Set(business.map(({ id }) => id));
  const others = groupBy(
    live(all).filter(({ id }) => !fileIds.has(id)),
    likenessOf,
  );
  const trips = business.filter(
    (trip) => !madeIds.has(trip.id) && !others.get(likenessOf(trip))?.pop(),
  );
  return {
    trips,
    alreadyHere: business.length - trips.length,
    personal: drives.length - business.length,
  };
}
