import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { formatCount } from '@bookkeeping/core/model';

import type { Selection } from '../../hooks/use-selection';

/** Counts the selection, beside the buttons that act on it. */
export function SelectionBar({
  selection,
  children,
}: {
  selection: Selection;
  children: ReactNode;
}) {
  const { entries, isAll } = selection;
  return (
    <View className="gap-x-2 gap-y-1 lg:flex-row">
      <View className="flex-row items-center gap-1 lg:flex-1">
        <IconButton label="Stop selecting" icon="close" onPress={selection.end} />
        <Text variant="strong" aria-live="polite" className="grow lg:grow-0">
          {formatCount(entries.length)} selected
        </Text>
        <Button
          small
          variant="plain"
          label={isAll ? 'Select none' : 'Select all'}
          onPress={() => selection.markAll(!isAll)}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">{children}</View>
    </View>
  );
}
