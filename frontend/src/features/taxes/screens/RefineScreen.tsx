import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { useLeaveGuard } from '@/components/form';
import { Button, Card, Chip, Screen, Text } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { asFiled, DISCLAIMER, withSettings, worksheetOf } from '@bookkeeping/core/tax';
import { answersOf, editsFrom, stepsFor } from '@bookkeeping/core/tax/questions';

import { EstimatePreview } from '../components/EstimatePreview';
import { Questions } from '../components/Questions';
import { useAnswersForm } from '../hooks/use-answers-form';
import { useSaveSettings } from '../hooks/use-save-settings';
import { useEstimateInput, useWorksheet } from '../hooks/use-worksheet';

/** A link may name the `step` to start on, and a topic of it to `open`. */
export function RefineScreen() {
  const link = useLocalSearchParams<{ step?: string; open?: string }>();
  // The form stays with its year, even if a sync moves the one in view.
  const [year] = useState(useViewedYear()[0]);
  const saved = useWorksheet(year);
  const [openedRows] = useState(useBooks('profiles', 'tax_years'));
  const [opened] = useState(saved.settings);
  const saveSettings = useSaveSettings(year, openedRows);
  const { form, answers, steps, isAnswered } = useAnswersForm((typed) => stepsFor(opened, typed), {
    ...answersOf(opened),
    ...(link.open && { [`has_${link.open}`]: true }),
  });
  const leave = useLeaveGuard(form.formState.isDirty);
  const [stepKey, setStepKey] = useState(link.step);

  const edits = editsFrom(opened, answers);
  const input = asFiled({ ...useEstimateInput(edits.state), year });
  const preview = worksheetOf({ ...input, books: withSettings(input.books, year, edits) });
  const step = steps.find(({ key }) => key === stepKey) ?? steps[0]!;
  const following = steps[steps.indexOf(step) + 1];

  const goTo = async (key: string) => (await isAnswered(step)) && setStepKey(key);

  // An answer on one step can raise a question on another.
  async function save() {
    const open = [step, ...steps].find(({ questions }) => questions.some(({ error }) => error));
    if (!open) return (await saveSettings(edits)) && leave('/taxes');
    setStepKey(open.key);
    return isAnswered(open);
  }

  // The key starts each step at the top of the page.
  return (
    <Screen
      key={step.key}
      narrow
      back="/taxes"
      eyebrow={`Taxes · ${year}`}
      title="Refine my estimate"
      subtitle={DISCLAIMER}
      footer={
        <View className="flex-row items-center gap-3">
          <EstimatePreview saved={saved} preview={preview} />
          <Button label="Save" onPress={save} />
        </View>
      }
    >
      <View role="radiogroup" aria-label="Steps" className="flex-row flex-wrap gap-2">
        {steps.map(({ key, label }) => (
          <Chip
            key={key}
            role="radio"
            aria-checked={key === step.key}
            label={label}
            active={key === step.key}
            onPress={() => goTo(key)}
          />
        ))}
      </View>
      <Card form>
        <View className="gap-1">
          <Text variant="heading" level={2}>
            {step.title}
          </Text>
          <Text color="muted">{step.intro}</Text>
        </View>
        <Questions form={form} questions={step.questions} />
        {following && <Button label="Next" variant="tinted" onPress={() => goTo(following.key)} />}
      </Card>
    </Screen>
  );
}
