import { router } from 'expo-router';
import { Linking, Platform, useWindowDimensions, View } from 'react-native';

import { DropTarget } from '@/components/DropTarget';
import { Button, EmptyState } from '@/components/ui';
import { useCamera } from '@/services/camera';
import { pickDocuments, pickPhotos, type PickedFile } from '@/services/files';
import { PDF_TYPE } from '@bookkeeping/core/files/receipts';

const WITHOUT_CAMERA = {
  asking: {
    title: 'Allow the camera',
    message:
      'It is used only to photograph your receipts. You can also choose photos or PDFs that you already have.',
  },
  refused: {
    title: 'Camera access is off',
    message:
      'Choose photos or PDFs of your receipts, or type one in. To use the camera, allow it in your settings.',
  },
  absent: {
    title: 'Add your receipts',
    message: 'Choose one or many. Each is read for you, and joins its charge on your statements.',
  },
};

// The height of the title, the buttons and the system's bars.
const AROUND_FRAME = 330;

const LIBRARY_LABEL = Platform.OS === 'web' ? 'Choose photos' : 'Choose from library';

interface PhotoSourcesProps {
  onTake: (takePhoto: () => Promise<string>) => void;
  onPick: (pick: () => Promise<readonly PickedFile[]>) => void;
}

/** The camera where it is allowed, and always the library and manual entry. */
export function PhotoSources({ onTake, onPick }: PhotoSourcesProps) {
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
        onPress={() => onPick(pickPhotos)}
      />
      <Button
        small={small}
        label="Choose PDFs"
        icon="document-outline"
        variant="secondary"
        className="grow"
        onPress={() => onPick(() => pickDocuments([PDF_TYPE, 'image/*']))}
      />
      <DropTarget label="Drop to scan" onFiles={(files) => onPick(async () => files)} />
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
        onPress={() => takePhoto && onTake(takePhoto)}
      />
      <View className="flex-row flex-wrap gap-2">{alternatives}</View>
    </>
  );
}
