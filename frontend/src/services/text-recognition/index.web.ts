import type { TextFragment } from '@bookkeeping/core/files/receipts';

import { NEEDS_CONNECTION, type RecognizeText, type WorkerMessage } from './types';

const WORKER_URL = '/text-recognition/worker.js';

/** PaddleOCR, in a worker that lives for one photo and then gives its memory back. */
export const recognizeText: RecognizeText = ({ bytes }, { onProgress, signal }) => {
  const worker = new Worker(WORKER_URL, { type: 'module' });
  return new Promise<TextFragment[]>((resolve, reject) => {
    signal.throwIfAborted();
    signal.addEventListener('abort', () => reject(signal.reason));
    worker.onerror = () => reject(new Error(NEEDS_CONNECTION));
    worker.onmessage = ({ data }: MessageEvent<WorkerMessage>) => {
      if ('progress' in data) onProgress(data.progress);
      else if ('fragments' in data) resolve(data.fragments);
      else reject(new Error(data.error));
    };
    worker.postMessage(bytes);
  }).finally(() => worker.terminate());
};
