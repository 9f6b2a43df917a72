import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button, Card, Text } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import {
  answerQuestion,
  describeQuestion,
  type AnswerWords,
  type Question,
} from '@bookkeeping/core/books';

import { SideBySide } from './SideBySide';

interface QuestionCardProps {
  question: Question;
  /** Stands above the question. */
  head?: ReactNode;
  disabled?: boolean;
  onAnswered?: () => void;
}

export function QuestionCard({ question, head, disabled, onAnswered }: QuestionCardProps) {
  const save = useSave();
  const { title, reason, meanwhile, halves, yes, no } = describeQuestion(question);

  const answering = (same: boolean, { label, done }: AnswerWords) => ({
    label,
    onPress: async () => (await save(answerQuestion(question, same), done)) && onAnswered?.(),
  });
  const correcting = {
    label: 'See the invoice',
    onPress: () => router.push(`/invoices/${question.right[0]?.id}`),
  };
  // Neither answer is the louder one, since only the user knows.
  const look = {
    small: true,
    disabled,
    variant: 'tinted',
    className: 'grow basis-[130px]',
  } as const;

  return (
    <Card role="group" aria-label={title}>
      {head}
      <View className="gap-1">
        <Text variant="heading" level={2}>
          {title}
        </Text>
        <Text color="muted">{reason}</Text>
      </View>
      <SideBySide halves={halves} />
      <View className="flex-row flex-wrap gap-2">
        <Button {...look} {...answering(true, yes)} />
        <Button {...look} {...(no ? answering(false, no) : correcting)} />
      </View>
      <Text variant="hint">{meanwhile}</Text>
    </Card>
  );
}
