import { useLocalSearchParams } from 'expo-router';

import { Screen } from '@/components/ui';
import { Paywall } from '@/features/billing/components/Paywall';
import { useHasPro } from '@/features/billing/hooks/use-access';
import { NotFoundScreen } from '@/features/navigation/screens/NotFoundScreen';
import { useRow } from '@/hooks/use-books';
import { isLive } from '@bookkeeping/core/model';

import { TripEditor } from '../components/TripEditor';

export function NewTripScreen() {
  return (
    <Screen eyebrow="Mileage" title="New trip" back="/trips" narrow>
      {useHasPro() ? <TripEditor /> : <Paywall reason="trips" />}
    </Screen>
  );
}

export function EditTripScreen() {
  const trip = useRow('trips', useLocalSearchParams<{ id: string }>().id);
  if (!trip || !isLive(trip)) return <NotFoundScreen />;
  return (
    <Screen eyebrow="Mileage" title="Edit trip" back="/trips" narrow>
      <TripEditor trip={trip} />
    </Screen>
  );
}
