import { Tabs } from 'expo-router';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/theme/use-theme';

import { TabBar } from './TabBar';

export function SectionTabs() {
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home indicator, so the screens above it must not.
  const screenInsets = isWide ? insets : { ...insets, bottom: 0 };
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={() => (isWide ? null : <TabBar />)}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
      )}
    />
  );
}
