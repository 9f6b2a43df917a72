import { lazy, Suspense, useState } from 'react';
import { View } from 'react-native';

import { Card, CardHead, Text } from '@/components/ui';
import { useColors } from '@/theme/use-theme';
import { formatDollars, monthName, monthOf } from '@bookkeeping/core/model';
import type { MonthPoint } from '@bookkeeping/core/tax';

const LineChart = lazy(async () => ({
  default: (await import('react-native-gifted-charts')).LineChart,
}));

const AXIS_WIDTH = 56;
const EDGE = 10;
const SECTIONS = 3;

/** The first round figure that is at least `cents`, so that the grid lines read well. */
function roundUp(cents: number): number {
  const unit = 10 ** Math.max(2, Math.floor(Math.log10(cents)));
  return Math.ceil(cents / unit) * unit;
}

function Key({ color, label }: { color: string; label: string }) {
  return (
    <View className="flex-row items-center gap-1.5">
      <View className="h-2.5 w-2.5 rounded-full" style={{ backgroundColor: color }} />
      <Text variant="label">{label}</Text>
    </View>
  );
}

export function BuildUpChart({ months }: { months: MonthPoint[] }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const last = months.at(-1);
  const top = Math.max(0, ...months.flatMap((point) => [point.built_up_cents, point.paid_cents]));
  if (!last || top === 0) return null;

  const builtUp = `Built up ${formatDollars(last.built_up_cents)}`;
  const paid = `Paid ${formatDollars(last.paid_cents)}`;
  const axisText = { color: colors.muted, fontSize: 11 };
  const plotWidth = width - AXIS_WIDTH - EDGE;

  return (
    <Card>
      <CardHead
        title="Federal tax built up and paid"
        hint="Tax builds up as you earn. The gap is still to pay."
      />
      <View
        accessible
        role="img"
        aria-label={`Tax by month. ${builtUp}. ${paid}.`}
        className="h-[180px] overflow-hidden"
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <Suspense>
            <LineChart
              key={`${width} ${months.length}`}
              data={months.map(({ month, built_up_cents }) => ({
                value: built_up_cents,
                label: monthName(monthOf(month)).charAt(0),
              }))}
              data2={months.map(({ paid_cents }) => ({ value: paid_cents }))}
              width={plotWidth}
              height={140}
              spacing={(plotWidth - 2 * EDGE) / Math.max(months.length - 1, 1)}
              initialSpacing={EDGE}
              endSpacing={0}
              disableScroll
              maxValue={roundUp(top / SECTIONS) * SECTIONS}
              noOfSections={SECTIONS}
              formatYLabel={(cents) => formatDollars(Math.round(Number(cents)))}
              yAxisLabelWidth={AXIS_WIDTH}
              yAxisThickness={0}
              yAxisTextStyle={axisText}
              xAxisLabelTextStyle={axisText}
              xAxisColor={colors.line}
              rulesType="solid"
              rulesColor={colors.line}
              thickness={3}
              hideDataPoints={months.length > 1}
              color1={colors.brand}
              color2={colors.positive}
              dataPointsColor1={colors.brand}
              dataPointsColor2={colors.positive}
            />
          </Suspense>
        )}
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Key color={colors.brand} label={builtUp} />
        <Key color={colors.positive} label={paid} />
      </View>
    </Card>
  );
}
