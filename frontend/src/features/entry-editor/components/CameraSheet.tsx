import { View } from 'react-native';

import { Button, Notice, Sheet } from '@/components/ui';
import { useCamera } from '@/services/camera';

const WITHOUT_CAMERA = {
  asking: 'Allow the camera. It is used only to photograph your receipts.',
  refused: 'Camera access is off. Allow it in your settings, or attach a photo or a file.',
  absent: 'No camera was found. Attach a photo or a file instead.',
};

interface CameraSheetProps {
  onTake: (takePhoto: () => Promise<string>) => void;
  onClose: () => void;
}

export function CameraSheet({ onTake, onClose }: CameraSheetProps) {
  const { status, preview, takePhoto } = useCamera();
  return (
    <Sheet title="Photograph the receipt" onClose={onClose}>
      {status === 'allowed' ? (
        <>
          <View className="h-[380px] overflow-hidden rounded-card bg-sunken">{preview}</View>
          <Button
            label="Take photo"
            icon="camera"
            disabled={!takePhoto}
            onPress={() => takePhoto && onTake(takePhoto)}
          />
        </>
      ) : (
        <Notice icon="camera-outline" message={WITHOUT_CAMERA[status]} />
      )}
    </Sheet>
  );
}
