import type { TextFragment } from '@bookkeeping/core/files/receipts';

import type { Photo } from '../images/types';

export interface RecognitionProgress {
  stage: 'downloading' | 'reading';
  /** From 0 to 1, within the stage. */
  share: number;
}

/** Finds the text in a photo, on this device. It rejects with a message that is fit to show. */
export type RecognizeText = (
  photo: Photo,
  options: { onProgress: (progress: RecognitionProgress) => void; signal: AbortSignal },
) => Promise<TextFragment[]>;

export type WorkerMessage =
  { progress: RecognitionProgress } | { fragments: TextFragment[] } | { error: string };

export const NEEDS_CONNECTION = 'The first scan in a browser needs a connection.';
export const ENGINE_FAILED = 'Text recognition did not work on this device.';
