import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, CardHead, Text } from '@/components/ui';
import { useColors } from '@/theme/use-theme';
import { formatDollars, monthName, monthOf } from '@bookkeeping/core/model';
import type { MonthPoint } from '@bookkeeping/core/tax';

const HEIGHT = 156;
/** Half a label's height, which the lines keep clear of the top and the bottom. */
const EDGE = 8;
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

/** The two lines, each month in the middle of its own column, from zero up to `top` cents. */
function Lines({ months, top }: { months: MonthPoint[]; top: number }) {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const x = (index: number) => (width * (index + 0.5)) / months.length;
  const y = (cents: number) => EDGE + (HEIGHT - 2 * EDGE) * (1 - Math.max(cents, 0) / top);
  // The last step, of no length, makes a dot of a line that has only one month.
  const through = (figure: 'built_up_cents' | 'paid_cents') =>
    `M${months.map((point, index) => `${x(index)} ${y(point[figure])}`).join('L')}h0`;

  return (
    <View
      className="absolute inset-y-0 left-14 right-0"
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Svg
        width={width}
        height={HEIGHT}
        fill="none"
        strokeWidth={months.length > 1 ? 3 : 8}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={through('built_up_cents')} stroke={colors.brand} />
        <Path d={through('paid_cents')} stroke={colors.positive} />
      </Svg>
    </View>
  );
}

export function BuildUpChart({ months }: { months: MonthPoint[] }) {
  const colors = useColors();
  const last = months.at(-1);
  const peak = Math.max(0, ...months.flatMap((point) => [point.built_up_cents, point.paid_cents]));
  if (!last || peak === 0) return null;

  const builtUp = `Built up ${formatDollars(last.built_up_cents)}`;
  const paid = `Paid ${formatDollars(last.paid_cents)}`;
  const step = roundUp(peak / SECTIONS);
  const levels = Array.from({ length: SECTIONS + 1 }, (_, index) => step * (SECTIONS - index));

  return (
    <Card>
      <CardHead
        title="Federal tax built up and paid"
        hint="Tax builds up as you earn. The gap is still to pay."
      />
      <View accessible role="img" aria-label={`Tax by month. ${builtUp}. ${paid}.`}>
        <View className="justify-between" style={{ height: HEIGHT }}>
          {levels.map((cents) => (
            <View key={cents} className="h-4 flex-row items-center">
              <Text variant="caption" className="min-w-14" allowFontScaling={false}>
                {formatDollars(cents)}
              </Text>
              <View className="h-px flex-1 bg-line" />
            </View>
          ))}
          <Lines months={months} top={step * SECTIONS} />
        </View>
        <View className="flex-row pl-14">
          {months.map(({ month }) => (
            <Text key={month} variant="caption" className="flex-1 text-center">
              {monthName(monthOf(month)).charAt(0)}
            </Text>
          ))}
        </View>
      </View>
      <View className="flex-row flex-wrap gap-x-4 gap-y-1">
        <Key color={colors.brand} label={builtUp} />
        <Key color={colors.positive} label={paid} />
      </View>
    </Card>
  );
}
