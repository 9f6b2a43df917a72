import { router } from 'expo-router';
import { View } from 'react-native';

import { Button, Column, Columns, EmptyState, Screen, YearSwitcher } from '@/components/ui';
import { PlanBanner } from '@/features/billing';
import { TopCategoriesCard } from '@/features/entries';
import { OverdueNotice, StuckRepeatsNotice } from '@/features/invoices';
import { SyncStatus, UnkeptWorkNotice } from '@/features/sync';
import { NextPaymentCard } from '@/features/taxes';
import { ConfirmEmailNotice } from '@/features/user-account';
import { useFromBooks } from '@/hooks/use-books';
import { ledgerIn } from '@/hooks/use-ledger';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useHasColumns, useIsWide } from '@/theme/use-theme';

import { HealthCard } from '../components/HealthCard';
import { MonthlyChartCard } from '../components/MonthlyChartCard';
import { QuickAdd } from '../components/QuickAdd';
import { YearNotice } from '../components/YearNotice';
import { YearTotals } from '../components/YearTotals';

function greetingAt(hour: number) {
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export function HomeScreen() {
  const [year] = useViewedYear();
  const hasEntries = useFromBooks((store) => ledgerIn(store).rows.length > 0);
  const isWide = useIsWide();
  const hasColumns = useHasColumns();

  return (
    <Screen eyebrow={greetingAt(new Date().getHours())} title="Overview" actions={<YearSwitcher />}>
      {!isWide && (
        <View className="-my-3">
          <SyncStatus />
        </View>
      )}
      <UnkeptWorkNotice />
      <Columns>
        <Column main>
          <NextPaymentCard hasEntries={hasEntries} />
          {!hasEntries && <FirstEntryPrompt />}
          {!hasColumns && <QuickAdd />}
          <ConfirmEmailNotice />
          <YearTotals year={year} />
          <YearNotice />
          {hasEntries && hasColumns && <MonthlyChartCard year={year} />}
        </Column>
        <Column>
          {hasColumns && <QuickAdd />}
          <OverdueNotice />
          <StuckRepeatsNotice />
          <HealthCard year={year} />
          {hasEntries && !hasColumns && <MonthlyChartCard year={year} />}
          {hasEntries && <TopCategoriesCard year={year} />}
          <PlanBanner />
        </Column>
      </Columns>
    </Screen>
  );
}

function FirstEntryPrompt() {
  return (
    <EmptyState
      icon="wallet-outline"
      title="Add your first entry"
      message="Log money in or out, or bring in a whole statement. Your tax estimate follows from it."
    >
      <Button label="Add an entry" icon="add" onPress={() => router.push('/entries/new')} />
      <Button
        label="Import a statement"
        variant="secondary"
        onPress={() => router.push('/import')}
      />
    </EmptyState>
  );
}
