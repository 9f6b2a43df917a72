import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** The ways in which two records can be of the same money. Each names its left side, then its right. */
export const relation = z.enum([
  /** A line, and the same line in a later file. */
  'duplicate',
  /** A bank's or a card's line, and the processor's line that counts its money. */
  'payout',
  /** A line that leaves one account, and the line that reaches another. */
  'move',
  /** A line that gives money back, and the line that it reverses. */
  'return',
  /** An entry and its line. */
  'entry',
  /** An entry, and another entry that records the same. */
  'twin',
  /** A recorded payment of tax and its line. */
  'tax_payment',
  /** A payment, and the invoice that it takes past its total. */
  'overpayment',
]);
export type Relation = z.output<typeof relation>;

/** The user's answer to "is this the same money?". */
export const linkSchema = rowSchema({
  relation,
  left_id: field.id,
  right_id: field.id,
  same: z.boolean(),
});

export type Link = RowOf<typeof linkSchema>;
