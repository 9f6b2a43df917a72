import { createContext, useMemo, useState, type ReactNode } from 'react';

import { useProfile } from './use-books';
import { useProvided } from './use-provided';

interface ViewedYear {
  taxYear: number;
  chosen?: number;
  choose: (year: number) => void;
}

const ViewedYearContext = createContext<ViewedYear | null>(null);

/** Holds the year that the user has switched to, until the profile's tax year changes. */
export function ViewedYearProvider({ children }: { children: ReactNode }) {
  const { tax_year: taxYear } = useProfile();
  const [choice, setChoice] = useState<{ taxYear: number; year: number }>();
  const chosen = choice?.taxYear === taxYear ? choice.year : undefined;

  const value = useMemo(
    () => ({ taxYear, chosen, choose: (year: number) => setChoice({ taxYear, year }) }),
    [taxYear, chosen],
  );
  return <ViewedYearContext value={value}>{children}</ViewedYearContext>;
}

/** Until the user chooses a year, it is `startAt`, or else the profile's tax year. */
export function useViewedYear(startAt?: number) {
  const { taxYear, chosen, choose } = useProvided(ViewedYearContext);
  return [chosen ?? startAt ?? taxYear, choose] as const;
}
