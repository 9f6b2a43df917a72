import './structured-clone';
import './text-decoder';

import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { newId } from '../ids';
import { openShareSheet } from './share-sheet';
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

  // The sheet may never answer, and a button must not stay busy.
  await Promise.race([
    openShareSheet(file.uri, { name, type }),
    new Promise((resolve) => setTimeout(resolve, SHEET_OPENING_MS)),
  ]);
  return result;
};

/** Shares a file, and tells what came of it. Let no button wait for this: it may never settle. */
export async function sendFile({ bytes, ...about }: FileContent) {
  const file = createFile(SHARED, about.name);
  file.write(bytes);
  return openShareSheet(file.uri, about);
}

/** Erases what was shared, picked or photographed, which lies outside any user's own store. */
export function eraseTemporaryFiles() {
  for (const name of COPIES) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
  // Release 1.0.0 left copies of the pictures that it showed there.
  void Image.clearDiskCache();
}
