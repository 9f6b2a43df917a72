import { Notice } from '@/components/ui';
import { formatDollars } from '@bookkeeping/core/model';
import type { Worksheet } from '@bookkeeping/core/tax';

import { useSaveSettings } from '../hooks/use-save-settings';

/** For a card that leads with a flat figure: the brackets' beside it, when the two are far apart. */
export function MethodWarning({ worksheet }: { worksheet: Worksheet }) {
  const { year, settings, balance_cents, other_method: other } = worksheet;
  const saveSettings = useSaveSettings(year);
  if (!other.differs || worksheet.filed_on) return null;

  const amount = formatDollars(Math.abs(other.balance_cents));
  return (
    <Notice
      tone="caution"
      icon="swap-horizontal"
      title={`The IRS brackets ${other.balance_cents < 0 ? 'refund' : 'ask'} ${amount} for ${year}`}
      message={`Your flat rate of ${settings.income_tax_rate}% asks ${formatDollars(balance_cents)}.`}
      action={{ label: 'Use the brackets', onPress: () => saveSettings({ method: 'brackets' }) }}
    />
  );
}
