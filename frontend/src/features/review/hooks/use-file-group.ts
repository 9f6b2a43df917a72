import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { newId } from '@/services/ids';
import { fileRows, vendorRule, type Filing } from '@bookkeeping/core/books/review';
import type { ReviewGroup } from '@bookkeeping/core/books/suggestions';
import { countOf } from '@bookkeeping/core/model';

import { describeFiling } from '../words';

/** Gives a function that files a vendor's rows and, with `always`, those of later imports. */
export function useFileGroup() {
  const books = useBooks('rules', 'categories');
  const save = useSave();

  return ({ rows, vendor }: ReviewGroup, filing: Filing, always = false) =>
    save(
      {
        ...fileRows(rows, filing),
        rules: always && vendor ? [vendorRule(books, vendor, filing, newId)] : [],
      },
      `Filed ${countOf(rows.length, 'row')} as ${describeFiling(filing)}`,
    );
}
