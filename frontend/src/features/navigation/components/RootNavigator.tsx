import { Stack } from 'expo-router';

import { FirstDownload } from '@/features/sync';
import { useHasDownloaded, useHasProfile, useSession } from '@/providers/use-session';

/** Lets a user reach only the screens of their stage: signed out, onboarding, or keeping books. */
export function RootNavigator() {
  const { status } = useSession();
  const hasDownloaded = useHasDownloaded();
  const hasProfile = useHasProfile();

  if (status === 'loading') return null;
  if (status === 'signed-in' && !hasDownloaded) return <FirstDownload />;
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Protected guard={hasProfile}>
        <Stack.Screen name="(app)" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed-in' && !hasProfile}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={status === 'signed-out'}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
    </Stack>
  );
}
