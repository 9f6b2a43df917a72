import clsx from 'clsx';

import { Icon, type IconName } from './Icon';
import { memoPressable } from './memo-pressable';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  active?: boolean;
  trailingIcon?: IconName;
}

/** A filter or a suggestion. */
export const Chip = memoPressable(function Chip({
  label,
  active,
  trailingIcon,
  className,
  ...props
}: ChipProps) {
  const color = active ? 'brand-ink' : 'label';
  return (
    <Touchable
      aria-label={label}
      className={clsx(
        'min-h-11 max-w-full flex-row items-center gap-1.5 rounded-full border px-3.5',
        active ? 'border-series-4 bg-selected' : 'border-line bg-card hover:bg-sunken',
        className,
      )}
      {...props}
    >
      <Text variant="label" color={color} numberOfLines={1} className="shrink">
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </Touchable>
  );
});
