import { useEffect, useRef, useState } from 'react';

import { useFeedback } from '@/components/ui';
import { useBooksStore } from '@/hooks/use-books';
import { ledgerBooksIn } from '@/hooks/use-ledger';
import { useSave } from '@/hooks/use-save';
import { useToday } from '@/hooks/use-today';
import { useStorePhoto } from '@/providers/use-new-photo';
import { newId } from '@/services/ids';
import type { RecognitionProgress } from '@/services/text-recognition/types';
import { LANDING_TABLES, landReceipt, PDF_TYPE } from '@bookkeeping/core/files/receipts';

import { readReceipt, type ReceiptFile, type Scanned } from '../read-receipt';

interface Source {
  name: string;
  /** Rejects with a message that is fit to show. */
  open: () => Promise<ReceiptFile>;
}

/** It waits to be read until it has one of the optional fields. */
export interface ScanItem extends Source {
  refusal?: string;
  /** While the user has yet to check it. */
  scanned?: Scanned;
  /** Once it is in the books. */
  saved?: { receipt_id: string; isRepeat?: boolean };
}

export interface Reading {
  uri?: string;
  progress?: RecognitionProgress;
}

export const isUnread = ({ refusal, scanned, saved }: ScanItem) => !(refusal ?? scanned ?? saved);

/** Reads receipts one after another. Of several, each sure one is saved as soon as it is read. */
export function useScan() {
  const [items, setItems] = useState<readonly ScanItem[]>([]);
  const [reading, setReading] = useState<Reading>();
  const running = useRef<AbortController>(undefined);
  const store = useBooksStore();
  const save = useSave();
  const storePhoto = useStorePhoto();
  const today = useToday();
  const { toastError } = useFeedback();

  useEffect(() => () => running.current?.abort(), []);

  const books = () => ledgerBooksIn(store, LANDING_TABLES);
  const update = ({ open }: Source, change: Partial<ScanItem>) =>
    setItems((all) => all.map((item) => (item.open === open ? { ...item, ...change } : item)));

  async function read({ open }: Source, signal: AbortSignal) {
    const file = await open();
    const uri = file.type === PDF_TYPE ? undefined : file.uri;
    const onProgress = (progress?: RecognitionProgress) =>
      signal.aborted || setReading({ uri, progress });
    onProgress();
    return readReceipt(file, books(), today, { onProgress, signal });
  }

  async function land(scanned: Scanned): Promise<Partial<ScanItem>> {
    const landing = landReceipt(books(), scanned.receipt, scanned.image, newId);
    if (!landing) return { scanned };
    const { receipt_id, changes } = landing;
    const isKept = !changes || ((await storePhoto(scanned.photo)) && (await save(changes)));
    return isKept ? { saved: { receipt_id, isRepeat: !changes } } : { scanned };
  }

  async function readAll(all: readonly ScanItem[]) {
    running.current?.abort();
    const { signal } = (running.current = new AbortController());
    setItems(all);
    for (const item of all.filter(isUnread)) {
      setReading({});
      try {
        const scanned = await read(item, signal);
        if (!signal.aborted) update(item, all.length > 1 ? await land(scanned) : { scanned });
      } catch (error) {
        update(item, { refusal: (error as Error).message });
      }
      if (signal.aborted) return;
    }
    setReading(undefined);
  }

  function pause() {
    running.current?.abort();
    setReading(undefined);
  }

  return {
    items,
    reading,
    update,
    pause,
    resume: () => readAll(items),
    /** `getSources` gives none when the user cancels. */
    start: (getSources: () => Promise<Source[]>) => getSources().then(readAll, toastError),
    reset() {
      pause();
      setItems([]);
    },
  };
}

export type Scan = ReturnType<typeof useScan>;
