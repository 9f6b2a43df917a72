import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { filingOf } from '@bookkeeping/core/books';
import { yearOf } from '@bookkeeping/core/model';

/** Leads to finishing the year in view, or last year for as long as that is not filed. */
export function FinishLink() {
  const books = useLedger();
  const [viewed] = useViewedYear();
  const lastYear = yearOf(useToday()) - 1;
  const isLastYearOpen =
    viewed > lastYear &&
    !filingOf(books, lastYear) &&
    books.ledger.rows.some(({ date }) => yearOf(date) === lastYear);
  const year = isLastYearOpen ? lastYear : viewed;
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
