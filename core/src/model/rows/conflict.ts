import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** A version that lost a merge. The server makes it; a device dismisses it by deleting it. */
export const conflictSchema = rowSchema({
  table: field.requiredText('name'),
  row_id: field.id,
  lost: z.record(z.string(), field.anyValue),
  /** The fields that both versions changed. Null if the whole version lost. */
  fields: field.optional(z.array(field.requiredText('name')).max(200)),
});

export type Conflict = RowOf<typeof conflictSchema>;
