import { useWatch } from 'react-hook-form';

import { SegmentedField, ToggleField } from '@/components/form';
import { optionsOf } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { plannedRun, RECURRENCE_LABELS } from '@bookkeeping/core/invoices';
import { field, formatDay } from '@bookkeeping/core/model';

import type { EditorPartProps } from './invoice-control';
import { useAutoSendOutcome } from '../hooks/use-auto-send-outcome';

const RECURRENCES = optionsOf(RECURRENCE_LABELS);

export function RepeatFields({ control, opened }: EditorPartProps) {
  const [recurrence, issue_date, clientId] = useWatch({
    control,
    name: ['recurrence', 'issue_date', 'client_id'],
  });
  const invoices = useRows('invoices');
  const today = useToday();
  const outcome = useAutoSendOutcome(clientId);
  const nextRun =
    field.day.safeParse(issue_date).success &&
    plannedRun({ recurrence, issue_date }, { invoices, today, opened }).next_run;

  return (
    <>
      <SegmentedField
        control={control}
        name="recurrence"
        label="Repeat"
        options={RECURRENCES}
        hint={nextRun ? `The next one is made on ${formatDay(nextRun)}.` : undefined}
      />
      {recurrence !== 'none' && (
        <ToggleField
          control={control}
          name="auto_send"
          label="Auto-send"
          hint={`On: ${outcome} Off: it waits as a draft.`}
        />
      )}
    </>
  );
}
