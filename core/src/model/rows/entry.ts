import * as z from 'zod';

import * as field from '../fields';
import { sumOf } from '../money';
import { entryType } from './category';
import { originSchema } from './import';
import { rowSchema, type RowOf } from './row';

export const paymentMethod = z.enum(['cash', 'card', 'bank', 'check', 'other']);
export type PaymentMethod = z.output<typeof paymentMethod>;

export const PAYMENT_METHOD_LABELS: Record<PaymentMethod, string> = {
  cash: 'Cash',
  card: 'Card',
  bank: 'Bank transfer',
  check: 'Check',
  other: 'Other',
};

const MAX_SPLITS = 50;

const entryPartSchema = z.object({
  category_id: field.id,
  amount_cents: field.cents,
  business_pct: field.percent().default(100),
});
export type EntryPart = z.output<typeof entryPartSchema>;

export const entrySchema = rowSchema({
  type: entryType,
  ...entryPartSchema.shape,
  date: field.day,
  client_id: field.optional(field.id),
  vendor: field.optional(field.text('line')),
  items: field.optional(field.text('note')),
  payment_method: paymentMethod.default('other'),
  note: field.optional(field.text('note')),
  receipt_id: field.optional(field.id),
  invoice_id: field.optional(field.id),
  /** True subtracts the entry from its own type's total. */
  refund: z.boolean().default(false),
  splits: field.optional(
    z.array(entryPartSchema).max(MAX_SPLITS, `Use at most ${MAX_SPLITS} parts`),
  ),
  reviewed: z.boolean().default(true),
  /** The label of the statement that the entry came from. */
  account: field.optional(field.text('name')),
  import_key: field.optional(field.text('line')),
  origin: field.optional(originSchema),
}).refine(
  ({ splits, amount_cents }) =>
    !splits?.length || sumOf(splits, (part) => part.amount_cents) === amount_cents,
  { path: ['splits'], error: 'The parts must add up to the amount' },
);

export type Entry = RowOf<typeof entrySchema>;
