import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { filingOf } from '@bookkeeping/core/books';
import { yearToFinish } from '@bookkeeping/core/planning';

export function FinishLink() {
  const books = useLedger();
  const [viewed] = useViewedYear();
  const year = yearToFinish(books, viewed, useToday());
  const isFiled = Boolean(filingOf(books, year));

  return (
    <ListRow
      card
      icon={isFiled ? 'lock-closed-outline' : 'flag-outline'}
      tone={isFiled ? 'positive' : 'brand'}
      title={isFiled ? `${year} is filed` : `Finish ${year}`}
      subtitle={
        isFiled
          ? 'Its figures stay as they are'
          : 'A checklist, 1099s and one package for your accountant'
      }
      onPress={() => router.push(`/finish?year=${year}`)}
    />
  );
}
