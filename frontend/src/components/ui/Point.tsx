import { View } from 'react-native';

import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

export interface PointProps {
  icon: IconName;
  title: string;
  message: string;
}

/** One of a few things to read in a card: an icon tile, a title and a sentence or two. */
export function Point({ icon, title, message }: PointProps) {
  return (
    <View className="flex-row gap-3">
      <IconTile name={icon} />
      <View className="flex-1 gap-0.5">
        <Text variant="strong">{title}</Text>
        <Text color="muted">{message}</Text>
      </View>
    </View>
  );
}
