import { useMemo } from 'react';
import { View } from 'react-native';

import { Text, type TextColor } from '@/components/ui';
import { profitOf, unfiledMoney } from '@bookkeeping/core/books';
import { countEntries, formatMoney } from '@bookkeeping/core/model';

import type { Listing } from '../../hooks/use-listing';

export function ShownTotals({ listing: { totals, entries } }: { listing: Listing }) {
  const unfiled = useMemo(
    () => unfiledMoney({ ledger: { rows: entries } }, {}).out_cents,
    [entries],
  );
  const note =
    unfiled > 0
      ? `before ${formatMoney(unfiled)} of unfiled spending`
      : 'totals count business money only';
  return (
    <View className="gap-x-4 gap-y-1.5 rounded-row border border-line bg-card px-4 py-3 lg:flex-row lg:items-center">
      <View className="flex-row flex-wrap justify-between gap-x-3 lg:flex-1 lg:justify-start lg:gap-x-12">
        <Total label="Income" cents={totals.income_cents} color="positive" />
        <Total label="Expenses" cents={totals.expense_cents} />
        <Total label="Profit" cents={profitOf(totals)} />
      </View>
      <Text variant="hint">
        {countEntries(entries.length)} · {note}
      </Text>
    </View>
  );
}

function Total({ label, cents, color }: { label: string; cents: number; color?: TextColor }) {
  const figure = formatMoney(cents);
  return (
    <View accessible role="group" aria-label={`${label} shown: ${figure}`} className="gap-0.5">
      <Text variant="eyebrow">{label}</Text>
      <Text variant="amount" color={color} className="lg:text-[20px] lg:leading-[26px]">
        {figure}
      </Text>
    </View>
  );
}
