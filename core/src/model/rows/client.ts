import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

export const clientSchema = rowSchema({
  name: field.requiredText('name'),
  email: field.optional(field.email),
  form_expected: z.boolean().default(true),
  paid_via: z.enum(['direct', 'card_platform']).default('direct'),
});

export type Client = RowOf<typeof clientSchema>;
