import { useController, type UseFormReturn } from 'react-hook-form';
import { View } from 'react-native';

import {
  AmountField,
  Field,
  NumberField,
  SegmentedField,
  SelectField,
  ToggleField,
  type BoundField,
} from '@/components/form';
import { Chip } from '@/components/ui';
import { ALL_MONTHS, monthName, shortMonthName } from '@bookkeeping/core/model';
import type { Answers, Question } from '@bookkeeping/core/tax/questions';

type AnswersForm = UseFormReturn<Answers, unknown, Answers>;

function MonthsField({ control, name, ...frame }: BoundField<Answers, Answers>) {
  const { value, onChange } = useController({ control, name }).field;
  const isChosen = (month: number) => Array.isArray(value) && value.includes(month);
  const toggle = (pressed: number) =>
    onChange(ALL_MONTHS.filter((month) => isChosen(month) !== (month === pressed)));

  return (
    <Field {...frame}>
      <View role="group" aria-label={frame.label} className="flex-row flex-wrap gap-1.5">
        {ALL_MONTHS.map((month) => (
          <Chip
            key={month}
            role="checkbox"
            aria-label={monthName(month)}
            aria-checked={isChosen(month)}
            label={shortMonthName(month)}
            active={isChosen(month)}
            className="grow basis-[22%] justify-center"
            onPress={() => toggle(month)}
          />
        ))}
      </View>
    </Field>
  );
}

function QuestionField({ question, form }: { question: Question; form: AnswersForm }) {
  const { name, kind, label, hint, options = [] } = question;
  const field = { control: form.control, name, label, hint };

  switch (kind) {
    case 'amount':
      return <AmountField {...field} placeholder="" />;
    case 'signed-amount':
      return <AmountField {...field} placeholder="" signed />;
    case 'count':
      return <NumberField {...field} inputMode="numeric" />;
    case 'area':
      return <NumberField {...field} unit="sq ft" />;
    case 'percent':
      return <NumberField {...field} unit="%" />;
    case 'yes-no':
      return <ToggleField {...field} />;
    case 'months':
      return <MonthsField {...field} />;
    case 'segments':
      return <SegmentedField {...field} options={options} />;
    case 'list':
      return <SelectField {...field} options={options} />;
  }
}

/** A step's questions. Those that a yes has opened stand in from the rest. */
export function Questions({ questions, form }: { questions: Question[]; form: AnswersForm }) {
  return questions.map((question) => (
    <View key={question.name} className={question.topic && 'border-l-2 border-brand-tint pl-3'}>
      <QuestionField question={question} form={form} />
    </View>
  ));
}
