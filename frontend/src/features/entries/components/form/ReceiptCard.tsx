import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { Badge, Button, Card, CardHead, Text, useFeedback } from '@/components/ui';
import { useRow } from '@/hooks/use-books';
import { useMediaPending, useMediaUri } from '@/providers/use-media';
import { withKey, type NewPhotoState } from '@/providers/use-new-photo';
import { pickPhoto } from '@/services/files';
import { newId } from '@/services/ids';
import { scalePhoto } from '@/services/images';

import { ReceiptPhoto } from './ReceiptPhoto';
import type { EntryForm } from '../../hooks/use-entry-form';

const EDITED = { shouldDirty: true };

export function ReceiptCard({ form, photo, setPhoto }: { form: EntryForm } & NewPhotoState) {
  const { control, setValue } = form;
  const savedId = useWatch({ control, name: 'receipt_id' });
  const savedKey = useRow('receipts', savedId)?.image_key;
  const savedUri = useMediaUri(savedKey);
  const isPending = useMediaPending(savedKey) && !photo;
  const { toastError } = useFeedback();
  const [isAdding, setAdding] = useState(false);
  const hasReceipt = Boolean(photo ?? savedId);

  async function attach() {
    const picked = await pickPhoto();
    if (!picked) return;
    setAdding(true);
    const added = withKey(await scalePhoto(picked.uri));
    setPhoto(added);
    setValue('new_receipt', { id: newId(), image_key: added.key }, EDITED);
  }

  function remove() {
    setPhoto(undefined);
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
        <ReceiptPhoto uri={photo?.uri ?? savedUri} />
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
