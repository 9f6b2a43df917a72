import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { ReceiptView, SavedReceiptView } from '@/components/ReceiptView';
import { Badge, Button, Card, CardHead, Text, useFeedback } from '@/components/ui';
import { useRow } from '@/hooks/use-books';
import { useMediaPending } from '@/providers/use-media';
import { withKey, type NewPhotoState } from '@/providers/use-new-photo';
import { newId } from '@/services/ids';

import { CameraSheet } from './CameraSheet';
import type { EntryForm } from '../hooks/use-entry-form';
import { fromCamera, fromFiles, fromLibrary, type ReceiptSource } from '../receipt-sources';

const EDITED = { shouldDirty: true };

export function ReceiptCard({ form, photo, setPhoto }: { form: EntryForm } & NewPhotoState) {
  const { control, setValue } = form;
  const savedId = useWatch({ control, name: 'receipt_id' });
  const savedKey = useRow('receipts', savedId)?.image_key;
  const isPending = useMediaPending(savedKey) && !photo;
  const { toastError } = useFeedback();
  const [isCameraOpen, setCameraOpen] = useState(false);

  async function attach(source: ReceiptSource) {
    const file = await source().catch(toastError);
    if (!file) return;
    const added = withKey(file);
    setPhoto(added);
    setValue('new_receipt', { id: newId(), image_key: added.key }, EDITED);
    setCameraOpen(false);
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
      {(photo ?? savedId) ? (
        <>
          {photo ? <ReceiptView file={photo} /> : <SavedReceiptView fileKey={savedKey} />}
          <Button small variant="secondary" label="Remove receipt" onPress={remove} />
        </>
      ) : (
        <>
          <Text color="muted">Keep the proof with the entry: a photo or a PDF.</Text>
          <View className="flex-row flex-wrap gap-2">
            <Button
              {...action}
              label="Camera"
              aria-label="Photograph the receipt"
              icon="camera-outline"
              onPress={() => setCameraOpen(true)}
            />
            <Button
              {...action}
              label="Photo"
              aria-label="Attach a photo"
              icon="image-outline"
              onPress={() => attach(fromLibrary)}
            />
            <Button
              {...action}
              label="File"
              aria-label="Attach a file"
              icon="document-outline"
              onPress={() => attach(fromFiles)}
            />
          </View>
        </>
      )}
      {isCameraOpen && (
        <CameraSheet
          onTake={(take) => attach(fromCamera(take))}
          onClose={() => setCameraOpen(false)}
        />
      )}
    </Card>
  );
}
