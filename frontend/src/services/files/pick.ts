import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { readUri } from './disk';
import type { PickedFile } from './types';

const pickedFile = (file: Omit<PickedFile, 'read'>): PickedFile => ({
  ...file,
  read: () => readUri(file.uri),
});

/** Gives null when the user cancels. */
export async function pickDocument(types: string[] = ['*/*']): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: types, base64: false })).assets?.[0];
  if (!asset) return null;
  return pickedFile({
    uri: asset.uri,
    name: asset.name,
    type: asset.mimeType ?? '',
    size: asset.size ?? 0,
  });
}

/** From the photo library, which needs no permission. Gives null when the user cancels. */
export async function pickPhoto(): Promise<PickedFile | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    // iPhones keep photos as HEIC, which browsers cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  const asset = assets?.[0];
  if (!asset) return null;
  return pickedFile({
    uri: asset.uri,
    name: asset.fileName ?? 'photo',
    type: asset.mimeType ?? 'image/jpeg',
    size: asset.fileSize ?? 0,
  });
}
