import { router } from 'expo-router';
import { useState } from 'react';

import { Button, EmptyState } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { useToday } from '@/hooks/use-today';
import { openMoneyFile } from '@bookkeeping/core/files/statements';

import { FileImport } from '../components/FileImport';
import { PastImports } from '../components/PastImports';
import { StatementPreview } from '../components/StatementPreview';

export function ImportScreen() {
  const { time_zone } = useProfile();
  const today = useToday();
  const [outcome, setOutcome] = useState<string>();

  return (
    <FileImport
      title="Import a statement"
      back="/entries"
      open={(bytes) => openMoneyFile(bytes, time_zone, today)}
      preview={(file) => <StatementPreview file={file} onImported={setOutcome} />}
    >
      {(choose) => (
        <>
          {outcome ? (
            <EmptyState
              icon="checkmark-circle-outline"
              tone="positive"
              title={outcome}
              message="Add your other accounts, then file everything by vendor. Money out is not deducted until it is filed."
            >
              <Button label="Review entries" onPress={() => router.replace('/review')} />
              <Button variant="tinted" label="Import another file" {...choose} />
            </EmptyState>
          ) : (
            <EmptyState
              icon="download-outline"
              title="Catch up a year in minutes"
              message="Download a statement or an export from your bank, card, PayPal or Stripe. You see what was read before anything is added, and you can undo it."
            >
              <Button label="Choose a file" {...choose} />
            </EmptyState>
          )}
          <PastImports onUndone={() => setOutcome(undefined)} />
        </>
      )}
    </FileImport>
  );
}
