import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { NumberField, useCloseGuard, useSchemaForm } from '@/components/form';
import { Button, Notice, Sheet } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { useDelete, useSave } from '@/hooks/use-save';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useTaxTables } from '@/providers/use-tax-tables';
import { nowInstant } from '@/services/clock';
import { endShift, shiftEndForm } from '@bookkeeping/core/mileage';
import { formatCount, formatDay, yearOf, type Shift } from '@bookkeeping/core/model';

import { DeductionPreview } from './DeductionPreview';

/** Usually one at most, but two devices may each have started one while offline. */
export function OpenShifts() {
  const shifts = useRows('shifts');
  const [ending, setEnding] = useState<Shift>();
  return (
    <>
      {shifts.map((shift) => (
        <Notice
          key={shift.id}
          icon="speedometer-outline"
          title="A shift is under way"
          message={`It started on ${formatDay(shift.date)}, at ${formatCount(shift.start_odometer)} miles.`}
          action={{ label: 'End shift', variant: 'primary', onPress: () => setEnding(shift) }}
        />
      ))}
      {ending && <EndShiftSheet shift={ending} onClose={() => setEnding(undefined)} />}
    </>
  );
}

function EndShiftSheet({ shift, onClose }: { shift: Shift; onClose: () => void }) {
  const { control, handleSubmit, formState } = useSchemaForm(shiftEndForm, {
    start_odometer: String(shift.start_odometer),
    end_odometer: '',
  });
  const miles = shiftEndForm.safeParse(useWatch({ control })).data?.miles ?? 0;
  const [, setYear] = useViewedYear();
  const tables = useTaxTables();
  const save = useSave();
  const deleteShifts = useDelete('shifts');

  const submit = handleSubmit(async (readings) => {
    if (!(await save(endShift(shift, readings, tables, nowInstant()), 'Trip saved'))) return;
    setYear(yearOf(shift.date));
    onClose();
  });
  const typed = { control, unit: 'mi', onSubmitEditing: submit };

  return (
    <Sheet title="End the shift" onClose={useCloseGuard(formState.isDirty, onClose)}>
      <NumberField {...typed} name="end_odometer" label="Odometer now" large autoFocus />
      <NumberField {...typed} name="start_odometer" label="At the start" />
      <DeductionPreview date={shift.date} miles={miles} />
      <Button label="Save as a trip" busy={formState.isSubmitting} onPress={submit} />
      <Button
        label="Delete shift"
        variant="destructive"
        onPress={async () =>
          (await deleteShifts([shift], 'shift', 'No miles will be logged for it.')) && onClose()
        }
      />
    </Sheet>
  );
}
