import { useFeedback } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { shareFile } from '@/services/files';
import { entriesTable } from '@bookkeeping/core/books';
import { toCsv } from '@bookkeeping/core/documents';

import type { Listing } from './use-listing';

/** Gives a function that hands over what the list shows as a CSV file. */
export function useExportEntries({ entries, filter }: Listing) {
  const books = useBooks('categories', 'clients');
  const today = useToday();
  const { toastError } = useFeedback();

  return () => {
    const bytes = new TextEncoder().encode(toCsv(entriesTable(books, entries, filter.category)));
    return shareFile({ name: `entries-${today}.csv`, type: 'text/csv', bytes }).catch(toastError);
  };
}
