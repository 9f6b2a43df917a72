import { Slot } from 'expo-router';

import { RootFrame } from '@/features/navigation/components/RootFrame';
import { SessionProvider } from '@/providers/SessionProvider';

export default function RootLayout() {
  return (
    <RootFrame>
      <SessionProvider>
        <Slot />
      </SessionProvider>
    </RootFrame>
  );
}
