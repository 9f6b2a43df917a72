import { useIsFocused } from '@react-navigation/native';
import clsx from 'clsx';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWide } from '@/theme/use-theme';

import { TabBar } from './TabBar';

export function SectionTabs() {
  const isWide = useIsWide();
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      tabBar={() => (isWide ? null : <TabBar />)}
      screenLayout={({ children }) => <SectionFrame>{children}</SectionFrame>}
    />
  );
}

function SectionFrame({ children }: { children: ReactNode }) {
  const insets = useSafeAreaInsets();
  // The tab bar already clears the home indicator, so the screens above it must not.
  const screenInsets = useIsWide() ? insets : { ...insets, bottom: 0 };
  // A browser keeps closed sections in the page, where the Tab key would still reach them.
  const isOpen = useIsFocused();
  return (
    <SafeAreaInsetsContext value={screenInsets}>
      <View testID="section" className={clsx('flex-1', !isOpen && 'web:invisible')}>
        {children}
      </View>
    </SafeAreaInsetsContext>
  );
}
