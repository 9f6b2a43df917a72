import { Image } from 'expo-image';
import { ActivityIndicator } from 'react-native';

import { Button, Card, ProgressBar, Text } from '@/components/ui';
import type { RecognitionProgress } from '@/services/text-recognition/types';

const STAGES = {
  downloading: 'Getting ready for your first scan…',
  reading: 'Reading the receipt…',
};

interface ReadingCardProps {
  uri: string;
  progress?: RecognitionProgress;
  onCancel: () => void;
}

export function ReadingCard({ uri, progress, onCancel }: ReadingCardProps) {
  const label = STAGES[progress?.stage ?? 'reading'];
  return (
    <Card>
      <Image source={{ uri }} alt="The receipt" contentFit="contain" style={{ height: 320 }} />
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
