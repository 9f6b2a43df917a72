import { useBooksStore } from '@/hooks/use-books';
import { ledgerBooksIn } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import type { LedgerRow, NamedClient } from '@bookkeeping/core/books';
import { giveToClient, type Filing } from '@bookkeeping/core/books/review';
import { countOf } from '@bookkeeping/core/model';

/** Gives a function that saves who paid some rows. */
export function useGiveToClient() {
  const store = useBooksStore();
  const save = useSave();
  return (rows: readonly LedgerRow[], client: NamedClient, filing?: Filing) => {
    const books = ledgerBooksIn(store, ['clients']);
    const name = (client.added ?? store.find('clients', client.id))?.name;
    return save(
      giveToClient(books, rows, client, filing),
      `Counted ${countOf(rows.length, 'payment')} for ${name}`,
    );
  };
}
