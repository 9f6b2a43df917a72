import * as z from 'zod';

import { CATEGORY_IDS, partsOf, uncategorizedId } from '../books';
import {
  addDays,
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

/** What `paymentEntry` needs to know of an invoice. */
type Payable = Pick<
  Invoice,
  'client_id' | 'number' | 'lines' | 'tax_pct' | 'imported_tax_cents' | 'total_cents'
>;

// Clients sometimes pay before the invoice is written.
const EARLY_PAYMENT_DAYS = 30;
const MAX_DEPOSITS_OFFERED = 5;

export const isIncomeOf = (entry: Entry, invoiceId: string) =>
  entry.invoice_id === invoiceId && entry.type === 'income' && !entry.refund && isLive(entry);

/** An entry that a statement has confirmed is a real deposit, whatever made it first. */
export const isMadeByMarkPaid = (entry: Entry, invoiceId: string) =>
  !entry.import_key && incomeEntryIds(invoiceId).includes(entry.id);

/** Sales tax is collected for the state, so its share of a payment is not income. */
function salesTaxSplits(invoice: Payable, amount_cents: number, category_id: string) {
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
const asPaid = (invoice: Invoice, day: Day, entryId: string | null): Invoice => ({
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

/** Income in the books that could be this invoice's payment, the most recent first. */
export function matchingDeposits(books: Books<'entries'>, invoice: Invoice): Entry[] {
  const balance = balanceOf(invoice);
  const earliest = addDays(invoice.issue_date, -EARLY_PAYMENT_DAYS);
  return books.entries
    .filter(
      (entry) =>
        entry.amount_cents === balance &&
        entry.type === 'income' &&
        entry.date >= earliest &&
        isLive(entry) &&
        !entry.refund &&
        !entry.invoice_id &&
        (entry.client_id ?? invoice.client_id) === invoice.client_id,
    )
    .sort((a, b) => b.date.localeCompare(a.date))
    .slice(0, MAX_DEPOSITS_OFFERED);
}

/** Marks an invoice paid by a deposit that is already in the books, so that it counts once. */
export function linkDeposit(books: Books<'categories'>, invoice: Invoice, deposit: Entry): Changes {
  const isFiled =
    byId(books.categories).get(deposit.category_id)?.business &&
    deposit.category_id !== uncategorizedId('income');
  const category_id = isFiled ? deposit.category_id : CATEGORY_IDS.clientWork;
  const splits =
    partsOf(deposit).length > 1
      ? deposit.splits
      : salesTaxSplits(invoice, deposit.amount_cents, category_id);

  return {
    invoices: [asPaid(invoice, deposit.date, deposit.id)],
    entries: [
      {
        ...deposit,
        category_id,
        splits,
        client_id: invoice.client_id,
        invoice_id: invoice.id,
        reviewed: true,
      },
    ],
  };
}

/** Deletes an entry that Mark paid made, and only unlinks a deposit. */
export const releaseEntry = (entry: Entry, invoiceId: string, now: string): Entry => ({
  ...entry,
  invoice_id: null,
  deleted_at: isMadeByMarkPaid(entry, invoiceId) ? now : entry.deleted_at,
});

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
    .map((entry) => releaseEntry(entry, invoice.id, now)),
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
