import { Button, EmptyState } from '@/components/ui';
import { Paywall, useHasPro } from '@/features/billing';
import { FileImport } from '@/features/imports';
import { openInvoiceFile } from '@bookkeeping/core/files/invoices';

import { InvoicesPreview } from '../components/InvoicesPreview';

export function ImportInvoicesScreen() {
  const hasPro = useHasPro();
  return (
    <FileImport
      paywall={hasPro ? undefined : <Paywall reason="import" />}
      title="Import invoices"
      back="/invoices"
      open={openInvoiceFile}
      preview={(file) => <InvoicesPreview file={file} />}
    >
      {(choose) => (
        <EmptyState
          icon="download-outline"
          title="Bring your invoices with you"
          message="Export them as CSV or XLSX from QuickBooks, FreshBooks, Wave, Xero, Stripe or any spreadsheet. You see what was read before anything is added."
        >
          <Button label="Choose a CSV or XLSX file" {...choose} />
        </EmptyState>
      )}
    </FileImport>
  );
}
