import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { balanceWithState, taxingState, type Worksheet } from '@bookkeeping/core/tax';

/** The year's figure with answers that are not saved yet, and how far they move it. */
export function EstimatePreview({ saved, preview }: { saved: Worksheet; preview: Worksheet }) {
  const balance = balanceWithState(preview);
  const isPending = preview.state_pending || saved.state_pending;
  const change = isPending ? 0 : balance - balanceWithState(saved);
  const state = taxingState(preview);
  return (
    <View role="status" aria-label="Your estimate" aria-busy={isPending} className="flex-1">
      <Text variant="eyebrow">
        {balance < 0 ? 'Refund' : 'To pay'} for {preview.year}
        {state && `, with ${state.code}`}
      </Text>
      <Text variant="metric">{isPending ? '…' : formatMoney(Math.abs(balance))}</Text>
      <Text variant="hint" color={change < 0 ? 'positive' : 'muted'}>
        {change === 0
          ? 'Moves as you answer'
          : `${formatMoney(Math.abs(change))} ${change < 0 ? 'better' : 'worse'} than before`}
      </Text>
    </View>
  );
}
