import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

const yearlyMiles = z
  .int('Use whole miles')
  .nonnegative('Must be 0 or more')
  .max(500_000, 'Must be at most 500,000');

/** What Schedule C, Part IV asks about a vehicle. An answer that is not given yet is null. */
export const vehicleYearSchema = rowSchema({
  year: field.year,
  /** As its trips name it, in any letter case. */
  vehicle: field.text('name').default(''),
  in_service_on: field.optional(field.day),
  /** For any purpose. */
  total_miles: field.optional(yearlyMiles),
  commuting_miles: field.optional(yearlyMiles),
  available_off_duty: field.optional(z.boolean()),
  has_other_vehicle: field.optional(z.boolean()),
});

export type VehicleYear = RowOf<typeof vehicleYearSchema>;
