import { useMemo, useState } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/LongList';
import {
  Badge,
  Button,
  EmptyState,
  ListRow,
  Screen,
  SectionLabel,
  YearSwitcher,
} from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { useViewedYear } from '@/hooks/use-viewed-year';
import { useTaxTables } from '@/providers/use-tax-tables';
import { clientYears, type ClientYear } from '@bookkeeping/core/invoices';
import { formatMoney, isLive, yearToDate, type Client } from '@bookkeeping/core/model';
import { form1099ThresholdCents } from '@bookkeeping/core/tax/tables';

import { ClientSheet } from '../components/ClientSheet';
import { FormCheckCard } from '../components/FormCheckCard';
import { UnassignedIncome } from '../components/UnassignedIncome';

export function ClientsScreen() {
  const books = useLedger('clients', 'invoices', 'categories');
  const today = useToday();
  const [year] = useViewedYear();
  const thresholdCents = form1099ThresholdCents(useTaxTables(), year);
  const [editing, setEditing] = useState<{ client?: Client }>();
  const clients = useMemo(
    () => clientYears(books, { year, today, thresholdCents }),
    [books, year, today, thresholdCents],
  );
  const range = useMemo(() => yearToDate(year, today), [year, today]);
  const addButton = (
    <Button
      small={clients.length > 0}
      icon="add"
      label="New client"
      onPress={() => setEditing({})}
    />
  );

  return (
    <Screen
      fixed
      underMore
      eyebrow="Who pays you"
      title="Clients"
      actions={clients.length > 0 && <YearSwitcher />}
    >
      <UnassignedIncome range={range} />
      {clients.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title="Add your first client"
          message="See what each client has paid, and who should send you a 1099 at tax time."
        >
          {addButton}
        </EmptyState>
      ) : (
        <LongList
          data={clients}
          keyExtractor={({ client }) => client.id}
          ListHeaderComponent={
            <View className="gap-3 pb-2">
              <FormCheckCard year={year} thresholdCents={thresholdCents} clients={clients} />
              <View className="flex-row flex-wrap items-center justify-between">
                <SectionLabel>{`Paid in ${year}`}</SectionLabel>
                {addButton}
              </View>
            </View>
          }
          renderItem={({ item }) => (
            <ClientRow {...item} onPress={() => setEditing({ client: item.client })} />
          )}
        />
      )}
      {editing && <ClientSheet client={editing.client} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}

function ClientRow({ client, paid_cents, onPress }: ClientYear & { onPress: () => void }) {
  return (
    <View className="pb-2">
      <ListRow
        card
        icon="person-outline"
        title={client.name}
        subtitle={client.email ?? undefined}
        amount={formatMoney(paid_cents)}
        footer={!isLive(client) && <Badge label="Archived" />}
        onPress={onPress}
      />
    </View>
  );
}
