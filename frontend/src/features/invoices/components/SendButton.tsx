import { useMutation } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import useLatestCallback from 'use-latest-callback';

import { Button, useFeedback } from '@/components/ui';
import { useSave } from '@/hooks/use-save';
import { useMedia } from '@/providers/use-media';
import { nowInstant } from '@/services/clock';
import { sendFile, type FileContent } from '@/services/files';
import { isOpen, markSent } from '@bookkeeping/core/invoices';
import type { Invoice } from '@bookkeeping/core/model';

import { useInvoicePdf } from '../hooks/use-invoice-pdf';

const LABELS: Record<Invoice['status'], string> = {
  draft: 'Send',
  sent: 'Send again',
  paid: 'Share PDF',
  void: 'Share PDF',
};

const WITHOUT_LOGO = {
  title: 'Send without your logo?',
  message: 'Your logo has not reached this device yet.',
  confirmLabel: 'Send',
  harmless: true,
};

const WAS_IT_SENT = {
  title: 'Did you send it?',
  message: 'Your phone does not say whether the invoice went out.',
  confirmLabel: 'Mark as sent',
  cancelLabel: 'Not yet',
  harmless: true,
};

type SendButtonProps = Pick<ComponentProps<typeof Button>, 'variant' | 'className'> & {
  invoice: Invoice;
};

/** Hands the PDF to the share sheet, or downloads it, and keeps the copy that went out. */
export function SendButton({ invoice, ...look }: SendButtonProps) {
  const makePdf = useInvoicePdf();
  const media = useMedia();
  const save = useSave();
  const { confirm, toastError } = useFeedback();

  // The invoice can change while the share sheet is open.
  const keepAsSent = useLatestCallback(async (file: FileContent) =>
    save(markSent(invoice, await media.add(file), nowInstant()), 'Marked as sent'),
  );

  async function send(file: FileContent) {
    const outcome = await sendFile(file);
    if (outcome === 'cancelled' || (!isOpen(invoice) && !invoice.renumbered_from)) return;
    if (outcome === 'shared' || (await confirm(WAS_IT_SENT))) await keepAsSent(file);
  }

  const { mutate, isPending } = useMutation({
    onError: toastError,
    async mutationFn() {
      const { file, lacksLogo } = await makePdf(invoice);
      if (lacksLogo && !(await confirm(WITHOUT_LOGO))) return;
      send(file).catch(toastError);
    },
  });

  return (
    <Button
      label={LABELS[invoice.status]}
      icon="share-outline"
      busy={isPending}
      onPress={mutate}
      {...look}
    />
  );
}
