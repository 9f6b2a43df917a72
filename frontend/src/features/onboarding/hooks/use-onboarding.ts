import { useState } from 'react';

import { useSchemaForm } from '@/components/form';
import { useAnswersForm } from '@/features/taxes';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useUserId } from '@/providers/use-session';
import { deviceTimeZone } from '@/services/clock';
import { useCloseWarning } from '@/services/window';
import { yearOf } from '@bookkeeping/core/model';
import { profileFormSchema } from '@bookkeeping/core/profile';
import {
  firstAnswers,
  onboardingChanges,
  onboardingSteps,
  yearAskedAbout,
} from '@bookkeeping/core/tax/questions';

/** Nothing is saved until the last step, since a profile is what ends onboarding. */
export function useOnboarding() {
  const id = useUserId();
  const today = useToday();
  const save = useSave();
  const [index, setIndex] = useState(0);
  useCloseWarning(index > 0);

  const schema = profileFormSchema(today);
  const business = useSchemaForm(schema, {
    business_name: '',
    tax_year: String(yearOf(today)),
    payment_link: '',
  });
  const taxYear = schema.shape.tax_year.safeParse(business.watch('tax_year')).data ?? yearOf(today);
  const year = yearAskedAbout(taxYear, today);

  const [blank] = useState(() => firstAnswers(year));
  const {
    form: answers,
    steps,
    isAnswered,
  } = useAnswersForm((typed) => onboardingSteps(year, typed, today), blank);
  const step = steps[index]!;

  const next = business.handleSubmit(async (fields) => {
    if (!(await isAnswered(step))) return;
    if (index < steps.length - 1) return setIndex(index + 1);
    const profile = { ...fields, id, time_zone: deviceTimeZone() };
    await save(onboardingChanges(profile, answers.getValues(), today));
  });

  function skip() {
    for (const { name } of step.questions) answers.setValue(name, blank[name] ?? null);
    return next();
  }

  const previous = () => setIndex(index - 1);
  return {
    business,
    answers,
    taxYear,
    year,
    step,
    number: index + 1,
    count: steps.length,
    next,
    skip,
    previous,
  };
}
