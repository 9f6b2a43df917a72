import { useEffect } from 'react';

import { useSchemaForm } from '@/components/form';
import { answersSchema, type Answers, type Step } from '@bookkeeping/core/tax/questions';

/** A form in steps. A step is checked as it is left, and an error goes as its answer is retyped. */
export function useAnswersForm(stepsOf: (answers: Answers) => Step[], opened: Answers) {
  const form = useSchemaForm(answersSchema(stepsOf), opened);
  useEffect(() => form.watch((_, { name }) => form.clearErrors(name)).unsubscribe, [form]);

  const answers = form.watch();
  const isAnswered = ({ questions }: Step) =>
    form.trigger(
      questions.map(({ name }) => name),
      { shouldFocus: true },
    );
  return { form, answers, steps: stepsOf(answers), isAnswered };
}
