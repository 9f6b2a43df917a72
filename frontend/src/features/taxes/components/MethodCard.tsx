import { router } from 'expo-router';

import { Button, Card, CardHead, FigureLine, Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { describeHousehold, METHOD_LABELS, type Worksheet } from '@bookkeeping/core/tax';

import { useSaveSettings } from '../hooks/use-save-settings';

const describeBalance = (cents: number) =>
  cents < 0 ? `${formatMoney(-cents)} refund` : formatMoney(cents);

/** The chosen method's figure beside the other's, one tap from switching. */
function BothMethods({ worksheet }: { worksheet: Worksheet }) {
  const { year, method, balance_cents, settings, other_method: other } = worksheet;
  const saveSettings = useSaveSettings(year);
  const names = { ...METHOD_LABELS, rate: `${METHOD_LABELS.rate} of ${settings.income_tax_rate}%` };
  return (
    <>
      <FigureLine
        total
        label={names[method]}
        hint="In use"
        value={describeBalance(balance_cents)}
      />
      <FigureLine label={names[other.method]} value={describeBalance(other.balance_cents)} />
      {method === 'rate' && (
        <Text variant="hint">
          The brackets count a job, a spouse and children only once you add them.
        </Text>
      )}
      <Button
        small
        variant="secondary"
        label={other.method === 'brackets' ? 'Use the IRS brackets' : 'Use the flat rate'}
        onPress={() => saveSettings({ method: other.method })}
      />
    </>
  );
}

/** What the estimate rests on, and the way to change that. */
export function MethodCard({ worksheet }: { worksheet: Worksheet }) {
  const { year, method, settings } = worksheet;
  const hasRate = method === 'rate' || settings.income_tax_rate > 0;
  return (
    <Card role="group" aria-label="Method">
      <CardHead icon="options-outline" title={`Your answers for ${year}`} />
      <Text>{describeHousehold(settings)}</Text>
      {hasRate && <BothMethods worksheet={worksheet} />}
      <Button
        small
        variant="tinted"
        label="Refine my estimate"
        onPress={() => router.push('/taxes/refine')}
      />
    </Card>
  );
}
