import { useState } from 'react';
import { View } from 'react-native';

import { Button, Steady, Text } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { questionsWithin } from '@bookkeeping/core/books';
import { formatCount, type DayRange } from '@bookkeeping/core/model';

import { QuestionCard } from './QuestionCard';

/** The open questions one at a time, the largest first. It is nothing while there are none. */
export function OpenQuestions({ range = {} }: { range?: DayRange }) {
  const questions = questionsWithin(useLedger().ledger, range);
  const [skipped, setSkipped] = useState(0);
  const at = skipped < questions.length ? skipped : 0;
  const question = questions[at];
  if (!question) return null;

  const head = questions.length > 1 && (
    <View className="-my-3 -mr-3 flex-row items-center justify-between">
      <Text variant="eyebrow" aria-live="polite">
        Question {at + 1} of {formatCount(questions.length)}
      </Text>
      <Button
        small
        variant="plain"
        label="Skip"
        aria-label="Skip this question"
        onPress={() => setSkipped(at + 1)}
      />
    </View>
  );
  return (
    <Steady watch={question.id}>
      <QuestionCard question={question} head={head} />
    </Steady>
  );
}
