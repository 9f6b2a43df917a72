import clsx from 'clsx';
import { memo } from 'react';

import { Icon, Text, Touchable } from '@/components/ui';
import { openSection } from '@/services/navigation';

import type { Section } from '../sections';

interface SectionLinkProps {
  section: Section;
  open: boolean;
  inSidebar?: boolean;
}

export const SectionLink = memo(function SectionLink({
  section,
  open,
  inSidebar,
}: SectionLinkProps) {
  const color = open ? 'brand-ink' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-label={section.label}
      aria-selected={open}
      onPress={() => openSection(section.href)}
      className={clsx(
        'items-center rounded-field',
        inSidebar
          ? ['min-h-11 flex-row gap-3 px-3.5', open ? 'bg-selected' : 'hover:bg-sunken']
          : 'min-h-[54px] flex-1 justify-center gap-0.5',
      )}
    >
      <Icon
        name={open ? section.activeIcon : section.icon}
        size={inSidebar ? 20 : 23}
        color={color}
      />
      <Text
        variant={inSidebar ? 'strong' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
      >
        {section.label}
      </Text>
    </Touchable>
  );
});
