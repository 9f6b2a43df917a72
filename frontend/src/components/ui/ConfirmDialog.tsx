import { View } from 'react-native';

import { FLOATING_SHADOW } from '@/theme/palette';

import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For a step that destroys nothing; its button is blue instead of red. */
  harmless?: boolean;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  harmless,
  onAnswer,
}: Question & { onAnswer: (confirmed: boolean) => void }) {
  return (
    <Overlay label={title} onClose={() => onAnswer(false)}>
      <View pointerEvents="box-none" className="flex-1 items-center justify-center p-6">
        <View
          testID="confirm-dialog"
          className="w-full max-w-[400px] gap-2 rounded-sheet bg-card p-6"
          style={FLOATING_SHADOW}
        >
          <Text variant="heading" level={2} className="text-center">
            {title}
          </Text>
          <Text color="muted" className="text-center">
            {message}
          </Text>
          <View className="flex-row flex-wrap gap-3 pt-3">
            <Button
              label={cancelLabel}
              variant="neutral"
              className="flex-auto"
              onPress={() => onAnswer(false)}
            />
            <Button
              label={confirmLabel}
              variant={harmless ? 'primary' : 'danger'}
              className="flex-auto"
              onPress={() => onAnswer(true)}
            />
          </View>
        </View>
      </View>
    </Overlay>
  );
}
