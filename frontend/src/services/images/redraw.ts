import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { readUri } from '../files';
import { JPEG_QUALITY, refuseFile, type Redraw } from './types';

export const redraw: Redraw = async (source, type, fit) => {
  const original = await ImageManipulator.manipulate(source).renderAsync().catch(refuseFile);
  const scaled = await ImageManipulator.manipulate(original).resize(fit(original)).renderAsync();
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
  original.release();
  scaled.release();
  return { uri, bytes: await readUri(uri), type };
};
