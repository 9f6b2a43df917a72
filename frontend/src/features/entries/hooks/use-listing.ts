import { useMemo } from 'react';

import { useBooks } from '@/hooks/use-books';
import {
  listEntries,
  newestFirst,
  type EntryFilter,
  type EntryMonth,
} from '@bookkeeping/core/books';
import { isLive, type Entry } from '@bookkeeping/core/model';

import { entryLooks } from '../entry-look';

/** A month's heading, or an entry under it. */
export type Line = EntryMonth | Entry;

export const isHeading = (line: Line): line is EntryMonth => 'entries' in line;

/** What the list shows. Each step is kept until its own input changes, so a keystroke never sorts. */
export function useListing(filter: EntryFilter) {
  const names = useBooks('categories', 'clients');
  const { entries: all } = useBooks('entries');
  const sorted = useMemo(() => newestFirst(all), [all]);
  const lookOf = useMemo(() => entryLooks(names, filter.category), [names, filter.category]);

  return useMemo(() => {
    const { entries, months, totals } = listEntries({ ...names, entries: sorted }, filter);
    const lines = ([] as Line[]).concat(...months.flatMap((month) => [[month], month.entries]));
    return { entries, lines, totals, lookOf, filter, isBlank: !sorted.some(isLive) };
  }, [names, sorted, filter, lookOf]);
}

export type Listing = ReturnType<typeof useListing>;
