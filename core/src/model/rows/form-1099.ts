// Forms 1099, both ways. Neither row has a place for anyone's tax id.
import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

/** A form that the user was sent. */
export const receivedFormSchema = rowSchema({
  year: field.year,
  kind: z.enum(['1099-NEC', '1099-K']).default('1099-NEC'),
  payer: field.requiredText('line'),
  /** The client, or the processor's account, that the payer is. With neither, its name tells. */
  client_id: field.optional(field.id),
  account_id: field.optional(field.id),
  amount_cents: field.yearlyCents,
});

export type ReceivedForm = RowOf<typeof receivedFormSchema>;

/** What the user has said of someone whom they pay for work. Its id derives from the name. */
export const contractorSchema = rowSchema({
  name: field.requiredText('line'),
  kind: z.enum(['unincorporated', 'corporation', 'attorney', 'abroad']).default('unincorporated'),
  has_w9: z.boolean().default(false),
  /** The years for which they have been sent their form. */
  sent_years: z.array(field.year).max(100).default([]),
});

export type Contractor = RowOf<typeof contractorSchema>;
