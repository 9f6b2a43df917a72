import { router } from 'expo-router';

import { Button, Card, CardHead, FigureLine, Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { METHOD_LABELS, type Worksheet } from '@bookkeeping/core/tax';

import { useSaveSettings } from '../hooks/use-save-settings';

/** The chosen method's figure beside the other's, one tap from switching. */
export function MethodCard({ worksheet }: { worksheet: Worksheet }) {
  const { year, method, annual, settings, other_method: other } = worksheet;
  const saveSettings = useSaveSettings(year);
  const names = { ...METHOD_LABELS, rate: `${METHOD_LABELS.rate} of ${settings.income_tax_rate}%` };

  return (
    <Card role="group" aria-label="Method">
      <CardHead icon="options-outline" title={`Tax for ${year}, two ways`} />
      <FigureLine
        total
        label={names[method]}
        hint="In use"
        value={formatMoney(annual.total_cents)}
      />
      <FigureLine label={names[other.method]} value={formatMoney(other.total_cents)} />
      <Text variant="hint">
        A flat rate is a quick guess. The brackets follow the IRS worksheet, and come closer once
        you add any job or other income.
      </Text>
      <Button
        small
        variant="secondary"
        label={other.method === 'brackets' ? 'Use the IRS brackets' : 'Use the flat rate'}
        onPress={() => saveSettings({ method: other.method })}
      />
      <Button
        small
        variant="tinted"
        label="Refine my estimate"
        onPress={() => router.push('/taxes/refine')}
      />
    </Card>
  );
}
