import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { View } from 'react-native';

import {
  Button,
  EmptyState,
  IconButton,
  MetricCard,
  MetricRow,
  optionsOf,
  Screen,
  Segmented,
  Text,
} from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing/hooks/use-access';
import { useRows } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import {
  firstTabOf,
  invoicesByTab,
  owedCents,
  TAB_LABELS,
  type InvoiceTab,
} from '@bookkeeping/core/invoices';
import { countOf, formatMoney } from '@bookkeeping/core/model';

import { RenumberedNotice } from '../components/InvoiceNotices';
import { InvoiceRow } from '../components/InvoiceRow';

const TABS = optionsOf(TAB_LABELS);

const NOTHING_HERE: Record<InvoiceTab, string> = {
  draft: 'No drafts. An invoice waits here until you send it.',
  sent: 'No invoice is waiting for its due date.',
  paid: 'Invoices move here when you mark them paid.',
  overdue: 'Nothing is overdue.',
};

const createInvoice = () => router.push('/invoices/new');
const importInvoices = () => router.push('/invoices/import');

export function InvoicesScreen() {
  const invoices = useRows('invoices');
  const left = useInvoicesLeft();

  if (invoices.length === 0) {
    return (
      <Screen eyebrow="Get paid" title="Invoices">
        <EmptyState
          icon="document-text-outline"
          title="Send your first invoice"
          message="Make a PDF with your logo and payment link, and see who still owes you."
        >
          <Button icon="add" label="New invoice" onPress={createInvoice} />
          <Button variant="secondary" label="Import invoices" onPress={importInvoices} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      fixed
      eyebrow="Get paid"
      title="Invoices"
      subtitle={left < Infinity ? `${countOf(left, 'free invoice')} left this month` : undefined}
      actions={
        <>
          <IconButton
            variant="secondary"
            icon="download-outline"
            label="Import invoices"
            onPress={importInvoices}
          />
          <Button small icon="add" label="New invoice" onPress={createInvoice} />
        </>
      }
    >
      <InvoiceList />
    </Screen>
  );
}

function InvoiceList() {
  const invoices = useRows('invoices');
  const today = useToday();
  const byTab = useMemo(() => invoicesByTab(invoices, today), [invoices, today]);
  const [chosen, setChosen] = useState<InvoiceTab>();
  const tab = chosen ?? firstTabOf(byTab);
  const renumbered = invoices.find((invoice) => invoice.renumbered_from);

  return (
    <>
      <MetricRow>
        <MetricCard label="Owed to you" value={formatMoney(owedCents(invoices))} />
        <MetricCard
          label="Of that, late"
          value={formatMoney(owedCents(byTab.overdue))}
          color={byTab.overdue.length > 0 ? 'negative' : undefined}
        />
      </MetricRow>
      {renumbered && <RenumberedNotice linked invoice={renumbered} />}
      <Segmented label="Invoices to show" options={TABS} value={tab} onChange={setChosen} />
      <FlashList
        key={tab}
        data={byTab[tab]}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <InvoiceRow invoice={item} today={today} />}
        ListEmptyComponent={
          <View className="items-center py-10">
            <Text color="muted" className="text-center">
              {NOTHING_HERE[tab]}
            </Text>
          </View>
        }
      />
    </>
  );
}
