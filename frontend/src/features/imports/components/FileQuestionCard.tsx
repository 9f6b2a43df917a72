import { View } from 'react-native';

import { Button, Card, Steady, Text } from '@/components/ui';
import type { ReadBatchFile, Reply } from '@bookkeeping/core/books/batch';

interface FileQuestionCardProps {
  file: ReadBatchFile;
  onReply: (reply: Reply) => void;
  onLeaveOut: () => void;
}

/** Asks the first of what a file does not say for sure. */
export function FileQuestionCard({ file, onReply, onLeaveOut }: FileQuestionCardProps) {
  const [question] = file.read.questions;
  if (!question) return null;

  return (
    <Steady watch={`${file.id} ${question.about}`}>
      <Card form>
        <View className="gap-1" aria-live="polite">
          <Text variant="hint" numberOfLines={1}>
            {file.name}
          </Text>
          <Text variant="heading" level={2}>
            {question.text}
          </Text>
        </View>
        <View className="rounded-field bg-sunken px-4 py-3">
          <Text variant="value">{question.example}</Text>
        </View>
        <View className="flex-row flex-wrap gap-2">
          {question.options.map((option) => (
            <Button
              key={option.label}
              variant="tinted"
              className="max-w-full flex-auto"
              label={option.label}
              onPress={() => onReply({ to: file, option })}
            />
          ))}
        </View>
        <Button small variant="plain" label="Leave this file out" onPress={onLeaveOut} />
      </Card>
    </Steady>
  );
}
