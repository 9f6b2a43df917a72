import clsx from 'clsx';
import { View } from 'react-native';

import { Badge, Card, CardHead, Divider, Icon, Text, type IconName } from '@/components/ui';

const QUARTERS = [
  { due: 'Apr 15', bar: 'h-12 bg-series-4' },
  { due: 'Jun 15', bar: 'h-16 bg-series-3' },
  { due: 'Sep 15', bar: 'h-20 bg-series-2' },
  { due: 'Jan 15', bar: 'h-24 bg-caution' },
];

const PROMISES: [IconName, string][] = [
  ['receipt-outline', 'Income, expenses, receipts and miles in one place'],
  ['paper-plane-outline', 'Invoices that carry your own payment link'],
  ['sync-outline', 'The same books on phone and web, even offline'],
];

function TaxCardPicture() {
  return (
    <Card aria-hidden>
      <CardHead
        icon="calendar-outline"
        title="Next estimated payment"
        trailing={<Badge label="Example" />}
      />
      <Text variant="figure">Pay $2,140 by January 15</Text>
      <Divider />
      <View className="flex-row items-end gap-3">
        {QUARTERS.map(({ due, bar }) => (
          <View key={due} className="flex-1 items-center gap-2">
            <View className={clsx('w-full rounded-tile', bar)} />
            <Text variant="caption">{due}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** What the app is for, shown beside the form on a wide screen. */
export function Showcase() {
  return (
    <View className="m-4 ml-0 flex-1 items-center justify-center overflow-hidden rounded-sheet bg-brand-pressed p-10">
      <View className="absolute -right-40 -top-48 h-[520px] w-[520px] rounded-full bg-brand opacity-50" />
      <View className="absolute -bottom-56 -left-44 h-[440px] w-[440px] rounded-full bg-brand opacity-30" />
      <View className="w-full max-w-[460px] gap-8">
        <Text variant="figure" color="on-brand">
          Always know what to pay the IRS each quarter.
        </Text>
        <TaxCardPicture />
        <View className="gap-3">
          {PROMISES.map(([icon, promise]) => (
            <View key={icon} className="flex-row items-center gap-3">
              <Icon name={icon} color="on-brand" />
              <Text variant="value" color="on-brand" className="flex-1">
                {promise}
              </Text>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
