import type { Kysely } from 'kysely';

import { addColumns, createSyncedTable, DECIMAL, FLAG, TEXT, WHOLE } from './synced-tables';

export async function up(db: Kysely<unknown>) {
  await addColumns(db, 'trips', { round_trip: FLAG });
  await createSyncedTable(db, 'shifts', {
    date: TEXT,
    start_odometer: DECIMAL,
    purpose: TEXT,
    vehicle: TEXT,
  });
  await createSyncedTable(db, 'vehicle_years', {
    year: WHOLE,
    vehicle: TEXT,
    in_service_on: TEXT,
    total_miles: WHOLE,
    commuting_miles: WHOLE,
    available_off_duty: FLAG,
    has_other_vehicle: FLAG,
  });
}
