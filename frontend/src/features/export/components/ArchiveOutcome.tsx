import { Notice } from '@/components/ui';
import { countOf } from '@bookkeeping/core/model';

import type { Archive } from '../hooks/use-archive';

const MISSING_SHOWN = 10;

interface ArchiveOutcomeProps {
  archive: Archive;
  noun: 'export' | 'package';
  /** What it has beside the stored files: "all your records". */
  holds: string;
}

export function ArchiveOutcome({ archive: { result, error }, noun, holds }: ArchiveOutcomeProps) {
  if (error)
    return <Notice tone="negative" title={`The ${noun} did not finish`} message={error.message} />;
  if (!result) return null;
  const { isCurrent, included, missing } = result;
  return (
    <>
      {!isCurrent && (
        <Notice
          tone="caution"
          title="Exported from this device alone"
          message="The server could not be reached, so the latest changes from your other devices may be missing. Export again when you are online."
        />
      )}
      {isCurrent && missing.length === 0 && (
        <Notice
          tone="positive"
          title={`Your ${noun} is ready`}
          message={`It has ${holds}${included > 0 ? ` and ${countOf(included, 'file')}` : ''}.`}
        />
      )}
      {missing.length > 0 && (
        <Notice
          tone="caution"
          title={`${countOf(missing.length, 'file')} could not be fetched`}
          message={[
            ...missing.slice(0, MISSING_SHOWN).map((file) => `• ${file}`),
            'The ZIP has everything else, and lists these in missing-files.txt. Go online here and on the device that added them, then export again.',
          ].join('\n')}
        />
      )}
    </>
  );
}
