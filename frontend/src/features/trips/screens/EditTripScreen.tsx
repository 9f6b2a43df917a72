import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '@/features/navigation';
import { useRow } from '@/hooks/use-books';
import { isLive } from '@bookkeeping/core/model';

import { TripEditor } from '../components/TripEditor';

export function EditTripScreen() {
  const trip = useRow('trips', useLocalSearchParams<{ id: string }>().id);
  // A deletion meanwhile must not close the editor.
  const [wasLive] = useState(trip && isLive(trip));
  if (!trip || !(wasLive || isLive(trip))) return <NotFoundScreen />;

  return <TripEditor trip={trip} />;
}
