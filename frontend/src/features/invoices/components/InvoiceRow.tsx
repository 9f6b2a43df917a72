import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge, ListRow } from '@/components/ui';
import { PendingMark } from '@/features/sync';
import { useRow } from '@/hooks/use-books';
import {
  shownAmountOf,
  holdNoticeOf,
  isPartPaid,
  paidSoFar,
  RECURRENCE_LABELS,
  standingOf,
  type BilledInvoice,
} from '@bookkeeping/core/invoices';
import { formatDay, formatMoney, type Day } from '@bookkeeping/core/model';

import { STANDING_TONES, StandingBadge } from './StandingBadge';

interface InvoiceRowProps {
  invoice: BilledInvoice;
  today: Day;
  invoicesLeft: number;
}

export function InvoiceRow({ invoice, today, invoicesLeft }: InvoiceRowProps) {
  const client = useRow('clients', invoice.client_id);
  return (
    <View className="pb-2">
      <ListRow
        card
        icon="document-text-outline"
        tone={STANDING_TONES[standingOf(invoice, today)]}
        title={client?.name ?? 'Unknown client'}
        subtitle={`${invoice.number} · Due ${formatDay(invoice.due_date)}`}
        amount={formatMoney(shownAmountOf(invoice))}
        amountColor={invoice.status === 'void' ? 'muted' : undefined}
        footer={
          <>
            <StandingBadge invoice={invoice} today={today} />
            {isPartPaid(invoice) && (
              <Badge
                label={`${formatMoney(paidSoFar(invoice))} of ${formatMoney(invoice.total_cents)} paid`}
              />
            )}
            {invoice.next_run && (
              <Badge icon="repeat" label={RECURRENCE_LABELS[invoice.recurrence]} />
            )}
            {holdNoticeOf(invoice, today, invoicesLeft) && (
              <Badge tone="caution" label="Repeat held by the free limit" />
            )}
            <PendingMark table="invoices" id={invoice.id} />
          </>
        }
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
    </View>
  );
}
