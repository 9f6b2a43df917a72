import { Tabs } from 'expo-router';

import { useIsWide } from '@/theme/use-theme';

import { SectionFrame } from './SectionFrame';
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
