import { View } from 'react-native';

import type { ColorName } from '@/theme/palette';
import { useColors } from '@/theme/use-theme';

interface ProgressBarProps {
  /** Its accessible name. */
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
}

export function ProgressBar({ label, share, color = 'brand' }: ProgressBarProps) {
  const percent = Math.round(Math.min(Math.max(share, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-sunken"
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${percent}%`, backgroundColor: useColors()[color] }}
      />
    </View>
  );
}
