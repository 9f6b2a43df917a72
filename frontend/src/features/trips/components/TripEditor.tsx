import { useState } from 'react';

import {
  DateField,
  FieldRow,
  NumberField,
  TextField,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Card } from '@/components/ui';
import { useTaxTables } from '@/features/taxes/hooks/use-tax-tables';
import { useRows } from '@/hooks/use-books';
import { useDelete, useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { newId } from '@/services/ids';
import { priceTrip } from '@bookkeeping/core/mileage';
import { yearOf, type Trip } from '@bookkeeping/core/model';

import { blankTrip, tripForm, typedTrip } from '../trip-form';
import { DeductionPreview } from './DeductionPreview';

export function TripEditor({ trip }: { trip?: Trip }) {
  const [opened] = useState(trip ?? { id: newId() });
  const blank = blankTrip(useToday(), useRows('trips').at(-1));
  const { control, handleSubmit, formState } = useSchemaForm(
    tripForm,
    trip ? typedTrip(trip) : blank,
  );
  const leave = useLeaveGuard(formState.isDirty);
  const tables = useTaxTables();
  const save = useSave();
  const [year, setYear] = useViewedYear();
  const deleteTrips = useDelete('trips');

  const submit = handleSubmit(async (values) => {
    const edited = { ...opened, ...values, ...priceTrip(values, tables) };
    if (!(await save({ trips: [edited] }, 'Trip saved'))) return;
    if (yearOf(edited.date) !== year) setYear(yearOf(edited.date));
    leave('/trips');
  });

  return (
    <>
      <Card form>
        <NumberField
          control={control}
          name="miles"
          label="Miles"
          enterKeyHint="next"
          unit="mi"
          placeholder="0.0"
          large
          autoFocus={!trip}
          onSubmitEditing={submit}
        />
        <DeductionPreview control={control} />
        <DateField control={control} name="date" label="Date" />
        <TextField
          control={control}
          name="purpose"
          label="Purpose"
          enterKeyHint="next"
          placeholder="Client meeting"
          hint="Driving to your regular workplace does not count."
          onSubmitEditing={submit}
        />
        <FieldRow>
          <TextField
            control={control}
            name="from_label"
            label="From"
            enterKeyHint="next"
            inRow
            onSubmitEditing={submit}
          />
          <TextField
            control={control}
            name="to_label"
            label="To"
            enterKeyHint="next"
            inRow
            onSubmitEditing={submit}
          />
        </FieldRow>
        <TextField control={control} name="vehicle" label="Vehicle" onSubmitEditing={submit} />
      </Card>
      <Button label="Save" busy={formState.isSubmitting} onPress={submit} />
      {trip && (
        <Button
          label="Delete"
          variant="destructive"
          onPress={async () => (await deleteTrips([trip], 'trip')) && leave('/trips')}
        />
      )}
    </>
  );
}
