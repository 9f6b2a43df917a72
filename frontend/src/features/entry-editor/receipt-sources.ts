import type { ShownFile } from '@/providers/use-media';
import { pickDocument, pickPhoto, type PickedFile } from '@/services/files';
import { scalePhoto } from '@/services/images';
import { isPdf, MAX_STORED_MEGABYTES, PDF_TYPE } from '@bookkeeping/core/files/receipts';
import { MB } from '@bookkeeping/core/model';

/** Gives null when the user cancels, and rejects with a message that is fit to show. */
export type ReceiptSource = () => Promise<ShownFile | null>;

export const fromCamera = (takePhoto: () => Promise<string>) => async () =>
  scalePhoto(await takePhoto());

export async function fromLibrary() {
  const picked = await pickPhoto();
  return picked && scalePhoto(picked.uri);
}

/** A PDF is kept as it is, and a photo is scaled down. */
export async function receiptFileOf({ uri, type, size, read }: PickedFile) {
  if (type.startsWith('image/')) return scalePhoto(uri);
  if (size > MAX_STORED_MEGABYTES * MB) {
    throw new Error(`A receipt can be at most ${MAX_STORED_MEGABYTES} MB.`);
  }
  const bytes = await read();
  if (isPdf(bytes)) return { uri, bytes, type: PDF_TYPE } as const;
  return scalePhoto(uri).catch(() => {
    throw new Error('That file cannot be a receipt. Choose a PDF, a JPEG or a PNG.');
  });
}

export async function fromFiles() {
  const picked = await pickDocument([PDF_TYPE, 'image/*']);
  return picked && receiptFileOf(picked);
}
