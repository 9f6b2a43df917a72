import { useState } from 'react';

import { Badge, Button, EmptyState, ListRow, RowGroup, Text } from '@/components/ui';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import { routeOf, type MileageReport } from '@bookkeeping/core/reports';

const PAGE = 30;

export function MileageList({ log: { trips, year } }: { log: MileageReport }) {
  const [shown, setShown] = useState(PAGE);
  if (trips.length === 0) {
    return (
      <EmptyState
        icon="car-outline"
        title={`No trips in ${year}`}
        message="The drives that you log under Trips are listed here."
      />
    );
  }
  return (
    <>
      <RowGroup>
        {trips.slice(0, shown).map((trip) => (
          <ListRow
            key={trip.id}
            title={trip.purpose || 'Business trip'}
            subtitle={routeOf(trip)}
            footer={
              <>
                <Text variant="hint">{formatDay(trip.date)}</Text>
                <Badge label={`${trip.miles} mi at ${trip.rate_cents_used}¢`} />
              </>
            }
            amount={formatMoney(trip.deduction_cents)}
          />
        ))}
      </RowGroup>
      {trips.length > shown && (
        <Button
          label="Show more trips"
          variant="secondary"
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
