import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

export const entryType = z.enum(['income', 'expense']);
export type EntryType = z.output<typeof entryType>;

export const categorySchema = rowSchema({
  name: field.requiredText('name'),
  kind: entryType,
  /** The Schedule C line as printed in 2025, such as "24b". */
  schedule_line: field.optional(field.text('name')),
  deductible_pct: z.literal([0, 50, 100], 'Must be 0, 50 or 100').default(100),
  archived: z.boolean().default(false),
  /** False keeps the category out of every total. */
  business: z.boolean().default(true),
  /** True for what the mileage rate already covers. */
  car_cost: z.boolean().default(false),
});

export type Category = RowOf<typeof categorySchema>;
