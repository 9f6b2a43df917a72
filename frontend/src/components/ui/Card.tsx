import clsx from 'clsx';
import { memo, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { CARD_SHADOW } from '@/theme/palette';

import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** No padding and no gaps, for a card that holds rows. */
  flush?: boolean;
  /** Spaces its children as a form's fields. */
  form?: boolean;
  onPress?: () => void;
}

export function Card({ flush, form, onPress, className, ...props }: CardProps) {
  const classes = clsx(
    'rounded-card border border-line bg-card',
    flush ? 'overflow-hidden' : ['p-card', form ? 'gap-4' : 'gap-3'],
    className,
  );
  return onPress ? (
    <Touchable
      onPress={onPress}
      className={clsx(classes, 'hover:border-series-4')}
      style={CARD_SHADOW}
      {...props}
    />
  ) : (
    <View className={classes} style={CARD_SHADOW} {...props} />
  );
}

interface CardHeadProps {
  title: string;
  hint?: string;
  icon?: IconName;
  tone?: Tone;
  trailing?: ReactNode;
}

export const CardHead = memo(function CardHead({
  title,
  hint,
  icon,
  tone,
  trailing,
}: CardHeadProps) {
  return (
    <View className="flex-row items-center gap-3">
      {icon && <IconTile name={icon} tone={tone} />}
      <View className="flex-1 gap-0.5">
        <Text variant="eyebrow" level={2}>
          {title}
        </Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </View>
      {trailing}
    </View>
  );
});

export function Divider() {
  return <View className="h-px bg-line" />;
}
