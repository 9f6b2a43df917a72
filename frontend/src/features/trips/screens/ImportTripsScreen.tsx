import { Button, EmptyState } from '@/components/ui';
import { Paywall, useHasPro } from '@/features/billing';
import { FileImport } from '@/features/imports';
import { openLog } from '@bookkeeping/core/files/trips';

import { LogPreview } from '../components/LogPreview';

export function ImportTripsScreen() {
  return (
    <FileImport
      title="Import trips"
      back="/trips"
      paywall={useHasPro() ? undefined : <Paywall reason="trips" />}
      open={openLog}
      preview={(file) => <LogPreview file={file} />}
    >
      {(choose) => (
        <EmptyState
          icon="download-outline"
          title="Bring your mileage log with you"
          message="Export it as CSV or Excel from MileIQ, Everlance or QuickBooks, or use your own sheet of miles or odometer readings. You see what was read before anything is added."
        >
          <Button label="Choose a file" {...choose} />
        </EmptyState>
      )}
    </FileImport>
  );
}
