import { useBooksStore } from '@/hooks/use-books';
import { useDelete } from '@/hooks/use-save';
import { withPaidInvoices } from '@bookkeeping/core/invoices';
import { countEntries, formatMoney, type Entry } from '@bookkeeping/core/model';

/** Gives a function that asks, moves entries to the trash, and offers Undo. */
export function useDeleteEntries() {
  const store = useBooksStore();
  const deleteRows = useDelete('entries', (entries) =>
    withPaidInvoices({ invoices: store.rows('invoices') }, entries),
  );

  function invoiceWarning(entries: readonly Entry[]) {
    const invoices = entries.flatMap(
      ({ invoice_id: id }) => (id && store.find('invoices', id)) || [],
    );
    if (invoices.length > 1) return ` The ${invoices.length} invoices that they pay become unpaid.`;
    return invoices[0] ? ` Invoice ${invoices[0].number} becomes unpaid.` : '';
  }

  return (entries: readonly Entry[]) => {
    const only = entries.length === 1 ? entries[0] : undefined;
    const subject = only ? `The ${formatMoney(only.amount_cents)} ${only.type} moves` : 'They move';
    return deleteRows(
      entries,
      only ? 'entry' : countEntries(entries.length),
      `${subject} to the trash, which you can restore from.${invoiceWarning(entries)}`,
    );
  };
}
