// The system's pickers of files and of photos.
import path from 'node:path';

import { device } from '../device';
import { cacheFile } from './file-system';
import { typeOf } from './file-types';
import { present, refuse } from './refuse';

async function pick(folder, types, multiple, describe) {
  await present('The picker');
  const chosen = [device.fileToPick ?? []].flat();
  if (chosen.length === 0) return { canceled: true, assets: null };
  if (chosen.length > 1 && !multiple) refuse('ERR_ONE_ONLY', 'This picker takes only one file');

  const assets = chosen.map(({ name, bytes }) => {
    const mimeType = typeOf(name);
    const matching = ['*/*', mimeType, mimeType.replace(/\/.*/, '/*')];
    if (!types.some((type) => matching.includes(type))) refuse('ERR_TYPE', `${name} is greyed out`);
    // One file that cannot be copied, as from a cloud drive while offline, fails the whole choice.
    if (!bytes) refuse('ERR_UNEXPECTED', 'java.io.FileNotFoundException');
    const { uri, size } = cacheFile(folder, bytes, path.extname(name));
    return { uri, mimeType, ...describe(name, size) };
  });
  return { canceled: false, assets };
}

let isPicking = false;

export async function getDocumentAsync({ type, multiple }) {
  if (isPicking) refuse('ERR_PICKING_IN_PROGRESS');
  isPicking = true;
  return pick('DocumentPicker', type, multiple, (name, size) => ({ name, size })).finally(() => {
    isPicking = false;
  });
}

export const launchImageLibraryAsync = ({ allowsMultipleSelection }) =>
  pick('ImagePicker', ['image/*'], allowsMultipleSelection, (fileName, fileSize) => ({
    fileName,
    fileSize,
  }));

export const UIImagePickerPreferredAssetRepresentationMode = {};
