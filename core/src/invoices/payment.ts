// An invoice's payments are entries that name it. Its status follows them.
import { dequal } from 'dequal/lite';
import * as z from 'zod';

import { CATEGORY_IDS, linkOf, type LedgerBooks, type LedgerRow, type RowBooks } from '../books';
import {
  amountInput,
  ascending,
  byId,
  field,
  groupBy,
  incomeEntryId,
  invoiceTotals,
  isLive,
  live,
  paysInvoice,
  scaleCents,
  sumOf,
  UNDONE_AT,
  type Books,
  type Changes,
  type Day,
  type Draft,
  type Entry,
  type Invoice,
} from '../model';
import { balanceOf, isOpen, type BilledInvoice } from './status';

/** What a payment's entry needs to know of an invoice. */
export type Payable = Pick<
  Invoice,
  'id' | 'client_id' | 'number' | 'lines' | 'tax_pct' | 'imported_tax_cents' | 'total_cents'
>;

/** The rows that pay each invoice, by its id. */
export const paymentsByInvoice = ({ ledger }: RowBooks): Map<string | null, LedgerRow[]> =>
  groupBy(ledger.rows.filter(paysInvoice), (row) => row.invoice_id);

/** Gives a function that adds to an invoice what has been paid on it. */
export function withPayments(
  books: RowBooks,
): (invoice: Invoice) => Required<Pick<BilledInvoice, 'paid_cents'>> & Invoice {
  const payments = paymentsByInvoice(books);
  return (invoice) => ({
    ...invoice,
    paid_cents: sumOf(payments.get(invoice.id) ?? [], (row) => row.amount_cents),
  });
}

/** The earliest first. */
export const paymentsOn = (books: RowBooks, invoiceId: string) =>
  (paymentsByInvoice(books).get(invoiceId) ?? []).sort((a, b) => ascending(a.date, b.date));

/** Null where a file gave no day, and the payment is only counted on its invoice's. */
export const knownDayOf = (
  payment: LedgerRow,
  { imported, issue_date, paid_on }: Invoice,
): Day | null =>
  imported && !payment.line && payment.date === issue_date && paid_on !== issue_date
    ? null
    : payment.date;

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
    kind: 'payment',
    type: 'income',
    amount_cents,
    date,
    category_id: CATEGORY_IDS.clientWork,
    splits: salesTaxSplits(invoice, amount_cents, CATEGORY_IDS.clientWork),
    client_id: invoice.client_id,
    invoice_id: invoice.id,
    note: `Invoice ${invoice.number}`,
  }) satisfies Omit<Draft<'entries'>, 'id'>;

// The same on every device that records a payment, so that they do not conflict.
const noonOf = (day: Day) => `${day}T12:00:00.000Z`;

export const paidFields = (day: Day | null) => ({
  status: 'paid' as const,
  paid_on: day,
  paid_at: day && noonOf(day),
});

/** `sent_at` is what tells, when a payment is undone, that the invoice was no draft. */
const asPaid = (invoice: Invoice, day: Day): Invoice => ({
  ...invoice,
  ...paidFields(day),
  status_from_payments: false,
  sent_at: invoice.sent_at ?? (invoice.status === 'sent' ? noonOf(invoice.issue_date) : null),
});

const UNPAID = { paid_at: null, paid_on: null };

/** An invoice that is only settled needs a day, and no amount. */
export const paymentFormSchema = (today: Day, needsAmount: boolean) =>
  z.object({
    day: field.day.refine((day) => day <= today, 'Must not be in the future'),
    amount_cents: needsAmount ? amountInput(field.cents) : z.string().transform(() => 0),
  });

const entriesPaying = (entries: readonly Entry[], invoiceId: string) =>
  entries.filter((entry) => entry.invoice_id === invoiceId && paysInvoice(entry) && isLive(entry));

/** An id is never used twice, since links may still name the payment that had it. */
function settlingId({ entries }: Books<'entries'>, invoiceId: string): string {
  const earlier = entriesPaying(entries, invoiceId).map(({ id }) => id);
  let id = incomeEntryId(invoiceId, ...earlier.sort());
  while (entries.some((entry) => entry.id === id)) id = incomeEntryId(id);
  return id;
}

export interface Payment {
  day: Day;
  /** By default, the whole balance. */
  amount_cents?: number;
  payment_method?: Entry['payment_method'];
}

/**
 * Records a payment, and marks the invoice paid if that covers its balance. Two devices that both
 * settle it make one payment, while their part payments are two.
 */
