import { View } from 'react-native';

import { ListRow, RowGroup, Text } from '@/components/ui';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import { ownPartOf, stateTerms, taxingState, type Worksheet } from '@bookkeeping/core/tax';

import { StatusBadge } from './StatusBadge';

/** The state's own dates and shares. */
export function StatePayments({ worksheet }: { worksheet: Worksheet }) {
  const state = taxingState(worksheet);
  if (!state?.payable_cents) return null;

  return (
    <View role="group" aria-label={`Payments to ${state.name}`} className="gap-2">
      <RowGroup label={`Payments to ${state.name} for ${worksheet.year}`}>
        {!state.installments_required && (
          <ListRow title="With your return" amount={formatMoney(state.remaining_cents)} />
        )}
        {state.quarters
          .filter((line) => line.estimate_cents > 0)
          .map((line) => (
            <ListRow
              key={line.quarter}
              title={`Due ${formatDay(line.due_date)}`}
              subtitle={`Quarter ${line.quarter} · ${formatMoney(ownPartOf(line).settled)} of ${formatMoney(line.estimate_cents)} paid`}
              trailing={
                <View className="items-end gap-1">
                  <Text variant="amount">{formatMoney(ownPartOf(line).open)}</Text>
                  <View>
                    <StatusBadge status={line.status} />
                  </View>
                </View>
              }
            />
          ))}
      </RowGroup>
      {!worksheet.filed_on && (
        <Text variant="hint" className="px-1">
          {stateTerms(state)}
        </Text>
      )}
    </View>
  );
}
