import { View } from 'react-native';

import { Button, optionsOf } from '@/components/ui';

interface WayChoiceProps<Way extends string> {
  label: string;
  ways: Record<Way, string>;
  /** Null while the larger counts, since the user has not chosen. */
  chosen: Way | null;
  onChoose: (way: Way) => void;
}

/** The ways to work out one deduction. */
export function WayChoice<Way extends string>({
  label,
  ways,
  chosen,
  onChoose,
}: WayChoiceProps<Way>) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {optionsOf(ways).map((way) => (
        <Button
          key={way.value}
          small
          role="radio"
          aria-checked={way.value === chosen}
          label={way.label}
          icon={way.value === chosen ? 'checkmark' : undefined}
          variant={way.value === chosen ? 'tinted' : 'secondary'}
          onPress={() => onChoose(way.value)}
        />
      ))}
    </View>
  );
}
