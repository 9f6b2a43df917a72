import { useMemo } from 'react';

import { MetricCard, MetricRow } from '@/components/ui';
import { showEntries } from '@/features/entries';
import { useWorksheet } from '@/features/taxes';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { profitOf, unfiledMoney } from '@bookkeeping/core/books';
import { formatMoney, yearToDate, type EntryType } from '@bookkeeping/core/model';

export function YearTotals({ year }: { year: number }) {
  const books = useLedger();
  const today = useToday();
  const totals = useWorksheet(year).to_date;
  const unfiled = useMemo(
    () => unfiledMoney(books, yearToDate(year, today)).out_cents,
    [books, year, today],
  );
  const profit = profitOf(totals);
  const net = totals.net_cents;
  const profitHint = net === profit ? 'Income less expenses' : `${formatMoney(net)} counts for tax`;
  const openEntries = (type?: EntryType) => () => showEntries({ ...yearToDate(year, today), type });

  return (
    <MetricRow>
      <MetricCard
        label="Income"
        icon="arrow-down"
        color="positive"
        value={formatMoney(totals.income_cents)}
        hint={`In ${year}`}
        onPress={openEntries('income')}
      />
      <MetricCard
        label="Expenses"
        icon="arrow-up"
        value={formatMoney(totals.expense_cents)}
        hint={unfiled > 0 ? `${formatMoney(unfiled)} more is not filed yet` : 'Business share'}
        onPress={openEntries('expense')}
      />
      <MetricCard
        label="Profit"
        icon="trending-up"
        color={profit < 0 ? 'negative' : undefined}
        value={formatMoney(profit)}
        hint={unfiled > 0 ? `Before ${formatMoney(unfiled)} of unfiled spending` : profitHint}
        onPress={openEntries()}
      />
    </MetricRow>
  );
}
