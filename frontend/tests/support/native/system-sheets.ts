// The pickers, the share sheet and the print service: system screens that only a real phone has.
import { Platform } from 'react-native';

import { device } from '../device';
import { cacheFile, File } from './file-system';

function pickedAssets(folder, describe) {
  if (!device.fileToPick) return { canceled: true, assets: null };
  const { name, mimeType, bytes } = device.fileToPick;
  const { uri, size } = cacheFile(folder, bytes);
  return { canceled: false, assets: [{ uri, mimeType, ...describe(name, size) }] };
}

export const getDocumentAsync = async () =>
  pickedAssets('DocumentPicker', (name, size) => ({ name, size }));

export const launchImageLibraryAsync = async () =>
  pickedAssets('ImagePicker', (fileName, fileSize) => ({ fileName, fileSize }));

export const UIImagePickerPreferredAssetRepresentationMode = {};

export async function shareAsync(uri, { mimeType }) {
  const file = new File(uri);
  device.shared.push({ name: file.name, mimeType, bytes: Buffer.from(await file.bytes()) });
  // As when the user chooses an app and cancels there.
  if (Platform.OS === 'ios') await new Promise(() => {});
}

export async function printToFileAsync({ html }) {
  device.printed.push(html);
  return { uri: cacheFile('Print', `%PDF-1.4\n${html}`).uri };
}
