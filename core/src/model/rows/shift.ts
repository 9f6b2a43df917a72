import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** A shift that has started. Ending it makes a trip, and deletes this row. */
export const shiftSchema = rowSchema({
  date: field.day,
  start_odometer: z
    .number('Enter the odometer’s reading')
    .nonnegative('Must be 0 or more')
    .max(9_999_999, 'Must be at most 9,999,999')
    .refine((reading) => Math.round(reading * 10) / 10 === reading, 'Use at most one decimal'),
  purpose: field.text('line').default(''),
  vehicle: field.text('name').default(''),
});

export type Shift = RowOf<typeof shiftSchema>;
