import { useState } from 'react';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { Questions, useAnswersForm, useSaveSettings } from '@/features/taxes';
import { formatDollars } from '@bookkeeping/core/model';
import type { Worksheet } from '@bookkeeping/core/tax';
import { answersOf, editsFrom, officeSizeSteps } from '@bookkeeping/core/tax/questions';

/** Home costs deduct nothing until the office's share of the home is known. */
export function OfficeQuestion({
  worksheet,
  onLater,
}: {
  worksheet: Worksheet;
  onLater: () => void;
}) {
  const [opened] = useState(worksheet.settings);
  const saveSettings = useSaveSettings(opened.year);
  const { form, steps } = useAnswersForm((answers) => officeSizeSteps(opened, answers), {
    ...answersOf(opened),
    has_home_office: true,
  });

  return (
    <Card form className="w-full max-w-form self-center">
      <View className="gap-1">
        <Text variant="heading" level={2}>
          Do you work from home?
        </Text>
        <Text color="muted">
          Your home cost {formatDollars(worksheet.to_date.home_office.home_costs_cents)} in{' '}
          {opened.year}. If a part of it is your office, you can deduct that part.
        </Text>
      </View>
      <Questions form={form} questions={steps.flatMap(({ questions }) => questions)} />
      <Button
        label="Deduct my office"
        onPress={form.handleSubmit((answers) => saveSettings(editsFrom(opened, answers)))}
      />
      <View className="flex-row flex-wrap justify-between">
        <Button
          small
          variant="plain"
          label={opened.home_office_sqft > 0 ? 'Keep the simplified rate' : 'I have no office'}
          onPress={() => saveSettings({ home_office_method: 'simplified' })}
        />
        <Button small variant="plain" label="Not now" onPress={onLater} />
      </View>
    </Card>
  );
}
