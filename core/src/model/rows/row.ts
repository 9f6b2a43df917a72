import * as z from 'zod';

import * as field from '../fields';

export const MAX_ANCESTORS = 20;

/** The `deleted_at` of a row whose creation was undone. It counts as if it had never been made. */
export const UNDONE_AT = '1970-01-01T00:00:00.000Z';

export const isUndone = (row: { deleted_at?: string | null }) => row.deleted_at === UNDONE_AT;

/** The rev of a row that was imported or made by the server, until somebody edits it. */
export const ORIGIN_REV = 'origin';

/** What a form opens when its row does not exist yet. One made meanwhile is then a conflict. */
export const NO_ROW_YET = {
  updated_at: new Date(0).toISOString(),
  deleted_at: null,
  rev: null,
  revs: [],
};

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

/** A row of any table, with fields that this release may not know. */
export interface SyncRow {
  id: string;
  updated_at: string;
  deleted_at: string | null;
  rev: string | null;
  revs: string[];
  [field: string]: unknown;
}
