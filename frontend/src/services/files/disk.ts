import './structured-clone';
import './text-decoder';

import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { newId } from '../ids';
import type { FileContent, ShareAsWritten } from './types';

const SHARED = 'Shared';
const VIEWED = 'Viewed';
// Where Expo's modules leave their copies of the user's photos and statements.
const COPIES = [SHARED, VIEWED, 'Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker'];
const SHEET_OPENING_MS = 1_000;

export const readUri = (uri: string): Promise<Uint8Array> => new File(uri).bytes();

function createFile(folder: string, name: string) {
  const file = new File(Paths.cache, folder, name.replace(/[^\w.-]+/g, '-'));
  file.create({ overwrite: true, intermediates: true });
  return file;
}

/** Puts a file where a native view can open it, under an address of its own. */
export function placeForViewing({ name, bytes }: FileContent) {
  const file = createFile(VIEWED, `${newId()}-${name}`);
  file.write(bytes);
  return { uri: file.uri, remove: () => void (file.exists && file.delete()) };
}

export const shareAsWritten: ShareAsWritten = async ({ name, type }, writeAll) => {
  const file = createFile(SHARED, name);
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
