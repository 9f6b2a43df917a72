import * as z from 'zod';

import * as field from '../fields';

export const MAX_ANCESTORS = 20;

/** The `deleted_at` of a row whose creation was undone. It counts as if it had never been made. */
export const UNDONE_AT = '1970-01-01T00:00:00.000Z';

export const isUndone = (row: { deleted_at?: string | null }) => row.deleted_at === UNDONE_AT;

const rev = field.requiredText('name').max(64);

/** What every row carries for sync. */
const syncFields = {
  id: field.id,
  updated_at: field.instant,
  deleted_at: field.optional(field.instant),
  rev: field.optional(rev),
  revs: z.array(rev).max(MAX_ANCESTORS).default([]),
};

export const rowSchema = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object({ ...syncFields, ...shape });

/** Set by the server alone, so a row that has not synced yet lacks them. */
export type ServerFields = {
  user_id?: string;
  created_at?: string;
};

export type RowOf<Schema extends z.ZodType> = z.output<Schema> & ServerFields;
