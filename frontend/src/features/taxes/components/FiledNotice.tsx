import { router } from 'expo-router';
import { useMemo } from 'react';

import { Notice } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { differencesIn, FILING_TABLES } from '@bookkeeping/core/books';
import { countOf } from '@bookkeeping/core/model';

/** Says that the books differ from what was filed: for `year`, or without one for any year. */
export function FiledNotice({ year: only }: { year?: number }) {
  const books = useLedger(...FILING_TABLES);
  const years = useMemo(
    () =>
      (only ? [only] : [...books.ledger.filed.keys()])
        .map((year) => ({ year, count: differencesIn(books, year).length }))
        .filter(({ count }) => count > 0),
    [books, only],
  );
  return years.map(({ year, count }) => (
    <Notice
      key={year}
      tone="caution"
      title={`${countOf(count, 'difference')} from what you filed for ${year}`}
      message="The figures are still those that you filed."
      action={{ label: 'See what differs', onPress: () => router.push(`/finish?year=${year}`) }}
    />
  ));
}
