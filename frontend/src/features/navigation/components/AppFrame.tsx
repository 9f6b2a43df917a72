import { Stack } from 'expo-router';
import { View } from 'react-native';

import { NewYearStarter, ReminderKeeper } from '@/features/taxes';
import { ViewedYearProvider } from '@/hooks/use-viewed-year';
import { TabsTracker } from '@/services/navigation';
import { useIsWide } from '@/theme/use-theme';

import { Sidebar } from './Sidebar';

/** Everything past onboarding: the sections, and the screens that are stacked above them. */
export function AppFrame() {
  return (
    <ViewedYearProvider>
      <TabsTracker />
      <NewYearStarter />
      <ReminderKeeper />
      <View testID="app-frame" className="flex-1 flex-row">
        {useIsWide() && <Sidebar />}
        <View className="flex-1">
          <Stack screenOptions={{ headerShown: false }}>
            {/* The first screen is where signing in leads. */}
            <Stack.Screen name="(tabs)" />
            {/* Since iOS 26 any swipe to the right goes back, and in review that swipe says yes. */}
            <Stack.Screen name="review" options={{ fullScreenGestureEnabled: false }} />
          </Stack>
        </View>
      </View>
    </ViewedYearProvider>
  );
}
