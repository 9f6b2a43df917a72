import { ascending, countOf, daysBetween, isLive, sumOf, type Day, type Invoice } from '../model';

export const TAB_LABELS = { draft: 'Draft', sent: 'Sent', paid: 'Paid', overdue: 'Overdue' };
export type InvoiceTab = keyof typeof TAB_LABELS;

export const STANDING_LABELS = { ...TAB_LABELS, void: 'Void' };
export type InvoiceStanding = keyof typeof STANDING_LABELS;

/** Whether an invoice can still be changed, sent and paid. */
export const isOpen = ({ status }: Invoice) => status === 'draft' || status === 'sent';

export const standingOf = ({ status, due_date }: Invoice, today: Day): InvoiceStanding =>
  status === 'sent' && today > due_date ? 'overdue' : status;

/** "5 days overdue", or the name of any other standing. */
export function describeStanding(invoice: Invoice, today: Day): string {
  const standing = standingOf(invoice, today);
  return standing === 'overdue'
    ? `${countOf(daysBetween(invoice.due_date, today), 'day')} overdue`
    : STANDING_LABELS[standing];
}

/** `withPayments` adds what the ledger has been paid on it. A new invoice has nothing to add. */
export type BilledInvoice = Invoice & { paid_cents?: number };

/** What the client still has to pay. */
export function balanceOf(invoice: BilledInvoice): number {
  const { total_cents, prepaid_cents, settled_cents, paid_cents = 0 } = invoice;
  return isOpen(invoice)
    ? Math.max(0, total_cents - prepaid_cents - settled_cents - paid_cents)
    : 0;
}

/** What is still to come of the deposit that was asked for. Every payment goes to it first. */
export function depositDue(invoice: BilledInvoice): number {
  const afterDeposit = Math.max(0, invoice.total_cents - invoice.deposit_cents);
  return Math.max(0, balanceOf(invoice) - afterDeposit);
}

/** The amount that the client is asked for next. */
export const nextPaymentOf = (invoice: BilledInvoice) => depositDue(invoice) || balanceOf(invoice);

/** What a payment on this day most likely is. From the due date on, that is the whole balance. */
export const likelyPaymentOf = (invoice: BilledInvoice, day: Day) =>
  day < invoice.due_date ? nextPaymentOf(invoice) : balanceOf(invoice);

export const paidSoFar = (invoice: BilledInvoice) => invoice.total_cents - balanceOf(invoice);

export const isPartPaid = (invoice: BilledInvoice) =>
  isOpen(invoice) && balanceOf(invoice) < invoice.total_cents;

/** The one figure that stands for an invoice, so that open ones add up to what is owed. */
export const shownAmountOf = (invoice: BilledInvoice) =>
  isOpen(invoice) ? balanceOf(invoice) : invoice.total_cents;

export const owedCents = (invoices: readonly BilledInvoice[]) =>
  sumOf(invoices, (invoice) => (invoice.status === 'sent' ? balanceOf(invoice) : 0));

const newestFirst = (a: Invoice, b: Invoice) =>
  ascending(b.issue_date, a.issue_date) ||
  b.number.length - a.number.length ||
  ascending(b.number, a.number);

const longestOverdueFirst = (a: Invoice, b: Invoice) =>
  ascending(a.due_date, b.due_date) || newestFirst(b, a);

/** Each live invoice in its one tab. Void ones stay on record at the end of Sent. */
export function invoicesByTab(
  invoices: readonly Invoice[],
  today: Day,
): Record<InvoiceTab, Invoice[]> {
  const groups: Record<InvoiceStanding, Invoice[]> = {
    draft: [],
    sent: [],
    overdue: [],
    paid: [],
    void: [],
  };
  for (const invoice of invoices) {
    if (isLive(invoice)) groups[standingOf(invoice, today)].push(invoice);
  }
  return {
    draft: groups.draft.sort(newestFirst),
    sent: [...groups.sent.sort(newestFirst), ...groups.void.sort(newestFirst)],
    overdue: groups.overdue.sort(longestOverdueFirst),
    paid: groups.paid.sort(newestFirst),
  };
}

const MOST_PRESSING_FIRST = ['overdue', 'sent', 'draft', 'paid'] as const;

export const firstTabOf = (byTab: Record<InvoiceTab, Invoice[]>): InvoiceTab =>
  MOST_PRESSING_FIRST.find((tab) => byTab[tab].length > 0) ?? 'draft';
