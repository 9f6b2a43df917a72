// The invoice editor's values: how they start, how they are checked and what they save.
import * as z from 'zod';

import {
  addDays,
  amountInput,
  field,
  invoiceLineSchema,
  invoiceSchema,
  invoiceTotals,
  isLive,
  NO_ROW_YET,
  numberInput,
  optionalInput,
  optionalTextInput,
  plainAmount,
  priceInput,
  textInput,
  totalCheck,
  type Day,
  type Draft,
  type Invoice,
  type Profile,
} from '../model';
import { NumberBook, nextInvoiceNumber } from './numbers';
import { DAYS_IN_HALF_A_PERIOD, firstRunFrom, type Recurrence } from './schedule';
import type { BilledInvoice } from './status';

const { shape } = invoiceSchema;

const lineInput = z.object({
  description: textInput(field.requiredText('note')),
  qty: numberInput(invoiceLineSchema.shape.qty),
  unit_cents: priceInput(invoiceLineSchema.shape.unit_cents),
});
const taxInput = optionalInput(numberInput(field.percent())).transform((rate) => rate ?? 0);
const depositInput = optionalInput(amountInput(field.yearlyCents)).transform((cents) => cents ?? 0);

/** `others` are the invoices whose numbers this one may not take. */
export function invoiceFormSchema(others: readonly Invoice[]) {
  const numbers = new NumberBook(others);
  return z
    .object({
      client_id: z.guid('Choose a client'),
      number: textInput(shape.number).refine(
        (number) => !numbers.has(number),
        'Another invoice has this number',
      ),
      issue_date: shape.issue_date,
      due_date: shape.due_date,
      lines: z.array(lineInput).min(1, 'Add a line'),
      tax_pct: taxInput,
      po_number: optionalTextInput(shape.po_number),
      deposit_cents: depositInput,
      notes: optionalTextInput(shape.notes),
      recurrence: shape.recurrence.unwrap(),
      auto_send: z.boolean(),
    })
    .refine(({ issue_date, due_date }) => due_date >= issue_date, {
      path: ['due_date'],
      error: 'Must be on or after the issue date',
    })
    .check(totalCheck)
    .refine((values) => values.deposit_cents <= invoiceTotals(values).total_cents, {
      path: ['deposit_cents'],
      error: 'Must not be more than the total',
      when: ({ issues }) => issues.length === 0,
    });
}

export type InvoiceFormText = z.input<ReturnType<typeof invoiceFormSchema>>;
export type InvoiceFormValues = z.output<ReturnType<typeof invoiceFormSchema>>;

export const BLANK_LINE = { description: '', qty: '1', unit_cents: '' };

export const newInvoiceText = (
  invoices: readonly Invoice[],
  today: Day,
  { days_to_pay }: Profile,
): InvoiceFormText => ({
  client_id: '',
  number: nextInvoiceNumber(invoices),
  issue_date: today,
  due_date: addDays(today, days_to_pay),
  lines: [BLANK_LINE],
  tax_pct: '',
  po_number: '',
  deposit_cents: '',
  notes: '',
  recurrence: 'none',
  auto_send: false,
});

export const invoiceText = (invoice: Invoice): InvoiceFormText => ({
  client_id: invoice.client_id,
  number: invoice.number,
  issue_date: invoice.issue_date,
  due_date: invoice.due_date,
  lines: invoice.lines.map(({ description, qty, unit_cents }) => ({
    description,
    qty: String(qty),
    unit_cents: plainAmount(unit_cents),
  })),
  tax_pct: invoice.tax_pct ? String(invoice.tax_pct) : '',
  po_number: invoice.po_number ?? '',
  deposit_cents: invoice.deposit_cents ? plainAmount(invoice.deposit_cents) : '',
  notes: invoice.notes ?? '',
  recurrence: invoice.recurrence,
  auto_send: invoice.auto_send,
});

