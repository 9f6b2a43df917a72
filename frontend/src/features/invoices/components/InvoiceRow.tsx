import { router } from 'expo-router';
import { View } from 'react-native';

import { Badge, ListRow } from '@/components/ui';
import { PendingMark } from '@/features/sync';
import { useRow } from '@/hooks/use-books';
import { RECURRENCE_LABELS, standingOf } from '@bookkeeping/core/invoices';
import { formatDay, formatMoney, type Day, type Invoice } from '@bookkeeping/core/model';

import { STANDING_TONES, StandingBadge } from './StandingBadge';

export function InvoiceRow({ invoice, today }: { invoice: Invoice; today: Day }) {
  const client = useRow('clients', invoice.client_id);
  return (
    <View className="pb-2">
      <ListRow
        card
        icon="document-text-outline"
        tone={STANDING_TONES[standingOf(invoice, today)]}
        title={client?.name ?? 'Unknown client'}
        subtitle={`${invoice.number} · Due ${formatDay(invoice.due_date)}`}
        amount={formatMoney(invoice.total_cents)}
        amountColor={invoice.status === 'void' ? 'muted' : undefined}
        footer={
          <>
            <StandingBadge invoice={invoice} today={today} />
            {invoice.next_run && (
              <Badge icon="repeat" label={RECURRENCE_LABELS[invoice.recurrence]} />
            )}
            <PendingMark table="invoices" id={invoice.id} />
          </>
        }
        onPress={() => router.push(`/invoices/${invoice.id}`)}
      />
    </View>
  );
}
