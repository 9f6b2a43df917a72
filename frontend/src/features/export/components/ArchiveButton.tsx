import { useEffect, useState } from 'react';

import { Button, ProgressBar, Text } from '@/components/ui';

import type { Archive } from '../hooks/use-archive';

const STAGES = {
  syncing: 'Checking your other devices…',
  collecting: 'Collecting your receipts…',
  writing: 'Writing the documents…',
  packing: 'Packing the ZIP…',
};
const USUAL_WAIT_MS = 2_000;

/** It appears once the wait has become long. */
function GoOnButton({ onPress }: { onPress: () => void }) {
  const [isLong, setLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setLong(true), USUAL_WAIT_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    isLong && <Button label="Go on with what this device has" variant="plain" onPress={onPress} />
  );
}

export function ArchiveButton({ label, archive }: { label: string; archive: Archive }) {
  const { start, goOnAlone, progress } = archive;
  const mayWaitForServer = progress?.stage === 'syncing' || progress?.stage === 'collecting';
  return (
    <>
      {progress && (
        <>
          <Text variant="label" aria-live="polite">
            {STAGES[progress.stage]}
          </Text>
          <ProgressBar label={STAGES[progress.stage]} share={progress.share} />
        </>
      )}
      <Button label={label} icon="download-outline" busy={Boolean(progress)} onPress={start} />
      {mayWaitForServer && <GoOnButton onPress={goOnAlone} />}
    </>
  );
}
