import * as z from 'zod';

import * as field from '../fields';
import { formatMoney, MAX_CENTS, percentOf, scaleCents, sumOf } from '../money';
import { rowSchema, type RowOf } from './row';

export const MAX_INVOICE_LINES = 500;
export const MAX_QUANTITY = 1_000_000;

const QUANTITY_SCALE = 1_000_000;
const PRICE_SCALE = 100;

/** A discount's is negative, and a rate's can be 8.5 cents a word. */
const unitPrice = z
  .number('Enter a price')
  .refine((cents) => Math.abs(cents) <= MAX_CENTS, `Must be at most ${formatMoney(MAX_CENTS)}`)
  .refine(
    (cents) => Math.round(cents * PRICE_SCALE) / PRICE_SCALE === cents,
    'Must not be finer than a hundredth of a cent',
  );

export const invoiceLineSchema = z.object({
  id: field.id.optional(),
  description: field.text('note'),
  qty: z.number('Enter a quantity').positive('Must be more than 0').max(MAX_QUANTITY, 'Too large'),
  unit_cents: unitPrice,
});
export type InvoiceLine = z.output<typeof invoiceLineSchema>;

interface Priced {
  lines: readonly InvoiceLine[];
  tax_pct: number;
  imported_tax_cents?: number;
}

export const lineCents = ({ qty, unit_cents }: Pick<InvoiceLine, 'qty' | 'unit_cents'>) =>
  scaleCents(
    Math.round(unit_cents * PRICE_SCALE),
    Math.round(qty * QUANTITY_SCALE),
    PRICE_SCALE * QUANTITY_SCALE,
  );

/** Each line is rounded to the cent, then summed, then taxed, so the printed figures add up. */
export function invoiceTotals({ lines, tax_pct, imported_tax_cents = 0 }: Priced) {
  const subtotal_cents = sumOf(lines, lineCents);
  const tax_cents = tax_pct > 0 ? percentOf(subtotal_cents, tax_pct) : imported_tax_cents;
  return { subtotal_cents, tax_cents, total_cents: subtotal_cents + tax_cents };
}

export const INVOICE_TOO_LARGE = `An invoice can total at most ${formatMoney(MAX_CENTS)}`;

/** Why lines that are each valid make no invoice together. Fit to show. */
function totalProblem(invoice: Priced): string | undefined {
  const { subtotal_cents, total_cents } = invoiceTotals(invoice);
  if (subtotal_cents < 0) return 'The total cannot be under $0';
  const amounts = [total_cents, ...invoice.lines.map(lineCents)];
  return amounts.some((cents) => cents > MAX_CENTS) ? INVOICE_TOO_LARGE : undefined;
}

export const totalCheck = z.refine<Priced>((invoice) => !totalProblem(invoice), {
  path: ['lines'],
  error: ({ input }) => totalProblem(input as Priced),
  when: ({ issues }) => issues.length === 0,
});

const centsOrZero = z.literal(0).or(field.cents).default(0);

const REASONS_TO_WAIT = ['unconfirmed', 'daily_limit', 'mail_server'] as const;
const REASONS_NOT_TO_MAIL = [
  'no_mail_server',
  'no_address',
  'refused',
  'too_old',
  'unclear',
  'restored',
] as const;

export const invoiceSchema = rowSchema({
  client_id: field.id,
  number: field.requiredText('name'),
  status: z.enum(['draft', 'sent', 'paid', 'void']).default('draft'),
  issue_date: field.day,
  due_date: field.day,
  tax_pct: field.percent().default(0),
  lines: z
    .array(invoiceLineSchema)
    .max(MAX_INVOICE_LINES, `Use at most ${MAX_INVOICE_LINES} lines`)
    .default([]),
  /** Follows from the lines and the tax. */
  total_cents: field.yearlyCents.default(0),
  /** The client's purchase order. */
  po_number: field.optional(field.text('name')),
  /** The part of the total that is asked for at once. */
  deposit_cents: centsOrZero,
  notes: field.optional(field.text('note')),
  sent_at: field.optional(field.instant),
  pdf_key: field.optional(field.text('name')),
  /** The number that the client was sent, if another invoice turned out to have it. */
  renumbered_from: field.optional(field.text('name')),

  paid_at: field.optional(field.instant),
  paid_on: field.optional(field.day),
  /** What the user called paid although no payment in the books says so. */
  settled_cents: centsOrZero,
  /** The status last changed because the payments did, and not on anybody's word. */
  status_from_payments: z.boolean().default(false),

  recurrence: z.enum(['none', 'weekly', 'monthly', 'quarterly']).default('none'),
  auto_send: z.boolean().default(false),
  next_run: field.optional(field.day),
  /** The day that the runs count from, since a run on February 28 forgets the 31st. */
  repeats_from: field.optional(field.day),
  parent_id: field.optional(field.id),
  /** How far the server got with mailing a repeat. It alone sets this. */
  email_status: field.optional(z.enum(['waiting', 'sent'])),
  /** Why a repeat waits to be mailed, or will not be. The server alone sets this too. */
  email_problem: field.optional(z.enum([...REASONS_TO_WAIT, ...REASONS_NOT_TO_MAIL])),

  imported: z.boolean().default(false),
  /** Sales tax as another tool stated it, which need not be one rate on every line. */
  imported_tax_cents: centsOrZero,
  /** A part payment that was made before the import. */
  prepaid_cents: centsOrZero,
}).check(totalCheck);

export type Invoice = RowOf<typeof invoiceSchema>;
