import { router } from 'expo-router';
import { useMemo } from 'react';

import { Button, EmptyState, Screen, YearSwitcher } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { accountYears, gapsIn } from '@bookkeeping/core/books';

import { AccountCard } from '../components/AccountCard';

const importing = { label: 'Import a statement', onPress: () => router.push('/import') };

export function AccountsScreen() {
  const { ledger } = useLedger();
  const [year] = useViewedYear();
  const today = useToday();
  const accounts = useMemo(
    () =>
      accountYears(ledger, year, today).map((one) => ({ ...one, gaps: gapsIn(ledger, one, year) })),
    [ledger, year, today],
  );

  return (
    <Screen
      eyebrow="Your books"
      title="Accounts"
      subtitle="Your statements, month by month."
      back="/entries"
      actions={accounts.length > 0 && <YearSwitcher />}
    >
      {accounts.map((one) => (
        <AccountCard key={one.account.id} year={year} {...one} />
      ))}
      {accounts.length > 0 ? (
        <Button
          {...importing}
          icon="download-outline"
          variant="secondary"
          className="md:self-start"
        />
      ) : (
        <EmptyState
          icon="wallet-outline"
          title="No accounts yet"
          message="Each bank, card or processor shows here once you import a statement from it."
        >
          <Button {...importing} />
        </EmptyState>
      )}
    </Screen>
  );
}
