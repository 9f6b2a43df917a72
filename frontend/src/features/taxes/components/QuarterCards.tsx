import { View } from 'react-native';

import { Badge, Card, Divider, FigureLine, SectionLabel, Text, type Tone } from '@/components/ui';
import { formatDay, formatMoney } from '@bookkeeping/core/model';
import {
  STATUS_LABELS,
  type QuarterLine,
  type QuarterStatus,
  type Worksheet,
} from '@bookkeeping/core/tax';

const STATUS_TONES: Record<QuarterStatus, Tone> = {
  nothing_due: 'neutral',
  paid: 'positive',
  late: 'negative',
  carried: 'neutral',
  due: 'brand',
  upcoming: 'neutral',
};

function QuarterCard({ line }: { line: QuarterLine }) {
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
        <Badge label={STATUS_LABELS[line.status]} tone={STATUS_TONES[line.status]} />
      </View>
      <Divider />
      <View className="gap-1">
        <FigureLine label="Estimate" value={formatMoney(line.estimate_cents)} />
        <FigureLine label="Paid" value={formatMoney(line.paid_cents)} />
        <FigureLine
          total
          label="Remaining"
          value={formatMoney(line.remaining_cents)}
          color={line.status === 'late' ? 'negative' : 'ink'}
        />
        {line.carried_cents > 0 && (
          <Text variant="hint">
            Includes {formatMoney(line.carried_cents)} from earlier quarters
          </Text>
        )}
        {line.covered_cents > 0 && (
          <Text variant="hint">
            {formatMoney(line.covered_cents)} is covered by your other payments
          </Text>
        )}
      </View>
    </Card>
  );
}

export function QuarterCards({ worksheet }: { worksheet: Worksheet }) {
  return (
    <View className="gap-2">
      <SectionLabel>{`Four payments for ${worksheet.year}`}</SectionLabel>
      <View className="flex-row flex-wrap gap-3">
        {worksheet.quarters.map((line) => (
          <QuarterCard key={line.quarter} line={line} />
        ))}
      </View>
    </View>
  );
}
