import { shareAsWritten } from './disk';
import type { FileContent } from './types';

export { eraseTemporaryFiles, readUri, sendFile, shareAsWritten } from './disk';
export { pickDocument, pickDocuments, pickPhoto, pickPhotos } from './pick';
export type { FileContent, PickedFile } from './types';

/** Hands a file to the user: the share sheet on a phone, a download on the web. */
export const shareFile = ({ bytes, ...file }: FileContent) =>
  shareAsWritten(file, async (write) => write(bytes));
