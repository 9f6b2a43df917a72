import * as z from 'zod';

import * as field from '../fields';
import { accountKind } from './account';
import { packedLinesSchema } from './line';
import { rowSchema, type RowOf } from './row';

const MAX_TOOL_CATEGORIES = 1_000;

/** `stated` is false where the file gave no days, and these are its first and its last line's. */
const periodSchema = z.object({ from: field.day, to: field.day, stated: z.boolean() });
export type Period = z.output<typeof periodSchema>;

/** What one file listed for one account. It is never edited, and undoing it deletes it. */
export const importSchema = rowSchema({
  account_id: field.id,
  /** The account as it was then, which stands in for as long as it has no row. */
  account: field.requiredText('name'),
  account_kind: accountKind.default('bank'),
  /** The payment processor whose file this is, if it is a known one. */
  processor: field.optional(field.text('name')),

  file_name: field.text('line'),
  imported_at: field.instant,
  /** The same for files with the same columns. */
  layout: field.text('name'),
  /** What the user said about how to read the file. The account's next file is read so too. */
  mapping: field.optional(field.json),
  /** Set once the user has confirmed which category each of another tool's stands for. */
  tool_categories: field.optional(
    z.array(z.object({ name: field.text('name'), category_id: field.id })).max(MAX_TOOL_CATEGORIES),
  ),

  period: field.optional(periodSchema),
  /** What is owed on a card is negative. */
  opening_cents: field.optional(z.int()),
  closing_cents: field.optional(z.int()),
  lines: field.optional(packedLinesSchema),
  /** A long file takes several rows. Each later one names the first. */
  part_of: field.optional(field.id),
  /** Made in format 1, so its entries hold its lines. */
  converted: z.boolean().default(false),
});

export type Import = RowOf<typeof importSchema>;
