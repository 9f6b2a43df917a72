import type { InvoiceImportPlan, PaidSince, PlannedInvoice } from './plan';
import { ledgerAfter, type LedgerSources } from '../../books';
import { paidFields, paymentEntry } from '../../invoices/payment';
import {
  addDays,
  derivedId,
  incomeEntryId,
  sumOf,
  USUAL_DAYS_TO_PAY,
  type Changes,
} from '../../model';

function invoiceOf(planned: PlannedInvoice, bookIncome: boolean) {
  const { id, client_id, status, issue_date, lines, total_cents } = planned;
  return {
    id,
    client_id,
    issue_date,
    lines,
    total_cents,
    number: planned.newNumber,
    due_date: planned.due_date ?? addDays(issue_date, USUAL_DAYS_TO_PAY),
    tax_pct: 0,
    imported: true,
    imported_tax_cents: planned.tax_cents,
    create_only: true,
    ...(status === 'paid'
      ? paidFields(planned.paid_on)
      : { status, prepaid_cents: bookIncome ? 0 : planned.paid_cents }),
  };
}

function updatedInvoice({ invoice, inFile, cents }: PaidSince, bookIncome: boolean) {
  if (inFile.status === 'paid') {
    return {
      ...invoice,
      ...paidFields(inFile.paid_on),
      settled_cents: invoice.settled_cents + (bookIncome ? 0 : cents),
    };
  }
  return {
    ...invoice,
    status: inFile.status,
    prepaid_cents: invoice.prepaid_cents + (bookIncome ? 0 : cents),
  };
}

/** The same payment gets the same id in every import of it, and from Mark paid if it is the whole. */
function newPaymentsOf({ invoices, paidSince }: InvoiceImportPlan) {
  const onNew = invoices
    .filter(({ paid_cents }) => paid_cents > 0)
    .map((inFile) => ({ invoice: invoiceOf(inFile, true), inFile, cents: inFile.paid_cents }));

  return [...onNew, ...paidSince].map(({ invoice, inFile, cents }) => ({
    ...paymentEntry(invoice, cents, inFile.paid_on ?? invoice.issue_date),
    id:
      cents === invoice.total_cents
        ? incomeEntryId(invoice.id)
        : derivedId('invoice part payment', invoice.id, inFile.paid_cents),
    create_only: true,
  }));
}

/** What a file says was paid, and the books' invoices do not. */
export const newlyPaidCents = (plan: InvoiceImportPlan) =>
  sumOf(newPaymentsOf(plan), (payment) => payment.amount_cents);

/**
 * `bookIncome` also records the payments. The ledger finds those that a statement has, and a payment
 * without a day of its own then takes the deposit's in place of the invoice's.
 */
export function invoiceImportChanges(plan: InvoiceImportPlan, bookIncome: boolean): Changes {
  return {
    clients: plan.newClients,
    invoices: [
      ...plan.invoices.map((planned) => invoiceOf(planned, bookIncome)),
      ...plan.paidSince.map((paid) => updatedInvoice(paid, bookIncome)),
    ],
    entries: bookIncome ? newPaymentsOf(plan) : [],
  };
}

/** How many of a file's payments are money that the books have already. */
export function paymentsInBooks(books: LedgerSources, plan: InvoiceImportPlan): number {
  const ids = new Set(newPaymentsOf(plan).map(({ id }) => id));
  const { rows } = ledgerAfter(books, invoiceImportChanges(plan, true));
  const found = rows.filter(
    ({ entries, matches }) => matches.length > 0 && entries.some(({ id }) => ids.has(id)),
  );
  return new Set(found.map(({ invoice_id }) => invoice_id)).size;
}
