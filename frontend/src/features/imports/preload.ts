import { Platform } from 'react-native';

import { loadPdfLibrary } from '@bookkeeping/core/files/pdf';
import { loadFormats } from '@bookkeeping/core/files/statements';

/** Fetches the readers while the user looks for files. A failure shows once a file needs them. */
export function preloadReaders(): void {
  if (Platform.OS === 'web') void Promise.allSettled([loadFormats(), loadPdfLibrary()]);
}
