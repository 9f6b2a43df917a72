import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** A version that lost a merge. The server makes it; a device dismisses it by deleting it. */
export const conflictSchema = rowSchema({
  table: field.requiredText('name'),
  row_id: field.id,
  lost: z.record(z.string(), field.anyValue),
});

export type Conflict = RowOf<typeof conflictSchema>;
