import { Screen } from '@/components/ui';
import { Paywall } from '@/features/billing/components/Paywall';
import { useHasPro } from '@/features/billing/hooks/use-access';

import { TripEditor } from '../components/TripEditor';

export function NewTripScreen() {
  return (
    <Screen eyebrow="Mileage" title="New trip" back="/trips" narrow>
      {useHasPro() ? <TripEditor /> : <Paywall reason="trips" />}
    </Screen>
  );
}
