import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Card, CardHead, Divider, FigureLine, Text } from '@/components/ui';
import { formatDollars, formatMoney } from '@bookkeeping/core/model';
import { ORDINALS, taxingState, type Worksheet } from '@bookkeeping/core/tax';

export function SetAsideCard({ worksheet }: { worksheet: Worksheet }) {
  const { set_aside, settings, year } = worksheet;
  const state = taxingState(worksheet);
  const taxes = set_aside.state_annual_cents > 0 ? 'federal and state' : 'federal';
  const share = set_aside.per_100_dollars_cents;
  if (worksheet.state_pending || worksheet.filed_on) return null;
  return (
    <Card role="group" aria-label="Set aside">
      <CardHead icon="wallet-outline" tone="positive" title="Set aside" />
      <View className="grow gap-1">
        <Text variant="metric">
          {share === null
            ? 'Nothing yet'
            : share === 0
              ? 'Nothing to set aside'
              : `Keep ${formatDollars(share)} of each $100`}
        </Text>
        <Text color="muted">
          {share === null
            ? `Add income for ${year} to see how much of it to keep for tax.`
            : share === 0
              ? 'Credits and withholding cover your tax so far.'
              : `Move it to savings each time a client pays, and your ${taxes} tax is covered.`}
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
        hint={`For ${year}'s ${ORDINALS[set_aside.quarter]} payment${state?.installments_required ? ', federal and state' : ''}`}
        value={formatMoney(set_aside.next_payment_cents)}
      />
      {!settings.state && settings.state_rate_pct > 0 && (
        <FigureLine
          total
          label="For your state, so far"
          hint={`${settings.state_rate_pct}% of net profit, until you choose your state`}
          value={formatMoney(set_aside.state_to_date_cents)}
        />
      )}
    </Card>
  );
}
