import { View } from 'react-native';

import { Card, Divider, FigureLine, SectionLabel, Text } from '@/components/ui';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import {
  ownPartOf,
  quarterNote,
  taxingState,
  type QuarterLine,
  type Worksheet,
} from '@bookkeeping/core/tax';

import { StatusBadge } from './StatusBadge';

function Figures({ line }: { line: QuarterLine }) {
  const { settled, open } = ownPartOf(line);
  const note = quarterNote(line);
  return (
    <>
      <Divider />
      <View className="gap-1">
        <FigureLine label="Estimate" value={formatMoney(line.estimate_cents)} />
        <FigureLine label="Paid" value={formatMoney(settled)} />
        <FigureLine
          total
          label="Remaining"
          value={formatMoney(open)}
          color={line.status === 'late' ? 'negative' : 'ink'}
        />
        {note ? <Text variant="hint">{note}</Text> : null}
      </View>
    </>
  );
}

function QuarterCard({ line, owesNothing }: { line: QuarterLine; owesNothing: boolean }) {
  const name = `Quarter ${line.quarter}`;
  return (
    <Card
      role="group"
      aria-label={name}
      className="grow basis-[210px] md:basis-[45%] min-[1240px]:basis-0"
    >
      <View className="flex-row flex-wrap items-start justify-between gap-2">
        <View className="shrink">
          <Text variant="strong" level={3}>
            {name}
          </Text>
          <Text variant="hint">Due {formatDay(line.due_date)}</Text>
        </View>
        <StatusBadge status={line.status} />
      </View>
      {!owesNothing && <Figures line={line} />}
      {owesNothing && line.paid_cents > 0 && (
        <Text variant="hint">
          You paid {formatMoney(line.paid_cents)}, though the estimate asks for nothing.
        </Text>
      )}
    </Card>
  );
}

export function QuarterCards({ worksheet }: { worksheet: Worksheet }) {
  // With a refund or a loss, every figure would be zero.
  const owesNothing = worksheet.in_use && worksheet.payable_cents === 0;
  return (
    <View className="gap-2">
      <SectionLabel>{`Four ${taxingState(worksheet) ? 'federal ' : ''}payments for ${worksheet.year}`}</SectionLabel>
      <View className="flex-row flex-wrap gap-3">
        {worksheet.quarters.map((line) => (
          <QuarterCard key={line.quarter} line={line} owesNothing={owesNothing} />
        ))}
      </View>
    </View>
  );
}
