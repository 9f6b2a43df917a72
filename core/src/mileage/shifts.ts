import * as z from 'zod';

import {
  derivedId,
  formatCount,
  numberInput,
  shiftSchema,
  type Books,
  type Changes,
  type Shift,
} from '../model';
import { toTenths } from './miles';
import { priceTrip } from './pricing';
import { lastVehicle, ODOMETER, purposeInput, vehicleInput } from './trip-form';
import type { TaxTables } from '../tax/tables';

/** More than this is a slip in one of the readings. */
const MAX_SHIFT_MILES = 2000;

const odometerInput = numberInput(shiftSchema.shape.start_odometer);

export const shiftStartForm = z.object({
  start_odometer: odometerInput,
  purpose: purposeInput,
  vehicle: vehicleInput,
});

/** The reading stays blank, or private miles since the last shift would count. */
export function blankShift({
  shifts,
  trips,
}: Books<'shifts' | 'trips'>): z.input<typeof shiftStartForm> {
  const [last] = [...shifts].sort((a, b) => (a.updated_at < b.updated_at ? 1 : -1));
  return { start_odometer: '', purpose: last?.purpose ?? '', vehicle: lastVehicle(trips) };
}

export const shiftEndForm = z
  .object({ start_odometer: odometerInput, end_odometer: odometerInput })
  .transform((readings, context) => {
    const miles = toTenths(readings.end_odometer - readings.start_odometer);
    if (miles > 0 && miles <= MAX_SHIFT_MILES) return { ...readings, miles };
    const message =
      miles > 0
        ? `That makes ${formatCount(miles)} miles. Check both readings.`
        : 'Must be more than at the start';
    context.addIssue({ code: 'custom', path: ['end_odometer'], message });
    return z.NEVER;
  });

/** Two devices that both end a shift make one trip, on the day that it started. */
export function endShift(
  shift: Shift,
  { start_odometer, end_odometer, miles }: z.output<typeof shiftEndForm>,
  tables: TaxTables,
  now: string,
): Changes {
  const { date, purpose, vehicle } = shift;
  return {
    shifts: [{ ...shift, deleted_at: now }],
    trips: [
      {
        id: derivedId('trip of a shift', shift.id),
        deleted_at: null,
        date,
        miles,
        purpose,
        vehicle,
        from_label: `${ODOMETER} ${formatCount(start_odometer)}`,
        to_label: formatCount(end_odometer),
        ...priceTrip({ date, miles }, tables),
      },
    ],
  };
}
