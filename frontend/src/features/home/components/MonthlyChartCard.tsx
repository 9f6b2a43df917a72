import clsx from 'clsx';
import { dequal } from 'dequal';
import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { Card, CardHead, Divider, Text, Touchable } from '@/components/ui';
import { showEntries } from '@/features/entries';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { monthlyTotals, type MonthTotals } from '@bookkeeping/core/books';
import { formatDollars, formatMoney, monthName, shortMonthName } from '@bookkeeping/core/model';

const SERIES = [
  { type: 'income', label: 'Income', figure: 'income_cents', fill: 'bg-series-1' },
  { type: 'expense', label: 'Expenses', figure: 'expense_cents', fill: 'bg-caution' },
] as const;

/** Each month is a button, which a chart library's bars cannot be for a screen reader or a keyboard. */
export function MonthlyChartCard({ year }: { year: number }) {
  const books = useLedger('categories');
  const today = useToday();
  const months = useMemo(() => monthlyTotals(books, year, today), [books, year, today]);
  const [pointed, setPointed] = useState<number>();

  const latest = months.filter((month) => month.income_cents || month.expense_cents).at(-1);
  if (!latest) return null;
  const current = months.find(({ month }) => month === pointed) ?? latest;
  const peak = Math.max(1, ...months.flatMap((month) => SERIES.map(({ figure }) => month[figure])));

  return (
    <Card>
      <CardHead title="Month by month" icon="bar-chart-outline" />
      <View>
        <View className="flex-row items-end gap-2">
          <Text variant="caption">{formatDollars(peak)}</Text>
          <View className="h-px flex-1 bg-line" />
        </View>
        <View className="flex-row">
          {months.map((month) => (
            <MonthBars
              key={month.month}
              totals={month}
              peak={peak}
              isCurrent={month === current}
              onPoint={setPointed}
            />
          ))}
        </View>
      </View>
      <Divider />
      <View className="flex-row gap-3">
        {SERIES.map(({ type, label, figure, fill }) => (
          <Touchable
            key={type}
            className="min-h-11 flex-1 gap-0.5"
            onPress={() => showEntries({ type, ...current.range })}
          >
            <View className="flex-row items-center gap-1.5">
              <View className={clsx('h-2 w-2 rounded-full', fill)} />
              <Text variant="hint">{`${shortMonthName(current.month)} ${label.toLowerCase()}`}</Text>
            </View>
            <Text variant="amount">{formatMoney(current[figure])}</Text>
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

interface MonthBarsProps {
  totals: MonthTotals;
  peak: number;
  isCurrent: boolean;
  onPoint: (month: number) => void;
}

const MonthBars = memo(function MonthBars({ totals, peak, isCurrent, onPoint }: MonthBarsProps) {
  const name = monthName(totals.month);
  return (
    <Touchable
      aria-label={`${name}: ${formatMoney(totals.income_cents)} in, ${formatMoney(totals.expense_cents)} out`}
      className={clsx('flex-1 items-center gap-1 rounded-lg pb-1', isCurrent && 'bg-sunken')}
      onHoverIn={() => onPoint(totals.month)}
      onFocus={() => onPoint(totals.month)}
      onPress={() => showEntries(totals.range)}
    >
      <View className="h-32 w-3/4 flex-row items-end justify-center gap-0.5">
        {SERIES.map(({ figure, fill }) => (
          <View
            key={figure}
            className={clsx(
              'min-h-0.5 max-w-3.5 flex-1 rounded-t',
              totals[figure] > 0 ? fill : 'bg-line',
            )}
            style={{ height: `${(100 * Math.max(totals[figure], 0)) / peak}%` }}
          />
        ))}
      </View>
      <Text variant="caption" color={isCurrent ? 'ink' : 'muted'}>
        {name[0]}
      </Text>
    </Touchable>
  );
}, dequal);