export function recordPayment(
  books: LedgerBooks<'entries'>,
  invoice: Invoice,
  { day, amount_cents, ...details }: Payment,
  newId: () => string,
): Changes {
  const balance = balanceOf(withPayments(books)(invoice));
  const cents = amount_cents ?? balance;
  const settles = cents >= balance;
  const id = settles ? settlingId(books, invoice.id) : newId();
  return {
    invoices: settles ? [asPaid(invoice, day)] : [],
    entries: cents > 0 ? [{ ...paymentEntry(invoice, cents, day), ...details, id }] : [],
  };
}

/** Adds to a payment's `changes` the user's word that it is meant to be more than was owed. */
export const asOverpayment = (changes: Changes, invoice: Invoice): Changes => ({
  ...changes,
  links: changes.entries?.map(({ id }) => linkOf('overpayment', id, invoice.id, true)),
});

/** Closes an invoice and adds no income: for a balance that is written off, or is in the books in another shape. */
export function settleWithoutPayment(
  { entries }: Books<'entries'>,
  invoice: Invoice,
  day: Day,
): Changes {
  const paid = sumOf(entriesPaying(entries, invoice.id), (entry) => entry.amount_cents);
  const settled_cents = Math.max(0, invoice.total_cents - invoice.prepaid_cents - paid);
  return { invoices: [{ ...asPaid(invoice, day), settled_cents }] };
}

/** Takes back an entry that Mark paid made. Other income stays, without the invoice and its sales tax. */
export function releaseEntry(entry: Entry, invoice: Invoice): Entry {
  const released = { ...entry, invoice_id: null };
  if (entry.kind === 'payment') return { ...released, deleted_at: UNDONE_AT };
  const taxSplits = salesTaxSplits(invoice, entry.amount_cents, entry.category_id);
  return dequal(entry.splits, taxSplits) ? { ...released, splits: null } : released;
}

/** Whether a payment rests on Mark paid alone, so that marking the invoice unpaid deletes it. */
export const isOnlyMarked = ({ line, entries }: LedgerRow) =>
  !line && entries.every(({ kind }) => kind === 'payment');

/** A deposit that paid the invoice goes on counting, as any other does. */
export function markUnpaid({ entries }: Books<'entries'>, invoice: Invoice): Changes {
  const status = invoice.sent_at || invoice.imported ? 'sent' : 'draft';
  return {
    invoices: [{ ...invoice, ...UNPAID, status, status_from_payments: false, settled_cents: 0 }],
    entries: entriesPaying(entries, invoice.id).map((entry) => releaseEntry(entry, invoice)),
  };
}

export const isCovered = (invoice: Invoice, payments: readonly Entry[]) =>
  sumOf(payments, (entry) => entry.amount_cents) + invoice.prepaid_cents + invoice.settled_cents >=
  invoice.total_cents;

/** An invoice that has payments, or has just lost its last, with the status that they give it. */
export function followingPayments(invoice: Invoice, payments: readonly Entry[]): Invoice {
  const isPaid = invoice.status === 'paid';
  if (!isCovered(invoice, payments)) {
    return isPaid ? { ...invoice, ...UNPAID, status: 'sent', status_from_payments: true } : invoice;
  }
  const lastDay = payments
    .map(({ date }) => date)
    .sort()
    .pop();
  if (lastDay && isOpen(invoice))
    return { ...asPaid(invoice, lastDay), status_from_payments: true };
  return lastDay && isPaid && invoice.paid_on && invoice.paid_on !== lastDay
    ? { ...invoice, ...paidFields(lastDay) }
    : invoice;
}

/** Adds to changes of entries the invoices that those turn paid, or open again. */
export function withInvoiceStatus(books: Books<'entries' | 'invoices'>, changes: Changes): Changes {
  const changed = (changes.entries ?? []).filter((entry) => entry.invoice_id) as Entry[];
  if (changed.length === 0) return changes;

  const ids = new Set(changed.map((entry) => entry.invoice_id));
  const entries = [
    ...byId([...books.entries.filter((entry) => ids.has(entry.invoice_id)), ...changed]).values(),
  ];
  const invoices = live(books.invoices).flatMap((invoice) => {
    const next = ids.has(invoice.id)
      ? followingPayments(invoice, entriesPaying(entries, invoice.id))
      : invoice;
    return next === invoice ? [] : next;
  });
  return { ...changes, invoices };
}
