import { router } from 'expo-router';
import { useMemo } from 'react';

import { Button, Notice, Screen } from '@/components/ui';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { formatDollars } from '@bookkeeping/core/model';
import { DISCLAIMER, taxingState, waysToSave } from '@bookkeeping/core/tax';

import { WayToSaveCard } from '../components/WayToSaveCard';
import { useSaveSettings } from '../hooks/use-save-settings';
import { useEstimateInput, useWorksheet } from '../hooks/use-worksheet';

export function LowerTaxScreen() {
  const [year] = useViewedYear();
  const input = useEstimateInput();
  const worksheet = useWorksheet(year);
  const { method, annual, months_elapsed, state_pending } = worksheet;
  const state = taxingState(worksheet);
  const ways = useMemo(() => waysToSave({ ...input, year }), [input, year]);
  const saveSettings = useSaveSettings(year);

  return (
    <Screen
      narrow
      back="/taxes"
      eyebrow={`Taxes · ${year}`}
      title="Lower your tax"
      subtitle={state ? `Savings are on federal and ${state.name} tax. ${DISCLAIMER}` : DISCLAIMER}
    >
      {months_elapsed < 12 && (
        <Notice
          message={`The limits rest on about ${formatDollars(annual.net_cents)} of profit for the year. Wait until it is over before you put in the most.`}
        />
      )}
      {method === 'rate' && (
        <Notice message="A flat rate cannot count these, so choosing one also switches your estimate to the IRS brackets." />
      )}
      {!state_pending &&
        ways.map((way) => (
          <WayToSaveCard
            key={way.plan}
            way={way}
            onCount={() => saveSettings({ ...way.edits, method: 'brackets' })}
          />
        ))}
      <Button
        variant="secondary"
        label="Enter another amount"
        onPress={() => router.push('/taxes/refine?step=deductions&open=retirement')}
      />
    </Screen>
  );
}
