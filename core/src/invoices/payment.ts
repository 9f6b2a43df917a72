import { dequal } from 'dequal/lite';
import * as z from 'zod';

import { CATEGORY_IDS } from '../books';
import {
  byId,
  field,
  incomeEntryId,
  incomeEntryIds,
  invoiceTotals,
  isLive,
  scaleCents,
  type Books,
  type Changes,
  type Day,
  type Draft,
  type Entry,
  type Invoice,
} from '../model';
import { balanceOf } from './status';

/** What a payment's entry needs to know of an invoice. */
export type Payable = Pick<
  Invoice,
  'client_id' | 'number' | 'lines' | 'tax_pct' | 'imported_tax_cents' | 'total_cents'
>;

export const isIncomeOf = (entry: Entry, invoiceId: string) =>
  entry.invoice_id === invoiceId && entry.type === 'income' && !entry.refund && isLive(entry);

/** An entry that a statement has confirmed is a real deposit, whatever made it first. */
export const isMadeByMarkPaid = (entry: Entry, invoiceId: string) =>
  !entry.import_key && incomeEntryIds(invoiceId).includes(entry.id);

/** Sales tax is collected for the state, so its share of a payment is not income. */
export function salesTaxSplits(invoice: Payable, amount_cents: number, category_id: string) {
  const { tax_cents } = invoiceTotals(invoice);
  const tax = tax_cents && scaleCents(tax_cents, amount_cents, invoice.total_cents);
  if (tax <= 0 || tax >= amount_cents) return null;
  return [
    { category_id, amount_cents: amount_cents - tax, business_pct: 100 },
    { category_id: CATEGORY_IDS.salesTax, amount_cents: tax, business_pct: 100 },
  ];
}

export const paymentEntry = (invoice: Payable, amount_cents: number, date: Day) =>
  ({
    type: 'income',
    amount_cents,
    date,
    category_id: CATEGORY_IDS.clientWork,
    splits: salesTaxSplits(invoice, amount_cents, CATEGORY_IDS.clientWork),
    client_id: invoice.client_id,
    note: `Invoice ${invoice.number}`,
  }) satisfies Omit<Draft<'entries'>, 'id'>;

// The same on every device that records a payment, so that they do not conflict.
const noonOf = (day: Day) => `${day}T12:00:00.000Z`;

export const paidFields = (day: Day, income_entry_id: string | null) => ({
  status: 'paid' as const,
  paid_on: day,
  paid_at: noonOf(day),
  income_entry_id,
});

/** `sent_at` is what tells, when a payment is undone, that the invoice was no draft. */
export const asPaid = (invoice: Invoice, day: Day, entryId: string | null): Invoice => ({
  ...invoice,
  ...paidFields(day, entryId),
  sent_at: invoice.sent_at ?? (invoice.status === 'sent' ? noonOf(invoice.issue_date) : null),
});

export const paymentFormSchema = (today: Day) =>
  z.object({ day: field.day.refine((day) => day <= today, 'Must not be in the future') });

/** Marking paid again reuses the entry, unless that is now the bank's word or another invoice's. */
function freeEntryId(books: Books<'entries'>, invoiceId: string, after = invoiceId): string {
  const id = incomeEntryId(after);
  const held = books.entries.find((entry) => entry.id === id);
  const isTaken = held?.invoice_id
    ? held.invoice_id !== invoiceId
    : held?.import_key && isLive(held);
  return isTaken ? freeEntryId(books, invoiceId, id) : id;
}

export function markPaid(books: Books<'entries'>, invoice: Invoice, day: Day): Changes {
  const balance = balanceOf(invoice);
  if (balance === 0) return { invoices: [asPaid(invoice, day, null)] };

  const id = freeEntryId(books, invoice.id);
  const entry = {
    ...books.entries.find((earlier) => earlier.id === id),
    ...paymentEntry(invoice, balance, day),
    id,
    invoice_id: invoice.id,
    deleted_at: null,
  };
  return { invoices: [asPaid(invoice, day, id)], entries: [entry] };
}

/** For a payment that the books hold in another shape: with other invoices', or less a fee. */
export const markPaidWithoutEntry = (invoice: Invoice, day: Day): Changes => ({
  invoices: [asPaid(invoice, day, null)],
});

/** Deletes an entry that Mark paid made. A deposit is unlinked, and holds no sales tax any more. */
export function releaseEntry(entry: Entry, invoice: Invoice, now: string): Entry {
  const released = { ...entry, invoice_id: null };
  if (isMadeByMarkPaid(entry, invoice.id)) return { ...released, deleted_at: now };
  const taxSplits = salesTaxSplits(invoice, entry.amount_cents, entry.category_id);
  return dequal(entry.splits, taxSplits) ? { ...released, splits: null } : released;
}

const asUnpaid = (invoice: Invoice, income_entry_id: string | null): Invoice => ({
  ...invoice,
  status: invoice.sent_at || invoice.imported ? 'sent' : 'draft',
  paid_at: null,
  paid_on: null,
  income_entry_id,
});

export const markUnpaid = (books: Books<'entries'>, invoice: Invoice, now: string): Changes => ({
  invoices: [asUnpaid(invoice, null)],
  entries: books.entries
    .filter((entry) => isIncomeOf(entry, invoice.id))
    .map((entry) => releaseEntry(entry, invoice, now)),
});

/**
 * Saves entries that were just deleted or restored, with the invoices that they pay: those become
 * unpaid, or paid again. An invoice goes on naming a deleted entry, which keeps that in the trash.
 */
export function withPaidInvoices(books: Books<'invoices'>, changed: readonly Entry[]): Changes {
  const known = byId(books.invoices);
  const invoices: Invoice[] = [];
  const entries = changed.map((entry) => {
    const invoice = entry.invoice_id && known.get(entry.invoice_id);
    if (!invoice || entry.type !== 'income' || entry.refund) return entry;

    const isPaidByAnother = invoice.status === 'paid' && invoice.income_entry_id !== entry.id;
    if (!isLive(entry)) {
      if (invoice.status === 'paid') invoices.push(asUnpaid(invoice, entry.id));
    } else if (isPaidByAnother || invoice.status === 'void' || !isLive(invoice)) {
      return { ...entry, invoice_id: null };
    } else if (invoice.status !== 'paid') {
      invoices.push(asPaid(invoice, entry.date, entry.id));
    }
    return entry;
  });
  return { entries, invoices };
}

export const restoreEntry = (books: Books<'invoices'>, entry: Entry) =>
  withPaidInvoices(books, [{ ...entry, deleted_at: null }]);
