import { View } from 'react-native';

import type { Progress } from '@/hooks/use-progress';
import { FLOATING_SHADOW } from '@/theme/palette';

import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

/** As high as a button, whose place it can take. */
export function WorkProgress({ label, share }: Progress) {
  return (
    <View className="min-h-[52px] justify-center gap-2">
      <View className="flex-row justify-between">
        <Text variant="label">{label}</Text>
        <Text variant="label" color="muted">{`${Math.round(share * 100)}%`}</Text>
      </View>
      <ProgressBar label={label} share={share} />
    </View>
  );
}

/** Covers the screen, so that nothing is pressed twice while the books are being changed. */
export function WorkCover(progress: Progress) {
  return (
    <View className="absolute inset-0 items-center justify-center bg-scrim p-6">
      <View className="w-full max-w-[400px] rounded-sheet bg-card p-6" style={FLOATING_SHADOW}>
        <WorkProgress {...progress} />
      </View>
    </View>
  );
}
