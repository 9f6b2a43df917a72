import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { formatDay } from '@bookkeeping/core/model';
import { returnDueDate, type Worksheet } from '@bookkeeping/core/tax';

/** Shown for as long as a contribution can still count for a year with a profit. */
export function LowerTaxCard({
  worksheet: { year, on, filed_on, annual },
}: {
  worksheet: Worksheet;
}) {
  const deadline = returnDueDate(year);
  if (annual.net_cents <= 0 || on > deadline || filed_on) return null;
  return (
    <ListRow
      card
      icon="trending-down-outline"
      tone="positive"
      title="Lower your tax"
      subtitle={`Save for retirement or health costs by ${formatDay(deadline)}`}
      onPress={() => router.push('/taxes/lower')}
    />
  );
}
