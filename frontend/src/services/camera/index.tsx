import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useRef, useState } from 'react';
import { AppState, StyleSheet } from 'react-native';

import { CAPTURE_FAILED, type Camera } from './types';

/** Asks for the back camera, and holds it while the calling component is mounted. */
export function useCamera(): Camera {
  const [permission, , checkAgain] = useCameraPermissions({ request: true, get: false });
  const [view, setView] = useState<'starting' | 'ready' | 'failed'>('starting');
  const camera = useRef<CameraView>(null);

  // Android keeps the app running while the user allows the camera in its settings.
  useEffect(() => {
    const watch = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkAgain();
    });
    return () => watch.remove();
  }, [checkAgain]);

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
