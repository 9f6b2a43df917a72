import { View } from 'react-native';

import { Text } from '@/components/ui';
import { useRoomForText } from '@/theme/use-theme';
import type { ShownRecord } from '@bookkeeping/core/books';
import { formatDay, formatMovement } from '@bookkeeping/core/model';

/** Records that may be the same money. A half has several where they add up to the other. */
export function SideBySide({ halves }: { halves: ShownRecord[][] }) {
  const room = useRoomForText(130);
  return (
    <View className="flex-row flex-wrap gap-2">
      {halves.map((records, index) => (
        <View key={index} className="flex-1 gap-2" style={room}>
          {records.map((record) => (
            <RecordTile key={record.id} record={record} />
          ))}
        </View>
      ))}
    </View>
  );
}

function RecordTile({ record: { source, name, text, date, cents } }: { record: ShownRecord }) {
  return (
    <View accessible className="grow gap-0.5 rounded-row border border-line bg-page p-3">
      <Text variant="eyebrow" numberOfLines={2}>
        {source}
      </Text>
      <Text variant="amount" color={cents > 0 ? 'positive' : 'ink'}>
        {formatMovement(cents)}
      </Text>
      <Text>{formatDay(date)}</Text>
      {name ? (
        <Text variant="label" color="ink" numberOfLines={2} className="pt-1">
          {name}
        </Text>
      ) : null}
      {text && text !== name ? (
        <Text variant="hint" numberOfLines={3}>
          {text}
        </Text>
      ) : null}
    </View>
  );
}
