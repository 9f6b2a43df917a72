import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import type { Tone } from './tones';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The buttons that fix it. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, tone, children }: EmptyStateProps) {
  return (
    <Card>
      <View className="items-center gap-2 py-5">
        <IconTile name={icon} tone={tone} large />
        <Text variant="heading" level={2} className="pt-2 text-center">
          {title}
        </Text>
        <Text color="muted" className="max-w-[380px] text-center">
          {message}
        </Text>
        {children ? (
          <View className="justify-center gap-2 self-stretch pt-3 md:flex-row md:flex-wrap">
            {children}
          </View>
        ) : null}
      </View>
    </Card>
  );
}
