import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

const MAX_MILES = 100_000;

export const tripSchema = rowSchema({
  date: field.day,
  from_label: field.text('name').default(''),
  to_label: field.text('name').default(''),
  miles: z
    .number('Enter the miles')
    .positive('Must be more than 0')
    .max(MAX_MILES, { error: () => `Must be at most ${MAX_MILES.toLocaleString('en-US')}` })
    .multipleOf(0.1, 'Use at most one decimal'),
  /** Its miles are those of both ways. */
  round_trip: z.boolean().default(false),
  purpose: field.text('line').default(''),
  vehicle: field.text('name').default(''),
  // Both follow from the date, the miles and the rate table.
  rate_cents_used: z.number().nonnegative().max(1_000).default(0),
  deduction_cents: field.yearlyCents.default(0),
});

export type Trip = RowOf<typeof tripSchema>;
