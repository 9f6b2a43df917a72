import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { useWindowTitle } from '@/services/window';

interface AuthStepProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function AuthStep({ title, subtitle, children }: AuthStepProps) {
  useWindowTitle(title);
  return (
    <>
      <View className="gap-1">
        <Text variant="title" level={1}>
          {title}
        </Text>
        <Text color="muted">{subtitle}</Text>
      </View>
      <Card form>{children}</Card>
    </>
  );
}
