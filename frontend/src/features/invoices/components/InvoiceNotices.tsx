import { router } from 'expo-router';

import { Notice } from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing';
import { useToday } from '@/hooks/use-today';
import { holdNoticeOf, mailNoticeOf } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

export function RenumberedNotice({ invoice, linked }: { invoice: Invoice; linked?: boolean }) {
  const open = { label: 'Open', onPress: () => router.push(`/invoices/${invoice.id}`) };
  return (
    <Notice
      tone="caution"
      title={`Invoice ${invoice.renumbered_from} is now ${invoice.number}`}
      message="Another device had used its number. Send it again, so that your client has the new one."
      action={linked ? open : undefined}
    />
  );
}

/** What has happened to an invoice, or has not, without the user. */
export function InvoiceNotices({ invoice }: { invoice: Invoice }) {
  const holdNotice = holdNoticeOf(invoice, useToday(), useInvoicesLeft());
  const mailNotice = mailNoticeOf(invoice);
  return (
    <>
      {invoice.renumbered_from && <RenumberedNotice invoice={invoice} />}
      {holdNotice && (
        <Notice
          tone="caution"
          {...holdNotice}
          action={{ label: 'Get Pro', onPress: () => router.push('/upgrade') }}
        />
      )}
      {mailNotice && <Notice tone="caution" {...mailNotice} />}
    </>
  );
}
