import * as z from 'zod';

import * as field from '../fields';

export const MAX_ANCESTORS = 20;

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
