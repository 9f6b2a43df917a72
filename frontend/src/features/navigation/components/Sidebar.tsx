import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo, Text } from '@/components/ui';
import { SyncStatus } from '@/features/sync';
import { useProfile } from '@/hooks/use-books';

import { MAIN_SECTIONS, MORE_SECTIONS, useOpenSection } from '../sections';
import { SectionLink } from './SectionLink';

const SECTIONS = [...MAIN_SECTIONS, ...MORE_SECTIONS];

export function Sidebar() {
  const open = useOpenSection(SECTIONS);
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="w-sidebar border-r border-line bg-card"
      style={{ paddingTop: top, paddingBottom: bottom }}
    >
      <View className="flex-row items-center gap-3 px-5 pb-5 pt-8">
        <Logo />
        <View className="flex-1">
          <Text variant="strong" numberOfLines={2}>
            {useProfile().business_name}
          </Text>
          <Text variant="hint">Bookkeeping</Text>
        </View>
      </View>
      <ScrollView>
        <View role="tablist" className="gap-1 px-4 py-1">
          {SECTIONS.map((section) => (
            <SectionLink key={section.href} section={section} open={section === open} inSidebar />
          ))}
        </View>
      </ScrollView>
      <View className="px-7 py-3">
        <SyncStatus />
      </View>
    </View>
  );
}
