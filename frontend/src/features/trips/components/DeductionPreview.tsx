import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import type * as z from 'zod';

import { Badge, Text } from '@/components/ui';
import { useTaxTables } from '@/features/taxes/hooks/use-tax-tables';
import { mileageRateOn, priceTrip } from '@bookkeeping/core/mileage';
import { formatMoney, yearOf } from '@bookkeeping/core/model';

import { tripForm } from '../trip-form';

type TripControl = Control<z.input<typeof tripForm>, unknown, z.output<typeof tripForm>>;

export function DeductionPreview({ control }: { control: TripControl }) {
  const tables = useTaxTables();
  const [typedDate, typedMiles] = useWatch({ control, name: ['date', 'miles'] });
  const date = tripForm.shape.date.safeParse(typedDate).data;
  if (!date) return null;

  const miles = tripForm.shape.miles.safeParse(typedMiles).data ?? 0;
  const rate = mileageRateOn(date, tables);
  return (
    <View className="gap-1 rounded-row bg-selected px-4 py-3" aria-live="polite">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="eyebrow" color="brand-ink">
          Deduction
        </Text>
        {rate.pending && <Badge label="Rate pending" tone="caution" />}
      </View>
      <Text variant="figure">
        {formatMoney(priceTrip({ date, miles }, tables).deduction_cents)}
      </Text>
      <Text variant="hint">
        {rate.pending
          ? `At the latest rate, ${rate.cents_per_mile}¢ a mile. It is worked out again when the ${yearOf(date)} rate arrives.`
          : `At the IRS rate for that day, ${rate.cents_per_mile}¢ a mile.`}
      </Text>
    </View>
  );
}
