import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { newId } from '@/services/ids';
import {
  fileRows,
  vendorRule,
  type Filing,
  type VendorGroup,
} from '@bookkeeping/core/books/review';
import { countOf } from '@bookkeeping/core/model';

import { describeFiling } from '../words';

/** Gives a function that files a vendor's rows and, with `always`, those of later imports. */
export function useFileGroup() {
  const books = useBooks('rules', 'categories');
  const save = useSave();

  return ({ entries, vendor }: VendorGroup, filing: Filing, always = false) =>
    save(
      {
        ...fileRows(entries, filing),
        rules: always ? [vendorRule(books, vendor, filing, newId)] : [],
      },
      `Filed ${countOf(entries.length, 'row')} as ${describeFiling(filing)}`,
    );
}
