import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';

import { useEstimateInput } from '@/features/taxes';
import { useLedger } from '@/hooks/use-ledger';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { YEAR_END_BOOKS, type YearEndInput } from '@bookkeeping/core/year-end';

/**
 * All that finishing a year reads: the link's year, or else the one that was in view. The screen stays
 * with it, though filing it moves the rest of the app on.
 */
export function useYearEnd(): YearEndInput {
  const input = useEstimateInput();
  const books = useLedger(...YEAR_END_BOOKS);
  const [viewed, , { first, last }] = useViewedYear();
  const [opened] = useState(viewed);
  const linked = parseInt(useLocalSearchParams<{ year?: string }>().year ?? '', 10);
  const year = linked >= first && linked <= last ? linked : opened;
  return useMemo(() => ({ ...input, books, year }), [input, books, year]);
}
