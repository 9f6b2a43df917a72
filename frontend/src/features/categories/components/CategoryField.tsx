import { useState } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import { Field, type BoundField } from '@/components/form';
import { ChoiceBox } from '@/components/ui';
import { useRow } from '@/hooks/use-books';
import type { EntryType } from '@bookkeeping/core/model';

import { CategoryPicker } from './CategoryPicker';

/** A form field that holds a category's id. */
export function CategoryField<Values extends FieldValues, Output>({
  control,
  name,
  kind,
  ...frame
}: BoundField<Values, Output> & { kind?: EntryType }) {
  const { field, fieldState } = useController({ control, name });
  const category = useRow('categories', field.value);
  const [open, setOpen] = useState(false);

  return (
    <Field ref={field.ref} {...frame} error={fieldState.error?.message}>
      <ChoiceBox
        label={frame.label}
        chosen={category?.name}
        invalid={fieldState.invalid}
        onPress={() => setOpen(true)}
      />
      {open && (
        <CategoryPicker
          kind={kind}
          value={field.value}
          onPick={({ id }) => field.onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Field>
  );
}