/** The same work for the same client, with the number, dates and schedule of a `blank` form. */
export function duplicateText(invoice: Invoice, blank: InvoiceFormText): InvoiceFormText {
  const { number, issue_date, due_date, recurrence, auto_send } = blank;
  // An imported invoice has its tax as an amount, which a new one can only state as a rate.
  const { subtotal_cents, tax_cents } = invoiceTotals(invoice);
  const tax_pct = invoice.tax_pct || Number(((100 * tax_cents) / subtotal_cents).toFixed(4));
  return {
    ...invoiceText({ ...invoice, tax_pct }),
    number,
    issue_date,
    due_date,
    recurrence,
    auto_send,
  };
}

const pricedLineInput = lineInput.extend({ description: z.string() });

type ChargesText = Pick<InvoiceFormText, 'lines' | 'tax_pct'>;

/** A line that cannot be read yet counts as nothing. */
const typedCharges = (text: ChargesText, opened?: Invoice) => ({
  lines: text.lines.flatMap((line) => pricedLineInput.safeParse(line).data ?? []),
  tax_pct: taxInput.safeParse(text.tax_pct).data ?? 0,
  imported_tax_cents: opened?.imported_tax_cents ?? 0,
});

/** The figures of a form as it is typed. */
export const typedTotals = (text: ChargesText, opened?: Invoice) =>
  invoiceTotals(typedCharges(text, opened));

const NO_ID = '00000000-0000-0000-0000-000000000000';

/** A form as it is typed, to show and never to save. */
export function typedInvoice(
  text: InvoiceFormText,
  today: Day,
  opened?: BilledInvoice,
): BilledInvoice {
  const charges = typedCharges(text, opened);
  const issue_date = field.day.safeParse(text.issue_date).data ?? today;
  const days = { issue_date, due_date: field.day.safeParse(text.due_date).data ?? issue_date };
  const blank = { ...NO_ROW_YET, ...days, id: NO_ID, client_id: NO_ID, number: '1' };
  return {
    ...(opened ?? invoiceSchema.parse(blank)),
    ...charges,
    ...days,
    number: text.number,
    total_cents: invoiceTotals(charges).total_cents,
    po_number: text.po_number.trim(),
    deposit_cents: depositInput.safeParse(text.deposit_cents).data ?? 0,
    notes: text.notes.trim(),
  };
}

interface Editing {
  invoices: readonly Invoice[];
  today: Day;
  opened?: Invoice;
}

/** A schedule that is new or changed bills neither the past nor a period that has its repeat. */
export function plannedRun(
  { recurrence, issue_date }: { recurrence: Recurrence; issue_date: Day },
  { invoices, today, opened }: Editing,
): Pick<Invoice, 'next_run' | 'repeats_from'> {
  if (recurrence === 'none') return { next_run: null, repeats_from: null };
  if (opened?.next_run && opened.recurrence === recurrence && opened.issue_date === issue_date) {
    return { next_run: opened.next_run, repeats_from: opened.repeats_from };
  }
  const earlier = !opened || opened.recurrence === 'none' ? recurrence : opened.recurrence;
  const billedDays = Math.min(DAYS_IN_HALF_A_PERIOD[earlier], DAYS_IN_HALF_A_PERIOD[recurrence]);
  const unbilledFrom = invoices
    .filter((other) => other.parent_id === opened?.id && isLive(other) && other.status !== 'void')
    .map((repeat) => addDays(repeat.issue_date, billedDays));
  const from = [today, addDays(issue_date, 1), ...unbilledFrom].reduce((a, b) => (a > b ? a : b));
  return { next_run: firstRunFrom(recurrence, issue_date, from), repeats_from: issue_date };
}

export function invoiceDraft(
  values: InvoiceFormValues,
  editing: Editing & { id: string },
): Draft<'invoices'> {
  const { id, opened } = editing;
  const imported_tax_cents = values.tax_pct > 0 ? 0 : (opened?.imported_tax_cents ?? 0);
  return {
    ...opened,
    ...values,
    ...plannedRun(values, editing),
    id,
    imported_tax_cents,
    total_cents: invoiceTotals({ ...values, imported_tax_cents }).total_cents,
    auto_send: values.auto_send && values.recurrence !== 'none',
  };
}
