import { useBooks } from '@/hooks/use-books';
import { newId } from '@/services/ids';
import {
  fileEntries,
  vendorRule,
  type Filing,
  type VendorGroup,
} from '@bookkeeping/core/books/review';
import { countOf } from '@bookkeeping/core/model';

import { describeFiling } from '../words';
import { useUndoableSave } from './use-undoable-save';

/** Gives a function that files a vendor's rows and, with `always`, those of later imports. */
export function useFileGroup() {
  const books = useBooks('rules', 'categories');
  const save = useUndoableSave();

  return ({ entries, vendor }: VendorGroup, filing: Filing, always = false) =>
    save(
      {
        entries: fileEntries(entries, filing),
        rules: always ? [vendorRule(books, vendor, filing, newId)] : [],
      },
      `Filed ${countOf(entries.length, 'row')} as ${describeFiling(filing)}`,
    );
}
