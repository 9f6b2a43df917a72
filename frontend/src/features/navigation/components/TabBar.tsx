import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAIN_SECTIONS, MORE, useOpenSection } from '../sections';
import { SectionLink } from './SectionLink';

export function TabBar() {
  const open = useOpenSection(MAIN_SECTIONS) ?? MORE;
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t border-line bg-card px-1 pt-1"
      style={{ paddingBottom: bottom }}
    >
      <View role="tablist" className="flex-row">
        {[...MAIN_SECTIONS, MORE].map((section) => (
          <SectionLink key={section.href} section={section} open={section === open} />
        ))}
      </View>
    </View>
  );
}
