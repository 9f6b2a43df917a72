import { useState, type ComponentProps } from 'react';

import { Notice } from '@/components/ui';
import { EntryEditor } from '@/features/entry-editor';
import { useLedger } from '@/hooks/use-ledger';
import { scannedEntry } from '@bookkeeping/core/files/receipts';

import type { Scanned } from '../read-receipt';

interface ScannedExpenseProps extends Scanned, Pick<ComponentProps<typeof EntryEditor>, 'step'> {
  onRetake?: () => void;
}

export function ScannedExpense({
  photo,
  image,
  receipt,
  failure,
  onRetake,
  step,
}: ScannedExpenseProps) {
  const books = useLedger('clients', 'categories');
  const [{ values, doubtful }] = useState(() => scannedEntry(receipt, image, books));

  const notice = receipt.fields ? (
    <Notice
      title="Check it against the receipt"
      message={doubtful.length > 0 ? 'The highlighted fields were hard to read.' : undefined}
    />
  ) : (
    <Notice
      tone="caution"
      title="Couldn't read this receipt"
      message={`${failure ? `${failure} ` : ''}It is attached, so you can type in the details.`}
      action={onRetake && { label: 'Try another photo', onPress: onRetake }}
    />
  );
  return (
    <EntryEditor
      title="Scanned expense"
      initial={values}
      scanned={photo}
      doubtful={doubtful}
      notice={notice}
      step={step}
    />
  );
}
