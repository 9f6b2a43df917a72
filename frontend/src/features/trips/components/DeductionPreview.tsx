import { View } from 'react-native';

import { Badge, Text } from '@/components/ui';
import { useTaxTables } from '@/providers/use-tax-tables';
import { mileageRateOn, priceAt } from '@bookkeeping/core/mileage';
import { countOf, formatMoney, yearOf, type Trip } from '@bookkeeping/core/model';

export function DeductionPreview({ date, miles }: Pick<Trip, 'date' | 'miles'>) {
  const rate = mileageRateOn(date, useTaxTables());
  const start = miles > 0 ? `${countOf(miles, 'mile')} at` : 'At';
  return (
    <View className="gap-1 rounded-row bg-selected px-4 py-3" aria-live="polite">
      <View className="flex-row flex-wrap items-center gap-2">
        <Text variant="eyebrow" color="brand-ink" className="grow">
          Deduction
        </Text>
        {rate.pending && <Badge label="Rate pending" tone="caution" />}
        <Text variant="metric">{formatMoney(priceAt(rate, miles).deduction_cents)}</Text>
      </View>
      <Text variant="hint">
        {rate.pending
          ? `${start} the latest rate, ${rate.cents_per_mile}¢ a mile. It is worked out again when the ${yearOf(date)} rate arrives.`
          : `${start} that day’s IRS rate, ${rate.cents_per_mile}¢ a mile.`}
      </Text>
    </View>
  );
}
