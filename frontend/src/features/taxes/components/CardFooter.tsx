import { View } from 'react-native';

import { Button, Divider, Text } from '@/components/ui';

interface CardFooterProps {
  note: string;
  label: string;
  onPress: () => void;
}

/** A note and a small button, under a divider. */
export function CardFooter({ note, label, onPress }: CardFooterProps) {
  return (
    <>
      <Divider />
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <Text variant="hint" className="shrink grow basis-[45%]">
          {note}
        </Text>
        <Button small variant="tinted" label={label} onPress={onPress} />
      </View>
    </>
  );
}
