import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  FigureLine,
  IconButton,
  IconTile,
  Notice,
  Text,
  type IconName,
} from '@/components/ui';
import { showEntries } from '@/features/entries';
import {
  describeAccount,
  describeLooseEnd,
  type AccountYear,
  type LooseEnd,
} from '@bookkeeping/core/books';
import { formatDay, formatMoney, monthRange, type Account } from '@bookkeeping/core/model';

import { AccountSheet } from './AccountSheet';
import { MonthGrid } from './MonthGrid';
import { MonthSheet } from './MonthSheet';

const ICONS: Record<Account['kind'], IconName> = {
  bank: 'business-outline',
  card: 'card-outline',
  processor: 'storefront-outline',
  cash: 'cash-outline',
};

export function AccountCard({
  year,
  gaps,
  ...accountYear
}: AccountYear & { year: number; gaps: LooseEnd[] }) {
  const { account, months, balance, balanced } = accountYear;
  const [isManaging, setManaging] = useState(false);
  const [month, setMonth] = useState<number>();
  const lacksMonths = gaps.some(({ kind }) => kind === 'missing_months');
  const isWhole = months.includes('covered') && !lacksMonths;
  const isOwed = balance && account.kind === 'card' && balance.cents <= 0;

  function openMonth(chosen: number) {
    if (months[chosen - 1] === 'covered')
      showEntries({ account: account.id, ...monthRange(year, chosen) });
    else setMonth(chosen);
  }

  return (
    <Card role="group" aria-label={account.name}>
      <View className="flex-row items-center gap-3">
        <IconTile name={ICONS[account.kind]} tone={account.closed_on ? 'neutral' : 'brand'} />
        <View className="flex-1">
          <Text variant="heading" level={2}>
            {account.name}
          </Text>
          <Text variant="hint">{describeAccount(account)}</Text>
        </View>
        <IconButton
          label={`Manage ${account.name}`}
          icon="ellipsis-horizontal"
          variant="secondary"
          onPress={() => setManaging(true)}
        />
      </View>
      <MonthGrid months={months} onOpen={openMonth} />
      {lacksMonths && (
        <Text variant="hint">If nothing happened in a month, choose it to say so.</Text>
      )}
      {(isWhole || balanced) && (
        <View className="flex-row flex-wrap gap-2">
          {isWhole && <Badge tone="positive" icon="checkmark" label="No month is missing" />}
          {balanced && (
            <Badge tone="positive" icon="checkmark" label="Balances agree to the cent" />
          )}
        </View>
      )}
      {balance && (
        <FigureLine
          label={`${isOwed ? 'Owed' : 'Balance'} on ${formatDay(balance.on)}`}
          value={formatMoney(isOwed ? Math.abs(balance.cents) : balance.cents)}
        />
      )}
      {gaps.map(describeLooseEnd).map(({ title, detail }) => (
        <Notice key={detail} tone="caution" title={title} message={detail} />
      ))}
      {gaps.length > 0 && (
        <Button
          small
          label="Import what is missing"
          className="md:self-start"
          onPress={() => router.push('/import')}
        />
      )}
      {month !== undefined && (
        <MonthSheet
          accountYear={accountYear}
          year={year}
          month={month}
          onClose={() => setMonth(undefined)}
        />
      )}
      {isManaging && <AccountSheet account={account} onClose={() => setManaging(false)} />}
    </Card>
  );
}
