import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

export const goalSchema = rowSchema({
  period: z.enum(['month', 'year']),
  amount_cents: field.cents,
  year: field.year,
  month: field.optional(z.int().min(1).max(12)),
});

export type Goal = RowOf<typeof goalSchema>;
