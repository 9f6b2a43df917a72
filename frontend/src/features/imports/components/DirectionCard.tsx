import { Field } from '@/components/form';
import { Card, Segmented, Text } from '@/components/ui';
import type { StatementRow } from '@bookkeeping/core/files/statements';
import { formatDay, formatMoney } from '@bookkeeping/core/model';

const DIRECTIONS = [
  { value: true, label: 'I received it' },
  { value: false, label: 'I spent it' },
];

interface DirectionCardProps {
  row: StatementRow;
  isAnswered: boolean;
  onAnswer: (isIn: boolean) => void;
}

/** Asks about one row, where a file does not say which way its money goes. */
export function DirectionCard({ row, isAnswered, onAnswer }: DirectionCardProps) {
  const amount = formatMoney(Math.abs(row.amount_cents));
  return (
    <Card>
      <Field
        label={`Did you receive or spend this ${amount}?`}
        hint="The file does not say. Your answer settles all of its rows."
      >
        <Text>{[row.description, formatDay(row.date)].filter(Boolean).join(' · ')}</Text>
        <Segmented
          label="Received or spent"
          options={DIRECTIONS}
          value={isAnswered ? row.amount_cents > 0 : undefined}
          onChange={onAnswer}
        />
      </Field>
    </Card>
  );
}
