import { useState } from 'react';
import { Platform } from 'react-native';

import { DropTarget } from '@/components/DropTarget';
import { Button, Card, EmptyState, Point, Screen, WorkProgress } from '@/components/ui';
import { useIsWide } from '@/theme/use-theme';

import { BatchImport } from '../components/BatchImport';
import { Imported } from '../components/Imported';
import { PastImports } from '../components/PastImports';
import { Refusal } from '../components/Refusal';
import { useOpenedFiles } from '../hooks/use-opened-files';

export function ImportScreen() {
  const opened = useOpenedFiles();
  const [outcome, setOutcome] = useState<string>();
  const canDrop = useIsWide() && Platform.OS === 'web';
  const hasFiles = opened.files.length > 0;
  const choose = { busy: opened.isOpening || hasFiles, onPress: opened.choose };

  function finish(text: string) {
    setOutcome(text);
    opened.remove(opened.files.map(({ id }) => id));
  }

  const start = (
    <Screen
      narrow
      title="Import statements"
      back="/entries"
      footer={opened.progress && <WorkProgress {...opened.progress} />}
    >
      {opened.refused.map((refused, at) => (
        <Refusal key={at} {...refused} />
      ))}
      {outcome ? (
        <Imported title={outcome}>
          <Button variant="tinted" label="Import more files" {...choose} />
        </Imported>
      ) : (
        <>
          <EmptyState
            icon="download-outline"
            title="Catch up a year in minutes"
            message={`${canDrop ? 'Drop all your statements here, or choose them' : 'Choose all your statements'} at once. You see what was read before anything is added.`}
          >
            <Button label="Choose files" {...choose} />
          </EmptyState>
          <Card form>
            <Point
              icon="card-outline"
              title="Banks, cards and payment services"
              message="PDF statements, or CSV, Excel, OFX and QIF downloads. Also from PayPal, Stripe, Square and Etsy."
            />
            <Point
              icon="swap-horizontal-outline"
              title="Moving from another app"
              message="An export of QuickBooks Self-Employed or Wave keeps all that you have sorted."
            />
          </Card>
        </>
      )}
      <PastImports onUndone={() => setOutcome(undefined)} />
    </Screen>
  );

  return (
    <>
      {hasFiles ? <BatchImport opened={opened} onImported={finish} /> : start}

      <DropTarget label="Drop to import" onFiles={opened.add} />
    </>
  );
}
