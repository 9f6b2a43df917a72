import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '@/components/ui';
import { useLedger } from '@/hooks/use-ledger';
import { useToday } from '@/hooks/use-today';
import { withKey, type NewPhoto } from '@/providers/use-new-photo';
import { scalePhoto } from '@/services/images';
import { recognizeText } from '@/services/text-recognition';
import type { RecognitionProgress } from '@/services/text-recognition/types';
import { knownPayees } from '@bookkeeping/core/books';
import { loadVendors } from '@bookkeeping/core/books/vendors';
import { parseReceipt, type ParsedReceipt } from '@bookkeeping/core/files/receipts';

export interface Scanned {
  photo: NewPhoto;
  receipt: ParsedReceipt;
  /** Why recognition did not run. */
  failure?: string;
}

type ScanState =
  | { step: 'choosing' }
  | { step: 'reading'; uri: string; progress?: RecognitionProgress }
  | ({ step: 'confirming' } & Scanned);

/** From a photo to what it says. Whether or not it can be read, the image is kept. */
export function useScan() {
  const [state, setState] = useState<ScanState>({ step: 'choosing' });
  const reading = useRef<AbortController>(undefined);
  const books = useLedger('clients', 'categories');
  const today = useToday();
  const { toastError } = useFeedback();

  useEffect(() => () => reading.current?.abort(), []);

  async function read(source: string, signal: AbortSignal) {
    const photo = withKey(await scalePhoto(source));
    const onProgress = (progress?: RecognitionProgress) =>
      setState({ step: 'reading', uri: photo.uri, progress });
    onProgress();
    const { fragments, failure } = await recognizeText(photo, { onProgress, signal }).then(
      (found) => ({ fragments: found, failure: undefined }),
      (error: Error) => ({ fragments: [], failure: error.message }),
    );
    // Without the brands, a receipt is still read.
    const vendors = await loadVendors().catch(() => undefined);
    if (signal.aborted) return;
    const own = knownPayees(books, 'expense').map(({ name }) => name);
    setState({
      step: 'confirming',
      photo,
      receipt: parseReceipt(fragments, today, { vendors, own }),
      failure,
    });
  }

  /** `getPhoto` gives an address, or nothing when the user cancels. */
  async function scan(getPhoto: () => Promise<string | undefined>) {
    try {
      const source = await getPhoto();
      if (!source) return;
      reading.current?.abort();
      reading.current = new AbortController();
      await read(source, reading.current.signal);
    } catch (error) {
      setState({ step: 'choosing' });
      toastError(error);
    }
  }

  function cancel() {
    reading.current?.abort();
    setState({ step: 'choosing' });
  }

  return { state, scan, cancel };
}
