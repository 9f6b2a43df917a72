// The share sheet: expo-sharing, and the native half of React Native's own on iOS.
import { Platform } from 'react-native';

import { device } from '../device';
import { File } from './file-system';
import { typeOf } from './file-types';
import { present, refuse } from './refuse';

let isOpen = false;

export async function shareAsync(uri, { mimeType = typeOf(uri) } = {}) {
  if (isOpen && Platform.OS === 'android') refuse('ERR_SHARING_IN_PROGRESS');
  if (!uri.startsWith('file://')) refuse('ERR_SHARING_INVALID_ARGS', 'Only files can be shared');
  isOpen = true;
  await present('The share sheet').finally(() => (isOpen = false));

  const file = new File(uri);
  device.shared.push({ name: file.name, mimeType, bytes: Buffer.from(await file.bytes()) });
  const staysSilent = Platform.OS === 'ios' && device.inShareSheet === 'cancel in the other app';
  if (staysSilent) await new Promise(() => {});
}

export function showShareActionSheetWithOptions({ url, message }, onFailure, onAnswer) {
  const isSent = device.inShareSheet === 'send';
  const sharing = url
    ? shareAsync(url)
    : present('The share sheet').then(() => device.shared.push({ message }));
  sharing.then(() => onAnswer(isSent), onFailure);
}
