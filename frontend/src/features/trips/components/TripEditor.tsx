import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import {
  DateField,
  FieldRow,
  NumberField,
  TextField,
  ToggleField,
  useFutureGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, Card, Notice, Screen } from '@/components/ui';
import { useHasPro } from '@/features/billing';
import { useRows } from '@/hooks/use-books';
import { useDelete, useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useTaxTables } from '@/providers/use-tax-tables';
import { newId } from '@/services/ids';
import { TRIP_REWRITE_REASON } from '@bookkeeping/core/access';
import { blankTrip, priceTrip, tripDistance, tripForm, typedTrip } from '@bookkeeping/core/mileage';
import { formatDay, yearOf, type Trip } from '@bookkeeping/core/model';

import { DeductionPreview } from './DeductionPreview';
import { RepeatButton } from './RepeatButton';

/** A whole screen, so that Save stays in view beneath the form. */
export function TripEditor({ trip }: { trip?: Trip }) {
  const today = useToday();
  const trips = useRows('trips');
  const [opened] = useState(trip ?? { id: newId() });
  const [start] = useState(() => (trip ? typedTrip(trip) : blankTrip(today, trips)));
  const { control, handleSubmit, formState, reset } = useSchemaForm(tripForm, start);
  const [date, miles, round_trip] = useWatch({ control, name: ['date', 'miles', 'round_trip'] });
  const leave = useLeaveGuard(formState.isDirty);
  const maySaveOn = useFutureGuard(trip?.date);
  const hasPro = useHasPro();
  const tables = useTaxTables();
  const save = useSave();
  const [year, setYear] = useViewedYear();
  const deleteTrips = useDelete('trips');

  const submit = handleSubmit(async (values) => {
    if (!(await maySaveOn(values.date))) return;
    const edited = { ...opened, ...values, ...priceTrip(values, tables) };
    if (!(await save({ trips: [edited] }, 'Trip saved'))) return;
    if (yearOf(edited.date) !== year) setYear(yearOf(edited.date));
    leave('/trips');
  });
  const repeat = (earlier: Trip) =>
    reset({ ...typedTrip(earlier), date }, { keepDefaultValues: true });
  const typed = { control, enterKeyHint: 'next', onSubmitEditing: submit } as const;
  const distance = tripDistance.safeParse({ miles, round_trip }).data;

  return (
    <Screen
      eyebrow="Mileage"
      title={trip ? 'Edit trip' : 'New trip'}
      back="/trips"
      narrow
      actions={!trip && <RepeatButton onChoose={repeat} />}
      footer={<Button label="Save" busy={formState.isSubmitting} onPress={submit} />}
    >
      <Card form>
        {hasPro ? (
          <>
            <NumberField
              {...typed}
              name="miles"
              label={round_trip ? 'Miles each way' : 'Miles'}
              unit="mi"
              placeholder="0.0"
              large
              autoFocus={!trip}
            />
            <ToggleField control={control} name="round_trip" label="Round trip" />
          </>
        ) : (
          <Notice
            icon="lock-closed-outline"
            title={formatDay(date)}
            message={TRIP_REWRITE_REASON}
          />
        )}
        <DeductionPreview date={date || today} miles={distance?.miles ?? 0} />
        {hasPro && <DateField control={control} name="date" label="Date" past />}
        <TextField
          {...typed}
          name="purpose"
          label="Purpose"
          placeholder="Client meeting"
          hint="Driving to your regular workplace does not count."
        />
        <FieldRow>
          <TextField {...typed} name="from_label" label="From" inRow />
          <TextField {...typed} name="to_label" label="To" inRow />
        </FieldRow>
        <TextField control={control} name="vehicle" label="Vehicle" onSubmitEditing={submit} />
      </Card>
      {trip && (
        <Button
          label="Delete"
          variant="destructive"
          onPress={async () => (await deleteTrips([trip], 'trip')) && leave('/trips')}
        />
      )}
    </Screen>
  );
}
