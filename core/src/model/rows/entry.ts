import * as z from 'zod';

import * as field from '../fields';
import { sumOf } from '../money';
import { entryType } from './category';
import { heldLineSchema } from './line';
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

/** What the user said about some money. Only the ledger tells whether and how it counts. */
export const entrySchema = rowSchema({
  /**
   * What was `typed` or scanned, and a `payment` that Mark paid made, count by themselves. A `filing`
   * has the id of the line that it is about, and counts nothing without it.
   */
  kind: z.enum(['typed', 'payment', 'filing']).default('typed'),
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
  /** Whether the amount, and the day, stand even against the bank's. */
  own_amount: z.boolean().default(false),
  own_date: z.boolean().default(false),
  /** Made in format 1. Two such records are joined only on the user's answer. */
  converted: z.boolean().default(false),
  line: field.optional(heldLineSchema),
}).refine(
  ({ splits, amount_cents }) =>
    !splits?.length || sumOf(splits, (part) => part.amount_cents) === amount_cents,
  { path: ['splits'], error: 'The parts must add up to the amount' },
);

export type Entry = RowOf<typeof entrySchema>;

/** The fields that an entry and a row of the ledger have in common. */
export type EntryContent = Pick<
  Entry,
  | 'type'
  | 'refund'
  | 'amount_cents'
  | 'date'
  | 'category_id'
  | 'business_pct'
  | 'splits'
  | 'reviewed'
  | 'vendor'
  | 'client_id'
  | 'invoice_id'
  | 'payment_method'
  | 'note'
  | 'items'
  | 'receipt_id'
>;

/** Whether money came in: income, or the refund of an expense. */
export const isMoneyIn = ({ type, refund }: Pick<Entry, 'type' | 'refund'>) =>
  (type === 'income') !== refund;

/** Money out is negative. */
export const signedCents = (money: Pick<Entry, 'type' | 'refund' | 'amount_cents'>) =>
  isMoneyIn(money) ? money.amount_cents : -money.amount_cents;

/** What is not split is its own single part. */
export const partsOf = (whole: EntryPart & Pick<Entry, 'splits'>): readonly EntryPart[] =>
  whole.splits?.length ? whole.splits : [whole];

/** Whether it is income that goes toward an invoice. */
export const paysInvoice = (money: Pick<Entry, 'type' | 'refund' | 'invoice_id'>) =>
  money.invoice_id !== null && money.type === 'income' && !money.refund;
