import { router } from 'expo-router';

import { Button, EmptyState, Screen } from '@/components/ui';

export function NotFoundScreen() {
  return (
    <Screen title="Not found" narrow>
      <EmptyState
        icon="compass-outline"
        title="There is nothing here"
        message="The link may be old, or what it led to was deleted."
      >
        <Button label="Go to Home" onPress={() => router.replace('/')} />
      </EmptyState>
    </Screen>
  );
}
