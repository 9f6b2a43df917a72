import { View } from 'react-native';

import { Card, Divider, Icon, IconTile, Text } from '@/components/ui';
import { FREE_INVOICES_A_MONTH } from '@bookkeeping/core/access';

import { Purchase } from './Purchase';

const REASONS = {
  trips:
    'Your trial has ended, and logging trips is part of Pro. The trips that you have logged still count.',
  invoices: `The free plan allows ${FREE_INVOICES_A_MONTH} invoices a month, and you have made this month’s.`,
  import: 'Your trial has ended, and importing invoices is part of Pro.',
  general: 'Your books, taxes, reports and exports stay free on every plan.',
};

const BENEFITS = ['Unlimited invoices', 'Mileage tracking', 'Invoice import'];

export function Paywall({ reason }: { reason: keyof typeof REASONS }) {
  return (
    <Card form>
      <View className="flex-row items-center gap-4">
        <IconTile name="sparkles" large />
        <View className="flex-1 gap-0.5">
          <Text variant="heading" level={2}>
            Upgrade to Pro
          </Text>
          <Text color="muted">{REASONS[reason]}</Text>
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-6 gap-y-2">
        {BENEFITS.map((benefit) => (
          <View key={benefit} className="flex-row items-center gap-2">
            <Icon name="checkmark-circle" color="positive" />
            <Text color="ink">{benefit}</Text>
          </View>
        ))}
      </View>
      <Divider />
      <Purchase />
    </Card>
  );
}
