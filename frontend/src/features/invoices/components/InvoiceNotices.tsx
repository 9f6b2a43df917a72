import { router } from 'expo-router';

import { Notice } from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing/hooks/use-access';
import { useToday } from '@/hooks/use-today';
import { INVOICE_LIMIT_REASON } from '@bookkeeping/core/access';
import { mailNoticeOf } from '@bookkeeping/core/invoices';
import { formatDay, type Invoice } from '@bookkeeping/core/model';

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
  const today = useToday();
  const isOverLimit = useInvoicesLeft() === 0;
  const mailNotice = mailNoticeOf(invoice);
  return (
    <>
      {invoice.renumbered_from && <RenumberedNotice invoice={invoice} />}
      {invoice.next_run && invoice.next_run <= today && isOverLimit && (
        <Notice
          tone="caution"
          title={`The repeat for ${formatDay(invoice.next_run)} is waiting`}
          message={INVOICE_LIMIT_REASON}
          action={{ label: 'Get Pro', onPress: () => router.push('/upgrade') }}
        />
      )}
      {mailNotice && <Notice tone="caution" {...mailNotice} />}
    </>
  );
}
