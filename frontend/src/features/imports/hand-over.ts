import { router } from 'expo-router';

import type { PickedFile } from '@/services/files';
import type { OtherImporterError } from '@bookkeeping/core/files/tables';

let handed: PickedFile | undefined;

/** Opens the importer that a file belongs to, so that it need not be chosen again. */
export function handOver(file: PickedFile, { importer }: OtherImporterError): void {
  handed = file;
  router.push(`/${importer}/import`);
}

export function takeHandedFile(): PickedFile | undefined {
  const file = handed;
  handed = undefined;
  return file;
}
