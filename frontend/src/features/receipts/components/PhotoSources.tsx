import { router } from 'expo-router';
import { Platform, View } from 'react-native';

import { Button, EmptyState } from '@/components/ui';
import { useCamera } from '@/services/camera';
import { pickPhoto } from '@/services/files';

const WITHOUT_CAMERA = {
  asking: {
    title: 'Allow the camera',
    message:
      'It is used only to photograph your receipts. You can also choose a photo that you already have.',
  },
  refused: {
    title: 'Camera access is off',
    message:
      'Choose a photo of the receipt or type it in. To use the camera, allow it in your settings.',
  },
  absent: {
    title: 'Add a photo of the receipt',
    message: 'Its date, amount, vendor, items and payment method are filled in for you to check.',
  },
};

const LIBRARY_LABEL = Platform.OS === 'web' ? 'Choose a photo' : 'Choose from library';

/** The camera where it is allowed, and always the library and manual entry. */
export function PhotoSources({
  onPhoto,
}: {
  onPhoto: (getPhoto: () => Promise<string | undefined>) => void;
}) {
  const { status, preview, takePhoto } = useCamera();
  const alternatives = (
    <>
      <Button
        label={LIBRARY_LABEL}
        icon="images-outline"
        variant={status === 'allowed' ? 'secondary' : 'primary'}
        className="grow"
        onPress={() => onPhoto(async () => (await pickPhoto())?.uri)}
      />
      <Button
        label="Enter manually"
        icon="create-outline"
        variant="secondary"
        className="grow"
        onPress={() => router.replace('/entries/new?type=expense')}
      />
    </>
  );

  if (status !== 'allowed') {
    return (
      <EmptyState icon="scan-outline" {...WITHOUT_CAMERA[status]}>
        {alternatives}
      </EmptyState>
    );
  }
  return (
    <>
      <View className="h-[380px] overflow-hidden rounded-card bg-sunken">{preview}</View>
      <Button
        label="Take photo"
        icon="camera"
        disabled={!takePhoto}
        onPress={() => takePhoto && onPhoto(takePhoto)}
      />
      <View className="flex-row flex-wrap gap-2">{alternatives}</View>
    </>
  );
}
