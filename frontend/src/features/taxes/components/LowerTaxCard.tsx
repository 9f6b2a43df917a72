import { router } from 'expo-router';

import { ListRow } from '@/components/ui';
import { formatDay } from '@bookkeeping/core/model';
import { mayLowerTax, returnDueDate, type Worksheet } from '@bookkeeping/core/tax';

export function LowerTaxCard({ worksheet }: { worksheet: Worksheet }) {
  if (!mayLowerTax(worksheet)) return null;
  const deadline = returnDueDate(worksheet.year);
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
