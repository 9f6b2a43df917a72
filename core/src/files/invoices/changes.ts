import type { InvoiceImportPlan, PlannedInvoice } from './plan';
import { ledgerAfter, type LedgerSources } from '../../books';
import { usualDueDate } from '../../invoices/form';
import { paidFields, paymentEntry } from '../../invoices/payment';
import { derivedId, incomeEntryId, type Changes } from '../../model';

function invoiceOf(planned: PlannedInvoice, bookIncome: boolean) {
  const { id, client_id, status, issue_date, lines, total_cents } = planned;
  return {
    id,
    client_id,
    issue_date,
    lines,
    total_cents,
    number: planned.newNumber,
    due_date: planned.due_date ?? usualDueDate(issue_date),
    tax_pct: 0,
    imported: true,
    imported_tax_cents: planned.tax_cents,
    create_only: true,
    ...(status === 'paid'
      ? paidFields(planned.paid_on)
      : { status, prepaid_cents: bookIncome ? 0 : planned.paid_cents }),
  };
}

/**
 * `bookIncome` also records the payments. The ledger finds those that a statement has, and a payment
 * without a day of its own then takes the deposit's in place of the invoice's.
 */
export function invoiceImportChanges(plan: InvoiceImportPlan, bookIncome: boolean): Changes {
  const paid = bookIncome ? plan.invoices.filter(({ paid_cents }) => paid_cents > 0) : [];
  return {
    clients: plan.newClients,
    invoices: plan.invoices.map((planned) => invoiceOf(planned, bookIncome)),
    entries: paid.map((planned) => {
      const { id, status, paid_cents, paid_on, issue_date } = planned;
      return {
        ...paymentEntry(invoiceOf(planned, bookIncome), paid_cents, paid_on ?? issue_date),
        id: status === 'paid' ? incomeEntryId(id) : derivedId('invoice part payment', id),
        create_only: true,
      };
    }),
  };
}

/** How many of a file's payments are money that the books have already. */
export function paymentsInBooks(books: LedgerSources, plan: InvoiceImportPlan): number {
  const ids = new Set<string | null>(plan.invoices.map(({ id }) => id));
  const { rows } = ledgerAfter(books, invoiceImportChanges(plan, true));
  const found = rows.filter(({ invoice_id, matches }) => ids.has(invoice_id) && matches.length > 0);
  return new Set(found.map(({ invoice_id }) => invoice_id)).size;
}
