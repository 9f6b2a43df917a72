import { useState } from 'react';

import { NumberField, TextField, useCloseGuard, useSchemaForm } from '@/components/form';
import { Button, Sheet } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { newId } from '@/services/ids';
import { blankShift, shiftStartForm } from '@bookkeeping/core/mileage';

export function StartShiftSheet({ onClose }: { onClose: () => void }) {
  const books = useBooks('shifts', 'trips');
  const [blank] = useState(() => blankShift(books));
  const [id] = useState(newId);
  const { control, handleSubmit, formState } = useSchemaForm(shiftStartForm, blank);
  const date = useToday();
  const save = useSave();

  const submit = handleSubmit(async (values) => {
    if (await save({ shifts: [{ id, date, ...values }] }, 'Shift started')) onClose();
  });
  const typed = { control, onSubmitEditing: submit };

  return (
    <Sheet title="Start a shift" onClose={useCloseGuard(formState.isDirty, onClose)}>
      <NumberField
        {...typed}
        name="start_odometer"
        label="Odometer now"
        enterKeyHint="next"
        unit="mi"
        large
        autoFocus
      />
      <TextField
        {...typed}
        name="purpose"
        label="Purpose"
        enterKeyHint="next"
        placeholder="Deliveries"
      />
      <TextField {...typed} name="vehicle" label="Vehicle" />
      <Button label="Start shift" busy={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
