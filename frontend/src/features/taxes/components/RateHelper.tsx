import { useState } from 'react';
import * as z from 'zod';

import { AmountField, useSchemaForm } from '@/components/form';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { amountInput, field, formatDollars, type FilingStatus } from '@bookkeeping/core/model';
import { DISCLAIMER, matchingRate } from '@bookkeeping/core/tax';

import { useTaxTables } from '../hooks/use-tax-tables';

const schema = z.object({ profit_cents: amountInput(field.yearlyCents) });

interface RateHelperProps {
  year: number;
  filingStatus: FilingStatus;
  /** Gets a percentage, such as 6.4. */
  onRate: (rate: number) => void;
}

function RateSheet({
  year,
  filingStatus,
  onRate,
  onClose,
}: RateHelperProps & { onClose: () => void }) {
  const tables = useTaxTables();
  const { control, watch, handleSubmit } = useSchemaForm(schema, { profit_cents: '' });
  const matchFor = (answers: z.output<typeof schema>) =>
    matchingRate({ year, filing_status: filingStatus, ...answers }, tables);
  const typed = schema.safeParse(watch()).data;
  const match = typed && matchFor(typed);

  const submit = handleSubmit((answers) => {
    onRate(matchFor(answers).rate_pct);
    onClose();
  });

  return (
    <Sheet title="Find your rate" onClose={onClose}>
      <AmountField
        large
        autoFocus
        control={control}
        name="profit_cents"
        label={`Expected profit in ${year}`}
        hint="Income less expenses, for the whole year. A rough guess is fine."
        onSubmitEditing={submit}
      />
      {match && (
        <Notice
          title={`About ${match.rate_pct}% for income tax`}
          message={`With Social Security and Medicare, the year comes to about ${formatDollars(match.total_cents)}. If your household has a job or other income, add it later under Taxes.`}
        />
      )}
      <Button label="Use this rate" onPress={submit} />
      <Text variant="hint">{DISCLAIMER}</Text>
    </Sheet>
  );
}

/** "Not sure?": finds the flat rate that matches the IRS brackets for an expected profit. */
export function RateHelper(props: RateHelperProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        small
        variant="tinted"
        icon="help-circle-outline"
        label="Not sure?"
        className="self-start"
        onPress={() => setOpen(true)}
      />
      {open && <RateSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
