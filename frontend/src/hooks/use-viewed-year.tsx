import { createContext, useMemo, useState, type ReactNode } from 'react';

import { preferences } from '@/services/preferences';
import { viewableYears, YEAR_BOOKS } from '@bookkeeping/core/planning';

import { useProfile } from './use-books';
import { useLedger } from './use-ledger';
import { useProvided } from './use-provided';
import { useToday } from './use-today';

const PREFERENCE = 'viewed-year';

type ViewedYear = [year: number, choose: (year: number) => void, { first: number; last: number }];

const ViewedYearContext = createContext<ViewedYear | null>(null);

/** Holds the year that all sections share. A choice lasts until the year to start on changes. */
export function ViewedYearProvider({ children }: { children: ReactNode }) {
  const books = useLedger(...YEAR_BOOKS);
  const today = useToday();
  const { first, last, start } = useMemo(() => viewableYears(books, today), [books, today]);
  const occasion = `${useProfile().id} ${start}`;
  const [kept, setKept] = useState(() => preferences.get(PREFERENCE));
  const [keptFor, keptYear] = kept?.split('=') ?? [];
  const year = Math.min(Math.max(keptFor === occasion ? Number(keptYear) : start, first), last);

  const value = useMemo((): ViewedYear => {
    function choose(chosen: number) {
      const choice = `${occasion}=${chosen}`;
      setKept(choice);
      preferences.set(PREFERENCE, choice);
    }
    return [year, choose, { first, last }];
  }, [year, occasion, first, last]);
  return <ViewedYearContext value={value}>{children}</ViewedYearContext>;
}

export const useViewedYear = () => useProvided(ViewedYearContext);
