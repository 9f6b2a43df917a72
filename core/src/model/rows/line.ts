import * as z from 'zod';

import * as field from '../fields';
import { MAX_CENTS } from '../money';
import { packedSchema } from './packed';

export const MAX_LINES_PER_IMPORT = 5_000;

const signedCents = z.int().min(-MAX_CENTS).max(MAX_CENTS);
const longText = z.string().max(field.TEXT_LIMITS.line);
const shortText = z.string().max(field.TEXT_LIMITS.name);

/** A statement's line. Money out is negative, and the account moves by `cents` and `fee_cents`. */
const lineSchema = z.object({
  /** The same whenever and wherever the line is imported. It ends the line's id. */
  key: z.string().regex(/^[\da-f]{4}-[\da-f]{12}$/),
  date: field.day,
  cents: signedCents,
  fee_cents: signedCents,
  /** The part of `cents` that is sales tax. */
  tax_cents: signedCents,
  text: longText,
  memo: longText,
  /** Who paid, where a file names them apart from the text. */
  customer: shortText,
  /** The bank's own word for this kind of line. */
  type: shortText,
  /** The bank's own category. */
  label: shortText,
  bank_id: shortText,
  check_number: shortText,
  balance_cents: z.int().nullable(),
  pending: z.boolean(),
  /** How the bookkeeping tool that wrote the file had filed the line. */
  tool_category: shortText,
  tool_business_pct: field.percent().nullable(),

  // These two follow from the line alone. They are kept so that opening the books reads no text.
  name: longText,
  reads_as: z.enum(['transfer', 'refund', 'fee', 'tax', 'private']).nullable(),
});
export type StoredLine = z.output<typeof lineSchema>;

export const packedLinesSchema = packedSchema(
  lineSchema.shape,
  z.int().min(1).max(MAX_LINES_PER_IMPORT),
);

/** Format 1 kept no lines of its own, so a converted entry holds what is known of its line. */
export const heldLineSchema = lineSchema
  .pick({ date: true, cents: true, text: true, label: true, name: true, reads_as: true })
  .extend({
    id: field.id,
    /** Its key in format 1. */
    key: longText,
    import_id: field.id,
    /** Set if format 1 made the entry a transfer, because another import had the same money. */
    gave_way: z
      .object({
        /** That import's id, or its processor's name. */
        to: shortText,
        /** The categories that the entry's parts had before. */
        category_ids: z.array(field.id).max(100),
      })
      .optional(),
    /** That import has since been undone, so the line is matched as a new one is. */
    released: z.boolean().optional(),
  });
export type HeldLine = z.output<typeof heldLineSchema>;
