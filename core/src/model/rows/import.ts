import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** How a statement's file is read. */
const mappingSchema = z.object({
  /** "bank", "card" or the name of a payment processor. */
  source: field.requiredText('name'),
  /** The position of each column that is used, by its role. */
  columns: z.record(field.text('name'), z.int().min(0).max(10_000)),
  date_order: z.enum(['month_first', 'day_first']),
  /** True reads the file's positive amounts as money out. */
  flip_signs: z.boolean(),
});

/** Cut to this length, the keys of the longest file fit into one push. */
export const SHORT_KEY_LENGTH = 12;
const MAX_KEYS = 600_000;

/** One imported statement. An account's latest import also remembers how to read its files. */
export const importSchema = rowSchema({
  account: field.requiredText('name'),
  file_name: field.text('line'),
  imported_at: field.instant,
  /** The same for files with the same columns. */
  layout: field.text('name'),
  mapping: mappingSchema,
  /** The end of the `import_key` of each entry that the file listed and the books had already. */
  also_lists: field.optional(z.array(field.text('name').max(SHORT_KEY_LENGTH)).max(MAX_KEYS)),
});

export type Import = RowOf<typeof importSchema>;

/** What an entry keeps of the statement that listed it. */
export const originSchema = z.object({
  import_id: field.id,
  /** The undone import that gave the entry its `import_key`, if another has taken the entry over. */
  first_import_id: field.id.optional(),
  /** True if the entry was in the books before the statement. */
  matched: z.boolean().optional(),
  /** The statement's day for such an entry. */
  day: field.day.optional(),
  /** How much less the statement shows for it, since a processor kept a fee. */
  fee_cents: field.cents.optional(),
  /** The bank's own category. */
  label: field.text('name').optional(),
  /** The payment processor on the other side of a bank's or a card's row. */
  processor: field.text('name').optional(),
  /** The category that the entry gave up because its processor's statement counts the money. */
  former_category_id: field.id.optional(),
  /** The same for each part of a split. */
  former_split_ids: z.array(field.id).max(100).optional(),
  /** The import that has the other side of a proposed transfer, and the category given up for it. */
  paired: z.object({ import_id: field.id, category_id: field.id }).optional(),
});

export type Origin = z.output<typeof originSchema>;
