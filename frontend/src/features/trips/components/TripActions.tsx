import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui';
import { useRows } from '@/hooks/use-books';

import { OpenShifts } from './OpenShifts';
import { StartShiftSheet } from './StartShiftSheet';

export function TripActions() {
  const isOnShift = useRows('shifts').length > 0;
  const [isStarting, setStarting] = useState(false);
  const button = { small: true, className: 'grow md:grow-0' };

  return (
    <>
      <OpenShifts />
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...button}
          variant={isOnShift ? 'secondary' : 'primary'}
          label="Log a trip"
          icon="add"
          onPress={() => router.push('/trips/new')}
        />
        {!isOnShift && (
          <Button
            {...button}
            variant="secondary"
            label="Start a shift"
            onPress={() => setStarting(true)}
          />
        )}
        <Button
          {...button}
          variant="secondary"
          label="Import"
          aria-label="Import a mileage log"
          onPress={() => router.push('/trips/import')}
        />
      </View>
      {isStarting && <StartShiftSheet onClose={() => setStarting(false)} />}
    </>
  );
}
