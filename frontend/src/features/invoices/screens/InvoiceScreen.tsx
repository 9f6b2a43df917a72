import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { Badge, Button, Card, Divider, FigureLine, Screen, Text } from '@/components/ui';
import { PendingMark } from '@/features/sync/components/PendingMark';
import { useRow } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { isOpen } from '@bookkeeping/core/invoices';
import { formatDay, formatMoney, type Invoice } from '@bookkeeping/core/model';

import { ChargesCard } from '../components/ChargesCard';
import { InvoiceActions } from '../components/InvoiceActions';
import { InvoiceNotices } from '../components/InvoiceNotices';
import { MarkPaidSheet } from '../components/MarkPaidSheet';
import { MissingInvoice } from '../components/MissingInvoice';
import { SendButton } from '../components/SendButton';
import { StandingBadge } from '../components/StandingBadge';
import { useRoutedInvoice } from '../hooks/use-routed-invoice';

export function InvoiceScreen() {
  const invoice = useRoutedInvoice();
  const [paying, setPaying] = useState(false);
  if (!invoice) return <MissingInvoice />;
  const isDraft = invoice.status === 'draft';

  return (
    <Screen
      narrow
      eyebrow="Invoice"
      title={invoice.number}
      back="/invoices"
      actions={
        isOpen(invoice) && (
          <Button
            small
            variant="secondary"
            icon="create-outline"
            label="Edit"
            onPress={() => router.push(`/invoices/${invoice.id}/edit`)}
          />
        )
      }
    >
      <InvoiceNotices invoice={invoice} />
      <SummaryCard invoice={invoice} />
      <View className="flex-row flex-wrap gap-3">
        {isOpen(invoice) && (
          <Button
            label="Mark paid"
            icon="checkmark"
            variant={isDraft ? 'secondary' : 'primary'}
            className="min-w-[140px] flex-1"
            onPress={() => setPaying(true)}
          />
        )}
        <Button
          label="Preview"
          icon="eye-outline"
          variant="secondary"
          className="min-w-[140px] flex-1"
          onPress={() => router.push(`/invoices/${invoice.id}/preview`)}
        />
        <SendButton
          invoice={invoice}
          variant={isDraft ? 'primary' : 'secondary'}
          className="min-w-[140px] flex-1"
        />
      </View>
      <ChargesCard invoice={invoice} />
      <InvoiceActions invoice={invoice} />
      {paying && <MarkPaidSheet invoice={invoice} onClose={() => setPaying(false)} />}
    </Screen>
  );
}

function SummaryCard({ invoice }: { invoice: Invoice }) {
  const client = useRow('clients', invoice.client_id);
  const today = useToday();
  return (
    <Card>
      <View className="gap-1">
        <Text variant="strong">{client?.name ?? 'Unknown client'}</Text>
        <Text variant="figure">{formatMoney(invoice.total_cents)}</Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StandingBadge invoice={invoice} today={today} />
        {invoice.email_status === 'sent' && <Badge icon="mail-outline" label="Emailed" />}
        <PendingMark table="invoices" id={invoice.id} />
      </View>
      <Divider />
      <FigureLine label="Issued" value={formatDay(invoice.issue_date)} />
      <FigureLine label="Due" value={formatDay(invoice.due_date)} />
      {invoice.paid_on && <FigureLine label="Paid on" value={formatDay(invoice.paid_on)} />}
    </Card>
  );
}
