import clsx from 'clsx';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  Card,
  CardHead,
  Icon,
  memoPressable,
  Text,
  Touchable,
  type IconName,
} from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { spendingByCategory } from '@bookkeeping/core/books';
import { formatMoney, sumOf, yearToDate } from '@bookkeeping/core/model';

import { showEntries } from '../navigation';

const TOP_FILLS = ['bg-series-1', 'bg-series-2', 'bg-series-3', 'bg-series-4'];
const REST_FILL = 'bg-series-rest';

export function TopCategoriesCard({ year }: { year: number }) {
  const books = useLedger('categories');
  const today = useToday();
  const range = useMemo(() => yearToDate(year, today), [year, today]);
  const spending = useMemo(() => spendingByCategory(books, range), [books, range]);
  const [isExpanded, setExpanded] = useState(false);
  if (spending.length === 0) return null;

  const listed = isExpanded ? spending : spending.slice(0, TOP_FILLS.length);
  const rest = spending.slice(listed.length);
  const fillAt = (index: number) => TOP_FILLS[index] ?? REST_FILL;

  return (
    <Card>
      <CardHead
        title="Top categories"
        hint="Where the business money went"
        icon="pie-chart-outline"
      />
      <View className="h-3 flex-row overflow-hidden rounded-full bg-sunken">
        {spending.map(({ id, cents }, index) => (
          <View key={id} className={fillAt(index)} style={{ flexGrow: Math.max(cents, 0) }} />
        ))}
      </View>
      <View className="-mx-2">
        {listed.map(({ id, name, cents }, index) => (
          <CategoryLine
            key={id}
            name={name}
            cents={cents}
            fill={fillAt(index)}
            icon="chevron-forward"
            onPress={() => showEntries({ category: id, ...range })}
          />
        ))}
        {rest.length > 0 && (
          <CategoryLine
            name={`Other (${rest.length})`}
            cents={sumOf(rest, ({ cents }) => cents)}
            fill={REST_FILL}
            icon="chevron-down"
            onPress={() => setExpanded(true)}
          />
        )}
      </View>
    </Card>
  );
}

interface CategoryLineProps {
  name: string;
  cents: number;
  fill: string;
  icon: IconName;
  onPress: () => void;
}

const CategoryLine = memoPressable(function CategoryLine({
  name,
  cents,
  fill,
  icon,
  onPress,
}: CategoryLineProps) {
  return (
    <Touchable
      aria-label={`${name}: ${formatMoney(cents)}`}
      className="min-h-11 flex-row items-center gap-2.5 rounded-field px-2 hover:bg-page"
      onPress={onPress}
    >
      <View className={clsx('h-2.5 w-2.5 rounded-full', fill)} />
      <Text className="flex-1">{name}</Text>
      <Text variant="amount">{formatMoney(cents)}</Text>
      <Icon name={icon} size={14} color="faint" />
    </Touchable>
  );
});
