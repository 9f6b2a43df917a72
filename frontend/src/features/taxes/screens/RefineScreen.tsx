import { useState } from 'react';
import { View } from 'react-native';

import { useLeaveGuard, useSchemaForm } from '@/components/form';
import { Button, Card, ProgressBar, Screen, Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import {
  DISCLAIMER,
  editsBetween,
  settingsFormSchema,
  settingsFormValues,
  withSettings,
  worksheetOf,
} from '@bookkeeping/core/tax';

import { stepsFor } from '../components/refine-steps';
import { RefineQuestion } from '../components/RefineQuestion';
import { useSaveSettings } from '../hooks/use-save-settings';
import { useTaxesYear } from '../hooks/use-taxes-year';
import { useEstimateInput, useWorksheet } from '../hooks/use-worksheet';

export function RefineScreen() {
  const [year] = useTaxesYear();
  const input = useEstimateInput();
  const saved = useWorksheet(year);
  const { profiles, tax_years } = input.books;
  const [openedRows] = useState({ profiles, tax_years });
  const saveSettings = useSaveSettings(year, openedRows);
  const [opened] = useState(() => settingsFormValues(saved.settings));
  const [index, setIndex] = useState(0);
  const form = useSchemaForm(settingsFormSchema, opened, 'onTouched');
  const leave = useLeaveGuard(form.formState.isDirty);

  const typed = form.watch();
  const edits = editsBetween(opened, typed);
  const preview = worksheetOf({ ...input, year, books: withSettings(input.books, year, edits) });
  const change = preview.payable_cents - saved.payable_cents;
  const steps = stepsFor(year, typed);
  const { title, questions = [] } = steps[index] ?? {};
  const isLast = index === steps.length - 1;

  const ifAnswered = (proceed: () => unknown) => async () => {
    const names = questions.map(({ name }) => name);
    if (await form.trigger(names, { shouldFocus: true })) await proceed();
  };
  const save = ifAnswered(async () => (await saveSettings(edits)) && leave('/taxes'));

  const footer = (
    <View className="flex-row items-center gap-3">
      <View role="status" aria-label="Your estimate" className="flex-1">
        <Text variant="eyebrow">To pay for {year}</Text>
        <Text variant="metric">{formatMoney(preview.payable_cents)}</Text>
        <Text variant="hint" color={change < 0 ? 'positive' : 'muted'}>
          {change === 0
            ? 'Moves as you answer'
            : `${formatMoney(Math.abs(change))} ${change < 0 ? 'less' : 'more'} than before`}
        </Text>
      </View>
      <Button label="Save" variant={isLast ? 'primary' : 'tinted'} onPress={save} />
    </View>
  );

  // The key starts each step at the top of the page.
  return (
    <Screen
      key={index}
      narrow
      back="/taxes"
      eyebrow={`Taxes · ${year}`}
      title="Refine my estimate"
      subtitle={DISCLAIMER}
      footer={footer}
    >
      <Card form>
        <View className="gap-2">
          <Text variant="eyebrow">
            Step {index + 1} of {steps.length}
          </Text>
          <ProgressBar label="Steps" share={(index + 1) / steps.length} />
          <Text variant="heading" level={2} className="pt-1">
            {title}
          </Text>
        </View>
        {questions.map((question) => (
          <RefineQuestion key={question.name} year={year} question={question} form={form} />
        ))}
        <View className="flex-row gap-2">
          {index > 0 && (
            <Button
              label="Previous"
              variant="secondary"
              className="flex-1"
              onPress={ifAnswered(() => setIndex(index - 1))}
            />
          )}
          {!isLast && (
            <Button
              label="Next"
              className="flex-1"
              onPress={ifAnswered(() => setIndex(index + 1))}
            />
          )}
        </View>
      </Card>
    </Screen>
  );
}
