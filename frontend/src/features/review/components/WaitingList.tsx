import { Fragment, useState } from 'react';
import { View } from 'react-native';

import { Card, Divider, SectionLabel, Text } from '@/components/ui';
import { usePaged } from '@/hooks/use-paged';
import { HAS_KEYS, useShortcuts } from '@/services/keys';
import { useIsWide } from '@/theme/use-theme';

import { GroupRow } from './GroupRow';
import { TaxRow } from './TaxRow';
import type { Item } from '../items';

const SECTIONS = [
  { isAsked: true, label: 'Needs your answer' },
  { isAsked: false, label: 'Suggested, for you to accept' },
];

export function WaitingList({ items }: { items: readonly Item[] }) {
  const [shown, more] = usePaged(items, 'vendors');
  const showsKeys = useIsWide() && HAS_KEYS;
  const [movedTo, moveTo] = useState<number>();
  const at = Math.min(movedTo ?? 0, shown.length - 1);
  useShortcuts({ ArrowDown: () => moveTo(at + 1), ArrowUp: () => moveTo(Math.max(at - 1, 0)) });

  function rowOf(item: Item) {
    const resting = showsKeys ? 'resting' : undefined;
    const cursor = item === shown[at] ? (movedTo === undefined ? resting : 'moved') : undefined;
    return item.guess ? (
      <TaxRow guess={item.guess} cursor={cursor} />
    ) : (
      <GroupRow group={item.group} cursor={cursor} />
    );
  }

  return (
    <>
      {SECTIONS.map(({ isAsked, label }) => {
        const section = shown.filter((item) => item.isAsked === isAsked);
        return (
          section.length > 0 && (
            <View key={label} className="gap-2">
              <SectionLabel>{label}</SectionLabel>
              <Card flush>
                {section.map((item, index) => (
                  <Fragment key={item.key}>
                    {index > 0 && <Divider />}
                    {rowOf(item)}
                  </Fragment>
                ))}
              </Card>
            </View>
          )
        );
      })}
      {more}
      {items.some(({ group }) => group) && (
        <Text variant="hint" className="text-center">
          {showsKeys
            ? 'Keys: ↑ ↓ move · B business · P personal · O other · A accept · / search'
            : 'Swipe right for business, or left for personal.'}
        </Text>
      )}
    </>
  );
}
