import { router } from 'expo-router';

import { ListRow, RowGroup, useFeedback } from '@/components/ui';
import { useBooks, useRow } from '@/hooks/use-books';
import { useDelete, useSave } from '@/hooks/use-save';
import { useMedia } from '@/providers/use-media';
import { shareFile } from '@/services/files';
import { goBack } from '@/services/navigation';
import {
  invoiceFileName,
  isOnlyMarked,
  markUnpaid,
  RECURRENCE_LABELS,
  stopRepeating,
  voidInvoice,
} from '@bookkeeping/core/invoices';
import { formatDay, isLive, type Invoice } from '@bookkeeping/core/model';

import { usePayments } from '../hooks/use-payments';

/** The less common things to do with an invoice. */
export function InvoiceActions({ invoice }: { invoice: Invoice }) {
  const books = useBooks('entries');
  const media = useMedia();
  const save = useSave();
  const remove = useDelete('invoices');
  const { confirm, toastError } = useFeedback();
  const { id, status, next_run, pdf_key } = invoice;
  const payments = usePayments(invoice);
  const original = useRow('invoices', invoice.parent_id);

  async function undoPayment() {
    const effect = payments.some(isOnlyMarked)
      ? 'The income that you recorded for it is deleted.'
      : 'No entry is deleted.';
    const question = { title: 'Mark this invoice unpaid?', message: effect };
    if (await confirm({ ...question, confirmLabel: 'Mark unpaid' })) {
      await save(markUnpaid(books, invoice), 'Marked as unpaid');
    }
  }

  async function makeVoid() {
    const message = 'It keeps its number, but is no longer owed and does not repeat.';
    if (await confirm({ title: 'Void this invoice?', message, confirmLabel: 'Void' })) {
      await save(voidInvoice(invoice), 'Invoice voided');
    }
  }

  async function deleteDraft() {
    const consequence = next_run
      ? 'Its repeats end too. The invoices made so far stay.'
      : undefined;
    if (await remove([invoice], 'invoice', consequence)) goBack('/invoices');
  }

  const shareSentCopy = (key: string) =>
    media
      .read(key)
      .then((file) => shareFile({ ...file, name: invoiceFileName(invoice) }))
      .catch(toastError);

  return (
    <RowGroup>
      <ListRow
        icon="copy-outline"
        title="Duplicate"
        onPress={() => router.push(`/invoices/new?copy=${id}`)}
      />
      {pdf_key && (
        <ListRow
          icon="archive-outline"
          title="PDF as it was sent"
          onPress={() => shareSentCopy(pdf_key)}
        />
      )}
      {original?.next_run && isLive(original) && (
        <ListRow
          icon="repeat"
          title={`A repeat of ${original.number}`}
          subtitle="Open it to stop repeating"
          onPress={() => router.push(`/invoices/${original.id}`)}
        />
      )}
      {next_run && (
        <ListRow
          icon="repeat"
          title="Stop repeating"
          subtitle={`${RECURRENCE_LABELS[invoice.recurrence]}, next on ${formatDay(next_run)}`}
          onPress={async () => {
            const question = {
              title: 'Stop repeating?',
              message: 'The invoices made so far stay.',
            };
            if (await confirm({ ...question, confirmLabel: 'Stop' })) {
              await save(stopRepeating(invoice), 'Stopped repeating');
            }
          }}
        />
      )}
      {status === 'paid' && (
        <ListRow
          icon="arrow-undo-outline"
          tone="neutral"
          title="Undo payment"
          onPress={undoPayment}
        />
      )}
      {status === 'sent' && (
        <ListRow icon="ban-outline" tone="negative" title="Void invoice" onPress={makeVoid} />
      )}
      {status === 'draft' && (
        <ListRow icon="trash-outline" tone="negative" title="Delete draft" onPress={deleteDraft} />
      )}
    </RowGroup>
  );
}
