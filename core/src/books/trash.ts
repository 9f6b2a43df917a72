import { incomeEntryIds, isLive, isUndone, type Books, type Entry } from '../model';
import { descending, newestFirst } from './listing';
import { wasUndone } from '../sync/version';

/**
 * The entries that the user deleted, the last one first. What undoing an import or un-paying an
 * invoice removed is not among them: it comes back by importing or by marking paid again.
 */
export function listTrash(books: Books<'entries' | 'invoices'>): Entry[] {
  const markedPaid = new Set(books.invoices.flatMap(({ id }) => incomeEntryIds(id)));
  // Deleting a payment by itself leaves it linked, and un-paying does not.
  const wasUnpaid = ({ id, invoice_id, import_key }: Entry) =>
    !invoice_id && !import_key && markedPaid.has(id);
  const restorable = books.entries.filter(
    (entry) => !isLive(entry) && !isUndone(entry) && !wasUndone(entry) && !wasUnpaid(entry),
  );
  return newestFirst(restorable).sort((a, b) => descending(a.deleted_at ?? '', b.deleted_at ?? ''));
}
