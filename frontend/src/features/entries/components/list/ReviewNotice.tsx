import { router } from 'expo-router';
import { useMemo } from 'react';

import { Notice } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { openRows } from '@bookkeeping/core/books';
import { countOf } from '@bookkeeping/core/model';

/** Says how many imported rows have not been filed, if any. */
export function ReviewNotice() {
  const books = useLedger();
  const waiting = useMemo(
    () => openRows(books).filter(({ reviewed }) => !reviewed).length,
    [books],
  );
  if (waiting === 0) return null;

  return (
    <Notice
      tone="caution"
      icon="file-tray-full"
      title={`${countOf(waiting, 'row is', 'rows are')} waiting for review`}
      message="Until it is filed, money in counts as income and money out is no expense."
      action={{ label: 'Review', onPress: () => router.push('/review') }}
    />
  );
}
