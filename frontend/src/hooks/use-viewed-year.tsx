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

  const value = useMemo((): ViewedYear => {
    const [keptFor, keptYear] = kept?.split('=') ?? [];
    const year = keptFor === occasion ? Number(keptYear) : start;
    function choose(chosen: number) {
      const choice = `${occasion}=${chosen}`;
      setKept(choice);
      preferences.set(PREFERENCE, choice);
    }
    return [Math.min(Math.max(year, first), last), choose, { first, last }];
  }, [kept, occasion, first, last, start]);
  return <ViewedYearContext value={value}>{children}</ViewedYearContext>;
}

export const useViewedYear = () => useProvided(ViewedYearContext);
