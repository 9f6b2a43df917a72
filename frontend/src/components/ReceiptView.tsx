import { useState } from 'react';

import { ListRow, Picture, Sheet, Text, Touchable, useFeedback } from '@/components/ui';
import { useMediaFile, type ShownFile } from '@/providers/use-media';
import { shareFile } from '@/services/files';
import { PDF_TYPE } from '@bookkeeping/core/files/receipts';

export function SavedReceiptView({ fileKey }: { fileKey: string | undefined }) {
  const file = useMediaFile(fileKey);
  if (!file) return <Text color="muted">The receipt has not reached this device yet.</Text>;
  return <ReceiptView file={file} />;
}

export function ReceiptView({ file: { uri, bytes, type } }: { file: ShownFile }) {
  const { toastError } = useFeedback();
  if (type !== PDF_TYPE) return <ReceiptPhoto uri={uri} />;
  return (
    <ListRow
      card
      icon="document-text-outline"
      title="PDF receipt"
      subtitle="Open it, or save a copy"
      aria-label="View receipt"
      onPress={() => shareFile({ name: 'receipt.pdf', type, bytes }).catch(toastError)}
    />
  );
}

/** A preview that opens at full width, where a long receipt scrolls. */
function ReceiptPhoto({ uri }: { uri: string }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Touchable
        aria-label="View receipt"
        className="h-56 overflow-hidden rounded-field bg-sunken lg:h-80"
        onPress={() => setOpen(true)}
      >
        <Picture
          uri={uri}
          alt="Receipt"
          style={{ flex: 1 }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Touchable>
      {isOpen && (
        <Sheet title="Receipt" onClose={() => setOpen(false)}>
          <Picture
            uri={uri}
            alt="Receipt"
            style={{ width: '100%', aspectRatio, backgroundColor: 'white' }}
          />
        </Sheet>
      )}
    </>
  );
}
