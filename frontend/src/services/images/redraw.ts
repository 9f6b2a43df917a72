import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { readUri } from '../files';
import { JPEG_QUALITY, refuseFile, type Redraw } from './types';

export const redraw: Redraw = async (source, type, fit) => {
  const context = ImageManipulator.manipulate(source);
  const original = await context.renderAsync().catch(refuseFile);
  const scaled = await context.resize(fit(original)).renderAsync();
  const format = type === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  const { uri } = await scaled.saveAsync({ format, compress: JPEG_QUALITY });
  // Each holds a whole bitmap, which would otherwise wait for the garbage collector.
  for (const holder of [context, original, scaled]) holder.release();
  return { uri, bytes: await readUri(uri), type };
};
