import { useProfile } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { yearOf } from '@bookkeeping/core/model';

import { useNextPayments } from './use-worksheet';

/** The year on view in Taxes. In January it starts at last year, whose payment is the next one. */
export function useTaxesYear() {
  const { next } = useNextPayments();
  const isOnThisYear = useProfile().tax_year === yearOf(useToday());
  return useViewedYear(isOnThisYear ? next.year : undefined);
}
