import clsx from 'clsx';
import { View } from 'react-native';

import { Card, Text } from '@/components/ui';
import { formatMoney } from '@bookkeeping/core/model';
import { breakdownOf, STEP_SIGNS, type BreakdownLine, type Worksheet } from '@bookkeeping/core/tax';

const FIGURE_COLUMN = 'min-w-[92px] text-right';

function Line({ line, columns }: { line: BreakdownLine; columns: string[] }) {
  const isResult = line.step === 'result';
  return (
    <View
      role="group"
      aria-label={line.label}
      className={clsx('gap-0.5', isResult && 'border-t border-line pt-3')}
    >
      <View className="flex-row flex-wrap justify-end gap-x-2">
        <Text variant={isResult ? 'strong' : 'body'} color="ink" className="shrink grow basis-1/3">
          {line.label}
        </Text>
        {line.cents.map((cents, index) => (
          <Text
            key={index}
            tabular
            variant={isResult ? 'amount' : 'body'}
            color="ink"
            accessibilityHint={columns[index]}
            className={FIGURE_COLUMN}
          >
            {STEP_SIGNS[line.step] + formatMoney(cents)}
          </Text>
        ))}
      </View>
      {line.explanation ? (
        <Text variant="hint" className="max-w-[400px]">
          {line.explanation}
        </Text>
      ) : null}
    </View>
  );
}

export function Breakdown({ worksheet }: { worksheet: Worksheet }) {
  return breakdownOf(worksheet).map(({ title, columns, lines }) => (
    <Card key={title} role="group" aria-label={title}>
      <View className="flex-row items-center gap-2">
        <Text variant="eyebrow" level={3} className="flex-1">
          {title}
        </Text>
        {columns.map((column) => (
          <Text key={column} variant="caption" className={FIGURE_COLUMN}>
            {column}
          </Text>
        ))}
      </View>
      {lines.map((line, index) => (
        <Line key={index} line={line} columns={columns} />
      ))}
    </Card>
  ));
}
