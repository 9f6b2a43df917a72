import { useEffect, useState } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { useSchemaForm, useUnsavedReminder } from '@/components/form';
import { Badge, Button, Card, CardHead, Divider, Notice, Text, TextBox } from '@/components/ui';
import { useBooks, useProfile } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useRoomForText } from '@/theme/use-theme';
import {
  BUCKET_TOTAL_MESSAGE,
  BUCKETS,
  bucketTotal,
  formatMoney,
  monthName,
  NO_ROW_YET,
  type Bucket,
} from '@bookkeeping/core/model';
import {
  BUCKET_LABELS,
  bucketsForm,
  bucketSharesOf,
  mapBuckets,
  splitIntoBuckets,
} from '@bookkeeping/core/planning';

const SWATCHES: Record<Bucket, string> = {
  needs_pct: 'bg-series-1',
  wants_pct: 'bg-series-2',
  savings_pct: 'bg-series-3',
  investments_pct: 'bg-series-4',
  taxes_pct: 'bg-caution',
};

export function BucketsCard({ month, incomeCents }: { month: number; incomeCents: number }) {
  const { id } = useProfile();
  const saved = bucketSharesOf(useBooks('bucket_plans').bucket_plans);
  const save = useSave();
  const nameRoom = useRoomForText(100);
  const boxRoom = useRoomForText(84);
  const { control, reset, formState } = useSchemaForm(bucketsForm, typedShares(saved));
  useEffect(() => reset(typedShares(saved), { keepDirtyValues: true }), [reset, saved]);
  // The form follows other devices until it is typed in, and then saves against what it showed.
  const [opened, setOpened] = useState(saved);
  if (opened !== saved && !formState.isDirty) setOpened(saved);
  useUnsavedReminder(formState.isDirty, 'Your buckets in Planner are not saved yet');

  const { data: typed } = bucketsForm.safeParse(useWatch({ control }));
  const valid = typed && bucketTotal(typed) === 100 ? typed : undefined;
  const amounts = valid && splitIntoBuckets(incomeCents, valid);

  async function submit() {
    if (
      valid &&
      (await save({ bucket_plans: [{ ...NO_ROW_YET, ...opened, ...valid, id }] }, 'Buckets saved'))
    ) {
      reset(typedShares(valid));
    }
  }

  return (
    <Card form>
      <CardHead
        icon="pie-chart-outline"
        title="Buckets"
        trailing={formState.isDirty && <Badge label="Not saved" tone="caution" />}
        hint={`How to split the ${formatMoney(incomeCents)} earned in ${monthName(month)}`}
      />
      <View className="h-3 flex-row gap-0.5 overflow-hidden rounded-full" aria-hidden>
        {BUCKETS.map((bucket) => (
          <View
            key={bucket}
            className={SWATCHES[bucket]}
            style={{ flexGrow: (valid ?? saved)[bucket] }}
          />
        ))}
      </View>
      <View className="gap-2">
        {BUCKETS.map((bucket) => (
          <View
            key={bucket}
            className="flex-row flex-wrap items-center justify-end gap-x-3 gap-y-1"
          >
            <View className={`h-2.5 w-2.5 rounded-full ${SWATCHES[bucket]}`} />
            <View className="flex-1 flex-row flex-wrap justify-between gap-x-2" style={nameRoom}>
              <Text color="ink">{BUCKET_LABELS[bucket]}</Text>
              <Text variant="amount">{amounts ? formatMoney(amounts[bucket]) : '—'}</Text>
            </View>
            <Controller
              control={control}
              name={bucket}
              render={({ field }) => (
                <View className="w-0" style={boxRoom}>
                  <TextBox
                    label={BUCKET_LABELS[bucket]}
                    value={field.value}
                    onChangeText={field.onChange}
                    onSubmitEditing={submit}
                    inputMode="numeric"
                    trailing={<Text color="muted">%</Text>}
                  />
                </View>
              )}
            />
          </View>
        ))}
      </View>
      <Divider />
      {!valid && (
        <Notice
          tone="negative"
          title={BUCKET_TOTAL_MESSAGE}
          message={
            typed
              ? `These add up to ${bucketTotal(typed)}%.`
              : 'Give each bucket a whole number from 0 to 100.'
          }
        />
      )}
      <Button
        label="Save"
        disabled={!valid}
        variant={formState.isDirty ? 'primary' : 'tinted'}
        onPress={submit}
      />
    </Card>
  );
}

const typedShares = (shares: Record<Bucket, number>) =>
  mapBuckets((bucket) => String(shares[bucket]));
