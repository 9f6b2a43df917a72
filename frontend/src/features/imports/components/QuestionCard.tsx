import { View } from 'react-native';

import { Field } from '@/components/form';
import { Button, Card, Text } from '@/components/ui';
import type { Answers, FileQuestion } from '@bookkeeping/core/files/statements';

interface QuestionCardProps {
  question: FileQuestion;
  onAnswer: (answer: Answers) => void;
}

/** Asks about what a file does not say for sure. */
export function QuestionCard({
  question: { text, example, options },
  onAnswer,
}: QuestionCardProps) {
  return (
    <Card>
      <Field label={text}>
        <Text>{example}</Text>
        <View className="flex-row flex-wrap gap-2">
          {options.map(({ label, answer }) => (
            <Button
              key={label}
              variant="tinted"
              className="max-w-full flex-auto"
              label={label}
              onPress={() => onAnswer(answer)}
            />
          ))}
        </View>
      </Field>
    </Card>
  );
}
