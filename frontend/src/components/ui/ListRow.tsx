import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, IconTile, type IconName } from './Icon';
import { memoPressable } from './memo-pressable';
import { Text, type TextColor } from './Text';
import type { Tone } from './tones';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  amount?: string;
  amountColor?: TextColor;
  /** Takes the chevron's place. In a row that can be pressed, it must not hold a control. */
  trailing?: ReactNode;
  /** A date and badges, beneath the title. */
  footer?: ReactNode;
  /** A card of its own, as in long lists. Otherwise it belongs in a `RowGroup`. */
  card?: boolean;
}

export const ListRow = memoPressable(function ListRow({
  title,
  subtitle,
  icon,
  tone,
  amount,
  amountColor,
  trailing,
  footer,
  card,
  className,
  ...press
}: ListRowProps) {
  const classes = clsx(
    'min-h-[60px] flex-row items-center gap-3 px-4 py-3',
    card && 'rounded-row border border-line bg-card',
    className,
  );
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      {/* An amount that would crowd the title moves beneath it. */}
      <View className="flex-1 flex-row flex-wrap items-center gap-x-3 gap-y-1">
        <View className="shrink grow basis-[55%] gap-0.5">
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="hint" numberOfLines={3}>
              {subtitle}
            </Text>
          ) : null}
          {footer ? (
            <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pt-1">{footer}</View>
          ) : null}
        </View>
        {amount ? (
          <Text variant="amount" color={amountColor}>
            {amount}
          </Text>
        ) : null}
      </View>
      {trailing ?? (press.onPress && <Icon name="chevron-forward" size={16} color="faint" />)}
    </>
  );
  return press.onPress ? (
    <Touchable className={clsx(classes, 'hover:bg-page web:-outline-offset-2')} {...press}>
      {content}
    </Touchable>
  ) : (
    <View className={classes}>{content}</View>
  );
});
