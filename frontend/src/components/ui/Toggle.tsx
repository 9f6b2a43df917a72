import { Switch, View } from 'react-native';

import { useColors } from '@/theme/use-theme';

import { Text } from './Text';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({ label, hint, value, onChange }: ToggleProps) {
  const colors = useColors();
  return (
    <View className="min-h-11 flex-row items-center gap-4">
      <View className="flex-1 gap-0.5">
        <Text variant="label">{label}</Text>
        {hint ? <Text variant="hint">{hint}</Text> : null}
      </View>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        trackColor={{ false: colors.faint, true: colors.brand }}
        thumbColor={colors['on-brand']}
        // The web's switch takes its "on" colour from a property of its own.
        {...{ activeThumbColor: colors['on-brand'] }}
      />
    </View>
  );
}
