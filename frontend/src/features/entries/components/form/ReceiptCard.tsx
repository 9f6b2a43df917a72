import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Badge, Button, Card, CardHead, Text, useFeedback } from '@/components/ui';
import { useRow } from '@/hooks/use-books';
import { useMedia, useMediaPending } from '@/providers/use-media';
import { pickPhoto } from '@/services/files';
import { newId } from '@/services/ids';
import { scalePhoto } from '@/services/images';

import { ReceiptPhoto } from './ReceiptPhoto';
import type { EntryForm } from '../../hooks/use-entry-form';

const EDITED = { shouldDirty: true };

export function ReceiptCard({ form: { control, setValue } }: { form: EntryForm }) {
  const [savedId, added] = useWatch({ control, name: ['receipt_id', 'new_receipt'] });
  const saved = useRow('receipts', savedId);
  const imageKey = (added ?? saved)?.image_key;
  const isPending = useMediaPending(imageKey);
  const media = useMedia();
  const { toastError } = useFeedback();
  const [isAdding, setAdding] = useState(false);
  const hasReceipt = Boolean(added ?? savedId);

  async function attach() {
    const picked = await pickPhoto();
    if (!picked) return;
    setAdding(true);
    const image_key = await media.add(await scalePhoto(picked.uri));
    setValue('new_receipt', { id: newId(), image_key }, EDITED);
  }

  function remove() {
    setValue('new_receipt', null, EDITED);
    setValue('receipt_id', null, EDITED);
  }

  const action = { small: true, variant: 'secondary', className: 'flex-auto' } as const;
  return (
    <Card>
      <CardHead
        title="Receipt"
        icon="receipt-outline"
        trailing={isPending && <Badge label="Pending" icon="cloud-upload-outline" />}
      />
      {hasReceipt ? (
        <ReceiptPhoto imageKey={imageKey} />
      ) : (
        <Text color="muted">Keep the proof with the entry, for tax time.</Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          {...action}
          label={hasReceipt ? 'Replace' : 'Attach a photo'}
          aria-label={hasReceipt ? 'Replace receipt' : 'Attach a photo'}
          icon="image-outline"
          busy={isAdding}
          onPress={() =>
            attach()
              .catch(toastError)
              .finally(() => setAdding(false))
          }
        />
        {hasReceipt && (
          <Button {...action} label="Remove" aria-label="Remove receipt" onPress={remove} />
        )}
      </View>
    </Card>
  );
}
