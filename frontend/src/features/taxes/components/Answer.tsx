import { View } from 'react-native';

import { Badge, CardHead, Notice, Text } from '@/components/ui';
import { useToday } from '@/hooks/use-today';
import { answerFor, type NextPayment } from '@bookkeeping/core/tax';

/** What to pay and by when, for the top of a card. */
export function Answer({ payment }: { payment: NextPayment }) {
  const { headline, detail, warning } = answerFor(payment, useToday());
  const isSettled = payment.has_estimate && payment.amount_cents === 0;
  return (
    <>
      <CardHead
        icon="calculator-outline"
        title={`Estimated tax · ${payment.year}`}
        trailing={isSettled && <Badge label="Paid" tone="positive" icon="checkmark" />}
      />
      <View className="gap-1">
        <Text
          variant="figure"
          className="web:text-balance"
          textBreakStrategy="balanced"
          lineBreakStrategyIOS="push-out"
        >
          {headline}
        </Text>
        <Text color="muted">{detail}</Text>
      </View>
      {warning ? <Notice tone="caution" icon="time-outline" message={warning} /> : null}
    </>
  );
}
