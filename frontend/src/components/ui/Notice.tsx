import clsx from 'clsx';
import { View } from 'react-native';

import { useRoomForText } from '@/theme/use-theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

const ICONS: Record<Tone, IconName> = {
  brand: 'information-circle',
  neutral: 'information-circle-outline',
  positive: 'checkmark-circle',
  caution: 'warning',
  negative: 'alert-circle',
};

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: Tone;
  icon?: IconName;
  action?: ButtonProps;
}

/** A message in the flow of a page. A negative one is announced to screen readers. */
export function Notice({ title, message, tone = 'brand', icon, action }: NoticeProps) {
  const room = useRoomForText(170);
  const { tint, ink } = TONES[tone];
  return (
    <View
      role={tone === 'negative' ? 'alert' : undefined}
      className={clsx(
        'flex-row flex-wrap items-center justify-end gap-x-3 gap-y-2 rounded-row px-4 py-3',
        tint,
      )}
    >
      <View className="flex-1 flex-row items-center gap-3" style={room}>
        <Icon name={icon ?? ICONS[tone]} color={ink} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text variant="label" color="ink">
              {title}
            </Text>
          ) : null}
          {message ? (
            <Text variant={title ? 'hint' : 'body'} color="label">
              {message}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button small variant="secondary" {...action} />}
    </View>
  );
}
