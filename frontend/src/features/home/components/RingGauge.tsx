import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '@/components/ui';
import { useColors } from '@/theme/use-theme';

const SIZE = 80;
const STROKE = 8;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

interface RingGaugeProps {
  percent: number | null;
  /** The part that is done; what lies beyond it is only planned, and drawn paler. */
  donePercent?: number;
}

export const formatPercent = (percent: number | null) => (percent === null ? '—' : `${percent}%`);

export function RingGauge({ percent, donePercent }: RingGaugeProps) {
  const colors = useColors();
  const arcs = [
    { color: colors.sunken, length: 100 },
    { color: colors['series-3'], length: percent ?? 0 },
    { color: colors.brand, length: donePercent ?? percent ?? 0 },
  ];
  return (
    <View className="items-center justify-center">
      <Svg width={SIZE} height={SIZE} style={{ transform: [{ rotate: '-90deg' }] }} aria-hidden>
        {arcs
          .filter(({ length }) => length > 0)
          .map(({ color, length }) => (
            <Circle
              key={color}
              cx={SIZE / 2}
              cy={SIZE / 2}
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={STROKE}
              strokeLinecap="round"
              strokeDasharray={[(LENGTH * length) / 100, LENGTH]}
            />
          ))}
      </Svg>
      <Text variant="amount" className="absolute" maxFontSizeMultiplier={1.3}>
        {formatPercent(percent)}
      </Text>
    </View>
  );
}
