import { getDocumentAsync } from 'expo-document-picker';
import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { readUri } from './disk';
import type { PickedFile } from './types';

export const pickedFile = (file: Omit<PickedFile, 'read'>): PickedFile => ({
  ...file,
  read: () => readUri(file.uri),
});

function onRefusal(cause: { code?: string }) {
  // Both phones refuse a second tap, made before the picker has covered the button.
  if (cause.code === 'ERR_PICKING_IN_PROGRESS') return { assets: null };
  throw new Error('A file could not be opened. If it is in the cloud, download it first.', {
    cause,
  });
}

// Phones know no media type for QIF, OFX or QBO, so any list of types would grey such files out.
async function documents(multiple: boolean, type = ['*/*']) {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false }).catch(onRefusal);
  return (assets ?? []).map(({ uri, name, mimeType, size }) =>
    pickedFile({ uri, name, type: mimeType ?? '', size: size ?? 0 }),
  );
}

async function photos(allowsMultipleSelection: boolean) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection,
    // iPhones keep photos as HEIC, which browsers cannot show.
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(({ uri, fileName, mimeType, fileSize }) =>
    pickedFile({
      uri,
      name: fileName ?? 'photo',
      type: mimeType ?? 'image/jpeg',
      size: fileSize ?? 0,
    }),
  );
}

/** Any number of files, of the given media types or of any. Gives none when the user cancels. */
export const pickDocuments = (types?: string[]) => documents(true, types);

/** Gives null when the user cancels. */
export const pickDocument = async (types?: string[]) => (await documents(false, types))[0] ?? null;

/** From the photo library, which needs no permission. Gives none when the user cancels. */
export const pickPhotos = () => photos(true);

/** Gives null when the user cancels. */
export const pickPhoto = async () => (await photos(false))[0] ?? null;
