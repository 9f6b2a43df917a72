import { ListRow, RowGroup, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { openSection } from '@/services/navigation';

import { MORE_SECTIONS } from '../sections';

export function MoreScreen() {
  return (
    <Screen eyebrow={useProfile().business_name} title="More" narrow>
      <RowGroup>
        {MORE_SECTIONS.map(({ href, label, summary, icon }) => (
          <ListRow
            key={href}
            aria-label={label}
            title={label}
            subtitle={summary}
            icon={icon}
            onPress={() => openSection(href)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
