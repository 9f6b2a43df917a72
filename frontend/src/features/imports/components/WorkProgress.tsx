import { View } from 'react-native';

import { ProgressBar, Text } from '@/components/ui';

/** As high as a button, whose place it takes. */
export function WorkProgress({ label, share }: { label: string; share: number }) {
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
