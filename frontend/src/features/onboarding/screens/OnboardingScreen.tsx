import { View } from 'react-native';

import { Button, Card, Logo, ProgressBar, Screen, Text } from '@/components/ui';
import { BusinessFields, PaymentLinkField } from '@/features/profile';
import { Questions } from '@/features/taxes';
import { SignOutButton } from '@/features/user-account';
import { TRIAL_DAYS } from '@bookkeeping/core/access';
import { formatMonthDay } from '@bookkeeping/core/model';
import { dueDate } from '@bookkeeping/core/tax';

import { useOnboarding } from '../hooks/use-onboarding';

export function OnboardingScreen() {
  const { business, answers, taxYear, year, step, number, count, next, skip, previous } =
    useOnboarding();
  const [isFirst, isLast] = [number === 1, number === count];
  const yearHint =
    year === taxYear
      ? `Your answers here are about ${year}.`
      : `The next questions are about ${year}, whose last payment is due ${formatMonthDay(dueDate(year, 4))}. Your answers carry over to ${taxYear}.`;

  // The key starts each step at the top of the page.
  return (
    <Screen
      key={step.key}
      eyebrow={isFirst ? 'Welcome' : `Step ${number} of ${count} · Tax for ${year}`}
      title={isFirst ? 'Set up your books' : step.title}
      subtitle={
        isFirst ? 'A few answers for your tax estimate. You can change them later.' : step.intro
      }
      actions={<Logo />}
      narrow
    >
      {!isFirst && <ProgressBar label="Steps" share={number / count} />}
      <Card form>
        {isFirst && <BusinessFields form={business} yearHint={yearHint} onSubmit={next} />}
        <Questions form={answers} questions={step.questions} />
        {isFirst && <PaymentLinkField form={business} onSubmit={next} />}
      </Card>
      <Button
        label={isLast ? 'Start my books' : 'Continue'}
        busy={business.formState.isSubmitting}
        onPress={next}
      />
      {!isFirst && (
        <View className="flex-row justify-between">
          <Button small variant="plain" icon="chevron-back" label="Previous" onPress={previous} />
          <Button small variant="plain" label="Skip" onPress={skip} />
        </View>
      )}
      {isLast && (
        <Text variant="hint" className="pb-4 text-center">
          This starts your {TRIAL_DAYS}-day free trial. No card is needed.
        </Text>
      )}
      {isFirst && <SignOutButton />}
    </Screen>
  );
}
