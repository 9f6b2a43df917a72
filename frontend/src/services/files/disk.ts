import './text-decoder';

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { ShareAsWritten } from './types';

const SHARED = 'Shared';
// Where Expo's modules leave their copies of the user's photos and statements.
const COPIES = [SHARED, 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];
const SHEET_OPENING_MS = 1_000;

export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

export const shareAsWritten: ShareAsWritten = async ({ name, type }, writeAll) => {
  const file = new File(Paths.cache, SHARED, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true, intermediates: true });
  const handle = file.open();
  const result = await writeAll((bytes) => handle.writeBytes(bytes)).finally(() => handle.close());

  // iOS never answers if the user chooses an app and then cancels there.
  await Promise.race([
    shareAsync(file.uri, { mimeType: type, dialogTitle: name }),
    new Promise((resolve) => setTimeout(resolve, SHEET_OPENING_MS)),
  ]);
  return result;
};

/** Erases what was shared, picked or photographed, which lies outside any user's own store. */
export function eraseTemporaryFiles() {
  for (const name of COPIES) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
