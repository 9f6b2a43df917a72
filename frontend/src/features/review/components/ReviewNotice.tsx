import { router } from 'expo-router';
import { useMemo } from 'react';

import { Notice } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { countOf, isLive } from '@bookkeeping/core/model';

/** Says how many imported rows have not been filed, if any. */
export function ReviewNotice() {
  const { entries } = useBooks('entries');
  const waiting = useMemo(
    () => entries.filter((entry) => !entry.reviewed && isLive(entry)).length,
    [entries],
  );
  if (waiting === 0) return null;

  return (
    <Notice
      tone="caution"
      icon="file-tray-full"
      title={`${countOf(waiting, 'row is', 'rows are')} waiting for review`}
      message="Until it is filed, money in counts as income and money out is not deducted."
      action={{ label: 'Review', onPress: () => router.push('/review') }}
    />
  );
}
