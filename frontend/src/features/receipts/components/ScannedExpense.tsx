import { useState } from 'react';

import { Notice } from '@/components/ui';
import { EntryEditor } from '@/features/entries/editor';
import { useLedger } from '@/hooks/use-ledger';
import { newId } from '@/services/ids';
import { scannedEntry } from '@bookkeeping/core/files/receipts';

import type { Scanned } from '../hooks/use-scan';

export function ScannedExpense({
  photo,
  receipt,
  failure,
  onRetake,
}: Scanned & { onRetake: () => void }) {
  const books = useLedger('clients', 'categories');
  const [{ values, doubtful }] = useState(() =>
    scannedEntry(receipt, { id: newId(), image_key: photo.key }, books),
  );

  const notice = receipt.fields ? (
    <Notice
      title="Check it against the receipt"
      message={doubtful.length > 0 ? 'The highlighted fields were hard to read.' : undefined}
    />
  ) : (
    <Notice
      tone="caution"
      title="Couldn't read this receipt"
      message={`${failure ? `${failure} ` : ''}The photo is attached, so you can type in the details.`}
      action={{ label: 'Try another photo', onPress: onRetake }}
    />
  );
  return (
    <EntryEditor
      title="Scanned expense"
      initial={values}
      scanned={photo}
      doubtful={doubtful}
      notice={notice}
    />
  );
}
