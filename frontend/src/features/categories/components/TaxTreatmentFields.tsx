import { useWatch, type UseFormReturn } from 'react-hook-form';

import { Field, SegmentedField, ToggleField } from '@/components/form';
import { SelectBox } from '@/components/ui';
import {
  isCarLine,
  SCHEDULE_LINES,
  usualDeductibleShare,
  type CategoryFormValues,
} from '@bookkeeping/core/books';

const SHARES = [
  { value: '100', label: '100%' },
  { value: '50', label: '50%' },
  { value: '0', label: 'None' },
];

interface TaxTreatmentFieldsProps<Output> {
  form: UseFormReturn<CategoryFormValues, unknown, Output>;
  isNew: boolean;
}

export function TaxTreatmentFields<Output>({ form, isNew }: TaxTreatmentFieldsProps<Output>) {
  const { control, setValue } = form;
  const [kind, business, line] = useWatch({ control, name: ['kind', 'business', 'schedule_line'] });
  const lines = SCHEDULE_LINES.filter((known) => known.kind === kind).map((known) => ({
    value: known.line,
    label: `${known.line} · ${known.name}`,
  }));

  const chooseLine = (chosen: string) => {
    setValue('schedule_line', chosen, { shouldDirty: true });
    setValue('deductible_pct', usualDeductibleShare(chosen), { shouldDirty: true });
  };

  return (
    <>
      <ToggleField
        control={control}
        name="business"
        label="Business money"
        hint="Turn off to keep its entries out of every total."
      />
      {business && (
        <Field label="Schedule C line" hint="Where it goes on your tax return.">
          <SelectBox label="Schedule C line" options={lines} value={line} onChange={chooseLine} />
        </Field>
      )}
      {business && kind === 'expense' && (
        <SegmentedField
          control={control}
          name="deductible_pct"
          label="Deductible share"
          hint={isNew ? undefined : 'Applies to all of its entries, in earlier years too.'}
          options={SHARES}
        />
      )}
      {business && isCarLine(line) && (
        <ToggleField
          control={control}
          name="car_cost"
          label="Covered by the mileage rate"
          hint="Fuel, repairs and insurance are. Parking and tolls are not."
        />
      )}
    </>
  );
}
