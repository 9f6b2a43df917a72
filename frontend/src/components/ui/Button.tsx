import clsx from 'clsx';
import { ActivityIndicator } from 'react-native';

import { useColors } from '@/theme/use-theme';

import { Icon, type IconName } from './Icon';
import { memoPressable } from './memo-pressable';
import { Text, type TextColor } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: ['bg-brand hover:bg-brand-pressed', 'on-brand'],
  secondary: ['border border-line bg-card hover:bg-sunken', 'label'],
  tinted: ['bg-selected hover:bg-brand-tint', 'brand-ink'],
  plain: ['hover:bg-selected', 'brand-ink'],
  neutral: ['bg-sunken hover:bg-line', 'label'],
  danger: ['bg-danger', 'on-brand'],
  destructive: ['bg-negative-tint', 'negative'],
} satisfies Record<string, [classes: string, color: TextColor]>;

interface PressProps extends Omit<TouchableProps, 'children' | 'onPress'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  onPress?: () => unknown;
}

export interface ButtonProps extends PressProps {
  icon?: IconName;
  /** For buttons in headers, rows and cards. */
  small?: boolean;
  busy?: boolean;
}

export const Button = memoPressable(function Button({
  label,
  icon,
  variant = 'primary',
  small,
  busy,
  disabled,
  className,
  onPress,
  ...props
}: ButtonProps) {
  const [classes, color] = VARIANTS[variant];
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress?.()}
      className={clsx(
        'flex-row items-center justify-center gap-2 py-2',
        small ? 'min-h-11 rounded-field px-3.5' : 'min-h-[52px] rounded-row px-5',
        classes,
        className,
      )}
      {...props}
    >
      {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !busy && <Icon name={icon} size={18} color={color} />}
      <Text variant={small ? 'label' : 'strong'} color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
});

/** A button that shows only its icon; `label` is its accessible name. */
export const IconButton = memoPressable(function IconButton({
  label,
  icon,
  variant = 'plain',
  className,
  onPress,
  ...props
}: PressProps & { icon: IconName }) {
  const [classes, color] = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress?.()}
      className={clsx('h-11 w-11 items-center justify-center rounded-field', classes, className)}
      {...props}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
});
