import { useDelete } from '@/hooks/use-save';
import { countOf, formatMoney, type Entry } from '@bookkeeping/core/model';

export const countEntries = (count: number) => countOf(count, 'entry', 'entries');

/** Gives a function that asks, moves entries to the trash, and offers Undo. */
export function useDeleteEntries() {
  const deleteRows = useDelete('entries');

  return (entries: readonly Entry[]) => {
    const only = entries.length === 1 ? entries[0] : undefined;
    const subject = only ? `The ${formatMoney(only.amount_cents)} ${only.type} moves` : 'They move';
    const invoiceWarning = entries.some((entry) => entry.invoice_id)
      ? ' An invoice that it pays stays marked paid, but its income no longer counts.'
      : '';
    return deleteRows(
      entries,
      only ? 'entry' : countEntries(entries.length),
      `${subject} to the trash, which you can restore from.${invoiceWarning}`,
    );
  };
}
