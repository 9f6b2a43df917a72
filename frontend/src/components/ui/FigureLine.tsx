import { memo } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from './Text';

interface FigureLineProps {
  label: string;
  value: string;
  hint?: string;
  /** For the line that the others add up to. */
  total?: boolean;
  color?: TextColor;
}

/** A line of a sum: its name at the left, its figure at the right. */
export const FigureLine = memo(function FigureLine({
  label,
  value,
  hint,
  total,
  color,
}: FigureLineProps) {
  return (
    <View className="flex-row flex-wrap items-start justify-end gap-x-4">
      <View className="shrink grow basis-[40%] gap-0.5">
        <Text variant={total ? 'strong' : 'body'}>{label}</Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </View>
      <Text variant={total ? 'amount' : 'body'} color={color ?? 'ink'} tabular>
        {value}
      </Text>
    </View>
  );
});
