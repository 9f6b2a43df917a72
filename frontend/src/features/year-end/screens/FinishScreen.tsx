import { Column, Columns, Screen } from '@/components/ui';
import { filingOf } from '@bookkeeping/core/books';
import { yearOf } from '@bookkeeping/core/model';

import { Checklist } from '../components/Checklist';
import { Differences } from '../components/Differences';
import { FilingCard } from '../components/FilingCard';
import { PackageCard } from '../components/PackageCard';
import { useYearEnd } from '../hooks/use-year-end';

export function FinishScreen() {
  const input = useYearEnd();
  const { books, year, on } = input;
  return (
    <Screen
      back="/reports"
      eyebrow="Reports"
      title={filingOf(books, year) ? `${year} is filed` : `Finish ${year}`}
    >
      <Columns>
        <Column main>
          <Differences input={input} />
          <Checklist input={input} />
        </Column>
        <Column>
          <PackageCard input={input} />
          {year < yearOf(on) && <FilingCard input={input} />}
        </Column>
      </Columns>
    </Screen>
  );
}
