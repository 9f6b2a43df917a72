import * as z from 'zod';

import * as field from '../fields';
import { categorySchema } from './category';
import { clientSchema } from './client';
import { entrySchema } from './entry';
import { packedSchema } from './packed';
import { profileSchema } from './profile';
import { rowSchema, type RowOf } from './row';
import { ruleSchema } from './rule';
import { taxPaymentSchema } from './tax-payment';
import { taxYearSchema } from './tax-year';
import { tripSchema } from './trip';
import { vehicleYearSchema } from './vehicle-year';

/** Of a row of the ledger, all that a figure can depend on. */
export const filedRowSchema = z.object(entrySchema.shape).pick({
  id: true,
  date: true,
  type: true,
  refund: true,
  amount_cents: true,
  category_id: true,
  business_pct: true,
  splits: true,
  reviewed: true,
  vendor: true,
  client_id: true,
  payment_method: true,
});
export type FiledRow = z.output<typeof filedRowSchema>;

/** All that a year's figures rested on when it was filed. */
const recordSchema = z.object({
  rows: packedSchema(filedRowSchema.shape, z.int().min(0).max(100_000)),
  categories: z.array(categorySchema),
  rules: z.array(ruleSchema),
  clients: z.array(clientSchema),
  trips: z.array(tripSchema),
  vehicle_years: z.array(vehicleYearSchema),
  tax_payments: z.array(taxPaymentSchema),
  tax_years: z.array(taxYearSchema),
  profile: profileSchema.pick({ filing_status: true, income_tax_rate: true }),
  tables: field.json,
  state_tables: field.optional(field.json),
});

/** A year whose return is filed. Reopening the year deletes this row. */
export const filedYearSchema = rowSchema({
  year: field.year,
  filed_on: field.day,
  record: recordSchema,
}).refine(({ year, filed_on }) => filed_on > `${year}-12-31`, {
  path: ['filed_on'],
  error: 'A year can be filed once it is over',
});

export type FiledYear = RowOf<typeof filedYearSchema>;
