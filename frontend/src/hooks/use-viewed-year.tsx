import { createContext, useMemo, useState, type ReactNode } from 'react';

import { useProfile } from './use-books';
import { useProvided } from './use-provided';

const ViewedYearContext = createContext<readonly [number, (year: number) => void] | null>(null);

/** The year on view starts at the profile's tax year, and follows it when that changes. */
export function ViewedYearProvider({ children }: { children: ReactNode }) {
  const { tax_year: taxYear } = useProfile();
  const [choice, setChoice] = useState({ taxYear, year: taxYear });
  const year = choice.taxYear === taxYear ? choice.year : taxYear;

  const value = useMemo(
    () => [year, (chosen: number) => setChoice({ taxYear, year: chosen })] as const,
    [taxYear, year],
  );
  return <ViewedYearContext value={value}>{children}</ViewedYearContext>;
}

export const useViewedYear = () => useProvided(ViewedYearContext);
