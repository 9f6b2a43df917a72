import { View } from 'react-native';

import { useRoomForText } from '@/theme/use-theme';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text, type TextColor } from './Text';

interface MetricCardProps {
  label: string;
  value: string;
  hint?: string;
  icon?: IconName;
  color?: TextColor;
  onPress?: () => void;
}

/** One figure. Put several in a `MetricRow`. */
export function MetricCard({ label, value, hint, icon, color, onPress }: MetricCardProps) {
  return (
    <View className="flex-1" style={useRoomForText(150)}>
      <Card
        accessible
        role={onPress ? 'button' : 'group'}
        aria-label={`${label}: ${value}`}
        onPress={onPress}
        className="grow"
      >
        <View className="gap-1">
          <View className="flex-row items-center gap-1.5">
            {icon && <Icon name={icon} size={14} color={color} />}
            <Text variant="eyebrow" className="shrink">
              {label}
            </Text>
          </View>
          <Text variant="metric" color={color} numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          {hint ? <Text variant="hint">{hint}</Text> : null}
        </View>
      </Card>
    </View>
  );
}

export function MetricRow({ children }: { children: React.ReactNode }) {
  return <View className="flex-row flex-wrap gap-3">{children}</View>;
}
