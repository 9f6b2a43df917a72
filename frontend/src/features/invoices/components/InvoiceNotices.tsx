import { router } from 'expo-router';

import { Notice } from '@/components/ui';
import { useInvoicesLeft } from '@/features/billing/hooks/use-access';
import { useBooks, useRow } from '@/hooks/use-books';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { INVOICE_LIMIT_REASON } from '@bookkeeping/core/access';
import { mailNoticeOf, restoreEntry } from '@bookkeeping/core/invoices';
import { formatDay, isLive, type Invoice } from '@bookkeeping/core/model';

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

/** One device can delete the income while another, not knowing, keeps the invoice paid. */
function DeletedIncomeNotice({ invoice }: { invoice: Invoice }) {
  const books = useBooks('invoices');
  const entry = useRow('entries', invoice.income_entry_id);
  const save = useSave();
  if (entry?.invoice_id !== invoice.id || isLive(entry)) return null;
  return (
    <Notice
      tone="caution"
      title="Its income entry was deleted"
      message="Restore it, or undo the payment below. Until then it is not in your tax estimate."
      action={{
        label: 'Restore',
        onPress: () => save(restoreEntry(books, entry), 'Entry restored'),
      }}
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
      {invoice.status === 'paid' && <DeletedIncomeNotice invoice={invoice} />}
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
