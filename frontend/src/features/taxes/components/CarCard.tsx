import { Card, CardHead, Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import type { CarMethod, Worksheet } from '@bookkeeping/core/tax';

import { WayChoice } from './WayChoice';
import { useSaveSettings } from '../hooks/use-save-settings';

const CHOICES: Record<CarMethod, string> = { mileage: 'Deduct trips', actual: 'Deduct car costs' };

/** Asks whether trips or car costs count, for as long as either is left out. */
export function CarCard({ worksheet }: { worksheet: Worksheet }) {
  const { method, undecided, trips_cents, costs_cents } = worksheet.to_date.car;
  const saveSettings = useSaveSettings(worksheet.year);
  const trips = `${formatMoney(trips_cents)} of trips`;
  const costs = `${formatMoney(costs_cents)} of car costs`;
  const [counted, leftOut] = method === 'mileage' ? [trips, costs] : [costs, trips];
  if ((method === 'mileage' ? costs_cents : trips_cents) === 0) return null;

  return (
    <Card>
      <CardHead
        icon="car-outline"
        tone={undecided ? 'caution' : 'brand'}
        title="Trips or car costs?"
      />
      <Text>
        The mileage rate already covers fuel, repairs and insurance, so a year deducts one or the
        other. {undecided ? 'Until you choose, the larger counts:' : 'You are deducting'} {counted},
        which leaves out {leftOut}.
      </Text>
      <WayChoice
        label="What to deduct"
        ways={CHOICES}
        chosen={undecided ? null : method}
        onChoose={(car_method) => saveSettings({ car_method })}
      />
    </Card>
  );
}
