import { Image } from 'expo-image';
import { useState } from 'react';

import { Sheet, Text, Touchable } from '@/components/ui';

/** A preview that opens at full width, where a long receipt scrolls. */
export function ReceiptPhoto({ uri }: { uri: string | undefined }) {
  const [aspectRatio, setAspectRatio] = useState(3 / 4);
  const [isOpen, setOpen] = useState(false);
  if (!uri) return <Text color="muted">The photo has not reached this device yet.</Text>;

  return (
    <>
      <Touchable
        aria-label="View receipt"
        className="h-56 overflow-hidden rounded-field bg-sunken lg:h-80"
        onPress={() => setOpen(true)}
      >
        <Image
          source={{ uri }}
          alt="Receipt"
          contentFit="contain"
          style={{ flex: 1 }}
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        />
      </Touchable>
      {isOpen && (
        <Sheet title="Receipt" onClose={() => setOpen(false)}>
          <Image source={{ uri }} alt="Receipt" style={{ width: '100%', aspectRatio }} />
        </Sheet>
      )}
    </>
  );
}
