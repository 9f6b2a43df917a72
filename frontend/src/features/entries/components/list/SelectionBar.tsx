import { View } from 'react-native';

import { Button, IconButton, Text } from '@/components/ui';
import { formatCount } from '@bookkeeping/core/model';

import type { Selection } from '../../hooks/use-selection';
import type { TableCommands } from '../../hooks/use-table-keys';

interface SelectionBarProps extends Pick<TableCommands, 'onDelete' | 'onRecategorize'> {
  selection: Selection;
}

export function SelectionBar({ selection, onDelete, onRecategorize }: SelectionBarProps) {
  const { entries, isAll } = selection;
  const action = { small: true, disabled: entries.length === 0, className: 'grow md:grow-0' };
  return (
    <View className="gap-x-2 gap-y-1 md:flex-row">
      <View className="flex-row items-center gap-1 md:flex-1">
        <IconButton label="Stop selecting" icon="close" onPress={selection.end} />
        <Text variant="strong" aria-live="polite" className="grow md:grow-0">
          {formatCount(entries.length)} selected
        </Text>
        <Button
          small
          variant="plain"
          label={isAll ? 'Select none' : 'Select all'}
          onPress={() => selection.markAll(!isAll)}
        />
      </View>
      <View className="flex-row gap-2">
        <Button
          {...action}
          label="Recategorize"
          icon="pricetag-outline"
          variant="tinted"
          onPress={() => onRecategorize(entries)}
        />
        <Button
          {...action}
          label="Delete"
          aria-label="Delete selected"
          icon="trash-outline"
          variant="destructive"
          onPress={() => onDelete(entries)}
        />
      </View>
    </View>
  );
}
