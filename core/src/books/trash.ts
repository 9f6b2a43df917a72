import { byId, isLive, type Books, type Changes, type Entry } from '../model';
import { descending, newestFirst } from './listing';

export const restoreEntry = (entry: Entry): Changes => ({
  entries: [{ ...entry, deleted_at: null }],
});

/**
 * The deleted entries that can be restored, the last one deleted first. The payment of an invoice
 * that is no longer paid by it is not among them: it comes back by marking the invoice paid.
 */
export function listTrash(books: Books<'entries' | 'invoices'>): Entry[] {
  const payments = new Set(books.invoices.map((invoice) => invoice.income_entry_id));
  const restorable = books.entries.filter(
    (entry) =>
      !isLive(entry) && (!entry.invoice_id || !!entry.import_key || payments.has(entry.id)),
  );
  return newestFirst(restorable).sort((a, b) => descending(a.deleted_at ?? '', b.deleted_at ?? ''));
}

/** Undoes a change: puts entries back as they were `before`, on top of their current versions. */
export function revertEntries(before: readonly Entry[], { entries }: Books<'entries'>): Changes {
  const current = byId(entries);
  return {
    entries: before.map((entry) => {
      const { rev, revs } = current.get(entry.id) ?? entry;
      return { ...entry, rev, revs };
    }),
  };
}
