import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export const Badge = memo(function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { tint, ink } = TONES[tone];
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 rounded-full px-2 py-0.5', tint)}>
      {icon && <Icon name={icon} size={12} color={ink} />}
      <Text variant="caption" color={ink} numberOfLines={1} className="shrink">
        {label}
      </Text>
    </View>
  );
});
