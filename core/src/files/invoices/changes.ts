import { dayPaid, type InvoiceImportPlan, type PlannedInvoice } from './plan';
import { asPaymentOf } from '../../invoices/deposits';
import { usualDueDate } from '../../invoices/form';
import { paidFields, paymentEntry } from '../../invoices/payment';
import { derivedId, incomeEntryId, type Books, type Changes } from '../../model';

function invoiceOf(planned: PlannedInvoice) {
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
      ? paidFields(dayPaid(planned), null)
      : { status, prepaid_cents: planned.paid_cents }),
  };
}

/** `bookIncome` also records the payments: it links those that the books have, and adds the rest. */
export function invoiceImportChanges(
  books: Books<'categories'>,
  plan: InvoiceImportPlan,
  bookIncome: boolean,
): Changes {
  const changes = plan.invoices.map((planned) => {
    const { id, status, paid_cents } = planned;
    const invoice = invoiceOf(planned);
    if (!bookIncome || paid_cents === 0) return { invoice };

    const deposit = plan.deposits.get(id);
    const entry = deposit
      ? asPaymentOf(books, invoice, deposit)
      : {
          id: status === 'paid' ? incomeEntryId(id) : derivedId('invoice part payment', id),
          create_only: true,
          ...paymentEntry(invoice, paid_cents, dayPaid(planned)),
        };
    // A part payment stays unlinked: an invoice's one linked entry is the one that settles it.
    if (status !== 'paid') return { invoice, entry };
    return {
      invoice: { ...invoice, income_entry_id: entry.id },
      entry: { ...entry, invoice_id: id },
    };
  });
  return {
    clients: plan.newClients,
    invoices: changes.map(({ invoice }) => invoice),
    entries: changes.flatMap(({ entry }) => entry ?? []),
  };
}
