import type { ErrorBoundaryProps } from 'expo-router';

import { Button, EmptyState, Screen } from '@/components/ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  return (
    <Screen title="Something went wrong" narrow>
      <EmptyState
        icon="alert-circle-outline"
        tone="neutral"
        title="This screen could not be shown"
        message="What you have saved is safe. Check your connection, and try again."
      >
        <Button label="Try again" onPress={retry} />
      </EmptyState>
    </Screen>
  );
}
