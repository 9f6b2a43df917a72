import { CameraView, useCameraPermissions } from 'expo-camera';
import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CAPTURE_FAILED, type Camera } from './types';

/** Asks for the back camera, and holds it while the calling component is mounted. */
export function useCamera(): Camera {
  const [permission] = useCameraPermissions({ request: true, get: false });
  const [view, setView] = useState<'starting' | 'ready' | 'failed'>('starting');
  const camera = useRef<CameraView>(null);

  async function takePhoto() {
    const photo = await camera.current?.takePictureAsync().catch(() => undefined);
    if (!photo) throw new Error(CAPTURE_FAILED);
    return photo.uri;
  }

  if (!permission?.granted) return { status: permission ? 'refused' : 'asking', preview: null };
  return {
    status: view === 'failed' ? 'absent' : 'allowed',
    takePhoto: view === 'ready' ? takePhoto : undefined,
    preview: (
      <CameraView
        ref={camera}
        facing="back"
        style={StyleSheet.absoluteFill}
        onCameraReady={() => setView('ready')}
        onMountError={() => setView('failed')}
      />
    ),
  };
}
