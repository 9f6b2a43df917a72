import type { UseFormReturn } from 'react-hook-form';

import {
  AmountField,
  NumberField,
  SegmentedField,
  SelectField,
  ToggleField,
} from '@/components/form';
import { optionsOf } from '@/components/ui';
import { FILING_STATUS_LABELS } from '@bookkeeping/core/model';
import {
  METHOD_LABELS,
  type SettingsFormOutput,
  type SettingsFormValues,
} from '@bookkeeping/core/tax';

import { RateHelper } from './RateHelper';
import type { Question } from './refine-steps';

interface RefineQuestionProps {
  year: number;
  question: Question;
  form: UseFormReturn<SettingsFormValues, unknown, SettingsFormOutput>;
}

export function RefineQuestion({ year, question, form }: RefineQuestionProps) {
  const { name, kind, label, hint } = question;
  const field = { control: form.control, name, label, hint };

  switch (kind) {
    case 'method':
      return <SegmentedField {...field} options={optionsOf(METHOD_LABELS)} />;
    case 'status':
      return <SelectField {...field} options={optionsOf(FILING_STATUS_LABELS)} />;
    case 'amount':
      return <AmountField {...field} placeholder="" />;
    case 'yes-no':
      return <ToggleField {...field} />;
    case 'rate':
      return (
        <>
          <NumberField {...field} unit="%" />
          <RateHelper
            year={year}
            filingStatus={form.getValues('filing_status')}
            onRate={(rate) =>
              form.setValue(name, String(rate), { shouldDirty: true, shouldValidate: true })
            }
          />
        </>
      );
    default:
      return <NumberField {...field} unit={kind.unit} />;
  }
}
