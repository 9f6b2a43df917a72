import { router } from 'expo-router';
import { Linking, Platform, useWindowDimensions, View } from 'react-native';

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

// The height of the title, the buttons and the system's bars.
const AROUND_FRAME = 330;

const LIBRARY_LABEL = Platform.OS === 'web' ? 'Choose a photo' : 'Choose from library';

/** The camera where it is allowed, and always the library and manual entry. */
export function PhotoSources({
  onPhoto,
}: {
  onPhoto: (getPhoto: () => Promise<string | undefined>) => void;
}) {
  const { status, preview, takePhoto } = useCamera();
  const frameHeight = Math.max(useWindowDimensions().height - AROUND_FRAME, 280);
  const small = status === 'allowed';
  const alternatives = (
    <>
      <Button
        small={small}
        label={LIBRARY_LABEL}
        icon="images-outline"
        variant={small ? 'secondary' : 'primary'}
        className="grow"
        onPress={() => onPhoto(async () => (await pickPhoto())?.uri)}
      />
      <Button
        small={small}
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
        {status === 'refused' && Platform.OS !== 'web' && (
          <Button
            label="Open settings"
            variant="plain"
            className="grow"
            onPress={() => Linking.openSettings()}
          />
        )}
      </EmptyState>
    );
  }
  return (
    <>
      {/* iOS crops the photo to this frame, so it is as tall as the buttons allow. */}
      <View className="overflow-hidden rounded-card bg-sunken" style={{ height: frameHeight }}>
        {preview}
      </View>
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
