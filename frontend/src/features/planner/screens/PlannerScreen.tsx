import { useMemo } from 'react';

import { Column, Columns, Screen } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { totalsOf } from '@bookkeeping/core/books';
import { monthName, monthOf, monthRange, yearOf, yearToDate } from '@bookkeeping/core/model';

import { BucketsCard } from '../components/BucketsCard';
import { GoalsCard } from '../components/GoalsCard';

export function PlannerScreen() {
  const today = useToday();
  const [year, month] = [yearOf(today), monthOf(today)];
  const books = useBooks('entries', 'categories');
  const income = useMemo(
    () => ({
      month: totalsOf(books, { ...monthRange(year, month), to: today }).income_cents,
      year: totalsOf(books, yearToDate(year, today)).income_cents,
    }),
    [books, year, month, today],
  );

  return (
    <Screen
      eyebrow={`${monthName(month)} ${year}`}
      title="Planner"
      subtitle="What you aim to earn, and where it goes."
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
