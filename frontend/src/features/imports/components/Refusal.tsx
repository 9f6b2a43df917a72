import { Notice } from '@/components/ui';
import { OtherImporterError } from '@bookkeeping/core/files/tables';

import { handOver } from '../hand-over';
import type { RefusedFile } from '../hooks/use-opened-files';

/** Why a file was not read, and the way to its own importer if it has one. */
export function Refusal({ file, error }: RefusedFile) {
  const action =
    error instanceof OtherImporterError
      ? { label: `Import ${error.importer}`, onPress: () => handOver(file, error) }
      : undefined;
  return (
    <Notice
      tone={action ? 'brand' : 'negative'}
      title={file.name}
      message={error.message}
      action={action}
    />
  );
}
