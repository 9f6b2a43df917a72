import { useMemo } from 'react';

import { Column, Columns, Screen, YearSwitcher } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { totalsOf } from '@bookkeeping/core/books';
import { makeDay, monthName, monthOf, yearOf, yearToDate } from '@bookkeeping/core/model';

import { BucketsCard } from '../components/BucketsCard';
import { GoalsCard } from '../components/GoalsCard';

export function PlannerScreen() {
  const today = useToday();
  const [year] = useViewedYear();
  // Another year shows its month that is nearest to today.
  const month = year === yearOf(today) ? monthOf(today) : year < yearOf(today) ? 12 : 1;
  const books = useLedger('categories');
  const income = useMemo(
    () => ({
      month: totalsOf(books, { ...yearToDate(year, today), from: makeDay(year, month, 1) })
        .income_cents,
      year: totalsOf(books, yearToDate(year, today)).income_cents,
    }),
    [books, year, month, today],
  );

  return (
    <Screen
      eyebrow={`${monthName(month)} ${year}`}
      title="Planner"
      subtitle="What you aim to earn, and where it goes."
      actions={<YearSwitcher />}
      underMore
    >
      <Columns>
        <Column>
          <GoalsCard year={year} month={month} income={income} />
        </Column>
        <Column main>
          <BucketsCard month={month} incomeCents={income.month} />
        </Column>
      </Columns>
    </Screen>
  );
}
