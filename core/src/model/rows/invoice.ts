import * as z from 'zod';

import * as field from '../fields';
import { rowSchema, type RowOf } from './row';

const MAX_LINES = 500;

export const invoiceLineSchema = z.object({
  id: field.id.optional(),
  description: field.text('note'),
  qty: z.number('Enter a quantity').positive('Must be more than 0').max(1_000_000, 'Too large'),
  unit_cents: field.cents,
});
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

export const invoiceSchema = rowSchema({
  client_id: field.id,
  number: field.requiredText('name'),
  status: z.enum(['draft', 'sent', 'paid', 'void']).default('draft'),
  issue_date: field.day,
  due_date: field.day,
  tax_pct: field.percent().default(0),
  lines: z.array(invoiceLineSchema).max(MAX_LINES, `Use at most ${MAX_LINES} lines`).default([]),
  /** Follows from the lines and the tax. */
  total_cents: field.yearlyCents.default(0),
  notes: field.optional(field.text('note')),
  recurrence: z.enum(['none', 'weekly', 'monthly', 'quarterly']).default('none'),
  auto_send: z.boolean().default(false),
  next_run: field.optional(field.day),
  parent_id: field.optional(field.id),
  sent_at: field.optional(field.instant),
  paid_at: field.optional(field.instant),
  pdf_key: field.optional(field.text('name')),
});

export type Invoice = RowOf<typeof invoiceSchema>;
