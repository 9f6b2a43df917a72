import { useBooksStore } from '@/hooks/use-books';
import { ledgerIn } from '@/hooks/use-ledger';
import { useConfirmedDelete } from '@/hooks/use-save';
import { deleteRows, type LedgerRow } from '@bookkeeping/core/books';
import { withInvoiceStatus } from '@bookkeeping/core/invoices';
import { byId, countEntries, formatMoney, paysInvoice } from '@bookkeeping/core/model';
import { tablesIn } from '@bookkeeping/core/sync';

/** Gives a function that asks, moves entries to the trash, and offers Undo. */
export function useDeleteEntries() {
  const store = useBooksStore();
  const deleteIfConfirmed = useConfirmedDelete();

  function invoiceWarning(rows: readonly LedgerRow[]) {
    const ids = new Set(rows.filter(paysInvoice).map(({ invoice_id }) => invoice_id));
    const invoices = store
      .rows('invoices')
      .filter(({ id, status }) => ids.has(id) && status === 'paid');
    if (invoices.length > 1) return ` The ${invoices.length} invoices that they pay become unpaid.`;
    return invoices[0] ? ` Invoice ${invoices[0].number} becomes unpaid.` : '';
  }

  return (rows: readonly LedgerRow[]) => {
    function plan(now: string) {
      const current = byId(ledgerIn(store).rows);
      const changes = deleteRows(
        rows.map((row) => current.get(row.id) ?? row),
        now,
      );
      return withInvoiceStatus(tablesIn(store, ['entries', 'invoices']), changes);
    }
    const only = rows.length === 1 ? rows[0] : undefined;
    const subject = only ? `The ${formatMoney(only.amount_cents)} ${only.type} moves` : 'They move';
    return deleteIfConfirmed(
      rows.length,
      only ? 'entry' : countEntries(rows.length),
      plan,
      `${subject} to the trash, which you can restore from.${invoiceWarning(rows)}`,
    );
  };
}
