import { View } from 'react-native';

import { Badge, CardHead, FigureLine, Notice, Text } from '@/components/ui';
import { BeforeYouPay } from '@/features/accounts';
import { answerFor, isPaidUp, paymentDueIn, sharesOf, type Worksheet } from '@bookkeeping/core/tax';

import { MethodWarning } from './MethodWarning';

/** What to pay and by when, for the top of a card. */
export function Answer({ worksheet }: { worksheet: Worksheet }) {
  const payment = paymentDueIn(worksheet);
  const { headline, detail, warning } = answerFor(payment, worksheet.on);
  const shares = sharesOf(payment);
  return (
    <>
      <CardHead
        icon="calculator-outline"
        title={`Estimated tax · ${payment.year}`}
        trailing={isPaidUp(payment) && <Badge label="Paid" tone="positive" icon="checkmark" />}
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
      {payment.has_estimate && !worksheet.in_use && (
        <Notice
          message={`Your books have no entries for ${payment.year} yet, so this counts only your other income.`}
        />
      )}
      {shares.length > 0 && (
        <View className="gap-2.5 rounded-row bg-sunken px-4 py-3">
          {shares.map((share) => (
            <FigureLine key={share.label} total {...share} />
          ))}
        </View>
      )}
      {!payment.filed_on && <BeforeYouPay year={worksheet.year} />}
      {warning ? <Notice tone="caution" icon="time-outline" message={warning} /> : null}
      <MethodWarning worksheet={worksheet} />
    </>
  );
}
