import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import {
  Badge,
  Button,
  Card,
  Column,
  Columns,
  Divider,
  FigureLine,
  Screen,
  Text,
} from '@/components/ui';
import { ConflictNotice, HistoryButton, PendingMark } from '@/features/sync';
import { useRow } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { shownAmountOf, isOpen, isPartPaid, standingOf } from '@bookkeeping/core/invoices';
import { formatDay, formatMoney, type Invoice } from '@bookkeeping/core/model';

import { ChargesCard } from '../components/ChargesCard';
import { InvoiceActions } from '../components/InvoiceActions';
import { InvoiceNotices } from '../components/InvoiceNotices';
import { MarkPaidSheet } from '../components/MarkPaidSheet';
import { MissingInvoice } from '../components/MissingInvoice';
import { Payments } from '../components/Payments';
import { SendButton } from '../components/SendButton';
import { StandingBadge } from '../components/StandingBadge';
import { useRoutedInvoice } from '../hooks/use-routed-invoice';

export function InvoiceScreen() {
  const invoice = useRoutedInvoice();
  if (!invoice) return <MissingInvoice />;

  return (
    <Screen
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
      <ConflictNotice table="invoices" id={invoice.id} />
      <InvoiceNotices invoice={invoice} />
      <Columns>
        <Column>
          <SummaryCard invoice={invoice} />
          <NextSteps invoice={invoice} />
          <Payments invoice={invoice} />
        </Column>
        <Column main>
          <ChargesCard invoice={invoice} />
          <InvoiceActions invoice={invoice} />
          <HistoryButton table="invoices" id={invoice.id} readOnly={!isOpen(invoice)} />
        </Column>
      </Columns>
    </Screen>
  );
}

/** The likeliest step stands first and alone: sending a draft, or recording a payment. */
function NextSteps({ invoice }: { invoice: Invoice }) {
  const [paying, setPaying] = useState(false);
  const isOverdue = standingOf(invoice, useToday()) === 'overdue';
  const lookFor = (status: Invoice['status']) =>
    invoice.status === status
      ? ({ variant: 'primary', className: 'w-full' } as const)
      : ({ variant: 'secondary', className: 'flex-auto' } as const);

  const send = <SendButton key="send" invoice={invoice} {...lookFor('draft')} />;
  const pay = isOpen(invoice) && (
    <Button
      key="pay"
      label="Mark paid"
      icon="checkmark"
      onPress={() => setPaying(true)}
      {...lookFor('sent')}
    />
  );

  return (
    <View className="flex-row flex-wrap gap-3">
      {invoice.status === 'draft' ? [send, pay] : [pay, send]}
      {isOverdue && (
        <Button
          label="Remind"
          icon="mail-outline"
          variant="secondary"
          className="flex-auto"
          onPress={() => router.push(`/invoices/${invoice.id}/remind`)}
        />
      )}
      <Button
        label="Preview"
        icon="eye-outline"
        variant="secondary"
        className="flex-auto"
        onPress={() => router.push(`/invoices/${invoice.id}/preview`)}
      />
      {paying && <MarkPaidSheet invoice={invoice} onClose={() => setPaying(false)} />}
    </View>
  );
}

function SummaryCard({ invoice }: { invoice: Invoice }) {
  const client = useRow('clients', invoice.client_id);
  const today = useToday();
  return (
    <Card>
      <View className="gap-1">
        <Text variant="strong">{client?.name ?? 'Unknown client'}</Text>
        <Text variant="figure">{formatMoney(shownAmountOf(invoice))}</Text>
        {isPartPaid(invoice) && (
          <Text color="muted">{`Still owed of ${formatMoney(invoice.total_cents)}`}</Text>
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <StandingBadge invoice={invoice} today={today} />
        {invoice.email_status === 'sent' && <Badge icon="mail-outline" label="Emailed" />}
        <PendingMark table="invoices" id={invoice.id} />
      </View>
      <Divider />
      {invoice.po_number ? <FigureLine label="PO number" value={invoice.po_number} /> : null}
      <FigureLine label="Issued" value={formatDay(invoice.issue_date)} />
      <FigureLine label="Due" value={formatDay(invoice.due_date)} />
      {invoice.paid_on && <FigureLine label="Paid on" value={formatDay(invoice.paid_on)} />}
    </Card>
  );
}
