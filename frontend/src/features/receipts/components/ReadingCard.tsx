import { ActivityIndicator } from 'react-native';

import { Button, Card, Picture, ProgressBar, Text } from '@/components/ui';
import type { RecognitionProgress } from '@/services/text-recognition/types';

export const STAGES = {
  downloading: 'Getting ready for your first scan…',
  reading: 'Reading the receipt…',
};

interface ReadingCardProps {
  /** Missing for a PDF. */
  uri?: string;
  progress?: RecognitionProgress;
  onCancel: () => void;
}

export function ReadingCard({ uri, progress, onCancel }: ReadingCardProps) {
  const label = STAGES[progress?.stage ?? 'reading'];
  return (
    <Card>
      {uri ? <Picture uri={uri} alt="The receipt" style={{ height: 320 }} /> : null}
      <Text variant="strong" aria-live="polite" className="text-center">
        {label}
      </Text>
      {progress ? (
        <ProgressBar label={label} share={progress.share} />
      ) : (
        <ActivityIndicator aria-label={label} />
      )}
      <Button label="Cancel" variant="neutral" onPress={onCancel} />
    </Card>
  );
}
