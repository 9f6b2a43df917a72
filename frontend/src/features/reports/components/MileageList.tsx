import { Badge, EmptyState, ListRow, RowGroup, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import { routeOf } from '@bookkeeping/core/mileage';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import type { MileageReport } from '@bookkeeping/core/reports';

export function MileageList({ log: { trips }, period }: { log: MileageReport; period: string }) {
  const [shown, more] = usePaged(trips, 'trips');
  if (trips.length === 0) {
    return (
      <EmptyState
        icon="car-outline"
        title={`No trips in ${period}`}
        message="The drives that you log under Trips are listed here."
      />
    );
  }
  return (
    <RowGroup>
      {shown.map((trip) => (
        <ListRow
          key={trip.id}
          title={trip.purpose || 'Business trip'}
          subtitle={routeOf(trip)}
          footer={
            <>
              <Text variant="hint">{formatDay(trip.date)}</Text>
              <Badge
                label={`${trip.miles} mi${trip.deduction_cents ? ` at ${trip.rate_cents_used}¢` : ''}`}
              />
            </>
          }
          amount={trip.deduction_cents ? formatMoney(trip.deduction_cents) : undefined}
        />
      ))}
      {more}
    </RowGroup>
  );
}
