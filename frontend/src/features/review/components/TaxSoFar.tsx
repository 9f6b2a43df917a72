import { View } from 'react-native';

import { Text } from '@/components/ui';
import { formatDollars } from '@bookkeeping/core/model';

import type { PassProgress } from '../hooks/use-pass-progress';

/** The year's estimate, which falls as deductions are found. */
export function TaxSoFar({ worksheet, tax_cents, saved_cents }: PassProgress) {
  return (
    <View role="status" aria-label="Your estimate" className="min-h-[52px] grow justify-center">
      <Text variant="caption">
        {worksheet.year} {(tax_cents ?? 0) < 0 ? 'refund' : 'tax'} estimate
      </Text>
      <View className="gap-x-2 md:flex-row md:items-baseline">
        <Text variant="amount">
          {tax_cents === null ? '…' : formatDollars(Math.abs(tax_cents))}
        </Text>
        {saved_cents > 0 && (
          <Text variant="caption" color="positive" tabular>
            Down {formatDollars(saved_cents)}
          </Text>
        )}
      </View>
    </View>
  );
}
