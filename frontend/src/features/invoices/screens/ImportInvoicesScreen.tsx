import { useMutation } from '@tanstack/react-query';

import { Button, EmptyState, Notice, Screen } from '@/components/ui';
import { Paywall } from '@/features/billing/components/Paywall';
import { useHasPro } from '@/features/billing/hooks/use-access';
import { pickDocument, type PickedFile } from '@/services/files';
import { checkFileSize } from '@bookkeeping/core/imports';
import { openInvoiceFile } from '@bookkeeping/core/invoice-import';

import { ImportReview } from '../components/ImportReview';

async function openFile(file: PickedFile) {
  checkFileSize(file.size);
  return { name: file.name, table: openInvoiceFile(await file.read()) };
}

export function ImportInvoicesScreen() {
  const hasPro = useHasPro();
  const opening = useMutation({ mutationFn: openFile, networkMode: 'always', gcTime: 0 });

  async function chooseFile() {
    const file = await pickDocument();
    if (file) opening.mutate(file);
  }

  if (hasPro && opening.data)
    return <ImportReview {...opening.data} onChooseAnother={chooseFile} />;
  return (
    <Screen narrow title="Import invoices" back="/invoices">
      {opening.error && <Notice tone="negative" message={opening.error.message} />}
      {hasPro ? (
        <EmptyState
          icon="download-outline"
          title="Bring your invoices with you"
          message="Export them as CSV from QuickBooks, FreshBooks, Wave, Xero, Stripe or any spreadsheet. You see what was read before anything is added."
        >
          <Button label="Choose a CSV file" busy={opening.isPending} onPress={chooseFile} />
        </EmptyState>
      ) : (
        <Paywall reason="import" />
      )}
    </Screen>
  );
}
