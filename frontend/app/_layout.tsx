import { Slot } from 'expo-router';

import { RootFrame } from '@/features/navigation/components/RootFrame';

export default function RootLayout() {
  return (
    <RootFrame>
      <Slot />
    </RootFrame>
  );
}
