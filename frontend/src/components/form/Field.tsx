import clsx from 'clsx';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useRoomForText } from '@/theme/use-theme';

import { Badge, Text } from '../ui';

export interface FieldFrame {
  label: string;
  hint?: string;
  /** Asks the user to check a value that the app filled in. */
  doubtful?: boolean;
  /** Shares a `FieldRow` with its neighbours. */
  inRow?: boolean;
}

/** A label above a control, and its error or hint beneath. */
export function Field({
  label,
  hint,
  doubtful,
  inRow,
  error,
  children,
}: FieldFrame & { error?: string; children: ReactNode }) {
  const room = useRoomForText(140);
  return (
    <View className={clsx('gap-1.5', inRow && 'flex-1')} style={inRow && room}>
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text variant="hint" color="negative" role="alert">
          {error}
        </Text>
      ) : null}
      {doubtful && !error && (
        <View className="flex-row">
          <Badge label="Check this" tone="caution" icon="eye-outline" />
        </View>
      )}
      {hint && !error ? <Text variant="hint">{hint}</Text> : null}
    </View>
  );
}

export function FieldRow({ children }: { children: ReactNode }) {
  return <View className="flex-row flex-wrap gap-x-3 gap-y-4">{children}</View>;
}
