import { useMemo, useState } from 'react';

import {
  DateField,
  NumberField,
  SegmentedField,
  useCloseGuard,
  useSchemaForm,
} from '@/components/form';
import { Button, ListRow, RowGroup, Sheet, Text } from '@/components/ui';
import { useBooks } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import {
  answerVehicle,
  typedVehicle,
  vehicleForm,
  vehicleName,
  vehiclesOf,
  type VehicleUse,
} from '@bookkeeping/core/mileage';
import { countOf, formatCount } from '@bookkeeping/core/model';

const YES_OR_NO = [
  { value: true, label: 'Yes' },
  { value: false, label: 'No' },
];

const summaryOf = ({ business_miles, answers, complete }: VehicleUse) =>
  complete
    ? `${formatCount(business_miles)} of ${countOf(answers?.total_miles ?? 0, 'mile')} for business`
    : 'Add its yearly miles for your tax return';

/** Each vehicle with trips in a year, which opens the questions of Schedule C, Part IV. */
export function Vehicles({ year }: { year: number }) {
  const books = useBooks('trips', 'vehicle_years');
  const vehicles = useMemo(() => vehiclesOf(books, year), [books, year]);
  const [opened, setOpened] = useState<VehicleUse>();
  if (vehicles.length === 0) return null;

  return (
    <>
      <RowGroup>
        {vehicles.map((each) => (
          <ListRow
            key={each.vehicle}
            icon={each.complete ? 'checkmark-circle-outline' : 'key-outline'}
            title={vehicleName(each)}
            subtitle={summaryOf(each)}
            onPress={() => setOpened(each)}
          />
        ))}
      </RowGroup>
      {opened && <VehicleSheet vehicle={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}

function VehicleSheet({ vehicle, onClose }: { vehicle: VehicleUse; onClose: () => void }) {
  const { control, handleSubmit, formState } = useSchemaForm(
    vehicleForm(vehicle),
    typedVehicle(vehicle),
  );
  const save = useSave();

  const submit = handleSubmit(async (values) => {
    if (await save(answerVehicle(vehicle, values), 'Vehicle saved')) onClose();
  });
  const miles = { control, unit: 'mi', inputMode: 'numeric', onSubmitEditing: submit } as const;
  const choice = { control, options: YES_OR_NO };

  return (
    <Sheet
      title={`${vehicleName(vehicle)} in ${vehicle.year}`}
      onClose={useCloseGuard(formState.isDirty, onClose)}
    >
      <Text color="muted">
        {`Schedule C asks these about each vehicle. Your trips give ${countOf(vehicle.business_miles, 'business mile')}.`}
      </Text>
      <NumberField
        {...miles}
        name="total_miles"
        label="All miles of the year"
        hint="Personal ones too: the odometer at the year’s end, less at its start."
      />
      <NumberField
        {...miles}
        name="commuting_miles"
        label="Commuting miles"
        placeholder="0"
        hint="Between home and a regular workplace."
      />
      <DateField control={control} name="in_service_on" label="First used for business" />
      <SegmentedField
        {...choice}
        name="available_off_duty"
        label="Could you use it privately outside work?"
      />
      <SegmentedField
        {...choice}
        name="has_other_vehicle"
        label="Did you or your spouse have another vehicle for private use?"
      />
      <Button label="Save" busy={formState.isSubmitting} onPress={submit} />
    </Sheet>
  );
}
