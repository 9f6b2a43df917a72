import { totalsBy, type CountedBooks, type LedgerRow, type Totals } from '../books';
import { ascending, type DayRange, type EntryPart } from '../model';

export interface BusinessPart extends Totals {
  row: LedgerRow;
  part: EntryPart;
}

/** Each row, or part of a split, that the totals count, the earliest first. Nothing private is here. */
export const businessParts = (books: CountedBooks, range: DayRange): BusinessPart[] =>
  [...totalsBy(books, range, (row, _categoryId, part) => ({ row, part }))]
    .filter(([{ part }]) => part.business_pct > 0)
    .map(([{ row, part }, totals]) => ({ row, part, ...totals }))
    .sort((a, b) => ascending(a.row.date, b.row.date) || ascending(a.row.id, b.row.id));
