import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, CardHead, Divider, FigureLine, Text } from '@/components/ui';
import { formatDollars, formatMoney } from '@bookkeeping/core/model';
import { ORDINALS, type Worksheet } from '@bookkeeping/core/tax';

export function SetAsideCard({ worksheet }: { worksheet: Worksheet }) {
  const { set_aside, settings, year } = worksheet;
  const share = set_aside.per_100_dollars_cents;
  return (
    <Card role="group" aria-label="Set aside" className="grow">
      <CardHead icon="wallet-outline" tone="positive" title="Set aside" />
      <View className="grow gap-1">
        <Text variant="metric">
          {share === null ? 'Nothing yet' : `Keep ${formatDollars(share)} of each $100`}
        </Text>
        <Text color="muted">
          {share === null
            ? `Add income for ${year} to see how much of it to keep for tax.`
            : 'Move it to savings each time a client pays, and your federal tax is covered.'}
        </Text>
      </View>
      {share === null && (
        <Button
          small
          variant="secondary"
          label="Add income"
          onPress={() => router.push('/entries/new?type=income')}
        />
      )}
      <Divider />
      <FigureLine
        total
        label="This quarter"
        hint={`For ${year}'s ${ORDINALS[set_aside.quarter]} payment`}
        value={formatMoney(set_aside.next_payment_cents)}
      />
      {settings.state_rate_pct > 0 && (
        <FigureLine
          total
          label="For your state, so far"
          hint={`${settings.state_rate_pct}% of net profit, on top of the above`}
          value={formatMoney(set_aside.state_to_date_cents)}
        />
      )}
    </Card>
  );
}
