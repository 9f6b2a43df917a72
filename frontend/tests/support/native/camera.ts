// The camera and the image tools. They pass bytes along, and draw nothing.
import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useImperativeHandle } from 'react';
import { Platform } from 'react-native';

import { device } from '../device';
import { cacheFile, File } from './file-system';
import { refuse } from './refuse';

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

const SIGNATURES = { jpeg: '\xff\xd8\xff', png: '\x89PNG\r\n\x1a\n' };

async function open(source) {
  const content = Buffer.from(await new File(source).bytes()).toString('latin1');
  // ImageFixOrientationTransformer.swift asks for a context of the picture's own depth.
  if (content.includes('ftypheix') && Platform.OS === 'ios') refuse('ERR_IMAGE_CONTEXT_LOST');
  const isPicture = [...Object.values(SIGNATURES), 'ftyphei'].some((mark) =>
    content.includes(mark),
  );
  if (!isPicture) refuse('ERR_IMAGE_LOADING_FAILED');

  async function saveAsync({ format }) {
    const saved = content.startsWith(SIGNATURES[format]) ? content : SIGNATURES[format] + content;
    return cacheFile('ImageManipulator', Buffer.from(saved, 'latin1'), `.${format}`);
  }
  return { width: 3000, height: 4000, saveAsync, release() {} };
}

export const ImageManipulator = {
  manipulate(source) {
    const context = { resize: () => context, renderAsync: () => open(source), release() {} };
    return context;
  },
};
