// The camera and the image tools. They pass bytes along, and draw nothing.
import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useImperativeHandle } from 'react';

import { device } from '../device';
import { cacheFile, File } from './file-system';

const getPermission = async () => ({ granted: device.cameraAllowed });

export const useCameraPermissions = createPermissionHook({
  getMethod: getPermission,
  requestMethod: getPermission,
});

export function CameraView({ ref, onCameraReady }) {
  useImperativeHandle(ref, () => ({
    takePictureAsync: async () => ({ uri: cacheFile('Camera', device.inViewfinder).uri }),
  }));
  useEffect(() => void onCameraReady(), [onCameraReady]);
  return null;
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
  manipulate(source) {
    const saveAsync = async () => cacheFile('ImageManipulator', await new File(source).bytes());
    const image = { width: 3000, height: 4000, saveAsync, release() {} };
    const context = { resize: () => context, renderAsync: async () => image, release() {} };
    return context;
  },
};
