import Ionicons from '@expo/vector-icons/Ionicons';
import clsx from 'clsx';
import { memo } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

import { TONES, type Tone } from './tones';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decoration: the control or the text beside it carries the name. */
export const Icon = memo(function Icon({ name, size = 20, color = 'muted' }: IconProps) {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
});

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  large?: boolean;
}

export const IconTile = memo(function IconTile({ name, tone = 'brand', large }: IconTileProps) {
  const { tint, ink } = TONES[tone];
  return (
    <View
      className={clsx(
        'items-center justify-center',
        tint,
        large ? 'h-14 w-14 rounded-row' : 'h-9 w-9 rounded-tile',
      )}
    >
      <Icon name={name} size={large ? 26 : 18} color={ink} />
    </View>
  );
});
