// The invoice editor's values: how they start, how they are checked and what they save.
import * as z from 'zod';

import {
  addDays,
  amountInput,
  field,
  INVOICE_TOO_LARGE,
  invoiceLineSchema,
  invoiceSchema,
  invoiceTotals,
  isLive,
  MAX_CENTS,
  numberInput,
  optionalInput,
  plainAmount,
  textInput,
  type Day,
  type Draft,
  type Invoice,
} from '../model';
import { NumberBook, nextInvoiceNumber } from './numbers';
import { DAYS_IN_HALF_A_PERIOD, firstRunFrom, type Recurrence } from './schedule';

const USUAL_DAYS_TO_PAY = 30;

export const usualDueDate = (issued: Day) => addDays(issued, USUAL_DAYS_TO_PAY);

const { shape } = invoiceSchema;

const lineInput = z.object({
  description: textInput(field.requiredText('note')),
  qty: numberInput(invoiceLineSchema.shape.qty),
  unit_cents: amountInput(invoiceLineSchema.shape.unit_cents),
});
const taxInput = optionalInput(numberInput(field.percent())).transform((rate) => rate ?? 0);

const isOtherwiseValid = ({ issues }: { issues: readonly unknown[] }) => issues.length === 0;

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
      notes: optionalInput(textInput(field.text('note'))),
      recurrence: shape.recurrence.unwrap(),
      auto_send: z.boolean(),
    })
    .refine(({ issue_date, due_date }) => due_date >= issue_date, {
      path: ['due_date'],
      error: 'Must be on or after the issue date',
    })
    .refine((values) => invoiceTotals(values).total_cents <= MAX_CENTS, {
      path: ['lines'],
      error: INVOICE_TOO_LARGE,
      when: isOtherwiseValid,
    })
    .refine((values) => invoiceTotals(values).total_cents > 0, {
      path: ['lines'],
      error: 'The total must be more than $0',
      when: isOtherwiseValid,
    });
}

export type InvoiceFormText = z.input<ReturnType<typeof invoiceFormSchema>>;
export type InvoiceFormValues = z.output<ReturnType<typeof invoiceFormSchema>>;

export const BLANK_LINE = { description: '', qty: '1', unit_cents: '' };

export const newInvoiceText = (invoices: readonly Invoice[], today: Day): InvoiceFormText => ({
  client_id: '',
  number: nextInvoiceNumber(invoices),
  issue_date: today,
  due_date: usualDueDate(today),
  lines: [BLANK_LINE],
  tax_pct: '',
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
  notes: invoice.notes ?? '',
  recurrence: invoice.recurrence,
  auto_send: invoice.auto_send,
});

const pricedLineInput = lineInput.extend({ description: z.string() });

/** The figures of a form as it is typed. A line that cannot be read yet counts as nothing. */
export function typedTotals(text: Pick<InvoiceFormText, 'lines' | 'tax_pct'>, opened?: Invoice) {
  return invoiceTotals({
    lines: text.lines.flatMap((line) => pricedLineInput.safeParse(line).data ?? []),
    tax_pct: taxInput.safeParse(text.tax_pct).data ?? 0,
    imported_tax_cents: opened?.imported_tax_cents,
  });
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
