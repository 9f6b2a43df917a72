import { View } from 'react-native';

import { useViewedYear } from '@/hooks/use-viewed-year';

import { IconButton } from './Button';
import { Text } from './Text';

/** Moves the year that Home, Taxes, Reports and the other yearly screens share. */
export function YearSwitcher() {
  const [year, setYear, { first, last }] = useViewedYear();
  return (
    <View className="flex-row items-center rounded-field border border-line bg-card">
      <IconButton
        label="Previous year"
        icon="chevron-back"
        disabled={year <= first}
        onPress={() => setYear(year - 1)}
      />
      <Text variant="amount" aria-live="polite">
        {year}
      </Text>
      <IconButton
        label="Next year"
        icon="chevron-forward"
        disabled={year >= last}
        onPress={() => setYear(year + 1)}
      />
    </View>
  );
}
