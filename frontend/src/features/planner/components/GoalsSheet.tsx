import { useState } from 'react';

import { AmountField, useCloseGuard, useSchemaForm } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { nowInstant } from '@/services/clock';
import { combineChanges, plainAmount, type Goal } from '@bookkeeping/core/model';
import { goalsForm, setGoal, type GoalPeriod } from '@bookkeeping/core/planning';

interface GoalsSheetProps {
  year: number;
  goals: Record<GoalPeriod, Goal | undefined>;
  onClose: () => void;
}

const typedAmount = (goal?: Goal) => (goal ? plainAmount(goal.amount_cents) : '');

export function GoalsSheet({ year, goals, onClose }: GoalsSheetProps) {
  const [opened] = useState(goals);
  const save = useSave();
  const { control, handleSubmit, formState } = useSchemaForm(goalsForm, {
    month: typedAmount(opened.month),
    year: typedAmount(opened.year),
  });

  const submit = handleSubmit(async (amounts) => {
    const change = (period: GoalPeriod) =>
      setGoal({ period, year, opened: opened[period] }, amounts[period], nowInstant());
    if (await save(combineChanges(change('month'), change('year')), 'Goals saved')) onClose();
  });

  return (
    <Sheet title={`Income goals for ${year}`} onClose={useCloseGuard(formState.isDirty, onClose)}>
      <AmountField
        control={control}
        name="month"
        label="Monthly goal"
        enterKeyHint="next"
        onSubmitEditing={submit}
      />
      <AmountField
        control={control}
        name="year"
        label="Yearly goal"
        hint="Home measures your pace against it. Leave a goal blank to remove it."
        onSubmitEditing={submit}
      />
      <Button label="Save goals" busy={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
