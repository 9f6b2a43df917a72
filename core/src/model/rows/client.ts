import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

export const MAX_SPELLINGS = 50;

export const clientSchema = rowSchema({
  name: field.requiredText('name'),
  /** Other names that their payments come under. */
  aliases: field.optional(z.array(field.requiredText('name')).max(MAX_SPELLINGS)),
  email: field.optional(field.email),
  /** Whom their invoices are addressed to, such as a person or a department. */
  contact: field.optional(field.text('name')),
  address: field.optional(field.text('line')),
  form_expected: z.boolean().default(true),
  paid_via: z.enum(['direct', 'card_platform']).default('direct'),
});

export type Client = RowOf<typeof clientSchema>;
