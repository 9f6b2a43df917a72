import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { keptSize } from '@bookkeeping/core/receipts';

import { readUri } from '../files';
import { JPEG_QUALITY, refuseFile, type Photo } from './types';

export async function scalePhoto(source: string): Promise<Photo> {
  const original = await ImageManipulator.manipulate(source).renderAsync().catch(refuseFile);
  const scaled = await ImageManipulator.manipulate(original)
    .resize(keptSize(original))
    .renderAsync();
  const { uri } = await scaled.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  original.release();
  scaled.release();
  return { uri, bytes: await readUri(uri), type: 'image/jpeg' };
}
