import {
  groupBy,
  isLive,
  paysInvoice,
  type Entry,
  type Invoice,
  type ServerBooks,
} from '../../model';
import { followingPayments, isCovered, releaseEntry } from '../payment';
import { isOpen } from '../status';

const isPayment = (entry: Entry | undefined): entry is Entry & { invoice_id: string } =>
  entry !== undefined && paysInvoice(entry) && isLive(entry);

/**
 * Whether somebody saw the invoice paid and opened it again. An edit from a device that had not heard
 * of the payments, and the winner of a conflict, say nothing of the kind.
 */
const isUnpaying = (row: Invoice, before: Invoice | undefined, books: ServerBooks) =>
  before?.status === 'paid' &&
  isOpen(row) &&
  row.status_from_payments === before.status_from_payments &&
  !books
    .written('conflicts')
    .some((conflict) => conflict.row.row_id === row.id && !conflict.before);

/** An invoice is paid when its payments cover it, in whatever order they arrive. One with none keeps its word. */
export async function settlePayments(books: ServerBooks): Promise<void> {
  const changed = books
    .written('invoices')
    .filter(
      ({ row, before }) => row.status !== before?.status || row.total_cents !== before.total_cents,
    );
  const unpaid = new Set(
    changed.flatMap(({ row, before }) => (isUnpaying(row, before, books) ? row.id : [])),
  );
  const paidOn = new Set(
    books
      .written('entries')
      .flatMap(({ row, before }) =>
        [row, before].filter(isPayment).map((entry) => entry.invoice_id),
      ),
  );
  const ids = [...new Set([...changed.map(({ row }) => row.id), ...paidOn])];
  if (ids.length === 0) return;

  const entries = await books.where('entries', 'invoice_id', ids);
  const paymentsOf = groupBy(entries.filter(isPayment), (entry) => entry.invoice_id);
  for (const invoice of await books.where('invoices', 'id', ids)) {
    const payments: Entry[] = paymentsOf.get(invoice.id) ?? [];
    if (unpaid.has(invoice.id) && isCovered(invoice, payments)) {
      for (const entry of payments) await books.derive('entries', releaseEntry(entry, invoice));
      if (invoice.settled_cents > 0)
        await books.derive('invoices', { ...invoice, settled_cents: 0 });
    } else if (payments.length > 0 || paidOn.has(invoice.id)) {
      const next = followingPayments(invoice, payments);
      if (next !== invoice) await books.derive('invoices', next);
    }
  }
}
