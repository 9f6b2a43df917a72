import { useMemo, useState } from 'react';

import { Button, OptionSheet } from '@/components/ui';
import { useRows } from '@/hooks/use-books';
import { routeOf, tripsToRepeat } from '@bookkeeping/core/mileage';
import { countOf, type Trip } from '@bookkeeping/core/model';

const optionOf = (trip: Trip) => ({
  value: trip,
  label: trip.purpose || 'Trip',
  hint: [routeOf(trip), countOf(trip.miles, 'mile')].filter(Boolean).join(' · '),
});

export function RepeatButton({ onChoose }: { onChoose: (trip: Trip) => void }) {
  const trips = useRows('trips');
  const options = useMemo(() => tripsToRepeat(trips).map(optionOf), [trips]);
  const [isOpen, setOpen] = useState(false);
  if (options.length === 0) return null;

  return (
    <>
      <Button
        small
        variant="tinted"
        icon="repeat"
        label="Repeat"
        aria-label="Repeat an earlier trip"
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          label="Repeat an earlier trip"
          options={options}
          value={undefined}
          onChange={onChoose}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
