import { useToday } from '@/hooks/use-today';
import { formatDay, type Day } from '@bookkeeping/core/model';

import { useFeedback } from '../ui';

/** Gives a function that tells whether to save on a day, asking if that is newly set in the future. */
export function useFutureGuard(savedDay?: Day) {
  const today = useToday();
  const { confirm } = useFeedback();
  return async (day: Day) =>
    day <= today ||
    day === savedDay ||
    confirm({
      title: `${formatDay(day)} is still to come`,
      message: 'If this has already happened, check the year.',
      confirmLabel: 'Save anyway',
      cancelLabel: 'Change the date',
      harmless: true,
    });
}
