import { useMemo } from 'react';

import { Column, Columns, Screen, YearSwitcher } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { monthName } from '@bookkeeping/core/model';
import { earnedSoFar } from '@bookkeeping/core/planning';

import { BucketsCard } from '../components/BucketsCard';
import { GoalsCard } from '../components/GoalsCard';

export function PlannerScreen() {
  const today = useToday();
  const [year] = useViewedYear();
  const books = useLedger('categories');
  const { month, income } = useMemo(() => earnedSoFar(books, year, today), [books, year, today]);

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
