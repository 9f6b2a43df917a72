import { useMemo, useState, type ComponentProps } from 'react';
import { View } from 'react-native';

import { LongList } from '@/components/LongList';
import { EmptyState, MetricCard, MetricRow, optionsOf, Segmented } from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import {
  firstTabOf,
  invoicesByTab,
  owedCents,
  TAB_LABELS,
  withPayments,
  type InvoiceTab,
} from '@bookkeeping/core/invoices';
import { formatMoney, type Invoice } from '@bookkeeping/core/model';

import { StuckRepeatsNotice } from './AttentionNotices';
import { RenumberedNotice } from './InvoiceNotices';
import { InvoiceRow } from './InvoiceRow';

const TABS = optionsOf(TAB_LABELS);

const NOTHING_HERE: Record<InvoiceTab, ComponentProps<typeof EmptyState>> = {
  draft: {
    icon: 'create-outline',
    title: 'No drafts',
    message: 'A new invoice waits here until you send it.',
  },
  sent: {
    icon: 'paper-plane-outline',
    title: 'Nothing is waiting',
    message: 'An invoice that you send stays here until it is paid or overdue.',
  },
  paid: {
    icon: 'cash-outline',
    title: 'None paid yet',
    message: 'Open an invoice and mark it paid when the money arrives.',
  },
  overdue: {
    icon: 'checkmark-circle-outline',
    tone: 'positive',
    title: 'Nothing is overdue',
    message: 'A sent invoice moves here the day after its due date.',
  },
};

export function InvoiceList({ invoices: stored }: { invoices: readonly Invoice[] }) {
  const books = useLedger();
  const invoices = useMemo(() => stored.map(withPayments(books)), [stored, books]);
  const today = useToday();
  const invoicesLeft = useInvoicesLeft();
  const byTab = useMemo(() => invoicesByTab(invoices, today), [invoices, today]);
  const [chosen, setChosen] = useState<InvoiceTab>();
  const tab = chosen ?? firstTabOf(byTab);
  const tabs = TABS.map((option) => ({ ...option, count: byTab[option.value].length }));
  const renumbered = invoices.find((invoice) => invoice.renumbered_from);

  const header = (
    <View className="gap-3 pb-3">
      <MetricRow>
        <MetricCard
          label="Owed to you"
          icon="hourglass-outline"
          value={formatMoney(owedCents(invoices))}
        />
        <MetricCard
          label="Of that, late"
          icon="alert-circle-outline"
          value={formatMoney(owedCents(byTab.overdue))}
          color={byTab.overdue.length > 0 ? 'negative' : undefined}
        />
      </MetricRow>
      {renumbered && <RenumberedNotice linked invoice={renumbered} />}
      <StuckRepeatsNotice />
      <Segmented label="Invoices to show" options={tabs} value={tab} onChange={setChosen} />
    </View>
  );

  return (
    <LongList
      data={byTab[tab]}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      renderItem={({ item }) => (
        <InvoiceRow invoice={item} today={today} invoicesLeft={invoicesLeft} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyState {...NOTHING_HERE[tab]} />}
    />
  );
}
