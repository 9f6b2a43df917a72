import { useMemo } from 'react';

import { useBooks } from '@/hooks/use-books';
import { useLedger } from '@/hooks/use-ledger';
import {
  listEntries,
  newestFirst,
  type EntryFilter,
  type EntryMonth,
  type LedgerRow,
} from '@bookkeeping/core/books';

import { entryLooks } from '../entry-look';

/** A month's heading, or an entry under it. */
export type Line = EntryMonth | LedgerRow;

export const isHeading = (line: Line): line is EntryMonth => 'month' in line;

/** What the list shows. Each step is kept until its own input changes, so a keystroke never sorts. */
export function useListing(filter: EntryFilter) {
  const names = useBooks('categories', 'clients');
  const { rows } = useLedger().ledger;
  const sorted = useMemo(() => newestFirst(rows), [rows]);
  const lookOf = useMemo(() => entryLooks(names, filter.category), [names, filter.category]);

  return useMemo(() => {
    const { entries, months, totals } = listEntries({ ...names, ledger: { rows: sorted } }, filter);
    const lines = ([] as Line[]).concat(...months.flatMap((month) => [[month], month.entries]));
    return { entries, lines, totals, lookOf, filter, isBlank: sorted.length === 0 };
  }, [names, sorted, filter, lookOf]);
}

export type Listing = ReturnType<typeof useListing>;
