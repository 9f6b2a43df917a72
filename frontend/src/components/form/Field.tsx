import clsx from 'clsx';
import { useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { useReveal } from '@/services/keyboard';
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

interface FieldProps extends FieldFrame {
  error?: string;
  /** A refused form focuses its first wrong field. For a control that takes no focus, this scrolls to it. */
  ref?: Ref<{ focus: () => void }>;
  children: ReactNode;
}

/** A label above a control, and its error or hint beneath. */
export function Field({ label, hint, doubtful, inRow, error, ref, children }: FieldProps) {
  const frame = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({ focus: () => reveal(frame.current) }), [reveal]);
  const room = useRoomForText(140);
  return (
    <View
      ref={frame}
      collapsable={false}
      className={clsx('gap-1.5', inRow && 'flex-1')}
      style={inRow && room}
    >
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
