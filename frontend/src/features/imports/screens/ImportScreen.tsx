import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';

import { Button, EmptyState, Notice, Screen } from '@/components/ui';
import { useProfile } from '@/hooks/use-books';
import { pickDocument, type PickedFile } from '@/services/files';
import { checkFileSize, openStatement } from '@bookkeeping/core/imports';

import { PastImports } from '../components/PastImports';
import { StatementPreview } from '../components/StatementPreview';

export function ImportScreen() {
  const { time_zone } = useProfile();
  const [outcome, setOutcome] = useState<string>();
  const opening = useMutation({
    async mutationFn(picked: PickedFile) {
      checkFileSize(picked.size);
      return { name: picked.name, file: openStatement(await picked.read(), time_zone) };
    },
    networkMode: 'always',
    gcTime: 0,
  });

  async function chooseFile() {
    const picked = await pickDocument();
    if (picked) opening.mutate(picked);
  }

  function finish(message: string) {
    setOutcome(message);
    opening.reset();
  }

  if (opening.data) {
    return (
      <StatementPreview
        key={opening.submittedAt}
        {...opening.data}
        onChooseAnother={chooseFile}
        onImported={finish}
      />
    );
  }
  const choose = { busy: opening.isPending, onPress: chooseFile };
  return (
    <Screen narrow title="Import a statement" back="/entries">
      {opening.error && <Notice tone="negative" message={opening.error.message} />}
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
          message="Download a CSV, OFX or QFX file from your bank, card, PayPal or Stripe. You see what was read before anything is added, and you can undo it."
        >
          <Button label="Choose a file" {...choose} />
        </EmptyState>
      )}
      <PastImports onUndone={() => setOutcome(undefined)} />
    </Screen>
  );
}
