import { View } from 'react-native';

import { Card, Divider, IconTile, Point, Text, type PointProps } from '@/components/ui';
import { FREE_INVOICES_A_MONTH } from '@bookkeeping/core/access';

import { Purchase } from './Purchase';

const REASONS = {
  trips: 'Logging trips is part of Pro. The trips that you have logged still count.',
  invoices: `The free plan allows ${FREE_INVOICES_A_MONTH} invoices a month, and you have made this month’s.`,
  import: 'Importing invoices is part of Pro.',
  general: 'Your books, taxes, reports and exports stay free on every plan.',
};

const BENEFITS: PointProps[] = [
  {
    icon: 'document-text-outline',
    title: 'Unlimited invoices',
    message: 'Repeating ones included.',
  },
  { icon: 'car-outline', title: 'Mileage tracking', message: 'Each mile lowers your tax.' },
  {
    icon: 'download-outline',
    title: 'Invoice import',
    message: 'From another tool, or your own spreadsheet.',
  },
];

export function Paywall({ reason }: { reason: keyof typeof REASONS }) {
  return (
    <Card form>
      <View className="items-center gap-1">
        <IconTile name="sparkles" large />
        <Text variant="metric" level={2} className="pt-2 text-center">
          Upgrade to Pro
        </Text>
        <Text color="muted" className="max-w-[380px] text-center">
          {REASONS[reason]}
        </Text>
      </View>
      <View className="w-full max-w-[380px] gap-4 self-center">
        {BENEFITS.map((benefit) => (
          <Point key={benefit.title} {...benefit} />
        ))}
        <Divider />
        <Purchase />
      </View>
    </Card>
  );
}
