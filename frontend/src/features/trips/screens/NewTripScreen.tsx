import { Screen } from '@/components/ui';
import { Paywall, useHasPro } from '@/features/billing';

import { TripEditor } from '../components/TripEditor';

export function NewTripScreen() {
  if (useHasPro()) return <TripEditor />;
  return (
    <Screen eyebrow="Mileage" title="New trip" back="/trips" narrow>
      <Paywall reason="trips" />
    </Screen>
  );
}
